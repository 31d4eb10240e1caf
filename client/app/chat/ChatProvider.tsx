import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useNewMessageToast } from '@/components/chat/useNewMessageToast';
import { useAccount } from '@/contexts/AccountContext';
import { ChatContext } from '@/contexts/ChatContext';
import { useMembership } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { useOnForeground } from '@/hooks/useOnForeground';
import type { Chats } from '@/services/chat/startChats';
import { getRandomBytes } from '@/services/getRandomBytes';
import { isFirstScreenMounted } from '../navigation/lazyScreen';

const IMPORT_RETRY_DELAY_MS = 5000;

/** Imports the chat service lazily, which keeps the crypto libraries out of the first load. */
function useChats(): Chats | undefined {
  const services = useServices();
  const memberships = useAccount().me.data?.memberships ?? [];
  const getMemberships = useEffectEvent(() => memberships);
  const restartKey = memberships
    .map(({ member }) => [member.id, member.role, member.active])
    .join();
  const [chats, setChats] = useState<Chats>();
  const canStart = useObservable(isFirstScreenMounted);

  useEffect(() => {
    if (!canStart) return;
    let isCancelled = false;
    let started: Chats | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function startService(): Promise<void> {
      const service = await import('@/services/chat/lazyEntry').catch(() => undefined);
      if (isCancelled) return;
      if (!service) {
        retryTimer = setTimeout(startService, IMPORT_RETRY_DELAY_MS);
        return;
      }
      started = service.startChats({ ...services, getRandomBytes }, getMemberships());
      setChats(started);
    }

    void startService();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
      started?.stop();
    };
  }, [services, restartKey, canStart]);

  return chats;
}

/** Runs chat on every screen, so that messages are sent and keys are wrapped in the background. */
export function ChatProvider({ children }: { children: ReactNode }): ReactNode {
  const { agency } = useMembership();
  const chat = useChats()?.byAgencyId.get(agency.id) ?? null;
  useOnForeground(() => void chat?.sync());
  useNewMessageToast(chat);
  return <ChatContext value={chat}>{children}</ChatContext>;
}
