import type { MailFault } from '@salver/core/api/routes/status';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { EMAIL_INPUT_PROPS } from '@/components/access/emailInputProps';
import { Banner, Button, FormText, Sheet, useSubmit, useToast } from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

interface TestMailSheetProps {
  initialEmail: string;
  onClose(): void;
}

export function TestMailSheet({ initialEmail, onClose }: TestMailSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const [fault, setFault] = useState<MailFault | null>(null);
  const form = useForm({ defaultValues: { email: initialEmail } });
  const submit = useSubmit(form, async (body) => {
    const response = await send('POST /system/mail/test', { body }, { quiet: true });
    setFault(response.fault);
    if (response.fault) return false;
    onClose();
    toast(t('systemStatus.mail.testSent', body));
  });
  return (
    <Sheet
      title={t('systemStatus.mail.sendTest')}
      narrow
      onClose={onClose}
      footer={
        <Button label={t('systemStatus.mail.send')} onPress={submit.run} busy={submit.busy} />
      }
    >
      <FormText
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('access.emailCode.address')}
        required
        onSubmitEditing={() => submit.run()}
      />
      {fault && <Banner tone="red" message={t(`systemStatus.mail.faults.${fault}`)} />}
    </Sheet>
  );
}
