import { use, useState, type ReactNode } from 'react';
import { KeyResetSection } from '@/components/chat/KeyResetSection';
import { LinkCodeSheet } from '@/components/chat/LinkCodeSheet';
import { LinkDeviceForm } from '@/components/chat/LinkDeviceForm';
import {
  Banner,
  Button,
  Card,
  Loading,
  ReadView,
  Screen,
  Section,
  Text,
  useAction,
} from '@/components/ui';
import { ChatContext, useChat } from '@/contexts/ChatContext';
import { useObservable } from '@/hooks/useObservable';
import { useText } from '@/hooks/useText';

export default function ChatDevicesScreen(): ReactNode {
  return <Screen width="form">{use(ChatContext) ? <DeviceStatus /> : <Loading />}</Screen>;
}

function DeviceStatus(): ReactNode {
  const chat = useChat();
  const keyPair = useObservable(chat.identity);
  const inbox = useObservable(chat.inbox);
  // The first inbox response tells whether another device holds the key.
  if (keyPair === undefined)
    return <ReadView read={{ ...inbox, data: undefined }}>{() => null}</ReadView>;
  return keyPair ? <LinkedDevice /> : <LinkDeviceForm />;
}

function LinkedDevice(): ReactNode {
  const t = useText();
  const { identity } = useChat();
  const [code, setCode] = useState<string>();
  const showCode = useAction(async () => setCode(await identity.createLinkCode()));
  return (
    <>
      <Banner
        tone="green"
        icon="lock"
        title={t('chat.devices.linkedTitle')}
        message={t('chat.encryptedNote')}
      />
      <Section title={t('chat.devices.linkAnother')}>
        <Card>
          <Text tone="soft">{t('chat.devices.linkAnotherHint')}</Text>
          <Button
            label={t('chat.devices.showCode')}
            icon="link"
            onPress={showCode.run}
            busy={showCode.busy}
          />
        </Card>
      </Section>
      <KeyResetSection
        title={t('chat.devices.lostDeviceTitle')}
        hint={t('chat.devices.lostDeviceHint')}
      />
      {code ? <LinkCodeSheet code={code} onClose={() => setCode(undefined)} /> : null}
    </>
  );
}
