import type { Download } from '@salver/core/api/fields';
import { Refusal, type RefusalBody } from '@salver/core/api/refusal';
import {
  AGENCY_HEADER,
  FILE_NAME_HEADER,
  requestLine,
  SERVER_TIME_HEADER,
} from '@salver/core/api/route';
import type { SessionTokens } from '@salver/core/api/routes/auth';
import type { RouteKey } from '@salver/core/api/table';
import { SECOND } from '@salver/core/rules/time';
import axios from 'axios';
import type { ApiClient, CallOptions, UntypedCall, UntypedRequest } from './ApiClient';
import type { Connection } from './connection';
import { exclusively } from './exclusively';
import type { SessionStore } from './sessionStore';

const TIMEOUT = 30 * SECOND;

export interface HttpApiClient extends ApiClient {
  /** Gets tokens to replace refused ones, or ends the session if the server gives none. */
  renew(refused: SessionTokens): Promise<SessionTokens>;
}

const isUnauthenticated = (error: unknown): boolean =>
  error instanceof Refusal && error.key === 'unauthenticated';

export function createHttpApiClient(
  serverUrl: string,
  session: SessionStore,
  connection: Connection,
): HttpApiClient {
  const http = axios.create({
    baseURL: serverUrl,
    responseType: 'arraybuffer',
    validateStatus: null,
  });

  async function exchange(
    route: RouteKey,
    request: UntypedRequest,
    { agencyId, timeoutMs = TIMEOUT }: CallOptions = {},
    tokens?: SessionTokens | null,
  ): Promise<unknown> {
    const { body } = request;
    const reply = await http
      .request<ArrayBuffer>({
        ...requestLine(route, request),
        data: body instanceof Uint8Array ? Uint8Array.from(body).buffer : body,
        timeout: timeoutMs,
        headers: {
          'Content-Type':
            body instanceof Uint8Array
              ? 'application/octet-stream'
              : body
                ? 'application/json'
                : false,
          Authorization: tokens ? `Bearer ${tokens.sessionToken}` : undefined,
          [AGENCY_HEADER]: agencyId,
        },
      })
      .catch(() => undefined);
    // An answer without the server's time is from a proxy or a captive portal, not from Salver.
    const serverTime = Number(reply?.headers[SERVER_TIME_HEADER]);
    if (!reply || !serverTime) {
      connection.lost();
      throw new Refusal('offline');
    }
    connection.reached(serverTime);

    const fileName: unknown = reply.headers[FILE_NAME_HEADER];
    if (typeof fileName === 'string') {
      return {
        name: decodeURIComponent(fileName),
        contentType: String(reply.headers['content-type']),
        bytes: new Uint8Array(reply.data),
      } satisfies Download;
    }
    const answer: unknown = JSON.parse(new TextDecoder().decode(reply.data));
    if (reply.status < 400) return answer;
    const { key, facts, fields } = answer as RefusalBody;
    throw new Refusal(key, facts, fields);
  }

  const renew = (refused: SessionTokens): Promise<SessionTokens> =>
    exclusively('refresh', async () => {
      const stored = await session.reload();
      // What one person asked for is never sent again as the next person to sign in.
      if (stored?.accountId !== refused.accountId) throw new Refusal('unauthenticated');
      if (stored.refreshToken !== refused.refreshToken) return stored;
      const stillSignedIn = (): boolean => session.get()?.refreshToken === stored.refreshToken;
      try {
        const body = { refreshToken: stored.refreshToken };
        const tokens = (await exchange('POST /auth/refresh', { body })) as SessionTokens;
        if (stillSignedIn()) await session.save(tokens);
        return tokens;
      } catch (error) {
        if (isUnauthenticated(error) && stillSignedIn()) await session.clear();
        throw error;
      }
    });

  const call: UntypedCall = async (route, request = {}, options = {}) => {
    const tokens = session.get() ?? (await session.reload());
    try {
      return await exchange(route, request, options, tokens);
    } catch (error) {
      if (!tokens || !isUnauthenticated(error)) throw error;
      return exchange(route, request, options, await renew(tokens));
    }
  };

  return { call: call as ApiClient['call'], renew };
}
