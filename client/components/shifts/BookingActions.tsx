import type { AssignmentDetail } from '@salver/core/api/routes/offers';
import type { ShiftSummary } from '@salver/core/api/routes/shared';
import { canWithdraw, isReminderDue } from '@salver/core/rules/offers';
import { spanOf } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import { Banner, Button, Card, Text, useAction } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { WithdrawSheet } from './WithdrawSheet';

/** The confirm and withdraw actions of a booked worker. Hidden once the shift starts. */
export function BookingActions({
  shift,
  assignment,
}: {
  shift: ShiftSummary;
  assignment: AssignmentDetail;
}): ReactNode {
  const t = useText();
  const send = useSend();
  const now = useNow();
  const [withdrawing, setWithdrawing] = useState(false);
  const confirm = useAction(() =>
    send('POST /shifts/:shiftId/confirm', { params: { shiftId: shift.id } }),
  );
  const span = spanOf(shift);
  if (assignment.checkedIn || !canWithdraw(span, now)) return null;

  return (
    <>
      {assignment.confirmed && <Banner tone="green" message={t('shifts.youConfirmed')} />}
      {!assignment.confirmed && isReminderDue(span, now) && (
        <Card stripe="amber">
          <Text variant="title">{t('shifts.stillComing')}</Text>
          <Button
            label={t('shifts.iWillBeThere')}
            icon="thumbs-up"
            onPress={confirm.run}
            busy={confirm.busy}
          />
        </Card>
      )}
      <Button
        label={t('shifts.cannotCome')}
        icon="x-circle"
        variant="secondary"
        onPress={() => setWithdrawing(true)}
      />
      {withdrawing && (
        <WithdrawSheet
          shift={shift}
          followingCount={assignment.followingCount}
          onClose={() => setWithdrawing(false)}
        />
      )}
    </>
  );
}
