import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

/** A header button that shows the unread count and opens the Notifications screen. */
export function NotificationBell(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { data } = useRead('GET /notices/unread');
  return (
    <IconButton
      icon="bell"
      label={t('notifications.title')}
      count={data?.count}
      onPress={() => navigate('Notifications')}
    />
  );
}
