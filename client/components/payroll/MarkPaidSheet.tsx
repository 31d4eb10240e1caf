import type { PeriodPayroll } from '@salver/core/api/routes/payroll';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormDate, Sheet, Text, useSubmit, useToast } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { usePeriodName } from './usePeriodName';

interface MarkPaidSheetProps {
  payroll: PeriodPayroll;
  onClose(): void;
}

export function MarkPaidSheet({ payroll, onClose }: MarkPaidSheetProps): ReactNode {
  const t = useText();
  const formatMoney = useMoney();
  const getPeriodName = usePeriodName();
  const send = useSend();
  const toast = useToast();
  const today = useToday();
  const isOverpaid = Number(payroll.totals.due) < 0;
  const amount = formatMoney(payroll.totals.due.replace('-', ''));
  const form = useForm({ defaultValues: { paidOn: today } });
  const save = useSubmit(form, async (body) => {
    const params = { periodId: payroll.period.id };
    await send('POST /pay-periods/:periodId/paid', { params, body });
    toast(t('payroll.markPaid.toast'));
    onClose();
  });
  return (
    <Sheet
      title={t('payroll.markPaid.action')}
      subtitle={getPeriodName(payroll.period)}
      narrow
      onClose={onClose}
      footer={<Button label={t('payroll.markPaid.action')} onPress={save.run} busy={save.busy} />}
    >
      <Text tone="soft">
        {t(isOverpaid ? 'payroll.markPaid.overpaidMessage' : 'payroll.markPaid.message', {
          amount,
        })}
      </Text>
      <FormDate
        control={form.control}
        name="paidOn"
        label={t('payroll.markPaid.date')}
        max={today}
        required
      />
    </Sheet>
  );
}
