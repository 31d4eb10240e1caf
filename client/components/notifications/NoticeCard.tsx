import type { Notice } from '@salver/core/api/routes/notices';
import { noticeText } from '@salver/core/noticeText';
import { TOPIC_OF } from '@salver/core/rules/noticeTopics';
import type { ReactNode } from 'react';
import { Card, Dot, IconTile, InfoLine, joinParts, Row, space, Stack, Text } from '@/components/ui';
import { useAgo } from '@/hooks/useAgo';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { TOPIC_ICONS } from './noticeIcons';

export function NoticeCard({ notice, onPress }: { notice: Notice; onPress(): void }): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatAgo = useAgo();
  const { title, body, detail } = noticeText(notice, { t, format });
  const icon = TOPIC_ICONS[TOPIC_OF[notice.kind]];
  const age = formatAgo(notice.createdAt);
  const unreadLabel = notice.read ? undefined : t('notifications.unread');
  return (
    <Card label={joinParts(unreadLabel, title, body, detail, age)} onPress={onPress}>
      <Row gap={space.md} align="flex-start">
        <IconTile {...icon} />
        <Stack gap={space.xs} grow>
          <Row>
            <Text variant="title" weight={notice.read ? '500' : '700'} grow>
              {title}
            </Text>
            {!notice.read && <Dot tone="blue" size={10} />}
          </Row>
          <Text tone="soft">{body}</Text>
          {detail ? <InfoLine icon="calendar">{detail}</InfoLine> : null}
          <Text variant="caption" tone="muted">
            {age}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
