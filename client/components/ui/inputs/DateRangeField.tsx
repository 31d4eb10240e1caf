import {
  addDays,
  addMonths,
  monthOf,
  weekOf,
  type DateRange,
  type LocalDate,
} from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { Row } from '../Stack';
import { space } from '../theme/tokens';
import { Chip, ChipRow } from './Chip';
import { TypedDateField } from './DateField';
import type { LabelProps } from './Labelled';
import { MonthPicker } from './MonthPicker';
import { PickerField } from './Select';

const PRESETS = {
  today: (today) => ({ from: today, to: today }),
  thisWeek: weekOf,
  lastWeek: (today) => weekOf(addDays(today, -7)),
  nextWeek: (today) => weekOf(addDays(today, 7)),
  thisMonth: monthOf,
  lastMonth: (today) => monthOf(addMonths(today, -1)),
  nextMonth: (today) => monthOf(addMonths(today, 1)),
  thisYear: (today) => ({ from: `${today.slice(0, 4)}-01-01`, to: `${today.slice(0, 4)}-12-31` }),
} satisfies Record<string, (today: LocalDate) => DateRange>;

export type RangePreset = keyof typeof PRESETS;

const USUAL_PRESETS: readonly RangePreset[] = [
  'today',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
];

export interface DateRangeProps extends LabelProps {
  value: DateRange | null | undefined;
  onChange(range: DateRange): void;
  presets?: readonly RangePreset[];
}

export function DateRangeSheet({
  label,
  value,
  onChange,
  presets = USUAL_PRESETS,
  onClose,
}: DateRangeProps & { onClose(): void }): ReactNode {
  const t = useText();
  const today = useToday();
  const [from, setFrom] = useState(value?.from || null);
  const [to, setTo] = useState(value?.to || null);
  const [awaitingEnd, setAwaitingEnd] = useState(false);
  const range = from && to && from <= to ? { from, to } : undefined;

  const apply = (chosen: DateRange): void => {
    onChange(chosen);
    onClose();
  };
  const pick = (date: LocalDate): void => {
    const isEnd = awaitingEnd && from !== null && date >= from;
    if (!isEnd) setFrom(date);
    setTo(date);
    setAwaitingEnd(!isEnd);
  };

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <Button label={t('common.apply')} disabled={!range} onPress={() => range && apply(range)} />
      }
    >
      {presets.length > 0 && (
        <ChipRow scroll>
          {presets.map((preset) => {
            const dates = PRESETS[preset](today);
            return (
              <Chip
                key={preset}
                role="button"
                label={t(`common.${preset}`)}
                selected={dates.from === from && dates.to === to}
                onPress={() => apply(dates)}
              />
            );
          })}
        </ChipRow>
      )}
      <Row gap={space.md} align="flex-start">
        <TypedDateField label={t('common.from')} value={from} onChange={setFrom} grow />
        <TypedDateField
          label={t('common.to')}
          value={to}
          onChange={setTo}
          error={from && to && !range ? t('problems.ends_before_start') : undefined}
          grow
        />
      </Row>
      <MonthPicker
        chosen={[from, to].filter((date) => date !== null)}
        range={range}
        onPick={pick}
      />
    </Sheet>
  );
}

/** A range of dates in a form. */
export function DateRangeField({ value, onChange, presets, ...frame }: DateRangeProps): ReactNode {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <PickerField
      {...frame}
      icon="calendar"
      text={value ? format.dateRange(value) : ''}
      onPress={() => setOpen(true)}
    >
      {open && (
        <DateRangeSheet
          label={frame.label}
          {...{ value, onChange, presets }}
          onClose={() => setOpen(false)}
        />
      )}
    </PickerField>
  );
}

/** A range of dates among filters. */
export function DateRangeChip(props: DateRangeProps): ReactNode {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { label, value } = props;
  const dates = value ? format.dateRange(value) : undefined;
  return (
    <>
      <Chip
        role="button"
        label={dates ?? label}
        accessibleName={dates && `${label}: ${dates}`}
        icon="calendar"
        trailingIcon="chevron-down"
        selected={Boolean(value)}
        onPress={() => setOpen(true)}
      />
      {open && <DateRangeSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
