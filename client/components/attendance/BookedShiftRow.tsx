import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, InfoLine, joinParts, radius, space, Stack, Tap, Text } from '@/components/ui';
import type { BookedShift } from '@/hooks/useBookings';
import { useFormat } from '@/hooks/useFormat';
import { useNavigate } from '@/hooks/useNavigate';
import { useToday } from '@/hooks/useToday';

/** A shift's job, times, venue and meeting point. A press opens its detail. */
export function BookedShiftRow({ entry }: { entry: BookedShift }): ReactNode {
  const format = useFormat();
  const navigate = useNavigate();
  const today = useToday();
  const { shift, venue, briefing } = entry;
  return (
    <Tap role="link" onPress={() => navigate('Shift', { shiftId: shift.id })} style={styles.row}>
      <Stack gap={space.xs} grow>
        <Text variant="section" numberOfLines={2}>
          {joinParts(shift.jobTitle, shift.eventName)}
        </Text>
        <InfoLine icon="clock">
          {joinParts(
            shift.date !== today && format.date(shift.date, 'weekday'),
            format.timeRange(shift, shift.timeZone),
          )}
        </InfoLine>
        <InfoLine icon="map-pin" numberOfLines={2}>
          {joinParts(venue.name, briefing.meetingPoint || venue.address)}
        </InfoLine>
      </Stack>
      <Icon name="chevron-right" tone="muted" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: radius.inner },
});
