import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { inkOf, radius, size as sizes, type Ink, type Tone } from './theme/tokens';
import { makeStyles, useTheme } from './theme/useTheme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  /** 16 inline, 20 in rows, 24 in bars. */
  size?: number;
  tone?: Ink;
}

/** A decoration, hidden from screen readers: the words beside it carry the meaning. */
export function Icon({ name, size = 20, tone = 'soft' }: IconProps): ReactNode {
  return <Feather name={name} size={size} color={inkOf(useTheme(), tone)} aria-hidden />;
}

export function IconTile({ name, tone = 'blue' }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View style={useStyles().tile}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.card,
    backgroundColor: colors.well,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
