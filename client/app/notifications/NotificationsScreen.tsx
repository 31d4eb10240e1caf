import type { Notice } from '@salver/core/api/routes/notices';
import { noticePath } from '@salver/core/noticeText';
import type { ReactNode } from 'react';
import { NoticeCard } from '@/components/notifications/NoticeCard';
import {
  EmptyState,
  IconButton,
  List,
  ReadView,
  Row,
  Screen,
  Segments,
  useAction,
} from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useListLimit } from '@/hooks/useListLimit';
import { useNavigate } from '@/hooks/useNavigate';
import { useParams, useSetParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

export default function NotificationsScreen(): ReactNode {
  const t = useText();
  const send = useSend();
  const navigate = useNavigate();
  const setParams = useSetParams();
  const isOrganiser = useCan('organise');
  const unreadOnly = useParams('Notifications').filter === 'unread';
  const { limit, loadMore } = useListLimit();
  const read = useRead(
    'GET /notices',
    { query: { unread: String(unreadOnly), limit } },
    { holdPrevious: true },
  );
  const unreadCount = useRead('GET /notices/unread').data?.count ?? 0;
  const markAllRead = useAction(() => send('POST /notices/read'));

  function openNotice(notice: Notice): void {
    navigate.toPath(noticePath(notice));
    if (notice.read) return;
    // On failure the notice stays unread, which needs no error message.
    send('POST /notices/:noticeId/read', { params: { noticeId: notice.id } }).catch(
      () => undefined,
    );
  }

  const toolbar = (
    <Row>
      <Segments
        label={t('notifications.filter')}
        grow
        value={unreadOnly ? 'unread' : 'all'}
        onChange={(filter) => setParams({ filter })}
        options={[
          { value: 'all', label: t('notifications.all') },
          { value: 'unread', label: t('notifications.unread'), count: unreadCount || undefined },
        ]}
      />
      <IconButton
        icon="check-square"
        label={t('notifications.markAllRead')}
        tone="primary"
        disabled={unreadCount === 0}
        onPress={markAllRead.run}
      />
    </Row>
  );
  const empty = (
    <EmptyState
      icon={unreadOnly ? 'check-circle' : 'bell'}
      title={t(unreadOnly ? 'notifications.allReadTitle' : 'notifications.emptyTitle')}
      message={t(isOrganiser ? 'notifications.emptyOrganiser' : 'notifications.emptyWorker')}
    />
  );

  return (
    <Screen
      fill
      width="form"
      read={read}
      toolbar={toolbar}
      actions={
        <IconButton
          icon="settings"
          label={t('notifications.choices.title')}
          variant="plain"
          onPress={() => navigate('NotificationChoices')}
        />
      }
    >
      <ReadView read={read}>
        {({ notices, more }) => (
          <List
            items={notices}
            keyOf={({ id }) => id}
            renderItem={(notice) => (
              <NoticeCard notice={notice} onPress={() => openNotice(notice)} />
            )}
            onEndReached={more ? () => loadMore(notices.length) : undefined}
            empty={empty}
          />
        )}
      </ReadView>
    </Screen>
  );
}
