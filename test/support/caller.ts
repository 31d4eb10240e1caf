import { Refusal } from '@salver/core/api/refusal';
import { AGENCY_HEADER, FILE_NAME_HEADER, requestLine } from '@salver/core/api/route';
import { toIso } from '@salver/core/rules/time';
import { openSession } from '@salver/server/features/auth/sessions';
import { signSessionToken } from '@salver/server/platform/sessionToken';
import { io } from 'socket.io-client';

export async function signUp({ db, clock }, name = 'Newcomer') {
  const account = await db
    .insertInto('accounts')
    .values({ name, createdAt: toIso(clock.now()) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return account.id;
}

/** Somebody who calls the server over HTTP, and stays signed in wherever the clock is moved. */
export function caller(stage, who, url = stage.url) {
  const { db, clock, settings } = stage;
  const { accountId, agencyId } = who;
  const signIn = () =>
    openSession({ shared: db, settings, now: clock.now() }, accountId, 'Test device');
  let session;

  async function token() {
    const [sessionId] = (await (session ??= signIn())).refreshToken.split('.');
    return signSessionToken({ accountId, sessionId }, settings.sessionSecret, clock.now());
  }

  const headers = async () => ({
    ...(accountId && { authorization: `Bearer ${await token()}` }),
    ...(agencyId && { [AGENCY_HEADER]: agencyId }),
  });

  /** The status and body of a reply, whatever they are. A file's body is a `Download`. */
  async function attempt(route, request = {}) {
    const line = requestLine(route, request);
    const isFile = request.body instanceof Uint8Array;
    const response = await fetch(url + line.url, {
      method: line.method,
      redirect: 'manual',
      body: isFile ? request.body : JSON.stringify(request.body),
      headers: {
        ...(await headers()),
        ...(request.body !== undefined && {
          'content-type': isFile ? 'application/octet-stream' : 'application/json',
        }),
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const name = response.headers.get(FILE_NAME_HEADER);
    const location = response.headers.get('location');
    const body = name
      ? { name: decodeURIComponent(name), contentType: response.headers.get('content-type'), bytes }
      : location
        ? { location }
        : JSON.parse(bytes.toString());
    return { status: response.status, body };
  }

  return {
    ...who,
    signIn,
    headers,
    attempt,
    /** The reply's body. A refusal is thrown, with the server's sentence as its message. */
    async call(route, request) {
      const { status, body } = await attempt(route, request);
      if (status < 400) return body;
      throw Object.assign(new Refusal(body.key, body.facts, body.fields), {
        message: body.message,
      });
    },
    /** The same person, calling another server. */
    through: (server) => caller(stage, who, server.url),
    async socket() {
      const socket = io(url, {
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
        auth: { token: accountId && (await token()), agencyId },
      });
      await new Promise((resolve, reject) =>
        socket.once('connect', resolve).once('connect_error', reject),
      );
      return socket;
    },
  };
}
