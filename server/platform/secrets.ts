import { createHash, createHmac, randomBytes } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** For a random token. It is also PKCE's S256. */
export const hashOf = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

/** For what is short enough to be guessed from a plain hash, such as a code or an address. */
export const keyedHashOf = (text: string, secret: string): string =>
  createHmac('sha256', secret).update(text).digest('base64url');

const sealingKey = (secret: string): Buffer =>
  Buffer.from(keyedHashOf('sealing key', secret), 'base64url');

/** Encrypts a value that has to wait in the database, and must not be readable there. */
export const seal = (value: unknown, secret: string): Promise<string> =>
  new CompactEncrypt(Buffer.from(JSON.stringify(value)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(sealingKey(secret));

export async function unseal<Value>(sealed: string, secret: string): Promise<Value> {
  const { plaintext } = await compactDecrypt(sealed, sealingKey(secret));
  return JSON.parse(Buffer.from(plaintext).toString()) as Value;
}
