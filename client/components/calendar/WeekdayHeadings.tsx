import { WEEK } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

/** Hidden from screen readers, since each day's label includes its weekday. */
export function WeekdayHeadings(): ReactNode {
  const format = useFormat();
  return (
    <Row gap={0} aria-hidden style={styles.row}>
      {WEEK.map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          weight="600"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={1.3}
          grow
        >
          {format.weekday(weekday)}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 6 } });
