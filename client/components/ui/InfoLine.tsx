import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { space, type Ink } from './theme/tokens';

interface InfoLineProps {
  icon: IconName;
  tone?: Ink;
  numberOfLines?: number;
  children: ReactNode;
}

export function InfoLine({ icon, tone, numberOfLines, children }: InfoLineProps): ReactNode {
  return (
    <Row align="flex-start" style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} tone={tone ?? 'muted'} />
      </View>
      <Text tone={tone ?? 'soft'} numberOfLines={numberOfLines} tabular>
        {children}
      </Text>
    </Row>
  );
}

interface KeyValueProps {
  label: string;
  hint?: string;
  value: ReactNode;
  tone?: Ink;
  /** For a total. */
  strong?: boolean;
}

export function KeyValue({ label, hint, value, tone, strong }: KeyValueProps): ReactNode {
  return (
    <Row gap={space.lg} align="flex-start">
      <Stack gap={0} grow>
        <Text variant={strong ? 'title' : 'body'} tone={strong ? tone : 'soft'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" tone="muted" tabular>
            {hint}
          </Text>
        ) : null}
      </Stack>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text
          variant={strong ? 'title' : 'label'}
          tone={tone}
          align="right"
          tabular
          style={styles.value}
        >
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
  icon: { paddingTop: 2 },
  value: { maxWidth: '65%' },
});
