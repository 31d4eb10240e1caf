import type { DateRange } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SwitchRow, type ToggleProps } from '../inputs/Checkbox';
import { ChipGroup, MultiChipGroup, type ChipGroupProps } from '../inputs/Chip';
import { ChoiceTiles, type ChoiceTilesProps } from '../inputs/ChoiceTiles';
import { DateRangeField, type DateRangeProps } from '../inputs/DateRangeField';
import { Labelled } from '../inputs/Labelled';
import type { OptionValue } from '../inputs/Option';
import { MultiSelect, Select, type SelectProps } from '../inputs/Select';
import { Stepper, type StepperProps } from '../inputs/Stepper';
import { useFormField, type FormFieldProps } from './useFormField';

type FormControl<Props> = <Values extends FieldValues>(
  props: FormFieldProps<Values> & Omit<Props, 'value' | 'onChange' | 'error'>,
) => ReactNode;

/** The control as a field of a form. It shows `blank` while the form holds nothing for it. */
function inForm<Props, Value>(
  Control: (
    props: Props & { value: Value; onChange(value: Value): void; error?: string },
  ) => ReactNode,
  blank: Value,
): FormControl<Props> {
  return function FormControl({ control, name, required, ...look }) {
    const { value, onChange, error, focusRef } = useFormField({ control, name, required });
    return (
      <Control
        {...(look as Props)}
        {...{ onChange, error, focusRef }}
        value={(value ?? blank) as Value}
      />
    );
  };
}

export const FormSelect = inForm<SelectProps<OptionValue>, OptionValue | null>(Select, null);
export const FormMultiSelect = inForm<SelectProps<OptionValue>, OptionValue[]>(MultiSelect, []);
export const FormChips = inForm<ChipGroupProps<OptionValue>, OptionValue | null>(ChipGroup, null);
export const FormMultiChips = inForm<ChipGroupProps<OptionValue>, OptionValue[]>(
  MultiChipGroup,
  [],
);
export const FormTiles = inForm<ChoiceTilesProps<OptionValue>, OptionValue | null>(
  ChoiceTiles,
  null,
);
export const FormStepper = inForm<StepperProps, number>(Stepper, 0);
export const FormDateRange = inForm<DateRangeProps, DateRange | null>(DateRangeField, null);
export const FormSwitch = inForm<ToggleProps, boolean>(
  ({ error, ...toggle }) => (
    <Labelled label={toggle.label} error={error} hideLabel>
      <SwitchRow {...toggle} />
    </Labelled>
  ),
  false,
);
