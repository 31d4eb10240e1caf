import type { ReportTotals } from '@salver/core/api/routes/reports';
import type { DateRange } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { Banner, Card, KeyValue, space, StatStrip, useLayout, type Stat } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { getMarginTone } from './marginTone';

interface ReportSummaryProps {
  totals: ReportTotals;
  unapprovedRowCount: number;
  filter: DateRange & { eventId?: string };
}

/** The totals of a report or statement, and a warning about the rows that they exclude. */
export function ReportSummary({
  totals,
  unapprovedRowCount,
  filter,
}: ReportSummaryProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();
  const navigate = useNavigate();
  const isPhone = useLayout() === 'phone';
  const { from, to, eventId } = filter;
  const stats: Stat[] = [
    { label: t('common.hours'), value: format.number(totals.hours) },
    { label: t('reports.cost'), value: formatMoney(totals.total), tone: 'blue' },
  ];
  if (totals.charged !== null && totals.margin !== null) {
    stats.push(
      { label: t('reports.charged'), value: formatMoney(totals.charged) },
      {
        label: t(totals.unratedHours > 0 ? 'reports.partialMargin' : 'reports.margin'),
        value: formatMoney(totals.margin),
        tone: getMarginTone(totals.margin),
      },
    );
  }
  return (
    <>
      {isPhone && stats.length > 2 ? (
        <Card label={t('common.total')} gap={space.sm}>
          {stats.map((stat) => (
            <KeyValue key={stat.label} {...stat} strong={stat === stats.at(-1)} />
          ))}
        </Card>
      ) : (
        <StatStrip stats={stats} />
      )}
      {unapprovedRowCount > 0 && (
        <Banner
          tone="amber"
          message={t('reports.unapproved', { count: unapprovedRowCount })}
          action={{
            label: t('reports.review'),
            onPress: () => navigate('Timesheets', { from, to, eventId }),
          }}
        />
      )}
    </>
  );
}
