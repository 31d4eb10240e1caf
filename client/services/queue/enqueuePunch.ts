import type { Punch } from '@salver/core/rules/punches';
import type { Connection } from '../connection';
import { ATTENDANCE_LANE } from './attendanceSenders';
import { isUnsent, ofKind, type QueueItem } from './items';
import type { Queue } from './Queue';

export interface PunchTarget {
  agencyId: string;
  assignmentId: string;
  eventName: string;
  timeZone: string;
}

/** Saves a worker's own punch. A check-out depends on the assignment's unsent check-in, if any. */
export async function enqueuePunch(
  { queue, connection }: { queue: Queue; connection: Connection },
  { agencyId, ...target }: PunchTarget,
  { direction, at, fix, claim = false }: Punch,
): Promise<QueueItem<'punch'>> {
  const unsentCheckIn = ofKind(queue.get() ?? [], 'punch')
    .filter((item) => isUnsent(item) && !item.refusal)
    .findLast(
      ({ payload }) => payload.assignmentId === target.assignmentId && payload.direction === 'in',
    );
  const lastServerTime = await connection.lastServerTime();
  return queue.add({
    kind: 'punch',
    lane: ATTENDANCE_LANE,
    agencyId,
    recordedAt: at,
    dependsOn: direction === 'out' ? unsentCheckIn?.id : undefined,
    payload: { ...target, direction, fix, claim, lastServerTime },
  });
}
