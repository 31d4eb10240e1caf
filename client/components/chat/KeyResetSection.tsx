import type { ReactNode } from 'react';
import { Button, Card, Section, Text, useAction, useConfirm } from '@/components/ui';
import { useChat } from '@/contexts/ChatContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';

export function KeyResetSection({ title, hint }: { title: string; hint: string }): ReactNode {
  const t = useText();
  const confirm = useConfirm();
  const navigate = useNavigate();
  const chat = useChat();

  const resetKey = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('chat.devices.resetQuestion'),
      message: t('chat.devices.resetWarning'),
      action: t('chat.devices.reset'),
      danger: true,
    });
    if (!isConfirmed) return;
    await chat.identity.resetKey();
    await chat.inbox.reload();
    navigate('Chat');
  });

  return (
    <Section title={title}>
      <Card>
        <Text tone="soft">{hint}</Text>
        <Button
          label={t('chat.devices.reset')}
          variant="tinted"
          tone="red"
          onPress={resetKey.run}
          busy={resetKey.busy}
        />
      </Card>
    </Section>
  );
}
