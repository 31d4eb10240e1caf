import type { Offer } from '@salver/core/api/routes/offers';
import { HOUR, MINUTE, toInstant } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { Button, DecisionPair, InfoLine, useAction, useConfirm, useToast } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

function OfferDeadline({ expiresAt, zone }: { expiresAt: string; zone: string }): ReactNode {
  const t = useText();
  const format = useFormat();
  const remainingMs = toInstant(expiresAt) - useNow();
  if (remainingMs > 0 && remainingMs <= HOUR) {
    return (
      <InfoLine icon="watch" tone="red">
        {t('shifts.minutesLeft', { count: Math.ceil(remainingMs / MINUTE) })}
      </InfoLine>
    );
  }
  return (
    <InfoLine icon="watch">
      {t('shifts.answerBy', { time: format.dateTime(expiresAt, zone) })}
    </InfoLine>
  );
}

/** The deadline of an offer, and its accept and decline buttons. */
export function OfferActions({ offer }: { offer: Offer }): ReactNode {
  const t = useText();
  const format = useFormat();
  const send = useSend();
  const toast = useToast();
  const confirm = useConfirm();
  const { shift, expiresAt, dates } = offer;
  const params = { shiftId: shift.id };

  const accept = useAction(async () => {
    const { booked, missedDates } = await send('POST /shifts/:shiftId/accept', { params });
    const title = t('shifts.youAreBooked', { count: booked });
    if (missedDates.length === 0) return toast(title, { tone: 'green' });
    const missed = missedDates.map((date) => format.date(date, 'dayMonth')).join(', ');
    toast(t('shifts.missedDates', { dates: missed }), { tone: 'amber', title });
  });
  const decline = useAction(async () => {
    const confirmed = await confirm({
      title: t('shifts.declineQuestion', { count: dates.length }),
      message: t('shifts.declineMessage'),
      action: t('shifts.decline'),
      danger: true,
    });
    if (confirmed) await send('POST /shifts/:shiftId/decline', { params });
  });

  if (!expiresAt) {
    return (
      <>
        <InfoLine icon="zap">
          {t('shifts.slotsLeft', { count: shift.headcount - shift.accepted })}
        </InfoLine>
        <Button label={t('shifts.take')} icon="check" onPress={accept.run} busy={accept.busy} />
      </>
    );
  }
  return (
    <>
      <OfferDeadline expiresAt={expiresAt} zone={shift.timeZone} />
      <DecisionPair
        no={{ label: t('shifts.decline'), onPress: decline.run, busy: decline.busy }}
        yes={{
          label: t(dates.length > 1 ? 'shifts.acceptAll' : 'shifts.accept'),
          onPress: accept.run,
          busy: accept.busy,
        }}
      />
    </>
  );
}
