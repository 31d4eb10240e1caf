import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { shadow, size, type Ink } from './theme/tokens';
import { makeStyles } from './theme/useTheme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `raised` floats over a map. */
  variant?: 'well' | 'plain' | 'primary' | 'raised';
  tone?: Ink;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'well',
  tone = variant === 'primary' ? 'onPrimary' : 'soft',
  count = 0,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      label={count > 0 ? `${label}, ${count}` : label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Tap>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: size.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  well: { backgroundColor: colors.well },
  primary: { backgroundColor: colors.primary },
  raised: {
    backgroundColor: colors.card,
    boxShadow: shadow.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  count: { position: 'absolute', top: -2, right: -4 },
}));
