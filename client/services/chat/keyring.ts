import type { RecipientKey, StoredMessage, WrappedKey } from '@salver/core/api/routes/chatSchemas';
import { unique } from '@salver/core/collections';
import { deriveWrappingKey, unwrapKey, wrapKey, type KeyPair } from '@salver/core/crypto/keys';
import { decryptMessage, type MessageContent } from '@salver/core/crypto/messages';
import type { Observable } from '../observable';
import type { ChatScope } from './ChatScope';
import { runInTimeSlice } from './scheduling';

/** `keyMissing`: this device has no key for the message. `invalid`: authentication failed. */
export type ChatMessage = StoredMessage & { content: MessageContent | 'keyMissing' | 'invalid' };

export interface ConversationKey {
  conversationId: string;
  version: number;
  bytes: Uint8Array;
}

interface Recipient {
  id: string;
  publicKey: string | null;
}

/** Holds conversation keys. They are unwrapped on first use and never persisted unwrapped. */
export interface Keyring {
  addWrappedKeys(keys: WrappedKey[]): void;
  getWrappedKeys(messages: StoredMessage[]): WrappedKey[];
  unwrapKey(wrapped: WrappedKey): Promise<ConversationKey | null>;
  /** Skips recipients whose public key is missing or invalid. */
  wrapKey(key: ConversationKey, recipients: Recipient[]): Promise<RecipientKey[]>;
  /** Authenticates against `conversationId`, ignoring the id that the server put in `message`. */
  decryptMessage(conversationId: string, message: StoredMessage): Promise<ChatMessage>;
}

export const omitContent = ({ content, ...stored }: ChatMessage): StoredMessage => stored;

export function createKeyring(
  { member, getRandomBytes }: Pick<ChatScope, 'member' | 'getRandomBytes'>,
  identity: Observable<KeyPair | null | undefined>,
): Keyring {
  const wrappedKeys = new Map<string, WrappedKey>();
  const unwrappedKeys = new WeakMap<WrappedKey, ConversationKey>();
  const wrappingKeys = new Map<string, Uint8Array | null>();
  // Keys wrapped for a previous key pair must not outlive it.
  identity.subscribe(() => wrappedKeys.clear());

  const findWrappedKey = ({ conversationId, keyVersion }: StoredMessage): WrappedKey | undefined =>
    wrappedKeys.get(`${conversationId} ${keyVersion}`);

  /** Memoised, because X25519 dominates the cost of wrapping. */
  function getWrappingKey(peerPublicKey: string): Uint8Array | null {
    const keyPair = identity.get();
    if (!keyPair) return null;
    const cacheKey = keyPair.publicKey + peerPublicKey;
    if (!wrappingKeys.has(cacheKey)) {
      wrappingKeys.set(cacheKey, deriveWrappingKey(keyPair, peerPublicKey));
    }
    return wrappingKeys.get(cacheKey) ?? null;
  }

  function getUnwrappedKey(wrapped: WrappedKey): ConversationKey | null {
    const cached = unwrappedKeys.get(wrapped);
    if (cached) return cached;
    const wrappingKey = getWrappingKey(wrapped.wrapperPublicKey);
    const bytes = wrappingKey && unwrapKey(wrappingKey, { ...wrapped, memberId: member.id });
    if (!bytes) return null;
    const key = { conversationId: wrapped.conversationId, version: wrapped.version, bytes };
    unwrappedKeys.set(wrapped, key);
    return key;
  }

  function wrapForRecipient(
    { bytes, ...header }: ConversationKey,
    { id: memberId, publicKey }: Recipient,
  ): RecipientKey | null {
    const wrappingKey = publicKey && getWrappingKey(publicKey);
    if (!wrappingKey) return null;
    const encrypted = wrapKey(wrappingKey, bytes, { ...header, memberId }, getRandomBytes);
    return { memberId, publicKey, ...encrypted };
  }

  function decryptContent(message: StoredMessage): ChatMessage['content'] {
    const wrapped = findWrappedKey(message);
    const key = wrapped && getUnwrappedKey(wrapped);
    if (!key) return 'keyMissing';
    return decryptMessage(key.bytes, message) ?? 'invalid';
  }

  return {
    addWrappedKeys(keys) {
      for (const key of keys) wrappedKeys.set(`${key.conversationId} ${key.version}`, key);
    },
    getWrappedKeys: (messages) =>
      unique(messages.flatMap((message) => findWrappedKey(message) ?? [])),
    unwrapKey: (wrapped) => runInTimeSlice(() => getUnwrappedKey(wrapped)),
    async wrapKey(key, recipients) {
      const recipientKeys: RecipientKey[] = [];
      for (const recipient of recipients) {
        const recipientKey = await runInTimeSlice(() => wrapForRecipient(key, recipient));
        if (recipientKey) recipientKeys.push(recipientKey);
      }
      return recipientKeys;
    },
    decryptMessage: (conversationId, stored) =>
      runInTimeSlice(() => {
        const message = { ...stored, conversationId };
        return { ...message, content: decryptContent(message) };
      }),
  };
}
