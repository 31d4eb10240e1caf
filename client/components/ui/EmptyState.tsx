import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useText } from '@/hooks/useText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { space, type Ink } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface EmptyStateProps {
  icon: IconName;
  tone?: Ink;
  title: string;
  /** One sentence on what to do next. */
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({
  icon,
  tone = 'muted',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} tone={tone} />
      <Text variant="section" align="center" heading={2} style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function Loading(): ReactNode {
  const t = useText();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 40,
    paddingHorizontal: space.gutter,
  },
  title: { marginTop: space.lg },
  message: { marginTop: space.sm, maxWidth: 340 },
  action: { marginTop: space.gutter, minWidth: 160 },
});
