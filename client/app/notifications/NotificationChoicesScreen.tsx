import { NOTICE_TOPICS, TOPIC_NAMES } from '@salver/core/rules/noticeTopics';
import { rolesWith } from '@salver/core/rules/permissions';
import type { ReactNode } from 'react';
import { AutoSaveSwitch } from '@/components/notifications/AutoSaveSwitch';
import { ContactEmailCard } from '@/components/notifications/ContactEmailCard';
import { Banner, Card, ReadView, Screen, Section, space } from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

export default function NotificationChoicesScreen(): ReactNode {
  const t = useText();
  const send = useSend();
  const { role } = useMembership().member;
  const read = useRead('GET /me/mail-topics');
  const isMailOff = useRead('GET /config').data?.sendsMail === false;
  const topics = TOPIC_NAMES.filter((topic) => rolesWith(NOTICE_TOPICS[topic]).includes(role));

  return (
    <Screen width="form" read={read}>
      <ReadView read={read}>
        {({ consent, muted }) => (
          <>
            {isMailOff && <Banner tone="amber" message={t('notifications.choices.mailOff')} />}
            <ContactEmailCard />
            <Card>
              <AutoSaveSwitch
                label={t('notifications.choices.consent')}
                hint={t('notifications.choices.consentHint')}
                value={consent}
                save={(notifications) =>
                  send('PUT /me/consent', { body: { notifications } }).then(read.reload)
                }
              />
            </Card>
            <Section title={t('notifications.choices.topics')}>
              <Card gap={space.xs}>
                {topics.map((topic) => (
                  <AutoSaveSwitch
                    key={topic}
                    label={t(`notifications.topics.${topic}`)}
                    value={consent && !muted.includes(topic)}
                    disabled={!consent}
                    save={(enabled) =>
                      send('PUT /me/mail-topics', { body: { topic, enabled } }).then(read.reload)
                    }
                  />
                ))}
              </Card>
            </Section>
          </>
        )}
      </ReadView>
    </Screen>
  );
}
