import {
  addDays,
  addMonths,
  datesIn,
  isWithin,
  localDate,
  MINUTE,
  monthOf,
  SUPPORTED_DATES,
  WEEK,
  weekOf,
  type DateRange,
  type LocalDate,
} from '@salver/core/rules/time';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MembershipContext } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { radius, size, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';

export interface DateLimits {
  min?: LocalDate;
  max?: LocalDate;
}

interface MonthPickerProps extends DateLimits {
  chosen: readonly LocalDate[];
  /** Days to tint, between the two that are chosen. */
  range?: DateRange;
  onPick(date: LocalDate): void;
}

export function MonthPicker({ chosen, range, min, max, onPick }: MonthPickerProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const format = useFormat();
  const today = localDate(useNow(15 * MINUTE), use(MembershipContext)?.agency.timeZone ?? 'UTC');
  const allowed = { from: min || SUPPORTED_DATES.from, to: max || SUPPORTED_DATES.to };
  const nearest = [allowed.from, today, allowed.to].sort()[1] ?? today;
  const [month, setMonth] = useState(monthOf(chosen[0] ?? nearest));
  const turn = (months: number): void => setMonth(monthOf(addMonths(month.from, months)));
  // Always six weeks, so that the arrows stay under the finger.
  const { from } = weekOf(month.from);
  const days = datesIn({ from, to: addDays(from, 41) });

  const day = (date: LocalDate): ReactNode => {
    const picked = chosen.includes(date);
    return (
      <Tap
        label={format.date(date, 'long')}
        aria-pressed={picked}
        accessibilityState={{ selected: picked }}
        disabled={!isWithin(date, allowed)}
        onPress={() => onPick(date)}
        style={[
          styles.day,
          date === today && styles.today,
          range && isWithin(date, range) && styles.between,
          picked && styles.picked,
        ]}
      >
        <Text
          variant="large"
          weight={picked ? '700' : '400'}
          tone={picked ? 'onPrimary' : 'text'}
          tabular
        >
          {Number(date.slice(8))}
        </Text>
      </Tap>
    );
  };

  return (
    <Stack gap={space.sm}>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('shell.previousMonth')}
          disabled={month.from <= allowed.from}
          onPress={() => turn(-1)}
        />
        <Text variant="title" align="center" aria-live="polite" grow>
          {format.date(month.from, 'month')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('shell.nextMonth')}
          disabled={month.to >= allowed.to}
          onPress={() => turn(1)}
        />
      </Row>
      <Row gap={0}>
        {WEEK.map((weekday) => (
          <Text key={weekday} variant="caption" weight="600" tone="muted" align="center" grow>
            {format.weekday(weekday)}
          </Text>
        ))}
      </Row>
      <Row gap={0} wrap>
        {days.map((date) => (
          <View key={date} style={styles.cell}>
            {isWithin(date, month) && day(date)}
          </View>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  cell: { width: '14.28%', height: size.touch + 2, padding: 1 },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.inner },
  today: { borderWidth: 1, borderColor: colors.primary },
  between: { backgroundColor: tones.blue.tint },
  picked: { backgroundColor: colors.primary },
}));
