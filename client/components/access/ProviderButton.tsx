import type { SignInProvider } from '@salver/core/api/routes/auth';
import type { ProviderKind } from '@salver/core/rules/signIn';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, radius, size, space, Tap, Text, useTheme } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { getButtonColors, LOGO_PATHS } from './providerTheme';

const LOGO_SIZE = 20;

export function ProviderLogo({ kind, color }: { kind: ProviderKind; color: string }): ReactNode {
  if (kind === 'openid') return <Icon name="key" size={LOGO_SIZE} tone="text" />;
  return (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 24 24" aria-hidden>
      {LOGO_PATHS[kind].map(({ d, fill = color }) => (
        <Path key={d} d={d} fill={fill} />
      ))}
    </Svg>
  );
}

interface ProviderButtonProps {
  provider: SignInProvider;
  busy: boolean;
  onPress(): void;
}

export function ProviderButton({ provider, busy, onPress }: ProviderButtonProps): ReactNode {
  const t = useText();
  const colors = getButtonColors(provider.kind, useTheme());
  const label = t('access.signIn.withProvider', { name: provider.name });
  return (
    <Tap
      label={label}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.background, borderColor: colors.border }]}
    >
      {busy ? (
        <ActivityIndicator size={LOGO_SIZE} color={colors.label} aria-hidden />
      ) : (
        <ProviderLogo kind={provider.kind} color={colors.label} />
      )}
      <Text variant="title" align="center" style={{ color: colors.label }}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
