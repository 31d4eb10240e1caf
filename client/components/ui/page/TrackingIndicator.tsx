import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { useText } from '@/hooks/useText';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';
import { space } from '../theme/tokens';

/** Shown under every header while the device samples its position. */
export function TrackingIndicator({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const t = useText();
  const { tracker, position } = useServices();
  if (!useObservable(tracker)) return null;
  return (
    <Row style={[style, styles.row]}>
      <Icon name="radio" size={16} tone="green" />
      <Text variant="caption" weight="500" tone="green" grow>
        {t(position.sampler.pageOnly ? 'attendance.tracking.onPage' : 'attendance.tracking.on')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.gutter } });
