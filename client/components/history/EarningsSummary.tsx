import type { YearHistory } from '@salver/core/api/routes/history';
import { sumMoney } from '@salver/core/rules/money';
import type { ReactNode } from 'react';
import { Card, Divider, KeyValue, Row, Stack, Text, space } from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useText } from '@/hooks/useText';

export function EarningsSummary({ history }: { history: YearHistory }): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();
  const { currency } = useMembership().agency;
  const { issued, approved, unapproved, approvedHours } = history.totals;
  const title = t('history.earned', { year: history.year });
  return (
    <Card stripe="green" label={title} gap={space.sm}>
      <Row wrap justify="space-between">
        <Stack gap={0}>
          <Text variant="title">{title}</Text>
          <Text variant="caption" tone="muted" tabular>
            {t('history.approvedHours', { hours: format.hours(approvedHours) })}
          </Text>
        </Stack>
        <Text variant="figure" tone="green" tabular>
          {formatMoney(sumMoney([issued, approved], currency))}
        </Text>
      </Row>
      <Divider />
      <KeyValue label={t('history.issued')} value={formatMoney(issued)} />
      <KeyValue label={t('history.approved')} value={formatMoney(approved)} />
      {Number(unapproved) > 0 && (
        <Text variant="caption" tone="muted" tabular>
          {t('history.unapproved', { amount: formatMoney(unapproved) })}
        </Text>
      )}
    </Card>
  );
}
