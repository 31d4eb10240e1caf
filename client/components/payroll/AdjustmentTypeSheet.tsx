import type { AdjustmentType } from '@salver/core/api/routes/payroll';
import { ADJUSTMENT_KINDS } from '@salver/core/rules/pay';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  FormChips,
  FormMoney,
  FormText,
  Sheet,
  useAction,
  useConfirm,
  useSubmit,
} from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

interface AdjustmentTypeSheetProps {
  /** The type to edit. If omitted, the sheet creates one. */
  adjustmentType?: AdjustmentType;
  onClose(): void;
}

export function AdjustmentTypeSheet({
  adjustmentType,
  onClose,
}: AdjustmentTypeSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const { id: typeId, type = 'bonus', label = '', amount = null } = adjustmentType ?? {};
  const form = useForm({ defaultValues: { type, label, amount } });
  const { control } = form;

  const save = useSubmit(form, async (body) => {
    if (typeId) await send('PUT /adjustment-types/:typeId', { params: { typeId }, body });
    else await send('POST /adjustment-types', { body });
    onClose();
  });

  const deleteType = useAction(async (id: string) => {
    const isConfirmed = await confirm({
      title: t('payroll.types.deleteTitle', { label }),
      message: t('payroll.types.deleteMessage'),
      action: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;
    await send('DELETE /adjustment-types/:typeId', { params: { typeId: id } });
    onClose();
  });

  const footer = (
    <>
      {typeId ? (
        <Button
          label={t('common.delete')}
          variant="tinted"
          tone="red"
          onPress={() => deleteType.run(typeId)}
          busy={deleteType.busy}
        />
      ) : null}
      <Button label={t('common.save')} onPress={save.run} busy={save.busy} />
    </>
  );
  return (
    <Sheet
      title={t(typeId ? 'payroll.types.edit' : 'payroll.types.new')}
      onClose={onClose}
      dirty={save.dirty}
      footer={footer}
    >
      <FormChips
        control={control}
        name="type"
        label={t('payroll.adjustments.kind')}
        options={ADJUSTMENT_KINDS.map((value) => ({ value, label: t(`payroll.kinds.${value}`) }))}
      />
      <FormText control={control} name="label" label={t('common.name')} required />
      <FormMoney
        control={control}
        name="amount"
        label={t('payroll.types.amount')}
        hint={t('common.optional')}
        nullable
      />
    </Sheet>
  );
}
