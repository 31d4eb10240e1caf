import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useText } from '@/hooks/useText';
import { IconButton } from '../IconButton';
import { typeScale } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { useFieldStyles } from './Field';
import { Labelled, type LabelProps } from './Labelled';

export interface StepperProps extends LabelProps {
  value: number;
  onChange(value: number): void;
  min?: number;
  max?: number;
  step?: number;
}

/** A small whole number, stepped or typed. */
export function Stepper({
  value,
  onChange,
  min = 0,
  max = 9999,
  step = 1,
  ...frame
}: StepperProps): ReactNode {
  const field = useFieldStyles();
  const styles = useStyles();
  const t = useText();
  const [typed, setTyped] = useState<string>();
  const { label } = frame;
  const set = (next: number, text?: string): void => {
    setTyped(next > max ? undefined : text);
    onChange(Math.min(max, Math.max(min, next)));
  };
  return (
    <Labelled {...frame}>
      <View style={[field.box, styles.box, Boolean(frame.error) && field.invalid]}>
        <IconButton
          icon="minus"
          variant="plain"
          tone="blue"
          label={t('shell.decrease', { label })}
          disabled={value <= min}
          onPress={() => set(value - step)}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={1.5}
          value={typed ?? String(value)}
          onChangeText={(text) => /^\d*$/.test(text) && set(Number(text), text)}
          onBlur={() => setTyped(undefined)}
          style={styles.input}
        />
        <IconButton
          icon="plus"
          variant="plain"
          tone="blue"
          label={t('shell.increase', { label })}
          disabled={value >= max}
          onPress={() => set(value + step)}
        />
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { alignSelf: 'flex-start', gap: 0, paddingHorizontal: 3 },
  input: {
    width: 60,
    height: 44,
    padding: 0,
    textAlign: 'center',
    fontSize: typeScale.section.fontSize,
    fontWeight: '600',
    color: colors.text,
  },
}));
