import type { JobTitle } from '@salver/core/api/routes/jobTitles';
import { DEFAULT_OVERTIME, FROM_THE_START } from '@salver/core/rules/rates';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Button,
  FormChips,
  FormDate,
  FormDecimal,
  FormMoney,
  FormText,
  Row,
  Section,
  Sheet,
  space,
  useAction,
  useSubmit,
  useToast,
} from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { RateHistory } from './RateHistory';

interface JobTitleSheetProps {
  /** The title to edit. If omitted, the sheet creates one. */
  jobTitle?: JobTitle;
  onCreated?(jobTitleId: string): void;
  onClose(): void;
}

export function JobTitleSheet({ jobTitle, onCreated, onClose }: JobTitleSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const today = useToday();
  const pay = jobTitle?.pay;
  const currentRate = pay?.hourlyRate ?? '';
  const overtime = pay ?? DEFAULT_OVERTIME;
  const form = useForm({
    defaultValues: {
      name: jobTitle?.name ?? '',
      hourlyRate: currentRate,
      rateChange: 'dated',
      fromDate: today,
      overtimeMultiplier: overtime.overtimeMultiplier,
      dailyHoursBeforeOvertime: String(overtime.dailyHoursBeforeOvertime),
    },
  });
  const { control, resetField } = form;
  // Removing a rate from the history below can change the current one.
  useEffect(() => {
    resetField('hourlyRate', { defaultValue: currentRate });
  }, [resetField, currentRate]);

  const [typedRate, rateChange] = useWatch({ control, name: ['hourlyRate', 'rateChange'] });
  const isRateChanged = Boolean(pay) && Number(typedRate) !== Number(currentRate);
  const currentRateDate =
    pay?.rates.filter((rate) => rate.fromDate <= today).pop()?.fromDate ?? FROM_THE_START;

  const save = useSubmit(
    form,
    async ({ name, hourlyRate, fromDate, overtimeMultiplier, ...values }) => {
      const dailyHoursBeforeOvertime = Number(values.dailyHoursBeforeOvertime);
      const terms = { name, overtimeMultiplier, dailyHoursBeforeOvertime };
      if (jobTitle) {
        const rate = { hourlyRate, fromDate: rateChange === 'dated' ? fromDate : currentRateDate };
        await send('PATCH /job-titles/:jobTitleId', {
          params: { jobTitleId: jobTitle.id },
          body: { ...terms, rate: isRateChanged ? rate : undefined },
        });
      } else {
        const { id } = await send('POST /job-titles', { body: { ...terms, hourlyRate } });
        onCreated?.(id);
      }
      onClose();
    },
    (path) => path.replace('rate.', ''),
  );

  const toggleArchived = useAction(async ({ id, archived }: JobTitle) => {
    await send('PATCH /job-titles/:jobTitleId', {
      params: { jobTitleId: id },
      body: { archived: !archived },
    });
    toast(t(archived ? 'payroll.jobTitles.restoredToast' : 'payroll.jobTitles.archivedToast'));
    onClose();
  });

  const footer = (
    <>
      {jobTitle && (
        <Button
          label={t(jobTitle.archived ? 'payroll.jobTitles.restore' : 'payroll.jobTitles.archive')}
          variant="secondary"
          onPress={() => toggleArchived.run(jobTitle)}
          busy={toggleArchived.busy}
          disabled={save.dirty}
        />
      )}
      <Button label={t('common.save')} onPress={save.run} busy={save.busy} />
    </>
  );

  return (
    <Sheet
      title={t(jobTitle ? 'payroll.jobTitles.edit' : 'payroll.jobTitles.new')}
      onClose={onClose}
      dirty={save.dirty}
      footer={footer}
    >
      <FormText control={control} name="name" label={t('common.name')} required />
      <FormMoney control={control} name="hourlyRate" label={t('payroll.rates.hourly')} required />
      {isRateChanged && (
        <FormChips
          control={control}
          name="rateChange"
          label={t('payroll.rates.whenQuestion')}
          hint={t('payroll.rates.finalizedHint')}
          options={[
            { value: 'dated', label: t('payroll.rates.dated') },
            { value: 'correction', label: t('payroll.rates.correction') },
          ]}
        />
      )}
      {isRateChanged && rateChange === 'dated' && (
        <FormDate control={control} name="fromDate" label={t('payroll.rates.start')} required />
      )}
      <Row gap={space.md} align="flex-start">
        <FormDecimal
          control={control}
          name="dailyHoursBeforeOvertime"
          label={t('payroll.jobTitles.threshold')}
          suffix={t('payroll.jobTitles.hoursPerDay')}
          required
          grow
        />
        <FormDecimal
          control={control}
          name="overtimeMultiplier"
          label={t('payroll.jobTitles.multiplier')}
          suffix="×"
          required
          grow
        />
      </Row>
      {pay && pay.rates.length > 1 && (
        <Section title={t('payroll.rates.history')}>
          <RateHistory rates={pay.rates} owner="jobTitle" />
        </Section>
      )}
    </Sheet>
  );
}
