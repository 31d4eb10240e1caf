import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  Banner,
  Button,
  Card,
  FormText,
  Section,
  Text,
  useSubmit,
  useToast,
} from '@/components/ui';
import { useChat } from '@/contexts/ChatContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { KeyResetSection } from './KeyResetSection';

export function LinkDeviceForm(): ReactNode {
  const t = useText();
  const toast = useToast();
  const navigate = useNavigate();
  const chat = useChat();
  const form = useForm({ defaultValues: { code: '' } });

  const linkDevice = useSubmit(form, async ({ code }) => {
    await chat.identity.linkDevice(code);
    await chat.inbox.reload();
    toast(t('chat.devices.linked'), { tone: 'green' });
    navigate('Chat');
  });

  return (
    <>
      <Banner
        icon="lock"
        title={t('chat.devices.unlinkedTitle')}
        message={t('chat.devices.unlinkedMessage')}
      />
      <Section title={t('chat.devices.haveDeviceTitle')}>
        <Card>
          <Text tone="soft">{t('chat.devices.haveDeviceHint')}</Text>
          <FormText
            control={form.control}
            name="code"
            label={t('chat.devices.code')}
            icon="key"
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            onSubmitEditing={() => linkDevice.run()}
            required
          />
          <Button
            label={t('chat.devices.linkThis')}
            onPress={linkDevice.run}
            busy={linkDevice.busy}
          />
        </Card>
      </Section>
      <KeyResetSection
        title={t('chat.devices.noDeviceTitle')}
        hint={t('chat.devices.noDeviceHint')}
      />
    </>
  );
}
