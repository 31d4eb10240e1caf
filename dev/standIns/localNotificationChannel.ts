import { voiceFor } from '@salver/core/locales/voice';
import { noticeText } from '@salver/core/noticeText';
import type { AppServices } from '@/services/AppServices';
import type { ChannelMessage, NotificationChannel } from '@/services/NotificationChannel';

/** Creates a channel that delivers the newest unread notice on each `notice.new` socket event. */
export function createLocalNotificationChannel({
  api,
  realtime,
}: Pick<AppServices, 'api' | 'realtime'>): NotificationChannel {
  const listeners = new Set<(message: ChannelMessage) => void>();
  let unsubscribe: (() => void) | undefined;

  function showLocal(title: string, body: string): void {
    for (const listener of listeners) listener({ title, body });
  }

  async function showNewestNotice(agencyId: string): Promise<void> {
    const [{ notices }, { memberships }] = await Promise.all([
      api.call('GET /notices', { query: { unread: 'true', limit: 1 } }, { agencyId }),
      api.call('GET /me'),
    ]);
    const [notice] = notices;
    const membership = memberships.find(({ agency }) => agency.id === agencyId);
    if (!notice || !membership) return;
    const { title, body } = noticeText(notice, voiceFor(membership.member.language));
    showLocal(title, body);
  }

  return {
    async register() {
      unsubscribe?.();
      unsubscribe = realtime.on('notice.new', ({ agencyId }) => {
        showNewestNotice(agencyId).catch((error) => console.warn('Notice fetch failed', error));
      });
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    showLocal,
  };
}
