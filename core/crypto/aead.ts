import { equalBytes } from '@noble/curves/utils.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { AES, CipherParams, HmacSHA512, WordArray } from 'crypto-es';

/** Returns `length` bytes from a cryptographically secure generator. */
export type GetRandomBytes = (length: number) => Uint8Array;

/** Both fields are base64url. `cipherText` ends with the authentication tag. */
export interface Encrypted {
  nonce: string;
  cipherText: string;
}

/** The first half of a key is the MAC key, and the second half is the AES key. */
export const KEY_BYTES = 64;
const NONCE_BYTES = 16;
const TAG_BYTES = 32;

export const { encode: encodeBase64, decode: decodeBase64 } = base64urlnopad;

const toWordArray = (bytes: Uint8Array): WordArray => new WordArray(bytes);
const toBytes = (words: WordArray): Uint8Array => hexToBytes(words.toString());
const getMacKey = (key: Uint8Array): WordArray => toWordArray(key.subarray(0, KEY_BYTES / 2));
const getAesKey = (key: Uint8Array): WordArray => toWordArray(key.subarray(KEY_BYTES / 2));

function computeTag(
  key: Uint8Array,
  associatedData: string,
  iv: Uint8Array,
  body: Uint8Array,
): Uint8Array {
  const associatedBytes = utf8ToBytes(associatedData);
  const associatedBitLength = new Uint8Array(8);
  new DataView(associatedBitLength.buffer).setUint32(4, associatedBytes.length * 8);
  const macInput = toWordArray(concatBytes(associatedBytes, iv, body, associatedBitLength));
  return toBytes(HmacSHA512(macInput, getMacKey(key))).slice(0, TAG_BYTES);
}

/** Returns null if `parse` throws, as the libraries do on malformed input from another party. */
export function tryParse<Result>(parse: () => Result): Result | null {
  try {
    return parse();
  } catch {
    return null;
  }
}

/** A256CBC-HS512 (RFC 7518, section 5.2). Decryption requires the same `associatedData`. */
export function encryptBytes(
  key: Uint8Array,
  plaintext: Uint8Array,
  associatedData: string,
  getRandomBytes: GetRandomBytes,
): Encrypted {
  const iv = getRandomBytes(NONCE_BYTES);
  const result = AES.encrypt(toWordArray(plaintext), getAesKey(key), { iv: toWordArray(iv) });
  const body = toBytes(result.ciphertext as WordArray);
  const tag = computeTag(key, associatedData, iv, body);
  return { nonce: encodeBase64(iv), cipherText: encodeBase64(concatBytes(body, tag)) };
}

/** Returns the plaintext, or null if authentication fails. */
export function decryptBytes(
  key: Uint8Array,
  encrypted: Encrypted,
  associatedData: string,
): Uint8Array | null {
  return tryParse(() => {
    const iv = decodeBase64(encrypted.nonce);
    const bytes = decodeBase64(encrypted.cipherText);
    const body = bytes.subarray(0, -TAG_BYTES);
    const tag = bytes.subarray(-TAG_BYTES);
    // The MAC input concatenates `iv` and `body`, so only a fixed IV length delimits them.
    if (iv.length !== NONCE_BYTES) return null;
    if (!equalBytes(tag, computeTag(key, associatedData, iv, body))) return null;
    const cipherParams = new CipherParams({ ciphertext: toWordArray(body) });
    return toBytes(AES.decrypt(cipherParams, getAesKey(key), { iv: toWordArray(iv) }));
  });
}
