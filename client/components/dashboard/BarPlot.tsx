import { sumOf } from '@salver/core/collections';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Text, useTheme } from '@/components/ui';

export const PLOT_HEIGHT = 150;
const MAX_BAR_WIDTH = 40;
const BAR_WIDTH_RATIO = 0.68;
const LABEL_WIDTH = 60;
const LABEL_HEIGHT = 24;

export interface BarSeries {
  color: string;
  /** One value per bar. */
  values: number[];
}

interface BarPlotProps {
  width: number;
  /** Stacked from the bottom up. */
  series: BarSeries[];
  /** One label per bar. Only as many are drawn as fit. */
  labels: string[];
  ticks: number[];
  selectedIndex: number | undefined;
}

/** The grid lines, the stacked bars and the horizontal axis of a chart. */
export function BarPlot({ width, series, labels, ticks, selectedIndex }: BarPlotProps): ReactNode {
  const { colors } = useTheme();
  const slotWidth = width / labels.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
  const labelInterval = Math.ceil(LABEL_WIDTH / slotWidth);
  const getHeight = (value: number): number => (value / Math.max(...ticks)) * (PLOT_HEIGHT - 1);
  const getY = (value: number): number => PLOT_HEIGHT - 0.5 - getHeight(value);
  const getCenterX = (barIndex: number): number => (barIndex + 0.5) * slotWidth;
  const getStackedValue = (seriesIndex: number, barIndex: number): number =>
    sumOf(series.slice(0, seriesIndex + 1), ({ values }) => values[barIndex] ?? 0);

  return (
    <View style={styles.plot} aria-hidden>
      <Svg width={width} height={PLOT_HEIGHT}>
        {selectedIndex !== undefined && (
          <Rect
            x={selectedIndex * slotWidth}
            width={slotWidth}
            height={PLOT_HEIGHT}
            fill={colors.hairline}
          />
        )}
        {ticks.map((tick) => (
          <Line
            key={tick}
            x2={width}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={tick === 0 ? colors.fieldEdge : colors.hairline}
          />
        ))}
        {series.flatMap(({ color, values }, seriesIndex) =>
          values.map(
            (value, barIndex) =>
              value > 0 && (
                <Rect
                  key={`${seriesIndex} ${barIndex}`}
                  x={getCenterX(barIndex) - barWidth / 2}
                  y={getY(getStackedValue(seriesIndex, barIndex))}
                  width={barWidth}
                  height={getHeight(value)}
                  rx={1.5}
                  fill={color}
                />
              ),
          ),
        )}
      </Svg>
      {labels.map(
        (label, barIndex) =>
          barIndex % labelInterval === 0 && (
            <Text
              key={barIndex}
              variant="caption"
              tone="muted"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={[styles.label, { left: getCenterX(barIndex) - LABEL_WIDTH / 2 }]}
            >
              {label}
            </Text>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + LABEL_HEIGHT, pointerEvents: 'none' },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
