import { Refusal } from '@salver/core/api/refusal';
import { MINUTE, type Instant } from '@salver/core/rules/time';
import { jwtVerify, SignJWT, type CryptoKey } from 'jose';
import type { SignedIn } from './scope';

export const SESSION_TOKEN_LIFE = 30 * MINUTE;
const ALGORITHM = 'HS256';
const AUDIENCE = 'salver:session';

const keys = new Map<string, Promise<CryptoKey>>();

function keyFor(secret: string): Promise<CryptoKey> {
  const key =
    keys.get(secret) ??
    crypto.subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]);
  keys.set(secret, key);
  return key;
}

export const signSessionToken = async (
  signedIn: SignedIn,
  secret: string,
  now: Instant,
): Promise<string> =>
  new SignJWT({ sid: signedIn.sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(signedIn.accountId)
    .setAudience(AUDIENCE)
    .setExpirationTime(new Date(now + SESSION_TOKEN_LIFE))
    .sign(await keyFor(secret));

export const bearerToken = (header: string | undefined): string | undefined =>
  header?.match(/^Bearer (.+)$/i)?.[1];

export async function readSessionToken(
  token: unknown,
  secret: string,
  now: Instant,
): Promise<SignedIn> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      String(token),
      await keyFor(secret),
      {
        algorithms: [ALGORITHM],
        audience: AUDIENCE,
        currentDate: new Date(now),
      },
    );
    return { accountId: payload.sub, sessionId: payload.sid };
  } catch {
    throw new Refusal('unauthenticated');
  }
}
