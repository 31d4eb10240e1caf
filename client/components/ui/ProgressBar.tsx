import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '@/hooks/useText';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { space, type Tone } from './theme/tokens';
import { makeStyles, useTheme } from './theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'blue' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].bright;
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

/** `steps` are the names of the steps, and `current` counts from 0. */
export function StepBar({
  steps,
  current,
}: {
  steps: readonly string[];
  current: number;
}): ReactNode {
  const styles = useStyles();
  const t = useText();
  return (
    <Stack gap={space.sm}>
      <Row gap={6}>
        {steps.map((step, index) => (
          <View
            key={step}
            style={[styles.track, styles.step, index <= current && styles.reached]}
          />
        ))}
      </Row>
      <Text variant="caption" weight="500" tone="muted" aria-live="polite">
        {t('shell.step', { step: current + 1, steps: steps.length, name: steps[current] ?? '' })}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.hairline },
  step: { flex: 1 },
  reached: { backgroundColor: colors.primary },
}));
