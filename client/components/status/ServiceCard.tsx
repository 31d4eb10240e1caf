import type { ReactNode } from 'react';
import { Badge, Button, Card, Icon, Row, Text, type IconName, type Tone } from '@/components/ui';
import type { Read } from '@/hooks/useRead';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useText } from '@/hooks/useText';

const STATE_TONES = {
  checking: 'neutral',
  unknown: 'neutral',
  pending: 'blue',
  working: 'green',
  configured: 'green',
  off: 'amber',
  failing: 'red',
} satisfies Record<string, Tone>;

export interface ServiceStatus {
  state: keyof typeof STATE_TONES;
  messages: string[];
}

interface ServiceCardProps<Data> {
  title: string;
  icon: IconName;
  read: Read<Data>;
  getStatus(data: Data): ServiceStatus;
  children?: ReactNode;
}

export function ServiceCard<Data>({
  title,
  icon,
  read,
  getStatus,
  children,
}: ServiceCardProps<Data>): ReactNode {
  const t = useText();
  const getRefusalText = useRefusalText();

  function resolveStatus(): ServiceStatus {
    if (read.refusal) return { state: 'unknown', messages: [getRefusalText(read.refusal)] };
    return read.data === undefined ? { state: 'checking', messages: [] } : getStatus(read.data);
  }
  const { state, messages } = resolveStatus();

  return (
    <Card label={title} stripe={STATE_TONES[state]}>
      <Row>
        <Icon name={icon} />
        <Text variant="title" heading={2} grow>
          {title}
        </Text>
        <Badge label={t(`systemStatus.states.${state}`)} tone={STATE_TONES[state]} />
      </Row>
      {messages.length > 0 && <Text tone="soft">{messages.join(' ')}</Text>}
      {children}
      {(state === 'failing' || state === 'unknown') && (
        <Button
          label={t('systemStatus.checkAgain')}
          icon="refresh-cw"
          variant="secondary"
          compact
          busy={read.fetching}
          onPress={read.reload}
        />
      )}
    </Card>
  );
}
