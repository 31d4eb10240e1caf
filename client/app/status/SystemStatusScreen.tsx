import type { ResponseOf } from '@salver/core/api/table';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ServiceCard, type ServiceStatus } from '@/components/status/ServiceCard';
import { TestMailSheet } from '@/components/status/TestMailSheet';
import { Button, Screen, space, Text } from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useRead, type ReadOptions } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { hasGoogleMaps } from '@/services/installation';

/** These reads open an SMTP connection or print a page, so data changes must not repeat them. */
const HEALTH_CHECK_OPTIONS: ReadOptions = { keep: 'never', throttleMs: Infinity };

const BACKUP_STATES = {
  disabled: 'off',
  pending: 'pending',
  ok: 'working',
  overdue: 'failing',
  failed: 'failing',
} as const;

export default function SystemStatusScreen(): ReactNode {
  const t = useText();
  const format = useFormat();
  const { timeZone } = useMembership().agency;
  const [isTestOpen, setIsTestOpen] = useState(false);
  const ownEmail = useRead('GET /me/email').data?.email;
  const mailRead = useRead('GET /system/mail', {}, HEALTH_CHECK_OPTIONS);
  const pdfRead = useRead('GET /system/pdf', {}, HEALTH_CHECK_OPTIONS);
  const backupsRead = useRead('GET /system/backups');
  const configRead = useRead('GET /config');
  const streetsRead = useRead('GET /places/coverage');

  function getMailStatus({ sender, fault }: ResponseOf<'GET /system/mail'>): ServiceStatus {
    if (!sender) return { state: 'off', messages: [t('systemStatus.mail.off')] };
    if (fault) return { state: 'failing', messages: [t(`systemStatus.mail.faults.${fault}`)] };
    return { state: 'working', messages: [t('systemStatus.mail.working', { sender })] };
  }

  function getMapsStatus({ googleMapsKey }: ResponseOf<'GET /config'>): ServiceStatus {
    const hasKey = Platform.OS === 'web' ? googleMapsKey !== null : hasGoogleMaps();
    const state = hasKey ? 'configured' : 'off';
    return { state, messages: [t(`systemStatus.maps.${state}`)] };
  }

  function getStreetsStatus({ hasStreets }: ResponseOf<'GET /places/coverage'>): ServiceStatus {
    const state = hasStreets ? 'working' : 'off';
    return { state, messages: [t(`systemStatus.streets.${state}`)] };
  }

  function getPdfStatus({ state }: ResponseOf<'GET /system/pdf'>): ServiceStatus {
    return {
      state: state === 'ok' ? 'working' : 'failing',
      messages: [t(`systemStatus.pdf.${state}`)],
    };
  }

  function getBackupsStatus(backups: ResponseOf<'GET /system/backups'>): ServiceStatus {
    const { state, lastSuccess, failure } = backups;
    const messages: string[] = [];
    if (state === 'disabled') messages.push(t('systemStatus.backups.off'));
    if (state === 'pending') messages.push(t('systemStatus.backups.none'));
    if (state === 'overdue') messages.push(t('systemStatus.backups.overdue'));
    if (failure) {
      const time = format.dateTime(failure.at, timeZone);
      messages.push(t(`systemStatus.backups.failures.${failure.cause}`, { time }));
    }
    if (lastSuccess) {
      const time = format.dateTime(lastSuccess.at, timeZone);
      messages.push(t('systemStatus.backups.last', { time }));
    }
    return { state: BACKUP_STATES[state], messages };
  }

  return (
    <Screen width="form" gap={space.md}>
      <Text tone="muted">{t('systemStatus.intro')}</Text>
      <ServiceCard
        title={t('systemStatus.mail.title')}
        icon="mail"
        read={mailRead}
        getStatus={getMailStatus}
      >
        {Boolean(mailRead.data?.sender) && (
          <Button
            label={t('systemStatus.mail.sendTest')}
            icon="send"
            variant="tinted"
            compact
            onPress={() => setIsTestOpen(true)}
          />
        )}
      </ServiceCard>
      <ServiceCard
        title={t('systemStatus.backups.title')}
        icon="database"
        read={backupsRead}
        getStatus={getBackupsStatus}
      />
      <ServiceCard
        title={t('systemStatus.pdf.title')}
        icon="file-text"
        read={pdfRead}
        getStatus={getPdfStatus}
      />
      <ServiceCard
        title={t('systemStatus.maps.title')}
        icon="map"
        read={configRead}
        getStatus={getMapsStatus}
      />
      <ServiceCard
        title={t('systemStatus.streets.title')}
        icon="map-pin"
        read={streetsRead}
        getStatus={getStreetsStatus}
      />
      {isTestOpen && (
        <TestMailSheet initialEmail={ownEmail ?? ''} onClose={() => setIsTestOpen(false)} />
      )}
    </Screen>
  );
}
