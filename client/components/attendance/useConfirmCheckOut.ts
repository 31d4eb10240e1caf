import { recordAt } from '@salver/core/rules/punches';
import { MINUTE, SECOND, toInstant } from '@salver/core/rules/time';
import { useConfirm } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import type { BookedShift } from '@/hooks/useBookings';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

const EARLY_CHECK_OUT_MARGIN = 60 * MINUTE;
/** The check-out button replaces the check-in button, so a double tap would press both. */
const DOUBLE_TAP_WINDOW = 10 * SECOND;

/**
 * Resolves to whether the check-out should proceed. A check-out cannot be undone, so one that is
 * far from the scheduled end needs confirmation.
 */
export function useConfirmCheckOut(): (entry: BookedShift) => Promise<boolean> {
  const t = useText();
  const format = useFormat();
  const confirm = useConfirm();
  const { clock } = useServices();

  return async ({ shift, attendance }) => {
    if (!attendance) return false;
    const now = clock.now();
    const action = t('attendance.checkOut');
    if (recordAt(attendance, shift, now).outAutomatic) {
      const message = t('attendance.lateCheckOut.message', {
        end: format.dateTime(shift.endsAt, shift.timeZone),
        now: format.dateTime(now, shift.timeZone),
      });
      return confirm({ title: t('attendance.lateCheckOut.title'), message, action });
    }

    const isEarly = now < toInstant(shift.endsAt) - EARLY_CHECK_OUT_MARGIN;
    const isDoubleTap = now < toInstant(attendance.checkInAt) + DOUBLE_TAP_WINDOW;
    if (!isEarly && !isDoubleTap) return true;
    const message = t('attendance.earlyCheckOut.message', {
      time: format.time(shift.endsAt, shift.timeZone),
    });
    return confirm({ title: t('attendance.earlyCheckOut.title'), message, action });
  };
}
