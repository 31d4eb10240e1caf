import type { Stamp } from '@salver/core/api/routes/attendance';
import { toIso, type Clock } from '@salver/core/rules/time';
import type { QueueItem } from './items';
import type { Queue } from './Queue';

/** Punches, roll calls and consent changes share one lane, so the server receives them in order. */
export const ATTENDANCE_LANE = 'attendance';

function buildStamp(item: QueueItem<'punch' | 'rollCall'>, clock: Clock): Stamp {
  const { lastServerTime } = item.payload;
  return {
    id: item.id,
    at: toIso(item.recordedAt),
    sentAt: toIso(clock.now()),
    lastServerTime: lastServerTime === null ? null : toIso(lastServerTime),
    offline: item.offline,
  };
}

export function registerAttendanceSenders(queue: Queue, clock: Clock): void {
  queue.register('punch', {
    keepsReceipts: true,
    send(item, { call }) {
      const { assignmentId, direction, fix, claim } = item.payload;
      const params = { assignmentId };
      const body = { ...buildStamp(item, clock), fix };
      return direction === 'in'
        ? call('POST /assignments/:assignmentId/check-in', { params, body: { ...body, claim } })
        : call('POST /assignments/:assignmentId/check-out', { params, body });
    },
  });

  queue.register('rollCall', {
    keepsReceipts: true,
    send(item, { call }) {
      const { assignmentIds, direction, scheduled } = item.payload;
      return call('POST /roll-call', {
        body: { ...buildStamp(item, clock), assignmentIds, direction, scheduled },
      });
    },
  });

  queue.register('consent', {
    keepsReceipts: true,
    send: (item, { call }) => call('PUT /me/consent', { body: item.payload }),
  });
}
