import type { TimesheetShift } from '@salver/core/api/routes/timesheets';
import { localTime, toInstant } from '@salver/core/rules/time';
import {
  getRowHours,
  MAX_NOTE_LENGTH,
  resolveClockTimes,
  type CorrectedTimes,
} from '@salver/core/rules/timesheets';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import {
  Card,
  Chip,
  ChipRow,
  FormInteger,
  FormSwitch,
  FormText,
  FormTime,
  KeyValue,
  Row,
  space,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useRowText } from './useRowText';

const REASON_PRESETS = ['forgotOut', 'forgotIn', 'confirmed', 'phoneProblem'] as const;
const FIELD_BY_PATH: Record<string, string> = { inAt: 'inTime', outAt: 'outTime' };

export interface TimesValues {
  inTime: string;
  outTime: string | null;
  breakMin: number | null;
  reason: string;
  approve: boolean;
}

/** Maps a path of the request body to the form field that shows its error. */
export const getTimesField = (path: string): string => FIELD_BY_PATH[path] ?? path;

export function buildTimeValues(
  { inAt, outAt }: CorrectedTimes,
  { timeZone, breakMin }: TimesheetShift,
): Pick<TimesValues, 'inTime' | 'outTime' | 'breakMin'> {
  return {
    inTime: localTime(toInstant(inAt), timeZone),
    outTime: outAt && localTime(toInstant(outAt), timeZone),
    breakMin,
  };
}

interface TimesFieldsProps {
  form: UseFormReturn<TimesValues>;
  shift: TimesheetShift;
  initialTimes: CorrectedTimes;
  /** The worker is still checked in, so the check-out may stay empty. */
  isOpen?: boolean;
  isApproved?: boolean;
}

/** The fields of a correction or an added row, with a preview of the paid hours. */
export function TimesFields({
  form,
  shift,
  initialTimes,
  isOpen,
  isApproved,
}: TimesFieldsProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const { formatTimes } = useRowText();
  const { control } = form;
  const [inTime, outTime, breakMin] = useWatch({
    control,
    name: ['inTime', 'outTime', 'breakMin'],
  });
  const times = inTime ? resolveClockTimes({ inTime, outTime }, initialTimes, shift) : undefined;
  const preview = times && { ...shift, ...times, breakMin: breakMin ?? 0 };
  const hours = preview ? getRowHours(preview) : null;

  function setReason(reason: string): void {
    form.setValue('reason', reason, { shouldDirty: true, shouldValidate: true });
  }

  function setNoTimeWorked(): void {
    form.setValue('outTime', inTime, { shouldDirty: true, shouldValidate: true });
    setReason(t('timesheets.reasons.didNotWork'));
  }

  return (
    <>
      <Row gap={space.md} align="flex-start">
        <FormTime control={control} name="inTime" label={t('timesheets.checkIn')} required grow />
        <FormTime
          control={control}
          name="outTime"
          label={t('timesheets.checkOut')}
          required={!isOpen}
          nullable
          grow
        />
      </Row>
      <FormInteger control={control} name="breakMin" label={t('timesheets.break')} suffix="min" />
      {preview && hours !== null && (
        <Card stripe="blue" padding={space.md} label={t('timesheets.paidHours')}>
          <KeyValue
            label={t('timesheets.paidHours')}
            hint={formatTimes(preview)}
            value={format.hours(hours)}
            strong
          />
        </Card>
      )}
      <FormText
        control={control}
        name="reason"
        label={t('common.reason')}
        hint={t('timesheets.reasonHint')}
        maxLength={MAX_NOTE_LENGTH}
        required
      />
      <ChipRow scroll>
        {REASON_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`timesheets.reasons.${preset}`)}
            onPress={() => setReason(t(`timesheets.reasons.${preset}`))}
          />
        ))}
        <Chip label={t('timesheets.reasons.didNotWork')} onPress={setNoTimeWorked} />
      </ChipRow>
      {!isApproved && outTime !== null && (
        <FormSwitch control={control} name="approve" label={t('timesheets.approveToo')} />
      )}
    </>
  );
}
