import { checkInOpensAt, isCheckInOpen } from '@salver/core/rules/checkIn';
import { getNextDirection, isUpcoming } from '@salver/core/rules/punchOptions';
import { localDate, SECOND } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, radius, Stack } from '@/components/ui';
import type { BookedShift } from '@/hooks/useBookings';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useText } from '@/hooks/useText';
import { useConfirmCheckOut } from './useConfirmCheckOut';
import type { LivePosition } from './useLivePosition';
import { usePunch } from './usePunch';

interface PunchButtonsProps {
  entry: BookedShift;
  roster: readonly BookedShift[];
  large?: boolean;
  /** The position that is displayed beside the buttons. A punch updates it. */
  livePosition?: LivePosition;
}

/** The check-in or check-out button that applies to `entry` now, with the reason for a refusal. */
export function PunchButtons({ entry, roster, large, livePosition }: PunchButtonsProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const confirmCheckOut = useConfirmCheckOut();
  const getRefusalText = useRefusalText();
  const now = useNow(SECOND);
  const { checkIn, checkOut, sendClaim, refusal, busy } = usePunch(entry, roster, livePosition);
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
    if (await confirmCheckOut(entry)) checkOut();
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
