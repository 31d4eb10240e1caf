import type { ShiftPlan } from '@salver/core/rules/shiftPlan';
import type { DateRange } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { joinParts, useToast } from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';
import { ShiftPlanSheet } from './shiftForm/ShiftPlanSheet';
import { getNewShiftValues } from './shiftForm/values';

export interface AddShiftTarget {
  eventId: string;
  eventName: string;
  timeZone: string;
  /** The default dates of the new shift. */
  dates: DateRange;
}

/** Adds shifts to a saved event. */
export function AddShiftSheet({
  eventId,
  eventName,
  timeZone,
  dates,
  onClose,
}: AddShiftTarget & { onClose(): void }): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const getZoneNote = useZoneNote();

  async function addShifts(plan: ShiftPlan): Promise<void> {
    const { shiftIds } = await send('POST /events/:eventId/shifts', {
      params: { eventId },
      body: { shifts: [plan] },
    });
    toast(t('events.shift.added', { count: shiftIds.length }));
  }

  return (
    <ShiftPlanSheet
      title={t('events.shift.new')}
      subtitle={joinParts(eventName, getZoneNote(timeZone, dates.from))}
      submitLabel={t('common.save')}
      defaultValues={getNewShiftValues(dates)}
      onSubmit={addShifts}
      onClose={onClose}
    />
  );
}
