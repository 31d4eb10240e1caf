import { prepareQuery, type CreatePlaceholder } from './database/preparedQuery';
import type { Database } from './database/connect';
import { isAnyOf } from './database/sql';
import { CALLER_COLUMNS, type Agency, type Caller } from './scope';

const selectMembership = prepareQuery(
  'select_membership',
  (db, param: CreatePlaceholder<{ sessionId: string }>) =>
    db
      .selectFrom('members')
      .innerJoin('agencies', 'agencies.id', 'members.agencyId')
      .selectAll('agencies')
      .select([
        'members.id as memberId',
        'members.name as memberName',
        'role',
        'active',
        'deactivatedAt',
        'members.language',
      ])
      .where('accountId', '=', (eb) =>
        eb.selectFrom('sessions').select('accountId').where('id', '=', param('sessionId')),
      )
      .compile(),
);

/** Finds the member that `sessionId` belongs to in the transaction's agency, and that agency. */
export async function findMembership(
  db: Database,
  sessionId: string,
): Promise<{ member: Caller; agency: Agency } | undefined> {
  const [row] = await selectMembership(db, { sessionId });
  if (!row) return undefined;
  const { memberId, memberName, role, active, deactivatedAt, language, ...agency } = row;
  return {
    agency,
    member: { id: memberId, name: memberName, role, active, deactivatedAt, language },
  };
}

/** Maps each of `sessionIds` that has a member in the transaction's agency to that member. */
export async function listMembersBySession(
  db: Database,
  sessionIds: string[],
): Promise<Map<string, Caller>> {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('members', 'members.accountId', 'sessions.accountId')
    .select('sessions.id as sessionId')
    .select(CALLER_COLUMNS.map((column) => `members.${column}` as const))
    .where(isAnyOf('sessions.id', sessionIds))
    .execute();
  return new Map(rows.map(({ sessionId, ...member }) => [sessionId, member]));
}
