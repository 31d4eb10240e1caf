import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import {
  decodeBase64,
  decryptBytes,
  encodeBase64,
  encryptBytes,
  KEY_BYTES,
  tryParse,
  type Encrypted,
  type GetRandomBytes,
} from './aead';

const PRIVATE_KEY_BYTES = 32;

/** A member's X25519 keys, in base64url. */
export interface KeyPair {
  privateKey: string;
  publicKey: string;
}

/** Identifies a wrapped key and its recipient. It is authenticated as associated data. */
export interface KeyHeader {
  conversationId: string;
  version: number;
  memberId: string;
}

export const deriveKeyPair = (privateKey: string): KeyPair => ({
  privateKey,
  publicKey: encodeBase64(x25519.getPublicKey(decodeBase64(privateKey))),
});

export const generateKeyPair = (getRandomBytes: GetRandomBytes): KeyPair =>
  deriveKeyPair(encodeBase64(getRandomBytes(PRIVATE_KEY_BYTES)));

export const generateConversationKey = (getRandomBytes: GetRandomBytes): Uint8Array =>
  getRandomBytes(KEY_BYTES);

export const deriveKey = (secret: Uint8Array, purpose: string, length: number): Uint8Array =>
  hkdf(sha512, secret, undefined, utf8ToBytes(`salver ${purpose}`), length);

/** Derives the key that two members share. Returns null if `peerPublicKey` is invalid. */
export function deriveWrappingKey(keyPair: KeyPair, peerPublicKey: string): Uint8Array | null {
  const sharedSecret = tryParse(() =>
    x25519.getSharedSecret(decodeBase64(keyPair.privateKey), decodeBase64(peerPublicKey)),
  );
  if (!sharedSecret) return null;
  const publicKeys = [keyPair.publicKey, peerPublicKey].sort();
  return deriveKey(sharedSecret, `wrap ${publicKeys.join(' ')}`, KEY_BYTES);
}

const formatAssociatedData = ({ conversationId, version, memberId }: KeyHeader): string =>
  `key ${conversationId} ${version} ${memberId}`;

export const wrapKey = (
  wrappingKey: Uint8Array,
  key: Uint8Array,
  header: KeyHeader,
  getRandomBytes: GetRandomBytes,
): Encrypted => encryptBytes(wrappingKey, key, formatAssociatedData(header), getRandomBytes);

export function unwrapKey(
  wrappingKey: Uint8Array,
  wrapped: Encrypted & KeyHeader,
): Uint8Array | null {
  const key = decryptBytes(wrappingKey, wrapped, formatAssociatedData(wrapped));
  return key?.length === KEY_BYTES ? key : null;
}
