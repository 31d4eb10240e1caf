import type { PersonRef, ShiftSummary } from '@salver/core/api/routes/shared';
import { useState, type ReactNode } from 'react';
import { joinParts } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { AssignWorkerSheet } from './AssignWorkerSheet';
import { CandidateSheet } from './CandidateSheet';
import { useAllCandidates } from './useAllCandidates';
import { useShiftFormat } from './useShiftFormat';

export function AddWorkerSheet({
  shift,
  onClose,
}: {
  shift: ShiftSummary;
  onClose(): void;
}): ReactNode {
  const t = useText();
  const { formatSchedule } = useShiftFormat();
  const workers = useAllCandidates(shift.id);
  const [selectedWorker, setSelectedWorker] = useState<PersonRef>();
  return (
    <CandidateSheet
      {...workers}
      title={t('shifts.addWorker')}
      subtitle={joinParts(shift.jobTitle, formatSchedule(shift))}
      onSelect={setSelectedWorker}
      onClose={onClose}
    >
      {selectedWorker && (
        <AssignWorkerSheet
          shift={shift}
          person={selectedWorker}
          onClose={() => setSelectedWorker(undefined)}
          onDone={onClose}
        />
      )}
    </CandidateSheet>
  );
}
