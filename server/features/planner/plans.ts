import { found, Refusal } from '@salver/core/api/refusal';
import type { PlannedShiftCounts } from '@salver/core/rules/planning';
import { DAY, SECOND, toInstant, toIso, type Instant } from '@salver/core/rules/time';
import type { Selectable, Updateable } from 'kysely';
import type { Plans } from '../../platform/database/tables';
import type { Sweep } from '../../platform/feature';
import type { AgencyScope } from '../../platform/scope';

/** A running plan without a heartbeat for this long has lost its process. */
const HEARTBEAT_TIMEOUT = 30 * SECOND;
const RETENTION = 2 * DAY;

export interface PlanEntry extends PlannedShiftCounts {
  shiftId: string;
  memberIds: string[];
}

export interface StoredPlan extends Omit<Selectable<Plans>, 'entries'> {
  entries: PlanEntry[];
}

export async function loadPlan({ db, now }: AgencyScope, planId: string): Promise<StoredPlan> {
  const row = found(
    await db.selectFrom('plans').selectAll().where('id', '=', planId).executeTakeFirst(),
  );
  const isAbandoned =
    row.status === 'running' && toInstant(row.updatedAt) < now - HEARTBEAT_TIMEOUT;
  return {
    ...row,
    status: isAbandoned ? 'failed' : row.status,
    entries: row.entries as unknown as PlanEntry[],
  };
}

/** Locks the plan until the transaction ends. Refuses unless its status is `ready`. */
export async function lockReadyPlan(scope: AgencyScope, planId: string): Promise<StoredPlan> {
  await scope.db.selectFrom('plans').select('id').where('id', '=', planId).forUpdate().execute();
  const plan = await loadPlan(scope, planId);
  if (plan.status === 'sent') throw new Refusal('plan_already_sent');
  if (plan.status !== 'ready') throw new Refusal('plan_not_ready');
  return plan;
}

export async function updatePlan(
  { db, now }: AgencyScope,
  planId: string,
  values: Updateable<Plans>,
): Promise<void> {
  await db
    .updateTable('plans')
    .set({ ...values, updatedAt: toIso(now) })
    .where('id', '=', planId)
    .execute();
}

/** Changes nothing and resolves to false if the plan has finished or has been deleted. */
export async function updateRunningPlan(
  scope: AgencyScope,
  planId: string,
  values: Updateable<Plans>,
): Promise<boolean> {
  const row = await scope.db
    .selectFrom('plans')
    .select('status')
    .where('id', '=', planId)
    .forUpdate()
    .executeTakeFirst();
  if (row?.status !== 'running') return false;
  await updatePlan(scope, planId, values);
  return true;
}

export async function deletePlan({ db }: AgencyScope, planId: string): Promise<void> {
  found(await db.deleteFrom('plans').where('id', '=', planId).returning('id').executeTakeFirst());
}

export async function countRunningPlans({ db, now }: AgencyScope): Promise<number> {
  const rows = await db
    .selectFrom('plans')
    .select('id')
    .where('status', '=', 'running')
    .where('updatedAt', '>=', toIso(now - HEARTBEAT_TIMEOUT))
    .execute();
  return rows.length;
}

const getRetentionCutoff = (now: Instant): string => toIso(now - RETENTION);

export const deleteExpiredPlans: Sweep = {
  name: 'delete expired plans',
  due: (database, now) =>
    database
      .selectFrom('plans')
      .select('agencyId')
      .distinct()
      .where('updatedAt', '<', getRetentionCutoff(now)),
  async run({ db, now }) {
    await db.deleteFrom('plans').where('updatedAt', '<', getRetentionCutoff(now)).execute();
  },
};
