import type { CandidateReview } from '@salver/core/api/routes/offers';
import { useState } from 'react';
import { toggled, useAction, useToast, type Action } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import type { SkipReport } from './SkippedSheet';

interface CandidateSelection {
  selectedIds: string[];
  toggleCandidate(memberId: string): void;
  send: Action;
  /** Set after `send` if the server skipped any worker. */
  skipReport?: SkipReport;
}

/** The workers selected for an offer. Defaults to the top `openSlots` candidates. */
export function useCandidateSelection(
  shiftId: string,
  { candidates, openSlots }: CandidateReview,
): CandidateSelection {
  const t = useText();
  const post = useSend();
  const toast = useToast();
  const navigate = useNavigate();
  const [manualSelection, setManualSelection] = useState<string[]>();
  const [skipReport, setSkipReport] = useState<SkipReport>();
  const selectedIds = manualSelection ?? candidates.slice(0, openSlots).map((person) => person.id);

  function toggleCandidate(memberId: string): void {
    const next = toggled(selectedIds, memberId);
    if (next.length <= openSlots || next.length < selectedIds.length) setManualSelection(next);
    else if (openSlots === 1) setManualSelection([memberId]);
    else toast(t('shifts.selectionFull'));
  }

  const send = useAction(async () => {
    const { offered, skipped } = await post('POST /shifts/:shiftId/auto-assign', {
      params: { shiftId },
      body: { memberIds: selectedIds },
    });
    const title = t('shifts.offersSent', { count: offered });
    if (skipped.length > 0) {
      const rows = skipped.map(({ name, cause }) => ({ label: name, cause }));
      return setSkipReport({ title, message: t('shifts.changedMeanwhile'), skipped: rows });
    }
    toast(title);
    navigate.back();
  });

  return { selectedIds, toggleCandidate, send, skipReport };
}
