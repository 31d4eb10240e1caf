import { Refusal } from '@salver/core/api/refusal';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useToast } from '../overlays/useToast';

export interface Action<Args extends unknown[] = []> {
  /** Never rejects. A call made while another is under way is ignored. */
  run(...args: Args): Promise<void>;
  busy: boolean;
}

const isWorthRetrying = (error: unknown): boolean =>
  !(error instanceof Refusal) || error.passing || error.key === 'forbidden';

/** Something that a person sets off. A failure becomes a toast, with Retry if that could help. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => unknown,
): Action<Args> {
  const toast = useToast();
  const refusalText = useRefusalText();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const latest = useRef(perform);
  useLayoutEffect(() => {
    latest.current = perform;
  });

  const run = useCallback(
    async function attempt(...args: Args): Promise<void> {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      try {
        await latest.current(...args);
      } catch (error) {
        const retry = isWorthRetrying(error) ? () => void attempt(...args) : undefined;
        toast(refusalText(error), { tone: 'red', retry });
      }
      running.current = false;
      setBusy(false);
    },
    [toast, refusalText],
  );
  return { run, busy };
}
