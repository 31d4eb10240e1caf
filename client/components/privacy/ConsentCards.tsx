import { useState, type ReactNode } from 'react';
import { Banner, Card, InfoLine, SwitchRow, Text, useAction } from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useAgencyDate } from './useAgencyDate';

interface ConsentCardProps {
  granted: boolean;
  /** The recorded time of the consent, as an ISO instant. */
  grantedAt?: string | null;
  onChange(granted: boolean): void;
}

/** States the purpose beside the switch, and requests the system permission once it is on. */
export function LocationConsentCard({ granted, grantedAt, onChange }: ConsentCardProps): ReactNode {
  const t = useText();
  const { position } = useServices();
  const { tracking } = useMembership().agency;
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const requestPermission = useAction(async () => {
    setIsPermissionDenied((await position.requestPermission()) === 'denied');
  });

  function handleChange(nextGranted: boolean): void {
    onChange(nextGranted);
    if (nextGranted) void requestPermission.run();
  }

  return (
    <Card stripe={granted ? 'green' : 'neutral'}>
      <SwitchRow label={t('privacy.consent.location')} value={granted} onChange={handleChange} />
      <InfoLine icon="map-pin">{t(`privacy.consent.tracking.${tracking}`)}</InfoLine>
      <InfoLine icon="info">{t('privacy.consent.withoutLocation')}</InfoLine>
      {granted && grantedAt && <ConsentTime grantedAt={grantedAt} />}
      {granted && isPermissionDenied && (
        <Banner
          tone="amber"
          message={t('privacy.consent.locationBlocked')}
          action={{ label: t('common.retry'), onPress: requestPermission.run }}
        />
      )}
    </Card>
  );
}

export function NotificationConsentCard({
  granted,
  grantedAt,
  onChange,
}: ConsentCardProps): ReactNode {
  const t = useText();
  return (
    <Card stripe={granted ? 'green' : 'neutral'}>
      <SwitchRow label={t('privacy.consent.notifications')} value={granted} onChange={onChange} />
      <InfoLine icon="bell">{t('privacy.consent.notificationsReason')}</InfoLine>
      {granted && grantedAt && <ConsentTime grantedAt={grantedAt} />}
    </Card>
  );
}

function ConsentTime({ grantedAt }: { grantedAt: string }): ReactNode {
  const t = useText();
  const formatDate = useAgencyDate();
  const time = useFormat().time(grantedAt, useMembership().agency.timeZone);
  return (
    <Text variant="caption" tone="muted">
      {t('privacy.consent.grantedAt', { date: formatDate(grantedAt), time })}
    </Text>
  );
}
