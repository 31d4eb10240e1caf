import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Row } from './Stack';
import { Text } from './Text';
import { space, type Ink } from './theme/tokens';
import { useLayout } from './theme/useLayout';

export interface Stat {
  label: string;
  value: string | number;
  tone?: Ink;
}

export function StatStrip({ stats }: { stats: readonly Stat[] }): ReactNode {
  const phone = useLayout() === 'phone';
  const lengths = stats.map(({ value }) => Math.max(6, String(value).length));
  const crowded = phone && lengths.reduce((sum, length) => sum + length, 0) > 18;
  return (
    <Row gap={phone ? space.sm : space.md} align="stretch">
      {stats.map(({ label, value, tone }, index) => (
        <Card
          key={label}
          label={label}
          gap={2}
          padding={space.xs}
          style={[styles.tile, { flex: phone ? lengths[index] : 1 }]}
        >
          <Text
            variant={crowded ? 'section' : 'figure'}
            weight="700"
            tone={tone}
            align="center"
            tabular
          >
            {value}
          </Text>
          <Text variant="caption" tone="muted" align="center">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { paddingTop: space.md, paddingBottom: space.md } });
