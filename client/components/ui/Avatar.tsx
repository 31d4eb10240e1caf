import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
  /** Shown in place of the initials, as for a group. */
  icon?: IconName;
}

export function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${first}${others.pop() ?? ''}`.toUpperCase();
}

export function Avatar({ name, size = 44, tone = 'blue', icon }: AvatarProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  const fontSize = Math.round(size * 0.37);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.45)} tone={tone} />
      ) : (
        <Text
          weight="600"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize + 4 }}
        >
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
