import type { ReactNode } from 'react';
import { Button, Icon, Row, Text, useAction, useConfirm } from '@/components/ui';
import { useLocationPermission } from '@/contexts/LocationPermissionContext';
import { useMembership } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLocationConsent } from '@/hooks/useLocationConsent';
import { useObservable } from '@/hooks/useObservable';
import { useText, type TextKey } from '@/hooks/useText';
import { useExplainLocation, useRequestLocation } from './useLocationPrompts';

/** States whether the position is shared, with a button that withdraws or gives consent. */
export function TrackingStatus(): ReactNode {
  const t = useText();
  const confirm = useConfirm();
  const { position, tracker } = useServices();
  const { agency } = useMembership();
  const isTracking = useObservable(tracker);
  const consent = useLocationConsent();
  const permission = useLocationPermission();
  const explainLocation = useExplainLocation();
  const requestLocation = useRequestLocation();
  const isDisabled = !consent.granted || (permission.status ?? 'granted') !== 'granted';

  const enable = useAction(async () => {
    if (!(await explainLocation())) return;
    if (!consent.granted) await consent.setGranted(true);
    await requestLocation();
  });
  const withdraw = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('attendance.tracking.withdrawTitle'),
      message: t('attendance.tracking.withdrawMessage'),
      action: t('attendance.tracking.withdraw'),
    });
    if (isConfirmed) await consent.setGranted(false);
  });

  function getStatusKey(): TextKey {
    if (isTracking) {
      return position.sampler.pageOnly ? 'attendance.tracking.onPage' : 'attendance.tracking.on';
    }
    if (isDisabled) return 'attendance.tracking.disabled';
    return `attendance.tracking.off.${agency.tracking}`;
  }

  const tone = isTracking ? 'green' : 'muted';
  return (
    <Row>
      <Icon name={isTracking ? 'radio' : 'eye-off'} size={16} tone={tone} />
      <Text variant="caption" tone={tone} grow>
        {t(getStatusKey())}
      </Text>
      {isDisabled && (
        <Button
          label={t('attendance.tracking.enable')}
          variant="text"
          compact
          onPress={enable.run}
        />
      )}
      {!isDisabled && isTracking && (
        <Button
          label={t('attendance.tracking.withdraw')}
          variant="text"
          compact
          onPress={withdraw.run}
        />
      )}
    </Row>
  );
}
