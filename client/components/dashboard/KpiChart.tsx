import type { Dashboard, Kpis } from '@salver/core/api/routes/dashboard';
import { sumOf } from '@salver/core/collections';
import { getAxisTicks } from '@salver/core/rules/chartScale';
import { bucketKpis, getBucketUnit } from '@salver/core/rules/kpis';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  IconButton,
  Row,
  size,
  space,
  Stack,
  Text,
  useTheme,
  type Tone,
} from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { BarPlot, PLOT_HEIGHT } from './BarPlot';
import { useBarSelection } from './useBarSelection';

const TICK_LABEL_HEIGHT = 20;

export interface KpiSeries {
  label: string;
  tone: Tone;
  getValue(kpis: Kpis): number;
}

interface KpiChartProps {
  title: string;
  dashboard: Dashboard;
  series: KpiSeries[];
  formatValue(value: number): string;
}

/** A stacked bar chart. Its legend shows the selected bar's values, or else the range's totals. */
export function KpiChart({ title, dashboard, series, formatValue }: KpiChartProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const { colors, tones } = useTheme();
  const { currency } = useMembership().agency;
  const { days, totals } = dashboard;
  const buckets = useMemo(() => bucketKpis(days, currency), [days, currency]);
  const [width, setWidth] = useState(0);
  const { selectedIndex, clearSelection, viewProps } = useBarSelection(buckets.length, width);

  const unit = getBucketUnit(days.length);
  const selectedBucket = selectedIndex === undefined ? undefined : buckets[selectedIndex];
  const caption = selectedBucket ? format.dateRange(selectedBucket) : t(`dashboard.units.${unit}`);
  const legend = series.map(({ label, tone, getValue }) => ({
    label,
    color: tone === 'neutral' ? colors.fieldEdge : tones[tone].ink,
    text: formatValue(getValue(selectedBucket ?? totals)),
    values: buckets.map(getValue),
  }));
  const barTotals = buckets.map((bucket) => sumOf(series, ({ getValue }) => getValue(bucket)));
  const ticks = getAxisTicks(Math.max(...barTotals));
  const labels = buckets.map(({ from }) =>
    format.date(from, unit === 'month' ? 'shortMonth' : 'dayMonth'),
  );

  return (
    <Card label={title} grow>
      <Row style={styles.header}>
        <Stack gap={0} grow>
          <Text variant="title" heading={2}>
            {title}
          </Text>
          <Text tone={selectedBucket ? 'primary' : 'muted'}>{caption}</Text>
        </Stack>
        {selectedBucket && (
          <IconButton
            icon="x"
            variant="plain"
            label={t('dashboard.showTotals')}
            onPress={clearSelection}
          />
        )}
      </Row>
      <Row wrap align="flex-start">
        {legend.map(({ label, color, text }) => (
          <Stack key={label} gap={0} style={styles.legendItem}>
            <Row gap={6}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="caption" tone="soft">
                {label}
              </Text>
            </Row>
            <Text weight="600" tabular>
              {text}
            </Text>
          </Stack>
        ))}
      </Row>
      <Row align="flex-start" style={styles.chart}>
        <View style={styles.valueAxis} aria-hidden>
          {ticks.map((tick) => (
            <Text
              key={tick}
              variant="caption"
              tone="muted"
              align="right"
              maxFontSizeMultiplier={1.2}
              tabular
              style={styles.tickLabel}
            >
              {format.number(tick)}
            </Text>
          ))}
        </View>
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={buckets.length - 1}
          aria-valuenow={selectedIndex ?? 0}
          aria-valuetext={[caption, ...legend.map(({ label, text }) => `${label} ${text}`)].join(
            ', ',
          )}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
          {...viewProps}
        >
          <BarPlot {...{ width, labels, ticks, selectedIndex }} series={legend} />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.touch },
  legendItem: { minWidth: 96 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  chart: { marginTop: space.sm },
  valueAxis: {
    height: PLOT_HEIGHT + TICK_LABEL_HEIGHT,
    marginTop: -TICK_LABEL_HEIGHT / 2,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  tickLabel: { lineHeight: TICK_LABEL_HEIGHT },
  plot: { flex: 1, userSelect: 'none' },
});
