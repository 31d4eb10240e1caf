import { Refusal } from '@salver/core/api/refusal';
import { problemText, refusalText } from '@salver/core/api/refusalText';
import { useCallback } from 'react';
import { useFormat } from './useFormat';
import { useText } from './useText';

/** The sentence for a `Refusal`, or a general one for anything else that was thrown. */
export function useRefusalText(): (error: unknown) => string {
  const t = useText();
  const format = useFormat();
  return useCallback(
    (error) => {
      if (!(error instanceof Refusal)) return t('common.failed');
      const sentence = refusalText(error, { t, format });
      const [problem] = Object.values(error.fields);
      return problem ? `${sentence} ${problemText(problem, { t, format })}` : sentence;
    },
    [t, format],
  );
}
