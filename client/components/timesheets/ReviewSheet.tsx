import type { TimesheetRow } from '@salver/core/api/routes/timesheets';
import { useState, type ReactNode } from 'react';
import { IconButton, Row, Text } from '@/components/ui';
import { useParams, useSetParams } from '@/hooks/useParams';
import { useText } from '@/hooks/useText';
import { RowSheet } from './RowSheet';

interface ReviewSheetProps {
  assignmentId: string;
  rows: readonly TimesheetRow[];
}

/** The ids of the rows in review, starting at `firstId` and wrapping around. */
function buildReviewQueue(rows: readonly TimesheetRow[], firstId: string): string[] {
  const ids = rows.filter(({ state }) => state === 'review').map((row) => row.assignmentId);
  const startIndex = Math.max(0, ids.indexOf(firstId));
  return [...ids.slice(startIndex), ...ids.slice(0, startIndex)];
}

/** The Timesheets screen's row sheet. From a row in review it steps through the others. */
export function ReviewSheet({ assignmentId, rows }: ReviewSheetProps): ReactNode {
  const t = useText();
  const setParams = useSetParams();
  const isShiftView = Boolean(useParams('Timesheets').shiftId);
  // Captured on open, because the list reorders after each decision.
  const [queue] = useState(() => buildReviewQueue(rows, assignmentId));
  const index = queue.indexOf(assignmentId);
  const isQueued = index >= 0;
  const previousId = queue[index - 1];
  const nextId = isQueued ? queue[index + 1] : undefined;

  const showRow = (id: string | undefined): void => setParams({ assignmentId: id });
  const showShift = (shiftId: string): void =>
    setParams({ shiftId, assignmentId: undefined, state: undefined, issue: undefined });

  const toolbar = isQueued && queue.length > 1 && (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('timesheets.previousRow')}
        disabled={!previousId}
        onPress={() => showRow(previousId)}
      />
      <Text variant="label" tone="soft" align="center" grow>
        {t('timesheets.position', { position: index + 1, total: queue.length })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('timesheets.nextRow')}
        disabled={!nextId}
        onPress={() => showRow(nextId)}
      />
    </Row>
  );
  return (
    <RowSheet
      assignmentId={assignmentId}
      toolbar={toolbar}
      onResolved={() => showRow(nextId)}
      onShowShift={isShiftView ? undefined : showShift}
      onClose={() => showRow(undefined)}
    />
  );
}
