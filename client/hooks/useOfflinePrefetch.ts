import { MINUTE, SECOND } from '@salver/core/rules/time';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAccount } from '@/contexts/AccountContext';
import { useCan } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { prefetchOfflineData, type ReadDispatch } from '@/store/prefetch';
import { useOnline } from './useOnline';

/** Lets the first screen load before the prefetch uses the network. */
const INITIAL_DELAY = SECOND;
const WORKER_DELAY = 3 * SECOND;
/** An organiser's data changes with every punch in the agency. */
const ORGANISER_DELAY = 2 * MINUTE;

/** Prefetches the offline data of all the account's agencies, on start and after data changes. */
export function useOfflinePrefetch(): void {
  const { clock } = useServices();
  const { me } = useAccount();
  const dispatch = useDispatch<ReadDispatch>();
  const online = useOnline();
  const refreshDelay = useCan('organise') ? ORGANISER_DELAY : WORKER_DELAY;
  const revision = useSelector((state: { revision: number }) => state.revision);
  const [prefetchedRevision, setPrefetchedRevision] = useState<number>();
  const [isRunning, setIsRunning] = useState(false);

  const runPrefetch = useEffectEvent(async () => {
    setIsRunning(true);
    for (const membership of me.data?.memberships ?? []) {
      await prefetchOfflineData(dispatch, membership, clock.now());
    }
    setPrefetchedRevision(revision);
    setIsRunning(false);
  });

  const isDue = online && !isRunning && revision !== prefetchedRevision;
  const delay = prefetchedRevision === undefined ? INITIAL_DELAY : refreshDelay;
  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(() => void runPrefetch(), delay);
    return () => clearTimeout(timer);
  }, [isDue, delay]);
}
