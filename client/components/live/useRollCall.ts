import { chunks } from '@salver/core/collections';
import { MOST_IN_ROLL_CALL, type Direction } from '@salver/core/rules/punches';
import { applyRosterPunch } from '@salver/core/rules/roster';
import { useAction, useToast, type Action } from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { useText } from '@/hooks/useText';
import { playHaptic } from '@/services/haptics';
import { ATTENDANCE_LANE } from '@/services/queue/attendanceSenders';
import type { LiveEntry } from './liveRoster';

export interface RollCallMode {
  direction: Direction;
  scheduled: boolean;
}

/** Validates a roll call against `roster`, then saves it in the queue. `entries` share one event. */
export function useRollCall(
  roster: readonly LiveEntry[],
  onSaved: () => void,
): Action<[entries: readonly LiveEntry[], mode: RollCallMode]> {
  const t = useText();
  const toast = useToast();
  const { queue, clock, connection } = useServices();
  const { agency } = useMembership();

  return useAction(async (entries: readonly LiveEntry[], mode: RollCallMode) => {
    const [firstEntry] = entries;
    if (!firstEntry) return;
    const { name, event } = firstEntry;
    const at = clock.now();
    const allIds = entries.map(({ assignmentId }) => assignmentId);
    applyRosterPunch(roster, { ...mode, assignmentIds: allIds, at, fix: null, byOrganiser: true });

    const details = {
      ...mode,
      eventName: event.name,
      timeZone: event.venue.timeZone,
      lastServerTime: await connection.lastServerTime(),
    };
    for (const assignmentIds of chunks(allIds, MOST_IN_ROLL_CALL)) {
      await queue.add({
        kind: 'rollCall',
        lane: ATTENDANCE_LANE,
        agencyId: agency.id,
        recordedAt: at,
        payload: { ...details, assignmentIds },
      });
    }

    playHaptic('Success');
    const title = t(`live.rollCall.saved.${mode.direction}`, { name, count: entries.length });
    if (connection.get()) toast(title);
    else toast(t('attendance.saved.offline'), { title });
    onSaved();
  });
}
