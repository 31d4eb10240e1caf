import type { PersonRef } from '@salver/core/api/routes/shared';
import type { BodyOf } from '@salver/core/api/table';
import { useState, type ReactNode } from 'react';
import { Button, Text, useAction, useToast, joinParts } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { ConfirmAssignmentSheet } from './ConfirmAssignmentSheet';
import { CandidateSheet } from './CandidateSheet';
import { useAllCandidates } from './useAllCandidates';
import { useShiftFormat } from './useShiftFormat';

interface ReplaceSheetProps {
  assignmentId: string;
  shiftId: string;
  onClose(): void;
}

/** Releases a no-show's slot, then optionally assigns one worker or opens the shift to all. */
export function ReplaceSheet({ assignmentId, shiftId, onClose }: ReplaceSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const { formatSchedule } = useShiftFormat();
  const detail = useRead('GET /shifts/:shiftId', { params: { shiftId } }).data;
  const workers = useAllCandidates(shiftId);
  const [selectedWorker, setSelectedWorker] = useState<PersonRef>();
  const name = detail?.crew?.find((person) => person.assignmentId === assignmentId)?.name;

  async function replaceNoShow(
    body: BodyOf<'POST /assignments/:assignmentId/replace'>,
  ): Promise<void> {
    const { notifiedCount } = await send('POST /assignments/:assignmentId/replace', {
      params: { assignmentId },
      body,
    });
    if (body.by && selectedWorker)
      toast(t(`shifts.added.${body.by.mode}`, { name: selectedWorker.name, count: 1 }));
    else
      toast(
        body.open ? t('shifts.workersNotified', { count: notifiedCount }) : t('shifts.slotFreed'),
      );
    onClose();
  }
  const releaseSlot = useAction(() => replaceNoShow({}));
  const openShift = useAction(() => replaceNoShow({ open: true }));

  return (
    <CandidateSheet
      {...workers}
      title={name ? t('shifts.replaceName', { name }) : t('shifts.replace')}
      subtitle={detail && joinParts(detail.shift.jobTitle, formatSchedule(detail.shift))}
      header={<Text tone="muted">{t('shifts.replaceHint')}</Text>}
      onSelect={setSelectedWorker}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('shifts.freeSlot')}
            variant="secondary"
            onPress={releaseSlot.run}
            busy={releaseSlot.busy}
          />
          <Button label={t('shifts.askEveryone')} onPress={openShift.run} busy={openShift.busy} />
        </>
      }
    >
      {selectedWorker && detail && (
        <ConfirmAssignmentSheet
          shift={detail.shift}
          person={selectedWorker}
          canOffer
          onAdd={(by) => replaceNoShow({ by })}
          onClose={() => setSelectedWorker(undefined)}
        />
      )}
    </CandidateSheet>
  );
}
