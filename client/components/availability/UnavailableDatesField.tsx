import { unique } from '@salver/core/collections';
import { groupConsecutiveDates } from '@salver/core/rules/dateRanges';
import { PROFILE_LIMITS } from '@salver/core/rules/profile';
import { datesIn, isWithin, type DateRange, type LocalDate } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  Button,
  Chip,
  ChipRow,
  DateRangeSheet,
  MonthPicker,
  Stack,
  toggled,
  useFormField,
  useToast,
  type FormFieldProps,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';

/** Edits the dates from today onwards. Past dates are dropped on the first change. */
export function UnavailableDatesField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactNode {
  const t = useText();
  const format = useFormat();
  const toast = useToast();
  const today = useToday();
  const { value, onChange } = useFormField<LocalDate[], Values>(props);
  const [isAddingRange, setIsAddingRange] = useState(false);
  const dates = value.filter((date) => date >= today);

  function setDates(nextDates: LocalDate[]): void {
    const upcomingDates = unique(nextDates).filter((date) => date >= today);
    const limit = PROFILE_LIMITS.unavailableDates;
    if (upcomingDates.length > limit) {
      toast(t('people.availability.tooManyDaysOff', { limit }), { tone: 'red' });
      return;
    }
    onChange(upcomingDates.sort());
  }

  function addRange(range: DateRange): void {
    if (range.to < today) toast(t('people.availability.pastRange'), { tone: 'red' });
    else setDates([...dates, ...datesIn(range)]);
  }

  return (
    <Stack>
      <MonthPicker chosen={dates} min={today} onPick={(date) => setDates(toggled(dates, date))} />
      {dates.length > 0 && (
        <ChipRow>
          {groupConsecutiveDates(dates).map((range) => (
            <Chip
              key={range.from}
              label={format.dateRange(range)}
              accessibleName={t('people.availability.removeRange', {
                dates: format.dateRange(range),
              })}
              trailingIcon="x"
              onPress={() => setDates(dates.filter((date) => !isWithin(date, range)))}
            />
          ))}
        </ChipRow>
      )}
      <Button
        label={t('people.availability.addRange')}
        icon="plus"
        variant="secondary"
        compact
        onPress={() => setIsAddingRange(true)}
      />
      {isAddingRange && (
        <DateRangeSheet
          label={t('people.availability.daysOff')}
          value={null}
          presets={['thisWeek', 'nextWeek', 'nextMonth']}
          onChange={addRange}
          onClose={() => setIsAddingRange(false)}
        />
      )}
    </Stack>
  );
}
