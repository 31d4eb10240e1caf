import type { LocalDate } from '@salver/core/rules/time';
import { dateOrderOf, readDate, writeDate } from '@salver/core/rules/typedInput';
import { useMemo, useState, type ReactNode } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { IconButton } from '../IconButton';
import { Sheet } from '../overlays/Sheet';
import { MonthPicker, type DateLimits } from './MonthPicker';
import { TypedField, type TypedProps } from './TypedField';

export function TypedDateField(props: TypedProps<LocalDate>): ReactNode {
  const t = useText();
  const { locale } = useFormat();
  const order = useMemo(() => dateOrderOf(locale), [locale]);
  return (
    <TypedField
      placeholder={writeDate(t('shell.datePattern'), order)}
      keyboardType="numbers-and-punctuation"
      {...props}
      read={(text) => readDate(text, order)}
      write={(date) => writeDate(date, order)}
      unreadable={t('shell.badDate', { example: writeDate('2027-12-31', order) })}
    />
  );
}

/** A date, typed or picked. `min` and `max` limit the picker: the server judges what is typed. */
export function DateField({ min, max, ...props }: TypedProps<LocalDate> & DateLimits): ReactNode {
  const t = useText();
  const [open, setOpen] = useState(false);
  const { label, value, onChange, onProblem } = props;
  const pick = (date: LocalDate): void => {
    onProblem?.(undefined);
    onChange(date);
    setOpen(false);
  };
  return (
    <>
      <TypedDateField
        {...props}
        trailing={
          <IconButton
            icon="calendar"
            variant="plain"
            tone="blue"
            label={t('shell.pickDate')}
            onPress={() => setOpen(true)}
          />
        }
      />
      {open && (
        <Sheet title={label} narrow onClose={() => setOpen(false)}>
          <MonthPicker chosen={value ? [value] : []} min={min} max={max} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}
