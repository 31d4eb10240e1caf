import { useState, type ReactNode } from 'react';
import { useObservable } from '@/hooks/useObservable';
import { observable } from '@/services/observable';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlayContext, useOverlays, type Overlays } from './OverlayContext';
import { Toast } from './Toast';

/**
 * Draws the toast and the question if it is in the topmost layer. A sheet is a native modal, which
 * covers everything outside it, and on iOS only its own children can present another.
 */
export function OverlayHost({ sheetId }: { sheetId?: string }): ReactNode {
  const overlays = useOverlays();
  const question = useObservable(overlays.question);
  if (useObservable(overlays.sheets).at(-1) !== sheetId) return null;
  return question ? <ConfirmDialog key={question.title} {...question} /> : <Toast />;
}

export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [overlays] = useState((): Overlays => ({
    toast: observable<ReturnType<Overlays['toast']['get']>>(null),
    question: observable<ReturnType<Overlays['question']['get']>>(null),
    sheets: observable<readonly string[]>([]),
  }));
  return (
    <OverlayContext value={overlays}>
      {children}
      <OverlayHost />
    </OverlayContext>
  );
}
