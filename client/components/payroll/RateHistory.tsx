import type { SavedRate } from '@salver/core/api/routes/jobTitles';
import type { ReactNode } from 'react';
import { IconButton, Row, Stack, Text, size, useAction, useConfirm } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { useRateText } from './useRateText';

interface RateHistoryProps {
  /** In date order. */
  rates: readonly SavedRate[];
  /** A job title's first rate applies backwards and cannot be removed. */
  owner: 'jobTitle' | 'member';
}

export function RateHistory({ rates, owner }: RateHistoryProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatRate = useRateText();
  const send = useSend();
  const confirm = useConfirm();
  const removeRate = useAction(async (rateId: string) => {
    const isConfirmed = await confirm({
      title: t('payroll.rates.removeTitle'),
      message: t('payroll.rates.removeMessage'),
      action: t('common.remove'),
      danger: true,
    });
    if (isConfirmed) await send('DELETE /rates/:rateId', { params: { rateId } });
  });

  return (
    <Stack gap={0}>
      {rates.map(({ id, fromDate, hourlyRate }, index) => {
        const isInitial = owner === 'jobTitle' && index === 0;
        const date = format.date(fromDate);
        return (
          <Row key={id} style={{ minHeight: size.touch }}>
            <Text tone="soft" grow>
              {isInitial ? t('payroll.rates.initial') : t('payroll.rates.fromDate', { date })}
            </Text>
            <Text variant="label" tabular>
              {hourlyRate === null ? t('payroll.rates.source.title') : formatRate(hourlyRate)}
            </Text>
            <Stack style={{ width: size.touch }}>
              {!isInitial && (
                <IconButton
                  icon="trash-2"
                  variant="plain"
                  label={t('payroll.rates.remove', { date })}
                  onPress={() => removeRate.run(id)}
                />
              )}
            </Stack>
          </Row>
        );
      })}
    </Stack>
  );
}
