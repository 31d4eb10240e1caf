import type { ChargeRate } from '@salver/core/api/routes/reports';
import { FROM_THE_START } from '@salver/core/rules/rates';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRateText } from '@/components/payroll/useRateText';
import {
  Button,
  FormDate,
  FormMoney,
  FormSwitch,
  IconButton,
  Menu,
  MenuRow,
  Sheet,
  useAction,
  useConfirm,
  useSubmit,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';

interface ChargeRateSheetProps {
  clientId: string;
  jobTitle: { id: string; name: string };
  /** The client's rates for `jobTitle`, in date order. */
  rates: ChargeRate[];
  onClose(): void;
}

export function ChargeRateSheet({
  clientId,
  jobTitle,
  rates,
  onClose,
}: ChargeRateSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const today = useToday();
  const form = useForm({ defaultValues: { hourlyRate: '', fromDate: today, isCorrection: false } });
  const { control } = form;
  const isCorrection = useWatch({ control, name: 'isCorrection' });
  const currentRate = rates.findLast(({ fromDate }) => fromDate <= today) ?? rates[0];
  const isDated = currentRate !== undefined && !isCorrection;

  const save = useSubmit(form, async (values) => {
    const fromDate = isDated ? values.fromDate : (currentRate?.fromDate ?? FROM_THE_START);
    await send('POST /clients/:clientId/charge-rates', {
      params: { clientId },
      body: { jobTitleId: jobTitle.id, hourlyRate: values.hourlyRate, fromDate },
    });
    onClose();
  });

  return (
    <Sheet
      title={t('reports.chargeRates.sheetTitle', { jobTitle: jobTitle.name })}
      onClose={onClose}
      dirty={save.dirty}
      footer={<Button label={t('common.save')} onPress={save.run} busy={save.busy} />}
    >
      <FormMoney
        control={control}
        name="hourlyRate"
        label={t('reports.chargeRates.hourly')}
        hint={t('reports.chargeRates.hourlyHint')}
        required
      />
      {currentRate && (
        <FormSwitch control={control} name="isCorrection" label={t('payroll.rates.correction')} />
      )}
      {isDated && (
        <FormDate control={control} name="fromDate" label={t('payroll.rates.start')} required />
      )}
      <ChargeRateHistory rates={rates} />
    </Sheet>
  );
}

function ChargeRateHistory({ rates }: { rates: ChargeRate[] }): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatRate = useRateText();
  const send = useSend();
  const confirm = useConfirm();
  const deleteRate = useAction(async (chargeRateId: string) => {
    const isConfirmed = await confirm({
      title: t('payroll.rates.removeTitle'),
      message: t('reports.chargeRates.removeMessage'),
      action: t('common.remove'),
      danger: true,
    });
    if (isConfirmed) await send('DELETE /charge-rates/:chargeRateId', { params: { chargeRateId } });
  });

  return (
    <Menu title={t('payroll.rates.history')}>
      {rates.map(({ id, fromDate, hourlyRate }, index) => (
        <MenuRow
          key={id}
          title={formatRate(hourlyRate)}
          hint={
            index === 0
              ? t('payroll.rates.initial')
              : t('payroll.rates.fromDate', { date: format.date(fromDate) })
          }
          trailing={
            <IconButton
              icon="trash-2"
              variant="plain"
              label={`${t('common.remove')}: ${formatRate(hourlyRate)}`}
              onPress={() => deleteRate.run(id)}
            />
          }
        />
      ))}
    </Menu>
  );
}
