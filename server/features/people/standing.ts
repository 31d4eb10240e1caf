import { found, Refusal } from '@salver/core/api/refusal';
import type { Role } from '@salver/core/rules/permissions';
import { toIso } from '@salver/core/rules/time';
import type { Selectable } from 'kysely';
import type { Members } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';

export interface Standing extends Selectable<Members> {
  lastManager: boolean;
}

/** Locks the member with all the managers, so that two of them cannot step down at once. */
export async function lockStanding({ db }: AgencyScope, memberId: string): Promise<Standing> {
  const locked = await db
    .selectFrom('members')
    .selectAll()
    .where((eb) => eb.or({ id: memberId, role: 'manager' }))
    .where('erasedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const member = found(locked.find(({ id }) => id === memberId));
  const managers = locked.filter((row) => row.role === 'manager' && row.active && row.accountId);
  return { ...member, lastManager: managers.length === 1 && managers[0] === member };
}

export async function changeRole(scope: AgencyScope, memberId: string, role: Role): Promise<void> {
  const member = await lockStanding(scope, memberId);
  if (member.role === role) return;
  if (member.lastManager) throw new Refusal('last_manager');
  // Otherwise their personal invite would grant manager to whoever came by it.
  if (role === 'manager' && !(member.accountId && member.active)) {
    throw new Refusal('manager_must_sign_in', { name: member.name });
  }

  const needsOnboarding = role === 'worker' && member.homeLat === null;
  await scope.db
    .updateTable('members')
    .set({ role, ...(needsOnboarding && { onboardedAt: null }) })
    .where('id', '=', memberId)
    .execute();
  await recordAudit(scope, [
    { action: 'role_changed', memberId, facts: { from: member.role, to: role } },
  ]);
  await scope.announce('membersChanged', { memberIds: [memberId] });
}

/** Deactivates or reactivates a member whom the caller has locked. */
export async function setActive(
  scope: AgencyScope,
  member: Standing,
  active: boolean,
): Promise<void> {
  if (member.active === active) return;
  const memberId = member.id;
  await scope.db
    .updateTable('members')
    .set({ deactivatedAt: active ? null : toIso(scope.now) })
    .where('id', '=', memberId)
    .execute();
  await recordAudit(scope, [
    { action: active ? 'member_reactivated' : 'member_deactivated', memberId },
  ]);
  if (!active) await scope.announce('memberDeactivated', { memberId });
  await scope.announce('membersChanged', { memberIds: [memberId] });
}

export async function deactivate(scope: AgencyScope, memberId: string): Promise<void> {
  const member = await lockStanding(scope, memberId);
  if (member.lastManager) throw new Refusal('last_manager');
  await setActive(scope, member, false);
}

export async function reactivate(scope: AgencyScope, memberId: string): Promise<void> {
  const member = await lockStanding(scope, memberId);
  const request = await scope.db
    .selectFrom('deletionRequests')
    .select('memberId')
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  if (request) throw new Refusal('deletion_pending', { name: member.name });
  await setActive(scope, member, true);
}
