import { sql } from 'kysely';

/** Returns, as sorted text, every row of `agencyId` in any table that has an `agency_id` column. */
export async function getAgencyRows(db, agencyId) {
  const { rows: tables } = await sql`
    select relname as name from pg_class join pg_attribute on attrelid = pg_class.oid
    where relkind = 'r' and attname = 'agency_id'`.execute(db);
  const selects = tables.map(
    ({ name }) =>
      sql`select ${name} || t::text as text from ${sql.table(name)} t where agency_id = ${agencyId}`,
  );
  const { rows } = await sql`
    select 'agencies' || t::text as text from agencies t where id = ${agencyId}
    union all ${sql.join(selects, sql` union all `)} order by text`.execute(db);
  return rows.map(({ text }) => text);
}
