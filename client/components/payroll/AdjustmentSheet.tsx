import type { AdjustmentType } from '@salver/core/api/routes/payroll';
import { ADJUSTMENT_KINDS, type AdjustmentKind } from '@salver/core/rules/pay';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  Chip,
  ChipRow,
  FormChips,
  FormMoney,
  FormText,
  Labelled,
  Sheet,
  useSubmit,
  useToast,
} from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

export const ADJUSTMENT_ICONS = { bonus: 'gift', voucher: 'tag' } as const;

interface AdjustmentSheetProps {
  title: string;
  subtitle?: string;
  memberIds: string[];
  /** Called on save. It may create the pay period. */
  resolvePeriodId(): string | Promise<string>;
  onClose(): void;
  /** Controls for choosing the recipients, shown above the form. */
  children?: ReactNode;
}

/** Adds the same bonus or voucher to the pay of each of `memberIds`. */
export function AdjustmentSheet({
  title,
  subtitle,
  memberIds,
  resolvePeriodId,
  onClose,
  children,
}: AdjustmentSheetProps): ReactNode {
  const t = useText();
  const formatMoney = useMoney();
  const send = useSend();
  const toast = useToast();
  const presets = useRead('GET /adjustment-types').data?.types ?? [];
  const [batchId] = useState(randomUUID);
  const form = useForm({
    defaultValues: { type: 'bonus' as AdjustmentKind, label: '', amount: '' },
  });
  const { control } = form;

  const save = useSubmit(form, async (values) => {
    await send('POST /pay-periods/:periodId/adjustments', {
      params: { periodId: await resolvePeriodId() },
      body: { ...values, memberIds, batchId },
    });
    const amount = formatMoney(values.amount);
    toast(t('payroll.adjustments.addedToast', { amount, count: memberIds.length }));
    onClose();
  });

  function applyPreset({ type, label, amount }: AdjustmentType): void {
    form.setValue('type', type, { shouldDirty: true });
    form.setValue('label', label, { shouldDirty: true });
    if (amount) form.setValue('amount', amount, { shouldDirty: true, shouldValidate: true });
  }

  const saveButton = (
    <Button
      label={t('common.save')}
      onPress={save.run}
      busy={save.busy}
      disabled={memberIds.length === 0}
    />
  );
  return (
    <Sheet {...{ title, subtitle, onClose }} dirty={save.dirty} footer={saveButton}>
      {children}
      {presets.length > 0 && (
        <Labelled label={t('payroll.adjustments.presets')}>
          <ChipRow scroll>
            {presets.map((preset) => (
              <Chip
                key={preset.id}
                label={preset.label}
                icon={ADJUSTMENT_ICONS[preset.type]}
                onPress={() => applyPreset(preset)}
              />
            ))}
          </ChipRow>
        </Labelled>
      )}
      <FormChips
        control={control}
        name="type"
        label={t('payroll.adjustments.kind')}
        options={ADJUSTMENT_KINDS.map((value) => ({ value, label: t(`payroll.kinds.${value}`) }))}
      />
      <FormMoney
        control={control}
        name="amount"
        label={t('payroll.adjustments.amount')}
        hint={
          memberIds.length > 1
            ? t('payroll.adjustments.perPerson', { count: memberIds.length })
            : undefined
        }
        required
      />
      <FormText
        control={control}
        name="label"
        label={t('payroll.adjustments.label')}
        hint={t('payroll.adjustments.labelHint')}
      />
    </Sheet>
  );
}
