import type { RowDetail } from '@salver/core/api/routes/timesheets';
import {
  canEndAsScheduled,
  getApprovalBlocker,
  type CorrectedTimes,
} from '@salver/core/rules/timesheets';
import { useState, type ReactNode } from 'react';
import { Banner, Button, DecisionPair, ReadView, Sheet, joinParts } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useDebounced } from '@/hooks/useDebounced';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { CorrectionSheet } from './CorrectionSheet';
import { RowFacts } from './RowFacts';
import { RowIssues } from './RowIssues';
import { useRowActions } from './useRowActions';

/** Approval is disabled for this long after the sheet moves to another row. */
const DOUBLE_TAP_MS = 400;

interface RowSheetProps {
  assignmentId: string;
  onClose(): void;
  /** Called when the row needs no further decision. Defaults to `onClose`. */
  onResolved?(): void;
  onShowShift?(shiftId: string): void;
  toolbar?: ReactNode;
}

/** An organiser's view of one row. A coordinator can only settle claims. */
export function RowSheet({
  assignmentId,
  onClose,
  onResolved = onClose,
  onShowShift,
  toolbar,
}: RowSheetProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const canManage = useCan('manage');
  const read = useRead(
    'GET /timesheets/:assignmentId',
    { params: { assignmentId } },
    { keep: 'never', holdPrevious: true },
  );
  const actions = useRowActions(read.data?.assignmentId ?? assignmentId, onResolved);
  const [prefilledTimes, setPrefilledTimes] = useState<Partial<CorrectedTimes>>();
  const isAdvancing = useDebounced(assignmentId, DOUBLE_TAP_MS) !== assignmentId;
  const disabled = isAdvancing || read.data?.assignmentId !== assignmentId;

  function renderFooter(row: RowDetail): ReactNode {
    const accept = {
      label: t('timesheets.claim.accept'),
      onPress: () => actions.acceptClaim.run(row),
      busy: actions.acceptClaim.busy,
      disabled,
    };
    const reject = {
      label: t('timesheets.claim.reject'),
      onPress: () => actions.rejectClaim.run(row),
    };
    if (row.claim === 'pending') return <DecisionPair no={reject} yes={accept} />;
    if (row.claim === 'rejected') return <Button {...accept} variant="secondary" />;
    if (!canManage || row.locked) return null;

    const canApprove = !row.approved && getApprovalBlocker(row) === null;
    const needsCorrection = !row.approved && (!canApprove || canEndAsScheduled(row));
    return (
      <>
        <Button
          label={t(row.inAt === null ? 'timesheets.addTimes' : 'timesheets.correct')}
          icon="edit-2"
          variant={needsCorrection ? 'primary' : 'secondary'}
          onPress={() => setPrefilledTimes({})}
          disabled={disabled}
        />
        {canApprove && (
          <Button
            label={t('timesheets.approve')}
            icon="check"
            variant={needsCorrection ? 'secondary' : 'primary'}
            onPress={() => actions.approve.run(row)}
            busy={actions.approve.busy}
            disabled={disabled}
          />
        )}
        {row.approved && (
          <Button
            label={t('timesheets.undoApproval')}
            variant="secondary"
            onPress={() => actions.undoApproval.run(row)}
            busy={actions.undoApproval.busy}
            disabled={disabled}
          />
        )}
      </>
    );
  }

  const { data } = read;
  return (
    <Sheet
      title={data?.memberName ?? t('timesheets.title')}
      subtitle={data && joinParts(format.date(data.date, 'weekday'), data.jobTitle, data.eventName)}
      toolbar={toolbar}
      footer={data && renderFooter(data)}
      onClose={onClose}
    >
      <ReadView read={read}>
        {(row) => (
          <>
            <RowFacts row={row}>
              <RowIssues row={row} actions={actions} onCorrect={setPrefilledTimes} />
              {row.locked && (
                <Banner tone="neutral" icon="lock" message={t('refusals.period_locked')} />
              )}
            </RowFacts>
            {onShowShift && (
              <Button
                label={t('timesheets.showShift')}
                icon="users"
                variant="text"
                compact
                onPress={() => onShowShift(row.shiftId)}
              />
            )}
            {prefilledTimes && (
              <CorrectionSheet
                key={row.assignmentId}
                row={row}
                prefilledTimes={prefilledTimes}
                onApproved={onResolved}
                onClose={() => setPrefilledTimes(undefined)}
              />
            )}
          </>
        )}
      </ReadView>
    </Sheet>
  );
}
