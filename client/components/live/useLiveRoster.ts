import type { LiveEvent } from '@salver/core/api/routes/live';
import { applyPendingPunches } from '@salver/core/rules/roster';
import { SECOND } from '@salver/core/rules/time';
import { useMemo } from 'react';
import { useMembership } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { useFormat } from '@/hooks/useFormat';
import { useObservable } from '@/hooks/useObservable';
import { useRead, type Read } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { listPendingPunches } from '@/services/queue/pendingPunches';
import { buildLiveRoster, type LiveEntry } from './liveRoster';

/** Limits reloads while a large crew checks in. */
const RELOAD_THROTTLE = 2 * SECOND;

/** Today's events and their crews, with this device's queued roll calls applied. */
export function useLiveRoster(): Read<{ events: LiveEvent[]; roster: readonly LiveEntry[] }> {
  const { lateGraceMin } = useMembership().agency;
  const { locale } = useFormat();
  const items = useObservable(useServices().queue);
  const read = useRead(
    'GET /live',
    { query: { date: useToday() } },
    { keep: 'essential', throttleMs: RELOAD_THROTTLE },
  );
  const response = read.data;

  const data = useMemo(() => {
    if (!response || !items) return undefined;
    const roster = applyPendingPunches(
      buildLiveRoster(response.events, lateGraceMin, locale),
      listPendingPunches(items, response.punchIds),
    );
    return { events: response.events, roster };
  }, [response, items, lateGraceMin, locale]);

  return useMemo(() => ({ ...read, data }), [read, data]);
}
