import { timingSafeEqual } from 'node:crypto';
import { found, Refusal } from '@salver/core/api/refusal';
import type { SessionTokens, SignedInDevice } from '@salver/core/api/routes/auth';
import { DAY, toIso } from '@salver/core/rules/time';
import type { AccountScope, OpenScope } from '../../platform/scope';
import { hashOf, keyedHashOf, randomToken } from '../../platform/secrets';
import { signSessionToken } from '../../platform/sessionToken';

/** A session that has not been refreshed for this long is over. */
export const SESSION_IDLE_LIMIT = 90 * DAY;

type SessionScope = Pick<OpenScope, 'shared' | 'settings' | 'now'>;

const sealOf = (text: string, secret: string): string => keyedHashOf(`refresh ${text}`, secret);

/** The token carries an HMAC, so that a forged token cannot end a session. */
function buildRefreshToken(sessionId: string, nonce: string, secret: string): string {
  const text = `${sessionId}.${nonce}`;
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
  const refreshToken = buildRefreshToken(sessionId, randomToken(), settings.sessionSecret);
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
  // The successor is derived from `presented`. If it were random, a duplicated or delayed request
  // would invalidate the successor that the device has already stored.
  const nonce = keyedHashOf(`successor ${presented}`, settings.sessionSecret);
  const refreshToken = buildRefreshToken(sessionId, nonce, settings.sessionSecret);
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

export const listDevices = ({
  shared,
  accountId,
  sessionId,
}: AccountScope): Promise<SignedInDevice[]> =>
  shared
    .selectFrom('sessions')
    .select(['id', 'device', 'createdAt', 'refreshedAt'])
    .select((eb) => eb('id', '=', sessionId).$castTo<boolean>().as('current'))
    .where('accountId', '=', accountId)
    .orderBy('current', 'desc')
    .orderBy('refreshedAt', 'desc')
    .execute();

export async function signOutDevice(scope: AccountScope, sessionId: string): Promise<void> {
  found((await listDevices(scope)).find(({ id }) => id === sessionId));
  await endSession(scope, sessionId);
}

export async function signOutOtherDevices(scope: AccountScope): Promise<void> {
  const ended = await scope.shared
    .deleteFrom('sessions')
    .where('accountId', '=', scope.accountId)
    .where('id', '<>', scope.sessionId)
    .returning('id')
    .execute();
  if (ended.length > 0) scope.closeSockets({ sessionIds: ended.map(({ id }) => id) });
}
