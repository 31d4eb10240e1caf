import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { Instant } from '../rules/time';
import { decryptBytes, encryptBytes, tryParse, type Encrypted, type GetRandomBytes } from './aead';

/** Authenticated as associated data, so decryption fails if any field changes. */
export interface MessageHeader {
  id: string;
  conversationId: string;
  keyVersion: number;
  senderId: string;
}

export interface MessageContent {
  text: string;
  /** The sender's device time, which precedes `sentAt` if the message was queued offline. */
  writtenAt: Instant;
}

const formatAssociatedData = (header: MessageHeader): string =>
  `message ${header.conversationId} ${header.keyVersion} ${header.senderId} ${header.id}`;

export function encryptMessage(
  key: Uint8Array,
  { text, writtenAt }: MessageContent,
  header: MessageHeader,
  getRandomBytes: GetRandomBytes,
): Encrypted {
  const plaintext = utf8ToBytes(JSON.stringify({ text, writtenAt }));
  return encryptBytes(key, plaintext, formatAssociatedData(header), getRandomBytes);
}

/** The server cannot validate encrypted content, so the recipient does. */
function parseContent(json: string): MessageContent | null {
  const { text, writtenAt } = JSON.parse(json) as Record<string, unknown>;
  const isValid = typeof text === 'string' && typeof writtenAt === 'number' && writtenAt >= 0;
  return isValid ? { text, writtenAt } : null;
}

export function decryptMessage(
  key: Uint8Array,
  message: Encrypted & MessageHeader,
): MessageContent | null {
  const plaintext = decryptBytes(key, message, formatAssociatedData(message));
  if (!plaintext) return null;
  return tryParse(() => parseContent(new TextDecoder().decode(plaintext)));
}
