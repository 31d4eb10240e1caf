import { prepareQuery, type CreatePlaceholder } from './database/preparedQuery';
import type { Database } from './database/connect';
import type { Agency, Caller } from './scope';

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
