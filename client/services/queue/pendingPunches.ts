import type { RosterPunch } from '@salver/core/rules/roster';
import { stuckIds, type QueueItem } from './items';

type PunchItem = QueueItem<'punch' | 'rollCall'>;

const isPunchItem = (item: QueueItem): item is PunchItem =>
  item.kind === 'punch' || item.kind === 'rollCall';

function toRosterPunch(item: PunchItem): RosterPunch {
  const timing = { direction: item.payload.direction, at: item.recordedAt, offline: item.offline };
  if (item.kind === 'rollCall') {
    const { assignmentIds, scheduled } = item.payload;
    return { ...timing, assignmentIds, scheduled, fix: null, byOrganiser: true };
  }
  const { assignmentId, fix, claim } = item.payload;
  return { ...timing, assignmentIds: [assignmentId], fix, claim };
}

/**
 * Returns the punches in `items`, sent or not, that a response does not reflect yet.
 * `appliedIds` is the `punchIds` of that response.
 */
export function listPendingPunches(
  items: readonly QueueItem[],
  appliedIds: readonly string[],
): RosterPunch[] {
  const excludedIds = new Set([...appliedIds, ...stuckIds(items)]);
  return items
    .filter(isPunchItem)
    .filter(({ id }) => !excludedIds.has(id))
    .map(toRosterPunch);
}
