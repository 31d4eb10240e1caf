import { base32crockford } from '@scure/base';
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
import { deriveKey, deriveKeyPair, type KeyPair } from './keys';

const CODE_BYTES = 16;
const LOOKUP_KEY_BYTES = 32;

/** Derived from the link code by both devices. The server receives only `lookupKey`. */
export interface LinkSecret {
  lookupKey: string;
  encryptionKey: Uint8Array;
}

/** Returns 128 random bits in Crockford's base32, in hyphenated groups. */
export const generateLinkCode = (getRandomBytes: GetRandomBytes): string =>
  base32crockford.encode(getRandomBytes(CODE_BYTES)).replace(/.{4}(?=.{3})/g, '$&-');

/** Accepts any case and separators. Returns null if `input` is malformed. */
export function parseLinkCode(input: string): LinkSecret | null {
  const bytes = tryParse(() => base32crockford.decode(input.replace(/[^a-z\d]/gi, '')));
  if (bytes?.length !== CODE_BYTES) return null;
  return {
    lookupKey: encodeBase64(deriveKey(bytes, 'link lookup', LOOKUP_KEY_BYTES)),
    encryptionKey: deriveKey(bytes, 'link key', KEY_BYTES),
  };
}

export const encryptKeyPair = (
  { encryptionKey }: LinkSecret,
  { privateKey }: KeyPair,
  memberId: string,
  getRandomBytes: GetRandomBytes,
): Encrypted =>
  encryptBytes(encryptionKey, decodeBase64(privateKey), `link ${memberId}`, getRandomBytes);

export function decryptKeyPair(
  { encryptionKey }: LinkSecret,
  encrypted: Encrypted,
  memberId: string,
): KeyPair | null {
  const privateKey = decryptBytes(encryptionKey, encrypted, `link ${memberId}`);
  return privateKey ? deriveKeyPair(encodeBase64(privateKey)) : null;
}
