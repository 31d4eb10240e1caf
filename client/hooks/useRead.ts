import { skipToken } from '@reduxjs/toolkit/query/react';
import { Refusal } from '@salver/core/api/refusal';
import type { ReadKey, RequestArgs, ResponseOf } from '@salver/core/api/table';
import type { Instant } from '@salver/core/rules/time';
import { use, useCallback, useEffect, useMemo, useRef } from 'react';
import { useSelector } from 'react-redux';
import { InViewContext } from '@/contexts/InViewContext';
import { MembershipContext } from '@/contexts/MembershipContext';
import { reads, type Keep, type ReadArgs } from '@/store/reads';

export interface ReadOptions {
  skip?: boolean;
  keep?: Keep;
  /** Show the previous request's answer while a changed request loads, as a search box should. */
  holdPrevious?: boolean;
  /** The least time between reloads after changes. `Infinity` never reloads by itself. */
  throttleMs?: number;
}

export interface Read<Data> {
  /** The server's answer, or the last one saved on this device. */
  data: Data | undefined;
  readAt: Instant | undefined;
  /** Why the latest try failed. Beside `data`, it means that the data is stale. */
  refusal: Refusal | undefined;
  fetching: boolean;
  reload(): Promise<void>;
}

/** Server data for a screen. It stays current while in view, and is still there offline. */
export function useRead<Key extends ReadKey>(
  route: Key,
  ...[request, options]: RequestArgs<Key, ReadOptions>
): Read<ResponseOf<Key>> {
  const { skip = false, keep = 'recent', holdPrevious = false, throttleMs = 0 } = options ?? {};
  const agencyId = use(MembershipContext)?.agency.id;
  const args: ReadArgs = { route, request: request ?? {}, agencyId, keep };
  const fresh = reads.useFreshQuery(skip ? skipToken : args, { refetchOnMountOrArgChange: true });
  const saved = reads.useSavedQuery(
    skip || keep === 'never' || fresh.currentData ? skipToken : args,
  );
  const { refetch, isFetching: fetching, error } = fresh;

  const watching = use(InViewContext) && !skip && throttleMs !== Infinity;
  const revision = useSelector((state: { revision: number }) => (watching ? state.revision : null));
  const loadedRevision = useRef(revision);
  const reloadedAt = useRef(-Infinity);
  useEffect(() => {
    if (revision === null || revision === loadedRevision.current || fetching) return;
    const timer = setTimeout(
      () => {
        loadedRevision.current = revision;
        reloadedAt.current = performance.now();
        void refetch();
      },
      Math.max(0, reloadedAt.current + throttleMs - performance.now()),
    );
    return () => clearTimeout(timer);
  }, [revision, fetching, refetch, throttleMs]);

  const reload = useCallback(async () => {
    if (skip) return;
    const asked = Date.now();
    // A request already under way is joined, and its answer may be older than this call.
    const { startedTimeStamp = asked } = await refetch();
    if (startedTimeStamp < asked) await refetch();
  }, [skip, refetch]);

  const refusal = useMemo(() => {
    if (!error || saved.isFetching) return undefined;
    return 'key' in error
      ? new Refusal(error.key, error.facts, error.fields)
      : new Refusal('server_error');
  }, [error, saved.isFetching]);

  const previous = holdPrevious && fetching ? fresh.data : undefined;
  const entry =
    skip || (refusal && !refusal.passing)
      ? undefined
      : (fresh.currentData ?? saved.currentData ?? previous);
  return useMemo(
    () => ({
      data: entry?.data as ResponseOf<Key> | undefined,
      readAt: entry?.readAt,
      refusal,
      fetching,
      reload,
    }),
    [entry, refusal, fetching, reload],
  );
}
