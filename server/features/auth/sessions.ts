import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { Refusal } from '@salver/core/api/refusal';
import type { SessionTokens } from '@salver/core/api/routes/auth';
import { DAY, toIso } from '@salver/core/rules/time';
import type { OpenScope } from '../../platform/scope';
import { signSessionToken } from '../../platform/sessionToken';

/** A session that has not been refreshed for this long is over. */
export const SESSION_IDLE_LIMIT = 90 * DAY;

type SessionScope = Pick<OpenScope, 'shared' | 'settings' | 'now'>;

const hashOf = (token: string): string => createHash('sha256').update(token).digest('hex');

const sealOf = (text: string, secret: string): string =>
  createHmac('sha256', secret).update(`refresh ${text}`).digest('base64url');

/** The seal proves that Salver issued a token, so that a made-up one cannot end a session. */
function newRefreshToken(sessionId: string, secret: string): string {
  const text = `${sessionId}.${randomBytes(32).toString('base64url')}`;
  return `${text}.${sealOf(text, secret)}`;
}

function sessionOf(token: string, secret: string): string {
  const [sessionId = '', random, seal = ''] = token.split('.');
  const expected = sealOf(`${sessionId}.${random}`, secret);
  if (timingSafeEqual(Buffer.from(hashOf(seal)), Buffer.from(hashOf(expected)))) return sessionId;
  throw new Refusal('unauthenticated');
}

export async function openSession(
  { shared, settings, now }: SessionScope,
  accountId: string,
  device: string,
): Promise<SessionTokens> {
  const sessionId = crypto.randomUUID();
  const refreshToken = newRefreshToken(sessionId, settings.sessionSecret);
  await shared
    .insertInto('sessions')
    .values({
      id: sessionId,
      accountId,
      device,
      refreshHash: hashOf(refreshToken),
      createdAt: toIso(now),
      refreshedAt: toIso(now),
    })
    .execute();
  const sessionToken = await signSessionToken(
    { accountId, sessionId },
    settings.sessionSecret,
    now,
  );
  return { accountId, sessionToken, refreshToken };
}

export async function endSession(scope: OpenScope, sessionId: string): Promise<void> {
  await scope.shared.deleteFrom('sessions').where('id', '=', sessionId).execute();
  scope.closeSockets({ sessionIds: [sessionId] });
}

/** Rotates the tokens. The previous one is good until its successor is used; an older one ends the session. */
export async function refreshSession(scope: OpenScope, presented: string): Promise<SessionTokens> {
  const { shared, settings, now } = scope;
  const sessionId = sessionOf(presented, settings.sessionSecret);
  const refreshToken = newRefreshToken(sessionId, settings.sessionSecret);
  const hash = hashOf(presented);
  const session = await shared
    .updateTable('sessions')
    .set({ refreshHash: hashOf(refreshToken), previousRefreshHash: hash, refreshedAt: toIso(now) })
    .where('id', '=', sessionId)
    .where('refreshedAt', '>', toIso(now - SESSION_IDLE_LIMIT))
    .where((eb) => eb.or({ refreshHash: hash, previousRefreshHash: hash }))
    .returning('accountId')
    .executeTakeFirst();
  if (!session) {
    await endSession(scope, sessionId);
    throw new Refusal('unauthenticated');
  }
  const sessionToken = await signSessionToken(
    { ...session, sessionId },
    settings.sessionSecret,
    now,
  );
  return { ...session, sessionToken, refreshToken };
}
