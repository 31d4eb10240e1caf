import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useText } from '@/hooks/useText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { radius, size, space, typeScale } from '../theme/tokens';
import { makeStyles, useTheme } from '../theme/useTheme';
import { Labelled, type LabelProps } from './Labelled';

export interface FieldProps
  extends
    LabelProps,
    Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onBlur' | 'onFocus' | 'style'> {
  value: string;
  onChange(text: string): void;
  onFocus?(): void;
  onBlur?(): void;
  icon?: IconName;
  /** A unit after the text, such as `km`. */
  suffix?: string;
  /** A plain icon button at the right. */
  trailing?: ReactNode;
  variant?: 'outlined' | 'well';
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  grow,
  icon,
  suffix,
  trailing,
  variant,
  onChange,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled {...{ label, hideLabel, hint, error, grow, noteId }}>
      <View
        style={[
          styles.box,
          variant === 'well' && styles.well,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          {...input}
          onChangeText={onChange}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            input.readOnly && styles.readOnly,
          ]}
        />
        {suffix ? (
          <Text tone="muted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Labelled>
  );
}

/** Its label doubles as its placeholder. */
export function SearchField(props: Omit<FieldProps, 'label'> & { label?: string }): ReactNode {
  const t = useText();
  const { label = t('common.search'), value, onChange } = props;
  return (
    <Field
      role="searchbox"
      variant="well"
      icon="search"
      placeholder={label}
      hideLabel
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="x"
            variant="plain"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )
      }
      {...props}
      label={label}
    />
  );
}

export const useFieldStyles = makeStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: size.control,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  well: { minHeight: size.touch + 2, borderColor: colors.hairline, backgroundColor: colors.well },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: tones.red.ink, boxShadow: `0 0 0 1px ${tones.red.ink}` },
  input: {
    flex: 1,
    width: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: typeScale.large.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  readOnly: { color: colors.muted },
  suffix: { flexShrink: 0 },
  trailing: { marginRight: -space.md, marginLeft: -space.sm },
}));
