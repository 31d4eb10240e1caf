import { checkInOpensAt, isCheckInOpen } from '@salver/core/rules/checkIn';
import type { Fix } from '@salver/core/rules/geo';
import { getNextDirection, isUpcoming } from '@salver/core/rules/punchOptions';
import { localDate, MINUTE, SECOND, toInstant } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, radius, Stack, useConfirm } from '@/components/ui';
import type { BookedShift } from '@/hooks/useBookings';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useText } from '@/hooks/useText';
import { usePunch } from './usePunch';

/** A check-out cannot be undone, so one this long before the scheduled end is confirmed first. */
const EARLY_CHECK_OUT_MARGIN = 60 * MINUTE;
/** So is one this soon after the check-in, whose button was in the same position. */
const DOUBLE_TAP_WINDOW = 10 * SECOND;

interface PunchButtonsProps {
  entry: BookedShift;
  roster: readonly BookedShift[];
  large?: boolean;
  /** Receives the fix that a punch takes. */
  onFix?(fix: Fix | null): void;
}

/** The check-in or check-out button that applies to `entry` now, with the reason for a refusal. */
export function PunchButtons({ entry, roster, large, onFix }: PunchButtonsProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const confirm = useConfirm();
  const getRefusalText = useRefusalText();
  const now = useNow(SECOND);
  const { checkIn, checkOut, sendClaim, refusal, busy } = usePunch(entry, roster, onFix);
  const { shift, attendance } = entry;
  const style = large && styles.large;

  if (isUpcoming(entry, now)) {
    const opensAt = checkInOpensAt(shift);
    const opensToday = localDate(opensAt, shift.timeZone) === localDate(now, shift.timeZone);
    const message = opensToday
      ? t('attendance.opensAt', { time: format.time(opensAt, shift.timeZone) })
      : t('attendance.opensOn', { date: format.dateTime(opensAt, shift.timeZone) });
    return <Banner icon="clock" message={message} />;
  }

  const direction = getNextDirection(entry, now);
  if (!direction) return null;
  const canReplaceClaim = attendance?.claim === 'pending' && isCheckInOpen(shift, now);

  async function confirmAndCheckOut(): Promise<void> {
    const isEarly = now < toInstant(shift.endsAt) - EARLY_CHECK_OUT_MARGIN;
    const isDoubleTap = attendance && now < toInstant(attendance.checkInAt) + DOUBLE_TAP_WINDOW;
    const question = {
      title: t('attendance.earlyCheckOut.title'),
      message: t('attendance.earlyCheckOut.message', {
        time: format.time(shift.endsAt, shift.timeZone),
      }),
      action: t('attendance.checkOut'),
    };
    if ((!isEarly && !isDoubleTap) || (await confirm(question))) checkOut();
  }

  return (
    <Stack>
      {refusal && (direction === 'in' || canReplaceClaim) && (
        <Banner tone="red" message={getRefusalText(refusal)} />
      )}
      {refusal?.key === 'too_far' && direction === 'in' && (
        <Button
          label={t('attendance.claim')}
          icon="flag"
          variant="secondary"
          disabled={busy}
          onPress={sendClaim}
        />
      )}
      {canReplaceClaim && (
        <Button
          label={t('attendance.checkInAgain')}
          icon="refresh-cw"
          variant="secondary"
          disabled={busy}
          onPress={checkIn}
        />
      )}
      {direction === 'in' ? (
        <Button
          label={t('attendance.checkIn')}
          icon="log-in"
          variant="indigo"
          busy={busy}
          onPress={checkIn}
          style={style}
        />
      ) : (
        <Button
          label={t('attendance.checkOut')}
          icon="log-out"
          variant="danger"
          busy={busy}
          onPress={confirmAndCheckOut}
          style={style}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ large: { minHeight: 64, borderRadius: radius.chip } });
