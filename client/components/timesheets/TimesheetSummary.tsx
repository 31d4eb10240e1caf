import type { TimesheetTotals } from '@salver/core/api/routes/timesheets';
import type { RowState } from '@salver/core/rules/timesheets';
import type { ReactNode } from 'react';
import { Row, Stack, StatStrip, Text, useLayout } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { StateFilter } from './TimesheetFilters';

interface TimesheetSummaryProps {
  totals: TimesheetTotals;
  state: RowState | undefined;
}

/** The totals and the state filter. Above a table they share one line, as they do not scroll. */
export function TimesheetSummary({
  totals: { counts, hours },
  state,
}: TimesheetSummaryProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const isWide = useLayout() === 'wide';
  const stateFilter = <StateFilter state={state} counts={counts} />;
  if (isWide) {
    return (
      <Row>
        <Stack grow>{stateFilter}</Stack>
        <Text tone="muted">{t('common.total')}</Text>
        <Text variant="section" weight="700" tabular>
          {format.hours(hours)}
        </Text>
      </Row>
    );
  }
  return (
    <>
      <StatStrip
        stats={[
          { label: t('timesheets.stateFilters.review'), value: counts.review, tone: 'amber' },
          { label: t('timesheets.stateFilters.approved'), value: counts.approved, tone: 'green' },
          { label: t('common.hours'), value: format.number(hours) },
        ]}
      />
      {stateFilter}
    </>
  );
}
