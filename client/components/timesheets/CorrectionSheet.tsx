import type { TimesheetRow } from '@salver/core/api/routes/timesheets';
import { toInstant } from '@salver/core/rules/time';
import {
  proposeTimes,
  resolveClockTimes,
  type CorrectedTimes,
} from '@salver/core/rules/timesheets';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Sheet, joinParts, useSubmit, useToast } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useFormat } from '@/hooks/useFormat';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { buildTimeValues, getTimesField, TimesFields, type TimesValues } from './TimesFields';

interface CorrectionSheetProps {
  row: TimesheetRow;
  /** Overrides the proposed times. */
  prefilledTimes: Partial<CorrectedTimes>;
  onApproved(): void;
  onClose(): void;
}

/** Corrects a row's times, or adds them to an absence. */
export function CorrectionSheet({
  row,
  prefilledTimes,
  onApproved,
  onClose,
}: CorrectionSheetProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const send = useSend();
  const toast = useToast();
  const { clock } = useServices();
  const { assignmentId, shiftId, memberId } = row;
  const isAbsence = row.inAt === null;
  const isOpen = !isAbsence && row.outAt === null;
  const [initialTimes] = useState((): CorrectedTimes => {
    const { inAt, outAt } = proposeTimes(row);
    const isStillWorking = isOpen && toInstant(outAt) > clock.now();
    return { inAt, outAt: isStillWorking ? null : outAt, ...prefilledTimes };
  });
  const form = useForm<TimesValues>({
    defaultValues: { ...buildTimeValues(initialTimes, row), reason: '', approve: true },
  });

  const save = useSubmit(
    form,
    async (values) => {
      const times = resolveClockTimes(values, initialTimes, row);
      const approve = values.approve && times.outAt !== null;
      const body = { ...times, breakMin: values.breakMin ?? 0, reason: values.reason, approve };
      if (isAbsence) await send('POST /timesheets', { body: { ...body, shiftId, memberId } });
      else await send('PUT /timesheets/:assignmentId', { params: { assignmentId }, body });
      toast(approve ? t('timesheets.approvedFor', { name: row.memberName }) : t('common.saved'));
      onClose();
      if (approve) onApproved();
    },
    getTimesField,
  );

  return (
    <Sheet
      title={t(isAbsence ? 'timesheets.addTimes' : 'timesheets.correctTimes')}
      subtitle={joinParts(
        row.memberName,
        format.date(row.date, 'weekday'),
        format.timeRange(row, row.timeZone),
      )}
      onClose={onClose}
      dirty={save.dirty}
      footer={<Button label={t('common.save')} onPress={save.run} busy={save.busy} />}
    >
      <TimesFields {...{ form, initialTimes, isOpen }} shift={row} isApproved={row.approved} />
    </Sheet>
  );
}
