import type { ShiftDetail } from '@salver/core/api/routes/offers';
import { unbookedSlots } from '@salver/core/rules/offers';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Card,
  Divider,
  ShareLink,
  Sheet,
  space,
  SwitchRow,
  useAction,
  useConfirm,
  useToast,
} from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { useShiftFormat } from './useShiftFormat';

/** Switches for the shift's `autoAssigned` and `openToAll` flags. */
export function AutoFillCard({ shift }: { shift: ShiftDetail['shift'] }): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const confirm = useConfirm();
  const { formatTitle, formatSchedule } = useShiftFormat();
  const [sharing, setSharing] = useState(false);
  const params = { shiftId: shift.id };
  const canOpen = shift.openToAll || unbookedSlots(shift) > 0;

  const setOpen = useAction(async (open: boolean) => {
    const question = {
      title: t('shifts.openQuestion'),
      message: t('shifts.openMessage'),
      action: t('shifts.openAction'),
    };
    if (open && !(await confirm(question))) return;
    const { notifiedCount } = await send('PUT /shifts/:shiftId/open', { params, body: { open } });
    if (open) toast(t('shifts.workersNotified', { count: notifiedCount }));
  });
  const stopAutoAssign = useAction(async () => {
    const question = {
      title: t('shifts.stopQuestion'),
      message: t('shifts.stopMessage'),
      action: t('shifts.stop'),
    };
    if (await confirm(question)) await send('DELETE /shifts/:shiftId/auto-assign', { params });
  });

  return (
    <Card gap={space.sm}>
      {shift.autoAssigned && (
        <SwitchRow
          label={t('shifts.autoOffer')}
          hint={t('shifts.autoOfferHint')}
          value
          onChange={() => stopAutoAssign.run()}
        />
      )}
      {shift.autoAssigned && canOpen && <Divider />}
      {canOpen && (
        <SwitchRow
          label={t('shifts.openToAll')}
          hint={t('shifts.openToAllHint')}
          value={shift.openToAll}
          onChange={setOpen.run}
        />
      )}
      {shift.openToAll && (
        <Button
          label={t('shifts.shareShift')}
          icon="share-2"
          variant="tinted"
          compact
          onPress={() => setSharing(true)}
        />
      )}
      {sharing && (
        <Sheet
          title={t('shifts.shareShift')}
          subtitle={formatTitle(shift)}
          onClose={() => setSharing(false)}
        >
          <ShareLink
            url={shift.url}
            message={t('shifts.shareMessage', {
              title: formatTitle(shift),
              schedule: formatSchedule(shift),
            })}
          />
        </Sheet>
      )}
    </Card>
  );
}
