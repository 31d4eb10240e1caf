import { Refusal } from '@salver/core/api/refusal';
import { problemText } from '@salver/core/api/refusalText';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useAction, type Action } from './useAction';
import { mountedField } from './useFormField';

export interface Submit extends Action {
  /** Whether leaving now would lose something. Hand it to the `Screen` or `Sheet`. */
  dirty: boolean;
}

/**
 * Saves a form, and puts the server's problems at their fields. `save` returns false if it did not
 * save after all. `fieldOf` names the field for a path of the request, where the two differ.
 */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => unknown,
  fieldOf: (path: string) => string = (path) => path,
): Submit {
  const t = useText();
  const format = useFormat();
  const { isDirty } = useFormState({ control: form.control });

  const showAtFields = (refusal: Refusal): void => {
    const unplaced = Object.entries(refusal.fields).filter(([path, problem], index) => {
      const name = mountedField(form.control, fieldOf(path)) as FieldPath<Values> | undefined;
      if (name)
        form.setError(
          name,
          { message: problemText(problem, { t, format }) },
          { shouldFocus: index === 0 },
        );
      return !name;
    });
    if (unplaced.length > 0)
      throw new Refusal(refusal.key, refusal.facts, Object.fromEntries(unplaced));
  };

  const { run, busy } = useAction(async () => {
    let saved = false;
    try {
      await form.handleSubmit(async (values) => {
        saved = (await save(values)) !== false;
      })();
    } catch (error) {
      if (!(error instanceof Refusal) || Object.keys(error.fields).length === 0) throw error;
      showAtFields(error);
    }
    if (saved) form.reset(form.getValues());
  });
  return { run, busy, dirty: isDirty && !busy };
}
