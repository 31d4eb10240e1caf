import type { LiveEvent } from '@salver/core/api/routes/live';
import { applyPendingPunches } from '@salver/core/rules/roster';
import { instantAt, MINUTE, SECOND } from '@salver/core/rules/time';
import { useMemo } from 'react';
import { useMembership } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { useNow } from '@/hooks/useNow';
import { useObservable } from '@/hooks/useObservable';
import { useRead, type Read } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { listPendingPunches } from '@/services/queue/pendingPunches';
import { buildLiveRoster, removePastShifts, type LiveEntry } from './liveRoster';

/** Limits reloads while a large crew checks in. */
const RELOAD_THROTTLE = 2 * SECOND;

/** Today's events and their crews, with this device's queued roll calls applied. */
export function useLiveRoster(): Read<{ events: LiveEvent[]; roster: readonly LiveEntry[] }> {
  const { lateGraceMin, timeZone } = useMembership().agency;
  const items = useObservable(useServices().queue);
  const today = useToday();
  const now = useNow(15 * MINUTE);
  const read = useRead(
    'GET /live',
    { query: { date: today } },
    { keep: 'essential', throttleMs: RELOAD_THROTTLE },
  );
  const response = read.data;

  const data = useMemo(() => {
    if (!response || !items) return undefined;
    const events = removePastShifts(response.events, instantAt(today, '00:00', timeZone), now);
    const roster = applyPendingPunches(
      buildLiveRoster(events, lateGraceMin),
      listPendingPunches(items, response.punchIds),
    );
    return { events, roster };
  }, [response, items, today, now, timeZone, lateGraceMin]);

  return useMemo(() => ({ ...read, data }), [read, data]);
}
