import type { PersonRef } from '@salver/core/api/routes/shared';
import type { TimesheetShift } from '@salver/core/api/routes/timesheets';
import type { LocalDate } from '@salver/core/rules/time';
import { resolveClockTimes, type CorrectedTimes } from '@salver/core/rules/timesheets';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { WorkerField } from '@/components/payroll/WorkerField';
import { Button, DateField, Select, Sheet, joinParts, useSubmit, useToast } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { buildTimeValues, getTimesField, TimesFields, type TimesValues } from './TimesFields';

interface AddRowSheetProps {
  initialShift: TimesheetShift | null;
  onClose(): void;
}

const getScheduledTimes = (shift: TimesheetShift): CorrectedTimes => ({
  inAt: shift.startsAt,
  outAt: shift.endsAt,
});

function buildDefaultValues(shift: TimesheetShift | null): TimesValues {
  const blank = { inTime: '', outTime: null, breakMin: 0, reason: '', approve: true };
  return shift ? { ...blank, ...buildTimeValues(getScheduledTimes(shift), shift) } : blank;
}

/** Adds a row for any member on any started shift, whether or not they were booked. */
export function AddRowSheet({ initialShift, onClose }: AddRowSheetProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const getRefusalText = useRefusalText();
  const send = useSend();
  const toast = useToast();
  const today = useToday();
  const [date, setDate] = useState<LocalDate | null>(initialShift?.date ?? today);
  const [pickedShift, setPickedShift] = useState(initialShift);
  const [member, setMember] = useState<PersonRef>();
  const shiftsRead = useRead(
    'GET /timesheets/shifts',
    { query: { date: date ?? today } },
    { skip: date === null, keep: 'never' },
  );
  const shifts = shiftsRead.data?.shifts ?? [];
  const shift = pickedShift?.date === date ? pickedShift : null;
  const form = useForm({ defaultValues: buildDefaultValues(initialShift) });

  function selectShift(shiftId: string): void {
    const selected = shifts.find((candidate) => candidate.shiftId === shiftId) ?? null;
    setPickedShift(selected);
    form.reset({ ...buildDefaultValues(selected), reason: form.getValues('reason') });
  }

  const save = useSubmit(
    form,
    async ({ reason, approve, ...values }) => {
      if (!shift || !member) return;
      const times = resolveClockTimes(values, getScheduledTimes(shift), shift);
      const ids = { shiftId: shift.shiftId, memberId: member.id };
      await send('POST /timesheets', {
        body: { ...ids, ...times, breakMin: values.breakMin ?? 0, reason, approve },
      });
      toast(t('timesheets.addedFor', { name: member.name }));
      onClose();
    },
    getTimesField,
  );

  const saveButton = (
    <Button
      label={t('common.save')}
      onPress={save.run}
      busy={save.busy}
      disabled={!shift || !member}
    />
  );
  return (
    <Sheet title={t('timesheets.addRow')} onClose={onClose} dirty={save.dirty} footer={saveButton}>
      <WorkerField value={member} onChange={setMember} />
      <DateField label={t('common.date')} value={date} onChange={setDate} max={today} />
      <Select
        label={t('timesheets.shift')}
        icon="briefcase"
        hint={shiftsRead.data && shifts.length === 0 ? t('timesheets.noShifts') : undefined}
        error={shiftsRead.refusal && getRefusalText(shiftsRead.refusal)}
        options={shifts.map((option) => ({
          value: option.shiftId,
          label: joinParts(option.jobTitle, option.eventName),
          hint: format.timeRange(option, option.timeZone),
        }))}
        value={shift?.shiftId}
        onChange={selectShift}
      />
      {shift && <TimesFields form={form} shift={shift} initialTimes={getScheduledTimes(shift)} />}
    </Sheet>
  );
}
