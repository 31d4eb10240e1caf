import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import {
  Banner,
  Button,
  ButtonBar,
  Card,
  EmptyState,
  InfoLine,
  ReadView,
  Screen,
  Section,
  ShareLink,
  Text,
  useAction,
  useConfirm,
  useToast,
} from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

export default function CalendarFeedScreen(): ReactNode {
  const t = useText();
  const send = useSend();
  const read = useRead('GET /me/feed');
  const description = t(
    useCan('organise') ? 'notifications.feed.organiser' : 'notifications.feed.worker',
  );
  const enable = useAction(() => send('POST /me/feed').then(read.reload));
  return (
    <Screen width="form" read={read}>
      <ReadView read={read}>
        {({ url }) =>
          url ? (
            <ActiveFeed url={url} description={description} />
          ) : (
            <EmptyState
              icon="calendar"
              tone="primary"
              title={t('notifications.feed.offTitle')}
              message={description}
              action={{
                label: t('notifications.feed.turnOn'),
                onPress: enable.run,
                busy: enable.busy,
              }}
            />
          )
        }
      </ReadView>
    </Screen>
  );
}

function ActiveFeed({ url, description }: { url: string; description: string }): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const toast = useToast();

  function subscribe(): void {
    openURL(url.replace(/^https?/, 'webcal')).catch(() =>
      toast(t('notifications.feed.noCalendarApp'), { tone: 'amber' }),
    );
  }
  const revoke = useAction(async (action: 'renew' | 'turnOff') => {
    const isConfirmed = await confirm({
      title: t(`notifications.feed.${action}Question`),
      message: t('notifications.feed.revokeMessage'),
      action: t(`notifications.feed.${action}`),
      danger: true,
    });
    if (isConfirmed) await send(action === 'renew' ? 'POST /me/feed' : 'DELETE /me/feed');
  });

  return (
    <>
      <Card>
        <Text tone="soft">{description}</Text>
        <Button label={t('notifications.feed.subscribe')} icon="calendar" onPress={subscribe} />
      </Card>
      <Section title={t('notifications.feed.link')} hint={t('notifications.feed.linkHint')}>
        <Card>
          <ShareLink url={url} />
          <InfoLine icon="corner-down-right">{t('notifications.feed.google')}</InfoLine>
          <InfoLine icon="corner-down-right">{t('notifications.feed.outlook')}</InfoLine>
        </Card>
      </Section>
      <Banner message={t('notifications.feed.delay')} />
      <ButtonBar>
        <Button
          label={t('notifications.feed.renew')}
          variant="secondary"
          onPress={() => revoke.run('renew')}
        />
        <Button
          label={t('notifications.feed.turnOff')}
          variant="tinted"
          tone="red"
          onPress={() => revoke.run('turnOff')}
        />
      </ButtonBar>
    </>
  );
}
