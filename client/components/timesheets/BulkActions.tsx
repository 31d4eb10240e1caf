import type {
  ApprovalResult,
  TimesheetFilter,
  TimesheetRow,
} from '@salver/core/api/routes/timesheets';
import { canEndAsScheduled, MAX_NOTE_LENGTH } from '@salver/core/rules/timesheets';
import type { ReactNode } from 'react';
import { Button, ButtonBar, useAction, useAskReason, useConfirm, useToast } from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

/** Approving a large agency's whole month takes longer than the default request timeout allows. */
const BULK_REQUEST = { timeoutMs: 120_000 };

const getIds = (rows: readonly TimesheetRow[]): string[] => rows.map((row) => row.assignmentId);

function useApprovalToast(): (result: ApprovalResult) => void {
  const t = useText();
  const toast = useToast();
  return ({ approvedCount, skipped }) => {
    const [firstSkipped] = skipped;
    if (!firstSkipped) return toast(t('timesheets.bulk.approvedToast', { count: approvedCount }));
    toast(`${firstSkipped.memberName}: ${t(`refusals.${firstSkipped.blocker}`)}`, {
      tone: 'amber',
      title: t('timesheets.bulk.skippedToast', { approvedCount, skippedCount: skipped.length }),
    });
  };
}

interface ApproveCleanButtonProps {
  filter: TimesheetFilter;
  count: number;
}

export function ApproveCleanButton({ filter, count }: ApproveCleanButtonProps): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const showResult = useApprovalToast();
  const approveClean = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('timesheets.bulk.approveTitle', { count }),
      message: t('timesheets.bulk.cleanMessage'),
      action: t('timesheets.approve'),
    });
    if (!isConfirmed) return;
    showResult(await send('POST /timesheets/approve-clean', { body: filter }, BULK_REQUEST));
  });
  return (
    <Button
      label={t('timesheets.bulk.approveClean', { count })}
      icon="check-circle"
      onPress={approveClean.run}
      busy={approveClean.busy}
    />
  );
}

interface SelectionActionsProps {
  rows: readonly TimesheetRow[];
  onClear(): void;
}

export function SelectionActions({ rows, onClear }: SelectionActionsProps): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const confirm = useConfirm();
  const askReason = useAskReason();
  const showResult = useApprovalToast();
  const unapprovedRows = rows.filter((row) => !row.approved);
  const autoClosedRows = unapprovedRows.filter(canEndAsScheduled);

  const approve = useAction(async () => {
    if (autoClosedRows.length > 0) {
      const isConfirmed = await confirm({
        title: t('timesheets.bulk.approveTitle', { count: unapprovedRows.length }),
        message: t('timesheets.bulk.autoClosedWarning', { count: autoClosedRows.length }),
        action: t('timesheets.approve'),
      });
      if (!isConfirmed) return;
    }
    const body = { assignmentIds: getIds(unapprovedRows) };
    showResult(await send('POST /timesheets/approve', { body }, BULK_REQUEST));
    onClear();
  });

  const endAsScheduled = useAction(async () => {
    const typedReason = await askReason({
      title: t('timesheets.bulk.endTitle', { count: autoClosedRows.length }),
      message: t('timesheets.bulk.endMessage', { reason: t('timesheets.reasons.forgotOut') }),
      action: t('timesheets.bulk.endAction'),
      optional: true,
      maxLength: MAX_NOTE_LENGTH,
    });
    if (typedReason === null) return;
    const reason = typedReason || t('timesheets.reasons.forgotOut');
    const body = { assignmentIds: getIds(autoClosedRows), reason };
    showResult(await send('POST /timesheets/end-as-scheduled', { body }, BULK_REQUEST));
    onClear();
  });

  const undoApproval = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('timesheets.bulk.undoTitle', { count: rows.length }),
      message: t('timesheets.bulk.undoMessage'),
      action: t('timesheets.undoApproval'),
    });
    if (!isConfirmed) return;
    const body = { assignmentIds: getIds(rows) };
    await send('POST /timesheets/undo-approval', { body }, BULK_REQUEST);
    toast(t('timesheets.actions.approval_undone'));
    onClear();
  });

  return (
    <ButtonBar>
      <Button label={t('timesheets.bulk.deselect')} variant="text" onPress={onClear} />
      {unapprovedRows.length === 0 && (
        <Button
          label={t('timesheets.bulk.undo', { count: rows.length })}
          variant="secondary"
          onPress={undoApproval.run}
          busy={undoApproval.busy}
        />
      )}
      {autoClosedRows.length > 0 && (
        <Button
          label={t('timesheets.bulk.end', { count: autoClosedRows.length })}
          variant="secondary"
          onPress={endAsScheduled.run}
          busy={endAsScheduled.busy}
        />
      )}
      {unapprovedRows.length > 0 && (
        <Button
          label={t('timesheets.bulk.approve', { count: unapprovedRows.length })}
          icon="check"
          onPress={approve.run}
          busy={approve.busy}
        />
      )}
    </ButtonBar>
  );
}
