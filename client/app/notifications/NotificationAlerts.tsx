import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useToast } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import type { ChannelMessage } from '@/services/NotificationChannel';

/** Shows the messages of the app's `NotificationChannel`, if it has one, as toasts. */
export function NotificationAlerts({ children }: { children: ReactNode }): ReactNode {
  const t = useText();
  const toast = useToast();
  const navigate = useNavigate();
  const { notificationChannel } = useServices();

  const showAlert = useEffectEvent(({ title, body }: ChannelMessage) => {
    const action = { label: t('common.open'), onPress: () => navigate('Notifications') };
    if (navigate.canOpen('Notifications')) toast(body, { title, tone: 'blue', action });
  });
  useEffect(() => {
    void notificationChannel?.register();
    return notificationChannel?.onMessage((message) => showAlert(message));
  }, [notificationChannel]);

  return children;
}
