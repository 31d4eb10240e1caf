import type { ShiftSummary } from '@salver/core/api/routes/shared';
import { LONGEST_WITHDRAWAL_REASON } from '@salver/core/rules/offers';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  FormSwitch,
  FormText,
  Sheet,
  useSubmit,
  useToast,
  joinParts,
} from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { useShiftFormat } from './useShiftFormat';

interface WithdrawSheetProps {
  shift: ShiftSummary;
  /** The number of the worker's later assignments in the series. */
  followingCount: number;
  onClose(): void;
}

export function WithdrawSheet({ shift, followingCount, onClose }: WithdrawSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const { formatSchedule } = useShiftFormat();
  const form = useForm({ defaultValues: { reason: '', following: false } });
  const save = useSubmit(form, async (body) => {
    await send('POST /shifts/:shiftId/withdraw', { params: { shiftId: shift.id }, body });
    toast(t('shifts.withdrawn'));
    onClose();
  });
  return (
    <Sheet
      title={t('shifts.withdrawTitle')}
      subtitle={joinParts(shift.jobTitle, formatSchedule(shift))}
      onClose={onClose}
      dirty={save.dirty}
      footer={
        <Button label={t('shifts.withdraw')} variant="danger" onPress={save.run} busy={save.busy} />
      }
    >
      <FormText
        control={form.control}
        name="reason"
        label={t('common.reason')}
        hint={t('shifts.withdrawHint')}
        maxLength={LONGEST_WITHDRAWAL_REASON}
        multiline
        required
      />
      {followingCount > 0 && (
        <FormSwitch
          control={form.control}
          name="following"
          label={t('shifts.withdrawFollowing', { count: followingCount })}
        />
      )}
    </Sheet>
  );
}
