import { MAILED_CODE_MINUTES } from '@salver/core/rules/signIn';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  ButtonBar,
  FormText,
  Sheet,
  Text,
  useAction,
  useSubmit,
  useToast,
} from '@/components/ui';
import { useText } from '@/hooks/useText';
import { EMAIL_INPUT_PROPS } from './emailInputProps';

interface EmailCodeSheetProps {
  title: string;
  addressHint?: string;
  initialEmail?: string;
  /** Resolves to `codeSent: false` if `email` needs no verification, which closes the sheet. */
  requestCode(email: string): Promise<{ codeSent: boolean }>;
  verifyCode(email: string, code: string): Promise<unknown>;
  onClose(): void;
}

/** Verifies an e-mail address in two steps: the address, then the code that was sent to it. */
export function EmailCodeSheet({
  title,
  addressHint,
  initialEmail = '',
  requestCode,
  verifyCode,
  onClose,
}: EmailCodeSheetProps): ReactNode {
  const t = useText();
  const toast = useToast();
  const [recipient, setRecipient] = useState('');
  const addressForm = useForm({ defaultValues: { email: initialEmail } });
  const codeForm = useForm({ defaultValues: { code: '' } });

  const submitAddress = useSubmit(addressForm, async ({ email }) => {
    const { codeSent } = await requestCode(email);
    codeForm.reset({ code: '' });
    if (codeSent) setRecipient(email.trim());
    else onClose();
  });
  const submitCode = useSubmit(codeForm, async ({ code }) => {
    await verifyCode(recipient, code);
    onClose();
  });
  const resend = useAction(async () => {
    await requestCode(recipient);
    codeForm.reset({ code: '' });
    toast(t('access.emailCode.resent'));
  });
  const submit = recipient ? submitCode : submitAddress;

  return (
    <Sheet
      title={title}
      onClose={onClose}
      narrow
      footer={<Button label={t('common.continue')} onPress={submit.run} busy={submit.busy} />}
    >
      {recipient ? (
        <>
          <Text tone="soft">
            {t('access.emailCode.sent', { email: recipient, minutes: MAILED_CODE_MINUTES })}
          </Text>
          <FormText
            control={codeForm.control}
            name="code"
            label={t('access.emailCode.code')}
            hint={t('access.emailCode.codeHint')}
            icon="hash"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            required
            onSubmitEditing={() => submit.run()}
          />
          <ButtonBar>
            <Button
              label={t('access.emailCode.changeAddress')}
              variant="text"
              compact
              onPress={() => setRecipient('')}
            />
            <Button
              label={t('access.emailCode.resend')}
              variant="text"
              compact
              onPress={resend.run}
              busy={resend.busy}
            />
          </ButtonBar>
        </>
      ) : (
        <FormText
          {...EMAIL_INPUT_PROPS}
          control={addressForm.control}
          name="email"
          label={t('access.emailCode.address')}
          hint={addressHint}
          autoComplete="email"
          autoFocus
          required
          onSubmitEditing={() => submit.run()}
        />
      )}
    </Sheet>
  );
}
