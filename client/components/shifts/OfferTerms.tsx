import type { Offer } from '@salver/core/api/routes/offers';
import { WEEK, weekdayOf } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { Banner, Row, space, Stack, Text, joinParts } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useText } from '@/hooks/useText';

/** The estimated gross pay for the scheduled hours. */
export function PayLine({
  pay,
  shiftCount = 1,
}: {
  pay: Offer['pay'];
  shiftCount?: number;
}): ReactNode {
  const t = useText();
  const money = useMoney();
  return (
    <Row gap={space.md}>
      <Stack gap={0} grow>
        <Text variant="label">
          {t(shiftCount > 1 ? 'shifts.expectedPayPerShift' : 'shifts.expectedPay')}
        </Text>
        <Text variant="caption" tone="muted" tabular>
          {t('shifts.perHour', { rate: money(pay.hourlyRate) })}
        </Text>
      </Stack>
      <Text variant="figure" tone="green" tabular>
        {money(pay.total)}
      </Text>
    </Row>
  );
}

/** The weekdays and date range of a series offer. Hidden for a single date. */
export function SeriesLine({ dates }: Pick<Offer, 'dates'>): ReactNode {
  const t = useText();
  const format = useFormat();
  const [from, to] = [dates[0], dates[dates.length - 1]];
  if (!from || !to || dates.length === 1) return null;
  const weekdays = WEEK.filter((day) => dates.some((date) => weekdayOf(date) === day));
  return (
    <Banner
      tone="violet"
      icon="repeat"
      title={t('shifts.seriesOf', { count: dates.length })}
      message={joinParts(
        weekdays.map((day) => format.weekday(day)).join(', '),
        format.dateRange({ from, to }),
      )}
    />
  );
}
