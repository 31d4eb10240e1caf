import type { Offset } from '@salver/core/rules/mapProjection';
import { memo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Circle, G, Text } from 'react-native-svg';
import { useTheme, type Tone } from '@/components/ui';
import { initialsOf } from '@/components/ui/Avatar';
import { named } from './mapProps';

interface PlanPinProps extends Offset {
  label: string;
  tone: Tone;
  lettered: boolean;
  selected: boolean;
}

const FONT = Platform.select({ web: 'system-ui, sans-serif' });

export const PlanPin = memo(function PlanPin({
  x,
  y,
  label,
  tone,
  lettered,
  selected,
}: PlanPinProps): ReactNode {
  const { colors, tones } = useTheme();
  const large = lettered || selected;
  return (
    <G {...named(label)} transform={`translate(${x.toFixed(1)} ${y.toFixed(1)})`}>
      {selected && <Circle r={21} fill={tones[tone].bright} fillOpacity={0.35} />}
      <Circle
        r={large ? 15 : 6}
        fill={tones[tone].ink}
        stroke={colors.card}
        strokeWidth={large ? 2 : 1.5}
      />
      {large && (
        <Text
          y={4}
          textAnchor="middle"
          fontFamily={FONT}
          fontSize={11}
          fontWeight="700"
          fill={colors.onPrimary}
        >
          {initialsOf(label)}
        </Text>
      )}
    </G>
  );
});
