import type { TimesheetRow } from '@salver/core/api/routes/timesheets';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, InfoLine, Row, Tap, Text, joinParts, radius, space } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { RowBadges, STATE_TONES } from './RowBadges';
import { useRowText } from './useRowText';

interface RowCardProps {
  row: TimesheetRow;
  title: string;
  /** Follows the date. */
  description: string;
  /** Shown to the right of the title. */
  figure: string;
  checkbox?: ReactNode;
  onPress(): void;
}

export function RowCard({
  row,
  title,
  description,
  figure,
  checkbox,
  onPress,
}: RowCardProps): ReactNode {
  const format = useFormat();
  const { formatTimes } = useRowText();
  return (
    <Card stripe={STATE_TONES[row.state]} padding={0} gap={0} grow style={styles.card}>
      {checkbox ? <View style={styles.checkbox}>{checkbox}</View> : null}
      <Tap onPress={onPress} style={[styles.body, Boolean(checkbox) && styles.bodyAfterCheckbox]}>
        <Row align="flex-start">
          <Text variant="title" numberOfLines={2} grow>
            {title}
          </Text>
          <Text variant="title" tabular>
            {figure}
          </Text>
        </Row>
        <InfoLine icon="calendar" numberOfLines={2}>
          {joinParts(format.date(row.date, 'weekday'), description)}
        </InfoLine>
        <InfoLine icon="clock">{formatTimes(row)}</InfoLine>
        <RowBadges row={row} />
      </Tap>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  checkbox: { paddingTop: space.xs, paddingLeft: space.xs },
  body: { flex: 1, gap: space.sm, padding: space.lg, borderRadius: radius.inner },
  bodyAfterCheckbox: { paddingLeft: space.xs },
});
