import type { ResponseOf } from '@salver/core/api/table';
import { deriveKeyPair } from '@salver/core/crypto/keys';
import { observable } from '../observable';
import type { ChatScope } from './ChatScope';
import { createKeyring } from './keyring';
import { getStorageKeys } from './storedKeys';

export interface SentMessage {
  conversationName: string;
  sentAt: string;
  /** Null if this device cannot decrypt the message. */
  text: string | null;
}

/**
 * Fetches and decrypts every message that the member has sent. It reads the private key from
 * storage, because a deactivated member has no running chat.
 */
export async function fetchSentMessages(
  scope: Pick<ChatScope, 'member' | 'secrets' | 'getRandomBytes'>,
  fetchPage: (offset: number) => Promise<ResponseOf<'GET /me/messages'>>,
): Promise<SentMessage[]> {
  const privateKey = await scope.secrets.getItem(getStorageKeys(scope.member.id).privateKey);
  const keyring = createKeyring(scope, observable(privateKey ? deriveKeyPair(privateKey) : null));
  const sentMessages: SentMessage[] = [];
  let hasMore = true;
  while (hasMore) {
    const page = await fetchPage(sentMessages.length);
    keyring.addWrappedKeys(page.keys);
    for (const { conversationName, ...message } of page.messages) {
      const { content, sentAt } = await keyring.decryptMessage(message.conversationId, message);
      const text = typeof content === 'string' ? null : content.text;
      sentMessages.push({ conversationName, sentAt, text });
    }
    hasMore = page.hasMore;
  }
  return sentMessages;
}
