import { Refusal } from '@salver/core/api/refusal';
import type { RowDetail } from '@salver/core/api/routes/timesheets';
import { MAX_NOTE_LENGTH } from '@salver/core/rules/timesheets';
import { useAction, useAskReason, useConfirm, useToast, type Action } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

export type RowActions = Record<
  | 'approve'
  | 'undoApproval'
  | 'acceptClaim'
  | 'rejectClaim'
  | 'moveVenuePin'
  | 'keepTimes'
  | 'answerQuery',
  Action<[row: RowDetail]>
>;

/** `onResolved` is called after an action that leaves the viewer nothing to decide on the row. */
export function useRowActions(assignmentId: string, onResolved: () => void): RowActions {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const confirm = useConfirm();
  const askReason = useAskReason();
  const canManage = useCan('manage');
  const params = { assignmentId };
  const selection = { body: { assignmentIds: [assignmentId] } };

  function handleClaimAccepted(row: RowDetail, count: number): void {
    toast(t('timesheets.claim.acceptedToast', { count }));
    if (!canManage || row.outAt === null) onResolved();
  }

  return {
    approve: useAction(async (row: RowDetail) => {
      const [skipped] = (await send('POST /timesheets/approve', selection)).skipped;
      if (skipped) throw new Refusal(skipped.blocker);
      toast(t('timesheets.approvedFor', { name: row.memberName }));
      onResolved();
    }),
    undoApproval: useAction(async () => {
      await send('POST /timesheets/undo-approval', selection);
      toast(t('timesheets.actions.approval_undone'));
    }),
    acceptClaim: useAction(async (row: RowDetail) => {
      const body = { decision: 'accepted' } as const;
      await send('POST /timesheets/:assignmentId/claim', { params, body });
      handleClaimAccepted(row, 1);
    }),
    rejectClaim: useAction(async (row: RowDetail) => {
      const reason = await askReason({
        title: t('timesheets.claim.rejectTitle'),
        message: t('timesheets.claim.rejectMessage', { name: row.memberName }),
        action: t('timesheets.claim.reject'),
        danger: true,
        optional: true,
        maxLength: MAX_NOTE_LENGTH,
      });
      if (reason === null) return;
      const body = { decision: 'rejected', reason } as const;
      await send('POST /timesheets/:assignmentId/claim', { params, body });
      toast(t('timesheets.actions.claim_rejected'));
      onResolved();
    }),
    moveVenuePin: useAction(async (row: RowDetail) => {
      const isConfirmed = await confirm({
        title: t('timesheets.claim.movePinTitle', { venue: row.venue.name }),
        message: t('timesheets.claim.movePinMessage', { name: row.memberName }),
        action: t('timesheets.claim.movePinAction'),
      });
      if (!isConfirmed) return;
      const result = await send('POST /timesheets/:assignmentId/move-venue-pin', { params });
      handleClaimAccepted(row, result.acceptedCount);
    }),
    keepTimes: useAction(async (row: RowDetail) => {
      await send('POST /timesheets/:assignmentId/keep-times', { params });
      toast(t('timesheets.actions.conflict_settled'));
      if (row.approved) onResolved();
    }),
    answerQuery: useAction(async (row: RowDetail) => {
      const answer = await askReason({
        title: t('timesheets.query.from', { name: row.memberName }),
        message: row.queryText ?? '',
        label: t('timesheets.query.yourAnswer'),
        action: t('timesheets.query.send'),
        maxLength: MAX_NOTE_LENGTH,
      });
      if (answer === null) return;
      await send('POST /timesheets/:assignmentId/answer', { params, body: { answer } });
      toast(t('timesheets.actions.query_answered'));
      if (row.approved) onResolved();
    }),
  };
}
