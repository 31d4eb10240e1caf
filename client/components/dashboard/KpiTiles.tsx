import type { Dashboard } from '@salver/core/api/routes/dashboard';
import { getCoverage } from '@salver/core/rules/calendar';
import { getCoverageRatio } from '@salver/core/rules/kpis';
import type { ReactNode } from 'react';
import { STATUS_TONES } from '@/components/calendar/statusTones';
import { Card, Grid, joinParts, space, Text, useLayout, type Tone } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useText } from '@/hooks/useText';

/** The longest value that fits half of a phone's width at full size. */
const MAX_FULL_SIZE_LENGTH = 8;

interface KpiTileProps {
  label: string;
  value: string;
  caption: string;
  tone: Tone;
}

function KpiTile({ label, value, caption, tone }: KpiTileProps): ReactNode {
  const isCompact = useLayout() === 'phone' && value.length > MAX_FULL_SIZE_LENGTH;
  return (
    <Card label={label} stripe={tone} gap={space.xs} grow>
      <Text tone="soft">{label}</Text>
      <Text variant={isCompact ? 'section' : 'figure'} weight="700" tone={tone} tabular>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
    </Card>
  );
}

export function KpiTiles({ dashboard: { totals, today } }: { dashboard: Dashboard }): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();
  const coverage = getCoverageRatio(totals);
  const slotCounts = {
    accepted: format.number(totals.accepted),
    headcount: format.number(totals.headcount),
  };
  return (
    <Grid columns={{ phone: 2, wide: 4 }}>
      {coverage === null ? (
        <KpiTile
          label={t('dashboard.coverage')}
          value="–"
          caption={t('dashboard.noShifts')}
          tone="neutral"
        />
      ) : (
        <KpiTile
          label={t('dashboard.coverage')}
          value={format.percent(coverage)}
          caption={t('dashboard.slotsFilled', slotCounts)}
          tone={STATUS_TONES[getCoverage(totals)]}
        />
      )}
      <KpiTile
        label={t('dashboard.totalCost')}
        value={formatMoney(totals.cost)}
        caption={
          Number(totals.unapprovedCost) > 0
            ? t('dashboard.plusUnapproved', { amount: formatMoney(totals.unapprovedCost) })
            : t('dashboard.approvedPay')
        }
        tone="blue"
      />
      <KpiTile
        label={t('dashboard.presentToday')}
        value={format.number(today.present)}
        caption={joinParts(
          t('dashboard.lateCount', { count: today.late }),
          t('dashboard.expectedCount', { count: today.expected }),
        )}
        tone="green"
      />
      <KpiTile
        label={t('dashboard.absentToday')}
        value={format.number(today.absent)}
        caption={t('dashboard.notArrivedCount', { count: today.notArrived })}
        tone={today.absent > 0 ? 'red' : 'neutral'}
      />
    </Grid>
  );
}
