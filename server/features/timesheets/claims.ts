import { Refusal } from '@salver/core/api/refusal';
import type { TimesheetRow } from '@salver/core/api/routes/timesheets';
import { autoCloseAt } from '@salver/core/rules/checkIn';
import { distanceM } from '@salver/core/rules/geo';
import { toIso } from '@salver/core/rules/time';
import { sql, type NotNull } from 'kysely';
import type { MemberScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';
import { moveVenuePin } from '../venues/saveVenue';
import { selectRows } from './queries';
import { getRowDetail } from './rowDetail';
import {
  buildAuditEntry,
  lockRow,
  lockRows,
  notifyWorkers,
  removeFlag,
  updateRows,
} from './rowWrites';

type Decision = 'accepted' | 'rejected';

async function saveDecision(
  scope: MemberScope,
  rows: TimesheetRow[],
  decision: Decision,
  reason = '',
): Promise<void> {
  await updateRows(scope, rows, { claim: decision, flags: removeFlag('claim') });
  await recordAudit(
    scope,
    rows.map((row) => buildAuditEntry(`claim_${decision}`, row, reason)),
  );
  await notifyWorkers(scope, `claim_${decision}`, rows);
}

/** Leaves nothing to review on the row. `reason` answers an open query. */
async function closeRejectedRow(
  scope: MemberScope,
  row: TimesheetRow,
  reason: string,
): Promise<void> {
  // Closing the row stops location tracking and lets the worker check in elsewhere.
  if (row.outAt === null) {
    await updateRows(scope, [row], {
      status: 'closed',
      checkOutAt: sql`greatest(check_in_at, ${toIso(Math.min(scope.now, autoCloseAt(row)))})`,
      outAutomatic: true,
      flags: sql`flags || '{auto_closed}'`,
    });
  }
  if (row.issues.includes('queried')) {
    await updateRows(scope, [row], { flags: removeFlag('queried'), queryAnswer: reason });
  }
  await updateRows(scope, [row], { flags: removeFlag('conflict') });
}

export async function settleClaim(
  scope: MemberScope,
  assignmentId: string,
  { decision, reason }: { decision: Decision; reason: string },
): Promise<void> {
  const row = await lockRow(scope, assignmentId);
  const reversesRejection = row.claim === 'rejected' && decision === 'accepted';
  if (row.claim !== 'pending' && !reversesRejection) throw new Refusal('already_settled');

  if (decision === 'rejected') await closeRejectedRow(scope, row, reason);
  await saveDecision(scope, [row], decision, reason);
}

/** Accepts this claim, and the venue's other distance claims that the moved radius contains. */
export async function moveVenuePinToClaim(
  scope: MemberScope,
  assignmentId: string,
): Promise<{ acceptedCount: number }> {
  await lockRow(scope, assignmentId);
  const { claim, claimCause, checkInPosition, venue } = await getRowDetail(scope, assignmentId);
  if (claim !== 'pending') throw new Refusal('already_settled');
  if (claimCause !== 'too_far' || !checkInPosition) throw new Refusal('claim_not_about_distance');
  await moveVenuePin(scope, venue.id, checkInPosition);

  const distanceClaims = await selectRows(scope)
    .select(['checkInLat as lat', 'checkInLng as lng'])
    .where('venues.id', '=', venue.id)
    .where('claim', '=', 'pending')
    .where('claimCause', '=', 'too_far')
    .where('checkInLat', 'is not', null)
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .execute();
  const nearbyIds = distanceClaims
    .filter((position) => distanceM(position, checkInPosition) <= venue.radiusM)
    .map((row) => row.assignmentId);
  const rows = (await lockRows(scope, nearbyIds)).filter((row) => row.claim === 'pending');
  await saveDecision(scope, rows, 'accepted');
  return { acceptedCount: rows.length };
}
