import type { DisplayStatus } from '@salver/core/rules/calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Dot, Row, space, Text } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useText } from '@/hooks/useText';
import { STATUS_TONES } from './statusTones';

const ORGANISER_STATUSES: DisplayStatus[] = ['filled', 'partFilled', 'unstaffed', 'completed'];
const WORKER_STATUSES: DisplayStatus[] = ['accepted', 'offered', 'open', 'completed'];

export function StatusLegend(): ReactNode {
  const t = useText();
  const statuses = useCan('organise') ? ORGANISER_STATUSES : WORKER_STATUSES;
  return (
    <Row wrap gap={space.md} justify="center" style={styles.legend}>
      {statuses.map((status) => (
        <Row key={status} gap={space.xs}>
          <Dot tone={STATUS_TONES[status]} />
          <Text variant="caption" tone="muted">
            {t(`calendar.status.${status}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { rowGap: space.xs } });
