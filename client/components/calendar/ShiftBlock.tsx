import { getDisplayStatus, type CalendarShift } from '@salver/core/rules/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { joinParts, Row, size, space, Text } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useText } from '@/hooks/useText';
import { useCalendar } from './CalendarContext';
import { StatusBlock } from './StatusBlock';
import { STATUS_TONES } from './statusTones';
import { useShiftText } from './useShiftText';

interface ShiftBlockProps {
  shift: CalendarShift;
  style?: StyleProp<ViewStyle>;
}

/** A shift in the week grid or the day timeline, under or beside the name of its event. */
export function ShiftBlock({ shift, style }: ShiftBlockProps): ReactNode {
  const t = useText();
  const shiftText = useShiftText();
  const isOrganiser = useCan('organise');
  const { now, selectedShiftId, openShift } = useCalendar();
  const status = getDisplayStatus(shift, now);
  const tone = STATUS_TONES[status];
  const namesStatus = !isOrganiser || shift.draft || shift.cancelled;
  const note = namesStatus
    ? t(`calendar.status.${status}`)
    : joinParts(shift.offered > 0 && t('calendar.offered', { count: shift.offered }));
  return (
    <StatusBlock
      status={status}
      label={shiftText.formatLabel(shift, status)}
      selected={shift.id === selectedShiftId}
      onPress={() => openShift(shift.id)}
      style={[styles.block, style]}
    >
      <Row wrap gap={0} justify="space-between" style={styles.titleRow}>
        <Text variant="caption" weight="600" numberOfLines={1}>
          {shift.jobTitle}
        </Text>
        {isOrganiser && !shift.cancelled && (
          <Text variant="caption" weight="700" tone={tone} tabular>
            {shift.accepted}/{shift.headcount}
          </Text>
        )}
      </Row>
      <Text variant="caption" tone="soft" numberOfLines={2} tabular>
        {shiftText.formatTimes(shift)}
      </Text>
      {note !== '' && (
        <Text variant="caption" weight="500" tone={tone} numberOfLines={1}>
          {note}
        </Text>
      )}
    </StatusBlock>
  );
}

const styles = StyleSheet.create({
  block: { minHeight: size.touch, justifyContent: 'center' },
  titleRow: { columnGap: space.xs },
});
