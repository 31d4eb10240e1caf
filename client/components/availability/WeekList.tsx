import type { AvailabilityWindow, WeeklyAvailability } from '@salver/core/rules/availability';
import { isAllDay } from '@salver/core/rules/profile';
import { minutesOfDay, WEEK, type Weekday } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon, makeStyles, radius, Row, size, space, Stack, Tap, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

const MINUTES_PER_DAY = 24 * 60;

/** Positions a window on a 24-hour track. A window that crosses midnight fills it to the end. */
function getBarPosition({ from, to }: AvailabilityWindow): ViewStyle {
  const start = minutesOfDay(from) / MINUTES_PER_DAY;
  const end = to < from ? 1 : minutesOfDay(to) / MINUTES_PER_DAY;
  return { left: `${100 * start}%`, width: `${100 * (end - start)}%` };
}

interface WeekListProps {
  availability: WeeklyAvailability;
  onDayPress?(day: Weekday): void;
}

export function WeekList({ availability, onDayPress }: WeekListProps): ReactNode {
  return (
    <Stack gap={0}>
      {WEEK.map((day) => (
        <DayRow
          key={day}
          day={day}
          windows={availability[day] ?? []}
          onPress={onDayPress && (() => onDayPress(day))}
        />
      ))}
    </Stack>
  );
}

interface DayRowProps {
  day: Weekday;
  windows: AvailabilityWindow[];
  onPress?(): void;
}

function DayRow({ day, windows, onPress }: DayRowProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const format = useFormat();
  const formatWindow = (range: AvailabilityWindow): string =>
    isAllDay(range)
      ? t('people.availability.modes.allDay')
      : `${format.clockTime(range.from)} – ${format.clockTime(range.to)}`;
  const dayName = format.weekday(day, 'long');
  const summary = windows.map(formatWindow).join(', ') || t('people.availability.unavailable');

  const content = (
    <Stack gap={6} grow>
      <Row gap={space.md}>
        <Text variant="label" style={styles.dayName}>
          {dayName}
        </Text>
        <Text tone={windows.length > 0 ? 'text' : 'muted'} align="right" tabular grow>
          {summary}
        </Text>
      </Row>
      <View style={styles.track}>
        {windows.map((range, index) => (
          <View key={index} style={[styles.bar, getBarPosition(range)]} />
        ))}
      </View>
    </Stack>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tap label={`${dayName}: ${summary}`} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" tone="muted" />
    </Tap>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingVertical: space.sm,
    borderRadius: radius.inner,
  },
  dayName: { textTransform: 'capitalize' },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.well },
  bar: { position: 'absolute', height: 4, borderRadius: 2, backgroundColor: tones.green.bright },
}));
