import type { ReportRow } from '@salver/core/api/routes/reports';
import { getMarginRatio } from '@salver/core/rules/charges';
import type { ReactNode } from 'react';
import { Card, joinParts, KeyValue, space, Stack, Text, useLayout } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useText } from '@/hooks/useText';
import { getMarginTone } from './marginTone';

export function ReportRowLabel({ row }: { row: ReportRow }): ReactNode {
  const t = useText();
  const format = useFormat();
  const isWide = useLayout() === 'wide';
  const detail = joinParts(row.date && format.date(row.date), row.detail);
  const isPartlyRated = row.charged !== null && row.unratedHours > 0;
  return (
    <Stack gap={0}>
      <Text variant={isWide ? 'label' : 'title'} numberOfLines={2} align="left">
        {row.name || t('reports.noClient')}
      </Text>
      {detail !== '' && (
        <Text variant="caption" tone="muted" numberOfLines={1} align="left">
          {detail}
        </Text>
      )}
      {isPartlyRated && (
        <Text variant="caption" tone="amber">
          {t('reports.unratedHours', { hours: format.hours(row.unratedHours) })}
        </Text>
      )}
    </Stack>
  );
}

export function ReportRowCard({
  row,
  onPress,
}: {
  row: ReportRow;
  onPress?(row: ReportRow): void;
}): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();
  const { charged, margin } = row;
  const ratio = getMarginRatio(row);
  return (
    <Card
      stripe={margin === null ? 'blue' : getMarginTone(margin)}
      gap={space.sm}
      onPress={onPress && (() => onPress(row))}
      grow
    >
      <ReportRowLabel row={row} />
      <Stack gap={2}>
        <KeyValue
          label={joinParts(t('reports.cost'), format.hours(row.hours))}
          value={formatMoney(row.total)}
        />
        {charged !== null && <KeyValue label={t('reports.charged')} value={formatMoney(charged)} />}
        {margin !== null && (
          <KeyValue
            label={joinParts(t('reports.margin'), ratio !== null && format.percent(ratio))}
            value={formatMoney(margin)}
            tone={getMarginTone(margin)}
          />
        )}
      </Stack>
    </Card>
  );
}
