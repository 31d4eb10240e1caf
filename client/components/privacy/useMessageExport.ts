import { joinParts, useAction, useToast, type Action } from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { useFormat } from '@/hooks/useFormat';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import type { SentMessage } from '@/services/chat/sentMessages';
import { getRandomBytes } from '@/services/getRandomBytes';
import { saveFile } from '@/services/saveFile';
import { useAgencyDate } from './useAgencyDate';

/** Decrypts the member's sent messages on this device, and saves them as a text file. */
export function useMessageExport(): Action {
  const t = useText();
  const format = useFormat();
  const formatDate = useAgencyDate();
  const send = useSend();
  const toast = useToast();
  const { secrets } = useServices();
  const { member, agency } = useMembership();

  function formatMessage({ sentAt, conversationName, text }: SentMessage): string {
    const time = format.time(sentAt, agency.timeZone);
    const heading = joinParts(formatDate(sentAt), time, conversationName);
    return `${heading}\n${text ?? t('privacy.export.unreadableMessage')}\n`;
  }

  return useAction(async () => {
    const { fetchSentMessages } = await import('@/services/chat/lazyEntry');
    const messages = await fetchSentMessages({ member, secrets, getRandomBytes }, (offset) =>
      send('GET /me/messages', { query: { offset } }, { quiet: true }),
    );
    if (messages.length === 0) {
      toast(t('privacy.export.noMessages'), { tone: 'blue' });
      return;
    }
    await saveFile({
      name: `${t('privacy.export.messagesFileName')}.txt`,
      contentType: 'text/plain',
      bytes: new TextEncoder().encode(messages.map(formatMessage).join('\n')),
    });
    const unreadableCount = messages.filter(({ text }) => text === null).length;
    if (unreadableCount > 0)
      toast(t('privacy.export.unreadable', { count: unreadableCount }), { tone: 'amber' });
  });
}
