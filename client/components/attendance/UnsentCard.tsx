import { Refusal } from '@salver/core/api/refusal';
import type { ReactNode } from 'react';
import {
  Badge,
  Button,
  ButtonBar,
  Card,
  IconTile,
  joinParts,
  Row,
  space,
  Stack,
  Text,
  useAction,
  useConfirm,
  type IconName,
} from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useText } from '@/hooks/useText';
import type { QueueItem } from '@/services/queue/items';

interface ItemDescription {
  icon: IconName;
  title: string;
  eventName?: string;
  timeZone?: string;
  text?: string;
}

function describeItem(item: QueueItem, t: ReturnType<typeof useText>): ItemDescription {
  switch (item.kind) {
    case 'punch': {
      const { direction, eventName, timeZone } = item.payload;
      const title = t(`attendance.unsent.punch.${direction}`);
      return { icon: `log-${direction}`, title, eventName, timeZone };
    }
    case 'rollCall': {
      const { direction, assignmentIds, eventName, timeZone } = item.payload;
      const title = t(`attendance.unsent.rollCall.${direction}`, { count: assignmentIds.length });
      return { icon: 'users', title, eventName, timeZone };
    }
    case 'consent': {
      const key = item.payload.location ? 'consentGiven' : 'consentWithdrawn';
      return { icon: 'shield', title: t(`attendance.unsent.${key}`) };
    }
    case 'message':
      return {
        icon: 'message-circle',
        title: t('attendance.unsent.message'),
        text: item.payload.text,
      };
    case 'ping':
      return { icon: 'map-pin', title: t('attendance.unsent.pings', { count: 1 }) };
  }
}

interface UnsentCardProps {
  item: QueueItem;
  /** Whether the item, or one that it depends on, was refused. */
  isBlocked: boolean;
}

export function UnsentCard({ item, isBlocked }: UnsentCardProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const getRefusalText = useRefusalText();
  const online = useOnline();
  const { agency } = useMembership();
  const { icon, title, text, eventName, timeZone = agency.timeZone } = describeItem(item, t);
  const tone = item.refusal ? 'red' : 'amber';
  const progress = online && !isBlocked ? 'sending' : 'waiting';

  return (
    <Card stripe={tone} label={title}>
      <Row gap={space.md}>
        <IconTile name={icon} tone={tone} />
        <Stack gap={0} grow>
          <Text variant="title">{title}</Text>
          <Text tone="muted">
            {joinParts(eventName, format.dateTime(item.recordedAt, timeZone))}
          </Text>
        </Stack>
        <Badge label={t(`attendance.unsent.${item.refusal ? 'refused' : progress}`)} tone={tone} />
      </Row>
      {text ? (
        <Text tone="soft" numberOfLines={3} selectable>
          {text}
        </Text>
      ) : null}
      {item.refusal && (
        <>
          <Text tone="red">
            {getRefusalText(new Refusal(item.refusal.key, item.refusal.facts))}
          </Text>
          <RefusedItemActions key={item.id} item={item} />
        </>
      )}
      {isBlocked && !item.refusal && <Text tone="soft">{t('attendance.unsent.blocked')}</Text>}
    </Card>
  );
}

function RefusedItemActions({ item }: { item: QueueItem }): ReactNode {
  const t = useText();
  const confirm = useConfirm();
  const { queue } = useServices();
  const retry = useAction((payload: QueueItem['payload']) => queue.retry(item, payload));
  const discard = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('attendance.unsent.discardTitle'),
      message: t('attendance.unsent.discardMessage'),
      action: t('common.discard'),
      danger: true,
    });
    if (isConfirmed) await queue.discard(item);
  });

  return (
    <>
      {item.kind === 'punch' && item.refusal?.key === 'too_far' && (
        <Button
          label={t('attendance.claim')}
          icon="flag"
          variant="secondary"
          compact
          onPress={() => retry.run({ ...item.payload, claim: true })}
        />
      )}
      <ButtonBar>
        <Button
          label={t('common.discard')}
          variant="tinted"
          tone="red"
          compact
          onPress={discard.run}
        />
        <Button
          label={t('common.retry')}
          variant="tinted"
          compact
          onPress={() => retry.run(item.payload)}
        />
      </ButtonBar>
    </>
  );
}
