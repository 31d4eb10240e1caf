import type { PlanShiftSummary } from '@salver/core/api/routes/planner';
import type { PersonRef } from '@salver/core/api/routes/shared';
import { useState, type ReactNode } from 'react';
import { CandidateSheet } from '@/components/shifts/CandidateSheet';
import { useCandidateSearch } from '@/components/shifts/useCandidateSearch';
import { useShiftFormat } from '@/components/shifts/useShiftFormat';
import { Button, List, ReadView, Sheet, space, Text, useAction } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { EmptySlotsCard } from './EmptySlotsCard';
import { PlannedWorkerCard } from './PlannedWorkerCard';

interface PlanShiftSheetProps {
  planId: string;
  summary: PlanShiftSummary;
  onClose(): void;
}

/** The planned workers of one shift. Selecting a slot opens the workers who could fill it instead. */
export function PlanShiftSheet({
  planId,
  summary: { shift, slotCount, plannedCount },
  onClose,
}: PlanShiftSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const { formatTitle, formatSchedule } = useShiftFormat();
  const search = useCandidateSearch();
  const [selectedSlot, setSelectedSlot] = useState<{ worker?: PersonRef }>();
  const selectedWorker = selectedSlot?.worker;
  const params = { planId, shiftId: shift.id };
  const read = useRead(
    'GET /plans/:planId/shifts/:shiftId',
    { params, query: search.query },
    { keep: 'never', holdPrevious: true },
  );

  function closeSlot(): void {
    setSelectedSlot(undefined);
    search.setText('');
  }

  const setSlotWorker = useAction(async (addMemberId: string | undefined) => {
    await send('PATCH /plans/:planId/shifts/:shiftId', {
      params,
      body: { removeMemberId: selectedWorker?.id, addMemberId },
    });
    closeSlot();
  });

  return (
    <Sheet title={formatTitle(shift)} subtitle={formatSchedule(shift)} onClose={onClose} fill>
      <ReadView read={read}>
        {(detail) => (
          <List
            items={detail.planned}
            gap={space.sm}
            keyOf={({ id }) => id}
            renderItem={(worker) => (
              <PlannedWorkerCard worker={worker} onPress={() => setSelectedSlot({ worker })} />
            )}
            header={
              <>
                {plannedCount < slotCount && (
                  <EmptySlotsCard
                    emptyCount={slotCount - plannedCount}
                    detail={detail}
                    onAdd={() => setSelectedSlot({})}
                  />
                )}
                {plannedCount > 0 && <Text tone="muted">{t('planner.swapHint')}</Text>}
              </>
            }
          />
        )}
      </ReadView>
      {selectedSlot && (
        <CandidateSheet
          title={
            selectedWorker
              ? t('planner.swap', { name: selectedWorker.name })
              : t('shifts.addWorker')
          }
          subtitle={t('planner.freeWorkers')}
          emptyTitle={t('planner.nobodyFree')}
          read={read}
          search={search}
          onSelect={({ id }) => setSlotWorker.run(id)}
          onClose={closeSlot}
          footer={
            selectedWorker && (
              <Button
                label={t('planner.drop')}
                icon="user-minus"
                variant="tinted"
                tone="red"
                onPress={() => setSlotWorker.run(undefined)}
                busy={setSlotWorker.busy}
              />
            )
          }
        />
      )}
    </Sheet>
  );
}
