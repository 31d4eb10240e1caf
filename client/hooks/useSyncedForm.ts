import { useEffect, useEffectEvent } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';

/** A form that follows `serverValues` while it has no unsaved changes. */
export function useSyncedForm<Values extends FieldValues>(
  serverValues: Values,
): UseFormReturn<Values> {
  const form = useForm<Values>({ defaultValues: serverValues as DefaultValues<Values> });
  const { isDirty, defaultValues } = form.formState;
  const serializedValues = JSON.stringify(serverValues);
  const resetIfUnchanged = useEffectEvent(() => {
    if (!isDirty && serializedValues !== JSON.stringify(defaultValues)) form.reset(serverValues);
  });
  useEffect(() => resetIfUnchanged(), [serializedValues]);
  return form;
}

/** Returns the edited fields only, so that a PATCH keeps concurrent changes to the others. */
export function getChangedValues<Values extends FieldValues>(
  form: UseFormReturn<Values>,
): Partial<Values> {
  const initialValues: FieldValues = form.formState.defaultValues ?? {};
  const changedEntries = Object.entries(form.getValues()).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
