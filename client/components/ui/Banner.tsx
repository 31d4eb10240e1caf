import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { radius, space, type Tone } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

const ICONS: Partial<Record<Tone, IconName>> = {
  green: 'check-circle',
  amber: 'alert-triangle',
  red: 'alert-circle',
};

export function Banner({ message, title, tone = 'blue', icon, action }: BannerProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row
      gap={space.md}
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'info'} tone={tone} />
      <Stack gap={2} grow>
        {title ? (
          <Text weight="600" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text tone={tone}>{message}</Text>
      </Stack>
      {action && <Button {...action} variant="text" tone={tone} compact style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: space.md, paddingHorizontal: space.lg, borderRadius: radius.card },
  action: { marginVertical: -space.sm, marginRight: -space.md, maxWidth: '40%' },
});
