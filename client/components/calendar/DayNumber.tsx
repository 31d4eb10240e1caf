import type { LocalDate } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, Text, type Ink } from '@/components/ui';
import { useCalendar } from './CalendarContext';

const DIAMETER = 28;

interface DayNumberProps {
  date: LocalDate;
  /** Draws the number on a primary disc. */
  filled: boolean;
  /** For a day of an adjacent month. */
  muted?: boolean;
}

/** The day of the month. Today's has a ring. */
export function DayNumber({ date, filled, muted }: DayNumberProps): ReactNode {
  const styles = useStyles();
  const isToday = date === useCalendar().today;
  let tone: Ink = muted ? 'muted' : 'text';
  if (isToday) tone = 'primary';
  if (filled) tone = 'onPrimary';
  return (
    <View style={[styles.disc, isToday && styles.today, filled && styles.filled]}>
      <Text weight={muted ? '400' : '600'} tone={tone} maxFontSizeMultiplier={1.3} tabular>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
  },
  today: { borderWidth: 1, borderColor: colors.primary },
  filled: { backgroundColor: colors.primary },
}));
