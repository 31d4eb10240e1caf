import type { Adjustment } from '@salver/core/api/routes/payShapes';
import { useAction, useConfirm, type Action } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

/** Confirms, then removes one adjustment, or its whole batch if `recipientCount` is above 1. */
export function useRemoveAdjustment(): Action<[adjustment: Adjustment, recipientCount: number]> {
  const t = useText();
  const formatMoney = useMoney();
  const send = useSend();
  const confirm = useConfirm();
  return useAction(async ({ id, type, label, amount }: Adjustment, recipientCount: number) => {
    const isConfirmed = await confirm({
      title: t('payroll.adjustments.removeTitle', { label: label || t(`payroll.kinds.${type}`) }),
      message: t('payroll.adjustments.removeMessage', {
        amount: formatMoney(amount),
        count: recipientCount,
      }),
      action: t('common.remove'),
      danger: true,
    });
    if (!isConfirmed) return;
    await send('DELETE /adjustments/:adjustmentId', {
      params: { adjustmentId: id },
      query: { wholeBatch: String(recipientCount > 1) },
    });
  });
}
