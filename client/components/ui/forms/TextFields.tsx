import type { Decimal } from '@salver/core/rules/money';
import type { LocalDate, LocalTime } from '@salver/core/rules/time';
import { useRef, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DateField } from '../inputs/DateField';
import { Field, type FieldProps } from '../inputs/Field';
import type { DateLimits } from '../inputs/MonthPicker';
import { DecimalField, IntegerField, MoneyField } from '../inputs/NumberField';
import { TimeField } from '../inputs/TimeField';
import type { TypedProps } from '../inputs/TypedField';
import { useFormField, type FormFieldProps } from './useFormField';

type Props<Values extends FieldValues> = FormFieldProps<Values> &
  Omit<FieldProps, 'value' | 'onChange' | 'onBlur' | 'error' | 'ref'> & {
    /** An emptied field holds null in place of ''. */
    nullable?: boolean;
  };

export function FormText<Values extends FieldValues>({
  control,
  name,
  required,
  nullable,
  ...look
}: Props<Values>): ReactNode {
  const { value, onChange, focusRef, ...state } = useFormField<string | null, Values>({
    control,
    name,
    required,
  });
  return (
    <Field
      {...look}
      {...state}
      ref={focusRef}
      aria-required={required}
      value={value ?? ''}
      onChange={(text) => onChange(nullable && text === '' ? null : text)}
    />
  );
}

function useTyped<Value, Values extends FieldValues>({
  control,
  name,
  required,
  nullable,
  ...look
}: Props<Values>): TypedProps<Value> {
  const problem = useRef<string>(undefined);
  const { value, onChange, focusRef, ...state } = useFormField<Value | '' | null, Values>(
    { control, name, required },
    // A value set from outside has replaced the text that could not be read.
    (held) => (held === '' || held === null ? problem.current : undefined),
  );
  return {
    ...look,
    ...state,
    ref: focusRef,
    value: value === '' ? null : (value ?? null),
    onChange: (next) => onChange(next ?? (nullable ? null : '')),
    onProblem: (next) => {
      problem.current = next;
    },
  };
}

export function FormDecimal<Values extends FieldValues>(props: Props<Values>): ReactNode {
  return <DecimalField {...useTyped<Decimal, Values>(props)} />;
}

export function FormMoney<Values extends FieldValues>(props: Props<Values>): ReactNode {
  return <MoneyField {...useTyped<Decimal, Values>(props)} />;
}

export function FormInteger<Values extends FieldValues>(props: Props<Values>): ReactNode {
  return <IntegerField {...useTyped<number, Values>({ ...props, nullable: true })} />;
}

export function FormTime<Values extends FieldValues>(props: Props<Values>): ReactNode {
  return <TimeField {...useTyped<LocalTime, Values>(props)} />;
}

export function FormDate<Values extends FieldValues>(props: Props<Values> & DateLimits): ReactNode {
  return <DateField {...useTyped<LocalDate, Values>(props)} />;
}
