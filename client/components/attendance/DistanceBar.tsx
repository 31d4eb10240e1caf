import { whereabouts } from '@salver/core/rules/checkIn';
import type { Fix } from '@salver/core/rules/geo';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, space, Text, useTheme, type IconName } from '@/components/ui';
import { useLocationPermission } from '@/contexts/LocationPermissionContext';
import type { BookedShift } from '@/hooks/useBookings';
import { useFormat } from '@/hooks/useFormat';
import { useLocationConsent } from '@/hooks/useLocationConsent';
import { useText } from '@/hooks/useText';

interface DistanceBarProps {
  entry: BookedShift;
  /** The `fix` of `useLivePosition`. */
  fix: Fix | null | undefined;
}

interface BarContent {
  color: 'success' | 'danger' | 'toast';
  icon: IconName;
  text: string;
}

export function DistanceBar({ entry, fix }: DistanceBarProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const { colors } = useTheme();
  const consent = useLocationConsent();
  const permission = useLocationPermission();
  if (!consent.granted || permission.status !== 'granted') return null;

  function getContent(): BarContent {
    if (fix === undefined) {
      return { color: 'toast', icon: 'crosshair', text: t('attendance.distance.locating') };
    }
    const result = fix && whereabouts(fix, entry.venue);
    if (!result || result.side === 'unclear') {
      return { color: 'toast', icon: 'help-circle', text: t('attendance.distance.unknown') };
    }
    if (result.side === 'inside') {
      return { color: 'success', icon: 'check-circle', text: t('attendance.distance.inside') };
    }
    const values = { distance: format.distance(result.distanceM) };
    return entry.booking.radiusOverridden
      ? { color: 'success', icon: 'unlock', text: t('attendance.distance.overridden', values) }
      : { color: 'danger', icon: 'navigation', text: t('attendance.distance.outside', values) };
  }

  const { color, icon, text } = getContent();
  return (
    <Row style={[styles.bar, { backgroundColor: colors[color] }]}>
      <Icon name={icon} tone="white" />
      <Text weight="600" tone="white" grow>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.md, paddingHorizontal: space.gutter },
});
