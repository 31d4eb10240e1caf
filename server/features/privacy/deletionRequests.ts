import { found, Refusal } from '@salver/core/api/refusal';
import type { DeletionRequest } from '@salver/core/api/routes/privacy';
import {
  getDeletionEffect,
  getErasureDeadline,
  type DeletionEffect,
} from '@salver/core/rules/deletion';
import { HOUR, toInstant, toIso } from '@salver/core/rules/time';
import type { Selectable } from 'kysely';
import type { DeletionRequests } from '../../platform/database/tables';
import type { Sweep } from '../../platform/feature';
import type { AgencyScope, MemberScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';
import { notifyThoseWho } from '../notices/notify';
import { wagesOwed } from '../payroll/wagesOwed';
import { lockStanding, setActive } from '../people/standing';
import { closeAgency, eraseMember } from './erasure';

type RequestRow = Selectable<DeletionRequests>;

/** How often a due request is retried while wages are owed. */
const RETRY_INTERVAL = HOUR;

const findRequest = ({ db }: AgencyScope, memberId: string): Promise<RequestRow | undefined> =>
  db.selectFrom('deletionRequests').selectAll().where('memberId', '=', memberId).executeTakeFirst();

/** Counts the members with unpaid wages among those that `request` would erase. */
async function countUnpaidMembers(
  scope: AgencyScope,
  request: Pick<RequestRow, 'memberId' | 'closesAgency'>,
): Promise<number> {
  if (!request.closesAgency) return (await wagesOwed(scope, [request.memberId])).length;
  const members = await scope.db
    .selectFrom('members')
    .select('id')
    .where('erasedAt', 'is', null)
    .execute();
  const memberIds = members.map(({ id }) => id);
  return (await wagesOwed(scope, memberIds)).length;
}

export async function resolveDeletionEffect(
  { db }: AgencyScope,
  memberId: string,
): Promise<DeletionEffect> {
  const signedInMembers = await db
    .selectFrom('members')
    .select(['id', 'role'])
    .where('active', '=', true)
    .where('accountId', 'is not', null)
    .execute();
  return getDeletionEffect(memberId, signedInMembers);
}

export async function getDeletionRequest(
  scope: AgencyScope,
  memberId: string,
): Promise<DeletionRequest | null> {
  found(
    await scope.db.selectFrom('members').select('id').where('id', '=', memberId).executeTakeFirst(),
  );
  const request = await findRequest(scope, memberId);
  if (!request) return null;
  const deadline = getErasureDeadline(toInstant(request.requestedAt));
  return {
    requestedAt: request.requestedAt,
    deadlineAt: toIso(deadline),
    due: request.confirmedAt !== null || deadline <= scope.now,
    wagesOwed: (await countUnpaidMembers(scope, request)) > 0,
    ownRequest: request.ownRequest,
    closesAgency: request.closesAgency,
  };
}

/** Rejects a closure that would leave wages with no manager to pay them, and revokes all invites. */
async function prepareClosure(scope: AgencyScope, memberId: string): Promise<void> {
  const unpaidCount = await countUnpaidMembers(scope, { memberId, closesAgency: true });
  if (unpaidCount > 0) throw new Refusal('closure_wages_owed');
  await scope.db.deleteFrom('invites').execute();
  // The delete waits for a concurrent join, which may have added a member.
  const effect = await resolveDeletionEffect(scope, memberId);
  if (effect !== 'agency') throw new Refusal('last_manager');
}

/** Records the request and deactivates the member. A repeated request changes nothing. */
export async function requestDeletion(
  scope: MemberScope,
  memberId: string,
  { closeAgency: allowsClosure = false }: { closeAgency?: boolean } = {},
): Promise<void> {
  const member = await lockStanding(scope, memberId);
  if (await findRequest(scope, memberId)) return;

  const effect = await resolveDeletionEffect(scope, memberId);
  const closesAgency = effect === 'agency';
  if (effect === 'blocked' || (closesAgency && !allowsClosure)) throw new Refusal('last_manager');
  if (closesAgency) await prepareClosure(scope, memberId);

  await scope.db
    .insertInto('deletionRequests')
    .values({
      memberId,
      requestedAt: toIso(scope.now),
      nextTryAt: toIso(getErasureDeadline(scope.now)),
      ownRequest: memberId === scope.member.id,
      wasActive: member.active,
      closesAgency,
    })
    .execute();
  await recordAudit(scope, [{ action: 'deletion_requested', memberId }]);
  await setActive(scope, member, false);
  await notifyThoseWho(scope, 'manage', [{ kind: 'deletion_requested', aboutMemberId: memberId }]);
}

export async function cancelDeletion(scope: MemberScope, memberId: string): Promise<void> {
  const { db } = scope;
  const member = await lockStanding(scope, memberId);
  const request = await findRequest(scope, memberId);
  if (!request) return;
  const isCancelledByMember = memberId === scope.member.id;
  if (request.ownRequest && !isCancelledByMember) {
    throw new Refusal('own_deletion_request', { name: member.name });
  }

  await db.deleteFrom('deletionRequests').where('memberId', '=', memberId).execute();
  await db
    .deleteFrom('notices')
    .where('kind', '=', 'deletion_requested')
    .where('aboutMemberId', '=', memberId)
    .execute();
  await recordAudit(scope, [{ action: 'deletion_cancelled', memberId }]);

  // A member cannot undo a manager's deactivation, or return to an agency that is closing.
  const isCancelledByRequester = request.ownRequest === isCancelledByMember;
  const pendingClosure = await db
    .selectFrom('deletionRequests')
    .select('memberId')
    .where('closesAgency', '=', true)
    .executeTakeFirst();
  if (request.wasActive && isCancelledByRequester && !pendingClosure) {
    await setActive(scope, member, true);
  }
}

/** Runs the erasure, or schedules a retry while wages are owed. Returns whether it ran. */
async function executeRequest(scope: AgencyScope, request: RequestRow): Promise<boolean> {
  if ((await countUnpaidMembers(scope, request)) > 0) {
    await scope.db
      .updateTable('deletionRequests')
      .set({ nextTryAt: toIso(scope.now + RETRY_INTERVAL) })
      .where('memberId', '=', request.memberId)
      .execute();
    return false;
  }
  if (request.closesAgency) await closeAgency(scope);
  else await eraseMember(scope, request.memberId);
  return true;
}

/** A member can confirm their own request only if it closes the agency. */
export async function confirmDeletion(
  scope: MemberScope,
  memberId: string,
): Promise<{ erased: boolean }> {
  await lockStanding(scope, memberId);
  const request = await findRequest(scope, memberId);
  if (!request) throw new Refusal('no_deletion_request');
  if (memberId === scope.member.id && !request.closesAgency)
    throw new Refusal('manager_must_confirm');
  await scope.db
    .updateTable('deletionRequests')
    .set({ confirmedAt: toIso(scope.now) })
    .where('memberId', '=', memberId)
    .execute();
  return { erased: await executeRequest(scope, request) };
}

export const executeDueDeletions: Sweep = {
  name: 'execute due deletion requests',
  due: (database, now) =>
    database.selectFrom('deletionRequests').select('agencyId').where('nextTryAt', '<=', toIso(now)),
  async run(scope) {
    const dueRequests = await scope.db
      .selectFrom('deletionRequests')
      .selectAll()
      .where('nextTryAt', '<=', toIso(scope.now))
      .forUpdate()
      .execute();
    for (const request of dueRequests) await executeRequest(scope, request);
  },
};
