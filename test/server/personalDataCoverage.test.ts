// Fails when the schema gains personal data that the export or the erasure does not handle.
import { RESET_MEMBER_COLUMNS } from '@salver/server/features/privacy/erasure';
import { EXPORT_SECTIONS } from '@salver/server/features/privacy/export/exportMemberData';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { createDataSubject, eraseAsManager } from '../support/dataSubject';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

/** Erasure deletes the member's rows from these tables. */
const DELETED_TABLES = [
  'calendarFeeds',
  'consents',
  'conversationKeys',
  'conversationMembers',
  'deletionRequests',
  'deviceLinks',
  'files',
  'invites',
  'locationPings',
  'messages',
  'notices',
];

/** The rows stay, without personal values. erasure.test.ts searches a dump for those. */
const ANONYMIZED_TABLES = [
  'adjustments',
  'assignments',
  'attendances',
  'auditLog',
  'conversations',
  'events',
  'members',
  'payLines',
  'payslips',
  'plans',
  'punches',
  'rates',
];

/** The columns of `members` that erasure keeps, or replaces with a pseudonym. */
const RETAINED_MEMBER_COLUMNS = [
  'id',
  'agencyId',
  'role',
  'name',
  'foldedName',
  'active',
  'createdAt',
  'deactivatedAt',
  'erasedAt',
];

/** Tables that hold member ids inside JSON, which the catalog query cannot detect. */
const JSON_REFERENCE_TABLES = ['plans'];

const toCamelCase = (name) => name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

/**
 * Lists the tables with a column named after members, or a chain of foreign keys to `members`.
 * Chains stop at `events`: the shifts of an event are not data about its creator.
 */
async function listMemberTables(db) {
  const { rows } = await sql`
    with recursive related (oid) as (
      select oid from pg_class
      where relkind = 'r' and relnamespace = 'public'::regnamespace
        and (relname = 'members' or exists (
        select from pg_attribute where attrelid = pg_class.oid and attname ~ 'member'))
      union
      select conrelid from pg_constraint join related on confrelid = related.oid
      where confrelid <> 'events'::regclass
    )
    select oid::regclass::text as name from related`.execute(db);
  return [...rows.map(({ name }) => toCamelCase(name)), ...JSON_REFERENCE_TABLES].sort();
}

test('the export covers every table that refers to a member', async () => {
  const exportedTables = EXPORT_SECTIONS.flatMap(({ tables }) => tables);
  const memberTables = await listMemberTables(env.db);
  expect(memberTables.filter((table) => !exportedTables.includes(table))).toEqual([]);
});

test('erasure has a policy for every table that refers to a member', async () => {
  expect(await listMemberTables(env.db)).toEqual([...DELETED_TABLES, ...ANONYMIZED_TABLES].sort());
});

test('erasure has a policy for every column of members', async () => {
  const { manager } = await env.createAgency();
  const row = await env.db
    .selectFrom('members')
    .selectAll()
    .where('id', '=', manager.id)
    .executeTakeFirst();
  expect(Object.keys(row).sort()).toEqual(
    [...RESET_MEMBER_COLUMNS, ...RETAINED_MEMBER_COLUMNS].sort(),
  );
});

test('a new table that refers to a member indirectly is detected', async () => {
  const transaction = await env.db.startTransaction().execute();
  await sql`create table shift_ratings (
    assignment_id uuid, agency_id uuid,
    foreign key (assignment_id, agency_id) references assignments)`.execute(transaction);
  const memberTables = await listMemberTables(transaction);
  await transaction.rollback().execute();
  expect(memberTables).toContain('shiftRatings');
});

describe('deleted tables', () => {
  const rowCountsBefore = {};
  let idPattern;

  async function countSubjectRows(table) {
    const { rows } =
      await sql`select from ${sql.table(table)} as item where item::text ~ ${idPattern}`.execute(
        env.db,
      );
    return rows.length;
  }

  beforeAll(async () => {
    const { manager, worker } = await createDataSubject(env);
    const attendance = await env.db
      .selectFrom('attendances')
      .select('id')
      .where('memberId', '=', worker.id)
      .executeTakeFirst();
    idPattern = `${worker.id}|${attendance.id}`;
    for (const table of DELETED_TABLES) rowCountsBefore[table] = await countSubjectRows(table);
    await worker.call('POST /me/deletion-request', { body: {} });
    rowCountsBefore.deletionRequests = await countSubjectRows('deletionRequests');
    await eraseAsManager(manager, worker);
  });

  test.each(DELETED_TABLES)('erasure leaves no row of the member in %s', async (table) => {
    expect(rowCountsBefore[table]).toBeGreaterThan(0);
    expect(await countSubjectRows(table)).toBe(0);
  });
});
