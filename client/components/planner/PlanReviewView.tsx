import type { Plan, PlanReview } from '@salver/core/api/routes/planner';
import { MINUTE } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import type { SkipReport } from '@/components/shifts/SkippedSheet';
import { useShiftFormat } from '@/components/shifts/useShiftFormat';
import {
  Button,
  ChipGroup,
  IconButton,
  joinParts,
  List,
  Screen,
  useAction,
  useConfirm,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Read } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { PlanShiftCard } from './PlanShiftCard';
import { PlanShiftSheet } from './PlanShiftSheet';
import { PlanSummary } from './PlanSummary';
import { usePlanActions } from './usePlanActions';

const FILTERS = ['all', 'empty', 'warnings'] as const;
const SEND_TIMEOUT_MS = 2 * MINUTE;

interface PlanReviewViewProps {
  read: Read<Plan>;
  plan: Plan;
  review: PlanReview;
  onSkipped(report: SkipReport): void;
}

export function PlanReviewView({ read, plan, review, onSkipped }: PlanReviewViewProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const send = useSend();
  const confirm = useConfirm();
  const { formatSchedule } = useShiftFormat();
  const { discardPlan } = usePlanActions();
  const [selectedFilter, setSelectedFilter] = useState<(typeof FILTERS)[number]>('all');
  const [selectedShiftId, setSelectedShiftId] = useState<string>();

  const summariesById = new Map(review.shifts.map((summary) => [summary.shift.id, summary]));
  const selectedSummary = selectedShiftId ? summariesById.get(selectedShiftId) : undefined;
  const shiftsByFilter = {
    all: review.shifts,
    empty: review.shifts.filter(({ emptySlotCause }) => emptySlotCause !== null),
    warnings: review.shifts.filter(({ warningCount }) => warningCount > 0),
  };
  const filters = FILTERS.filter((name) => shiftsByFilter[name].length > 0);
  const filter = filters.includes(selectedFilter) ? selectedFilter : 'all';

  const discard = useAction(async () => {
    const confirmed = await confirm({
      title: t('planner.discardQuestion'),
      message: t('planner.discardMessage'),
      action: t('common.discard'),
      danger: true,
    });
    if (confirmed) await discardPlan(plan.id);
  });

  const sendOffers = useAction(async () => {
    const { offered, skipped } = await send(
      'POST /plans/:planId/offers',
      { params: { planId: plan.id } },
      { timeoutMs: SEND_TIMEOUT_MS },
    );
    if (skipped.length === 0) return;
    onSkipped({
      title: t('shifts.offersSent', { count: offered }),
      message: t('shifts.changedMeanwhile'),
      skipped: skipped.map(({ name, shiftId, cause }) => {
        const shift = summariesById.get(shiftId)?.shift;
        return {
          label: name,
          hint: shift && joinParts(shift.jobTitle, formatSchedule(shift)),
          cause,
        };
      }),
    });
  });

  return (
    <Screen
      fill
      read={read}
      subtitle={joinParts(
        plan.eventId && review.shifts[0]?.shift.eventName,
        format.dateRange(plan.dates),
      )}
      actions={<IconButton icon="trash-2" label={t('planner.discard')} onPress={discard.run} />}
      footer={
        <Button
          label={t('shifts.sendOffers', { count: review.plannedCount })}
          icon="send"
          disabled={review.plannedCount === 0}
          onPress={sendOffers.run}
          busy={sendOffers.busy}
        />
      }
    >
      <List
        items={shiftsByFilter[filter]}
        columns={{ tablet: 2, wide: 3 }}
        keyOf={({ shift }) => shift.id}
        renderItem={(summary) => (
          <PlanShiftCard summary={summary} onPress={() => setSelectedShiftId(summary.shift.id)} />
        )}
        header={
          <>
            <PlanSummary plan={plan} review={review} />
            {filters.length > 1 && (
              <ChipGroup
                label={t('planner.shifts')}
                hideLabel
                scroll
                value={filter}
                onChange={setSelectedFilter}
                options={filters.map((value) => ({
                  value,
                  label: t(`planner.filter.${value}`),
                  count: shiftsByFilter[value].length,
                }))}
              />
            )}
          </>
        }
      />
      {selectedSummary && (
        <PlanShiftSheet
          planId={plan.id}
          summary={selectedSummary}
          onClose={() => setSelectedShiftId(undefined)}
        />
      )}
    </Screen>
  );
}
