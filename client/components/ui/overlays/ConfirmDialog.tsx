import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { Checkbox } from '../inputs/Checkbox';
import { Field } from '../inputs/Field';
import { ButtonBar } from '../page/ButtonBar';
import { Text } from '../Text';
import { radius, shadow, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import type { AskedQuestion } from './OverlayContext';
import { Scrim } from './Scrim';
import { Toast } from './Toast';

export function ConfirmDialog({
  title,
  message,
  action,
  dismiss,
  danger,
  checkbox,
  wantsReason,
  label,
  optional,
  maxLength,
  answer,
}: AskedQuestion): ReactNode {
  const styles = useStyles();
  const t = useText();
  const [isChecked, setIsChecked] = useState(false);
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);
  const missing = wantsReason && !optional && reason.trim() === '';
  const accept = (): void => (missing ? setTried(true) : answer(reason.trim()));
  const refuse = (): void => answer(null);
  return (
    <Scrim label={title} centred onDismiss={refuse}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text variant="header" heading={2}>
            {title}
          </Text>
          {message ? (
            <Text variant="large" tone="soft">
              {message}
            </Text>
          ) : null}
          {wantsReason && (
            <Field
              label={label ?? t('common.reason')}
              value={reason}
              onChange={setReason}
              onSubmitEditing={accept}
              error={tried && missing ? t('problems.required') : undefined}
              maxLength={maxLength}
              autoFocus
            />
          )}
          {checkbox && (
            <Checkbox
              {...checkbox}
              value={isChecked}
              onChange={(value) => {
                setIsChecked(value);
                checkbox.onChange(value);
              }}
            />
          )}
          <View style={styles.buttons}>
            <ButtonBar>
              <Button label={dismiss ?? t('common.cancel')} variant="secondary" onPress={refuse} />
              <Button label={action} variant={danger ? 'danger' : 'primary'} onPress={accept} />
            </ButtonBar>
          </View>
        </ScrollView>
      </View>
      <Toast />
    </Scrim>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  content: { gap: space.md, padding: space.section },
  buttons: { marginTop: space.md },
}));
