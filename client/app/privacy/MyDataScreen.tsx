import type { ReactNode } from 'react';
import { LocationConsentCard, NotificationConsentCard } from '@/components/privacy/ConsentCards';
import { OwnDeletionCard } from '@/components/privacy/OwnDeletionCard';
import { useMessageExport } from '@/components/privacy/useMessageExport';
import { Button, Card, ReadView, Screen, Section, Text, useAction } from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useLocationConsent } from '@/hooks/useLocationConsent';
import { useNavigate } from '@/hooks/useNavigate';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { saveFile } from '@/services/saveFile';

export default function MyDataScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const read = useRead('GET /me/deletion-request');
  const isPending = Boolean(read.data?.request);
  const deletionSection = (
    <Section title={t('privacy.deletion.title')}>
      <ReadView read={read}>{(deletion) => <OwnDeletionCard {...deletion} />}</ReadView>
    </Section>
  );
  return (
    <Screen width="form" read={read}>
      {isPending && deletionSection}
      <ConsentSection />
      <ExportSection />
      {!isPending && deletionSection}
      <Button
        label={t('privacy.policy.hint')}
        icon="shield"
        variant="text"
        compact
        onPress={() => navigate('Privacy')}
      />
    </Screen>
  );
}

function ConsentSection(): ReactNode {
  const t = useText();
  const send = useSend();
  const { member } = useMembership();
  const consent = useRead('GET /me/consent').data;
  const location = useLocationConsent();
  const setLocation = useAction(location.setGranted);
  const setNotifications = useAction((notifications: boolean) =>
    send('PUT /me/consent', { body: { notifications } }),
  );
  return (
    <Section title={t('privacy.consent.title')}>
      {(member.role === 'worker' || location.granted) && (
        <LocationConsentCard
          granted={location.granted}
          grantedAt={consent?.location}
          onChange={setLocation.run}
        />
      )}
      {consent && (
        <NotificationConsentCard
          granted={consent.notifications !== null}
          grantedAt={consent.notifications}
          onChange={setNotifications.run}
        />
      )}
    </Section>
  );
}

function ExportSection(): ReactNode {
  const t = useText();
  const send = useSend();
  const { agency } = useMembership();
  const download = useAction(async () =>
    saveFile(await send('GET /me/data-export', {}, { quiet: true })),
  );
  const downloadMessages = useMessageExport();
  return (
    <Section title={t('privacy.export.title')}>
      <Card>
        <Text tone="soft">{t('privacy.export.message', { agency: agency.name })}</Text>
        <Button
          label={t('privacy.export.download')}
          icon="download"
          variant="tinted"
          busy={download.busy}
          onPress={download.run}
        />
      </Card>
      <Card>
        <Text tone="soft">{t('privacy.export.messagesHint')}</Text>
        <Button
          label={t('privacy.export.downloadMessages')}
          icon="message-circle"
          variant="tinted"
          busy={downloadMessages.busy}
          onPress={downloadMessages.run}
        />
      </Card>
    </Section>
  );
}
