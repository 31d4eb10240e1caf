import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { Refusal } from '@salver/core/api/refusal';
import { requestLine } from '@salver/core/api/route';
import type { ReadKey } from '@salver/core/api/table';
import type { UntypedCall, UntypedRequest } from '@/services/ApiClient';
import type { AppServices } from '@/services/AppServices';
import type { CachedRead } from '@/services/readCache';

/** `essential` outlasts all else in the offline cache, and `never` stays out of it. */
export type Keep = 'essential' | 'recent' | 'never';

export interface ReadArgs {
  route: ReadKey;
  request: UntypedRequest;
  agencyId: string | undefined;
  keep: Keep;
}

export interface ReadContext {
  services: AppServices;
  accountId: string | undefined;
}

type ReadFailure = Pick<Refusal, 'key' | 'facts' | 'fields'>;

const keyOf = ({ route, request, agencyId }: ReadArgs): string =>
  `${agencyId ?? ''}${requestLine(route, request).url}`;

/** A read that anything needs offline stays essential, whichever screen repeats it. */
const essentialKeys = new Set<string>();

/** All server data: `fresh` is the server's answer, and `saved` the last one on this device. */
export const reads = createApi({
  reducerPath: 'reads',
  baseQuery: fakeBaseQuery<ReadFailure>(),
  serializeQueryArgs({ endpointName, queryArgs }) {
    const args = queryArgs as unknown as ReadArgs;
    if (args.keep === 'essential') essentialKeys.add(keyOf(args));
    return `${endpointName} ${keyOf(args)}`;
  },
  endpoints: (build) => ({
    fresh: build.query<CachedRead, ReadArgs>({
      async queryFn(args, { extra }) {
        const { services, accountId } = extra as ReadContext;
        const { api, cache, clock, session } = services;
        const key = keyOf(args);
        try {
          const data = await (api.call as UntypedCall)(args.route, args.request, {
            agencyId: args.agencyId,
          });
          const entry = { data, readAt: clock.now(), essential: essentialKeys.has(key) };
          const stillSignedIn = accountId !== undefined && session.get()?.accountId === accountId;
          if (args.keep !== 'never' && stillSignedIn) void cache.put(`${accountId}.${key}`, entry);
          return { data: entry };
        } catch (error) {
          const refusal = error instanceof Refusal ? error : new Refusal('server_error');
          if (!refusal.passing) await cache.remove(`${accountId}.${key}`);
          return { error: { key: refusal.key, facts: refusal.facts, fields: refusal.fields } };
        }
      },
    }),
    saved: build.query<CachedRead | null, ReadArgs>({
      async queryFn(args, { extra }) {
        const { services, accountId } = extra as ReadContext;
        return { data: await services.cache.get(`${accountId}.${keyOf(args)}`) };
      },
      keepUnusedDataFor: 0,
    }),
  }),
});
