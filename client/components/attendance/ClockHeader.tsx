import { isCheckedIn } from '@salver/core/rules/punchOptions';
import { HOUR, localDate, MINUTE, toInstant, type Instant } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Dot, joinParts, radius, Row, space, Stack, Text, useTheme } from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import type { BookedShift } from '@/hooks/useBookings';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';

const STATE_TONES = {
  notCheckedIn: 'neutral',
  checkedIn: 'green',
  claimed: 'amber',
  checkedOut: 'blue',
} as const;

function getState(entry: BookedShift | undefined, now: Instant): keyof typeof STATE_TONES {
  if (!entry?.attendance) return 'notCheckedIn';
  const { claim, checkOutAt, outAutomatic } = entry.attendance;
  if (isCheckedIn(entry, now)) return claim === 'pending' ? 'claimed' : 'checkedIn';
  return checkOutAt && !outAutomatic && claim !== 'rejected' ? 'checkedOut' : 'notCheckedIn';
}

/** The current time in the venue's time zone, and the worker's attendance state. */
export function ClockHeader({ entry }: { entry: BookedShift | undefined }): ReactNode {
  const t = useText();
  const format = useFormat();
  const getZoneNote = useZoneNote();
  const { tones } = useTheme();
  const { agency } = useMembership();
  const now = useNow();
  const timeZone = entry?.shift.timeZone ?? agency.timeZone;
  const state = getState(entry, now);
  const tone = STATE_TONES[state];
  const checkInAt = entry?.attendance?.correctedInAt ?? entry?.attendance?.checkInAt;
  const elapsed = checkInAt ? Math.max(0, now - toInstant(checkInAt)) : 0;

  return (
    <Row align="flex-start" wrap style={styles.header}>
      <Stack gap={0} style={styles.clock}>
        <Text variant="clock" heading={1} maxFontSizeMultiplier={1.4}>
          {format.time(now, timeZone)}
        </Text>
        <Text variant="label" tone="muted">
          {joinParts(format.date(localDate(now, timeZone), 'weekday'), getZoneNote(timeZone, now))}
        </Text>
      </Stack>
      <Stack gap={space.xs} align="flex-end">
        <Row style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
          <Dot tone={tone} />
          <Text weight="600" tone={tone}>
            {t(`attendance.state.${state}`)}
          </Text>
        </Row>
        {state === 'checkedIn' && (
          <Text variant="label" tone="muted" tabular>
            {t('attendance.elapsed', {
              hours: Math.floor(elapsed / HOUR),
              minutes: Math.floor((elapsed % HOUR) / MINUTE),
            })}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.lg, paddingBottom: space.md, paddingHorizontal: space.gutter },
  clock: { flexGrow: 1 },
  pill: { paddingVertical: 7, paddingHorizontal: space.md, borderRadius: radius.chip },
});
