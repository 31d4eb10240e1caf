import { useCallback } from 'react';
import { useText } from '@/hooks/useText';
import { useOverlays, type Overlays, type Question, type ReasonQuestion } from './OverlayContext';

function ask(
  { question }: Overlays,
  asked: ReasonQuestion,
  wantsReason: boolean,
): Promise<string | null> {
  question.get()?.answer(null);
  return new Promise((resolve) => {
    const answer = (reason: string | null): void => {
      question.set(null);
      resolve(reason);
    };
    question.set({ ...asked, wantsReason, answer });
  });
}

export function useConfirm(): (question: Question) => Promise<boolean> {
  const overlays = useOverlays();
  return useCallback(
    async (question) => (await ask(overlays, question, false)) !== null,
    [overlays],
  );
}

/** Like `useConfirm`, but answers with the reason that was typed, or null for no. */
export function useAskReason(): (question: ReasonQuestion) => Promise<string | null> {
  const overlays = useOverlays();
  return useCallback((question) => ask(overlays, question, true), [overlays]);
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  const t = useText();
  return () =>
    confirm({
      title: t('shell.discardTitle'),
      message: t('shell.discardMessage'),
      action: t('common.discard'),
      dismiss: t('shell.keepEditing'),
      danger: true,
    });
}
