import { useMemo } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { isUnsent, ofKind, type QueueItem, type QueueKind } from '@/services/queue/items';
import { useObservable } from './useObservable';

/** The signed-in account's queued items of one kind, in order, for all of its agencies. */
export function useQueue<Kind extends QueueKind>(kind: Kind): QueueItem<Kind>[] {
  const items = useObservable(useServices().queue);
  return useMemo(() => ofKind(items ?? [], kind), [items, kind]);
}

/** What the person did that the server does not have yet. Pings are not their doing. */
export function useUnsent(): QueueItem[] {
  const items = useObservable(useServices().queue);
  return useMemo(
    () => (items ?? []).filter((item) => isUnsent(item) && item.kind !== 'ping'),
    [items],
  );
}
