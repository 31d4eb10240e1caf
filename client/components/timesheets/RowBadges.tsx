import type { TimesheetRow } from '@salver/core/api/routes/timesheets';
import type { RowState } from '@salver/core/rules/timesheets';
import type { ReactNode } from 'react';
import { Badge, Row, space, type Tone } from '@/components/ui';
import { useText } from '@/hooks/useText';

export const STATE_TONES: Record<RowState, Tone> = {
  review: 'amber',
  clean: 'blue',
  open: 'violet',
  absent: 'red',
  approved: 'green',
};

export function RowBadges({ row }: { row: TimesheetRow }): ReactNode {
  const t = useText();
  const needsReview = row.state === 'review';
  const state = row.approved ? 'approved' : row.state;
  return (
    <Row gap={space.xs} wrap>
      {needsReview &&
        row.issues.map((issue) => (
          <Badge key={issue} tone="amber" icon="flag" label={t(`timesheets.issues.${issue}`)} />
        ))}
      {state !== 'review' && (
        <Badge
          tone={STATE_TONES[state]}
          icon={row.approved && row.locked ? 'lock' : undefined}
          label={t(`timesheets.states.${state}`)}
        />
      )}
      {state === 'review' && row.locked && (
        <Badge tone="red" icon="lock" label={t('timesheets.leftUnpaid')} />
      )}
      {row.claim === 'rejected' && <Badge label={t('timesheets.actions.claim_rejected')} />}
      {row.late && state !== 'absent' && <Badge label={t('timesheets.late')} />}
      {row.offlineRecorded && <Badge label={t('common.offline')} />}
      {row.corrected && <Badge label={t('timesheets.actions.row_corrected')} />}
    </Row>
  );
}
