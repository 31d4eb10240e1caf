import type { Reach } from '@salver/core/api/routes/shiftPlans';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { JobTitleField } from '@/components/payroll/JobTitleField';
import {
  Banner,
  Button,
  FormDate,
  joinParts,
  ReadView,
  Sheet,
  useSubmit,
  useToast,
} from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { HeadcountField, HoursFields, WeekdaysField } from './shiftForm/ScheduleFields';
import { SeriesScopeTiles } from './shiftForm/SeriesScopeTiles';
import { TermsFields } from './shiftForm/TermsFields';
import { useEditableShift } from './shiftForm/useEditableShift';
import { getSavedShiftValues, toShiftEdit, type ShiftFormValues } from './shiftForm/values';

interface EditShiftSheetProps {
  shiftId: string;
  onClose(): void;
}

export function EditShiftSheet({ shiftId, onClose }: EditShiftSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const { read, subtitle } = useEditableShift(shiftId);
  const [reach, setReach] = useState<Reach>('this');
  const savedValues = read.data && getSavedShiftValues(read.data);
  const form = useForm<ShiftFormValues>({
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { dirtyFields } = useFormState({ control });
  const isTimeChanged = Boolean(dirtyFields.date || dirtyFields.start || dirtyFields.end);

  const save = useSubmit(form, async (values) => {
    if (!savedValues) return false;
    const { changed, added, cancelled } = await send('PATCH /shifts/:shiftId', {
      params: { shiftId },
      body: toShiftEdit(savedValues, values, reach),
    });
    const summary = joinParts(
      changed > 0 && t('events.shift.changed', { count: changed }),
      added > 0 && t('events.shift.added', { count: added }),
      cancelled > 0 && t('events.shift.cancelled', { count: cancelled }),
    );
    toast(summary || t('common.saved'));
    onClose();
  });

  return (
    <Sheet
      title={t('events.shift.edit')}
      subtitle={subtitle}
      onClose={onClose}
      dirty={save.dirty}
      footer={read.data && <Button label={t('common.save')} onPress={save.run} busy={save.busy} />}
    >
      <ReadView read={read}>
        {(shift) => (
          <>
            <SeriesScopeTiles shift={shift} value={reach} onChange={setReach} />
            <JobTitleField control={control} name="jobTitleId" required />
            {reach === 'this' && (
              <FormDate control={control} name="date" label={t('common.date')} required />
            )}
            {reach === 'following' && (
              <>
                <WeekdaysField control={control} />
                <FormDate
                  control={control}
                  name="until"
                  label={t('events.shift.until')}
                  min={shift.date}
                  required
                />
              </>
            )}
            <HoursFields control={control} />
            {isTimeChanged && shift.accepted > 0 && (
              <Banner message={t('events.shift.timeChanged')} />
            )}
            <HeadcountField control={control} />
            <TermsFields control={control} initiallyExpanded />
          </>
        )}
      </ReadView>
    </Sheet>
  );
}
