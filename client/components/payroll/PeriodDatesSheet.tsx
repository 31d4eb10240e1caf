import type { DateRange } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormDate, Sheet, Text, useSubmit } from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

interface PeriodDatesSheetProps {
  /** Without an `id`, the sheet creates a period, starting from these dates. */
  period: DateRange & { id?: string };
  onCreated?(periodId: string): void;
  onClose(): void;
}

export function PeriodDatesSheet({ period, onCreated, onClose }: PeriodDatesSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const form = useForm({ defaultValues: { from: period.from, to: period.to } });
  const save = useSubmit(form, async (body) => {
    if (period.id) {
      await send('PUT /pay-periods/:periodId', { params: { periodId: period.id }, body });
    } else {
      const { id } = await send('POST /pay-periods', { body });
      onCreated?.(id);
    }
    onClose();
  });
  return (
    <Sheet
      title={t(period.id ? 'payroll.periods.editDates' : 'payroll.periods.new')}
      narrow
      onClose={onClose}
      dirty={save.dirty}
      footer={<Button label={t('common.save')} onPress={save.run} busy={save.busy} />}
    >
      <FormDate control={form.control} name="from" label={t('common.from')} required />
      <FormDate control={form.control} name="to" label={t('common.to')} required />
      <Text tone="muted">{t('payroll.periods.datesHint')}</Text>
    </Sheet>
  );
}
