import { found, invalidField, Refusal } from '@salver/core/api/refusal';
import type { Client } from '@salver/core/api/routes/venues';
import { localDate } from '@salver/core/rules/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { violates } from '../../platform/database/errors';
import type { DB } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';

type ClientDetails = Pick<Client, 'name' | 'contact' | 'notes'>;

const allClients = ({ db, now, agency }: AgencyScope): SelectQueryBuilder<DB, 'clients', Client> =>
  db
    .selectFrom('clients')
    .select(['id', 'name', 'contact', 'notes'])
    .select([
      sql<number>`(select count(*) from venues where client_id = clients.id)`.as('venues'),
      sql<number>`(select count(*) from venues
        where client_id = clients.id and approximate)`.as('approximateVenues'),
      sql<number>`(select count(*) from events where client_id = clients.id)`.as('events'),
      sql<number>`(select count(*) from events where client_id = clients.id and status <> 'closed'
        and end_date >= ${localDate(now, agency.timeZone)})`.as('upcomingEvents'),
    ]);

export const listClients = (scope: AgencyScope): Promise<Client[]> =>
  allClients(scope)
    .orderBy(sql`lower(unaccent(name))`)
    .execute();

export const readClient = async (scope: AgencyScope, clientId: string): Promise<Client> =>
  found(await allClients(scope).where('id', '=', clientId).executeTakeFirst());

function refuseTakenName(error: unknown): never {
  throw violates(error, 'clients_name') ? invalidField('name', 'name_taken') : error;
}

export async function createClient(scope: AgencyScope, details: ClientDetails): Promise<Client> {
  const { id } = await scope.db
    .insertInto('clients')
    .values(details)
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(refuseTakenName);
  return readClient(scope, id);
}

export async function updateClient(
  scope: AgencyScope,
  clientId: string,
  details: ClientDetails,
): Promise<Client> {
  await scope.db
    .updateTable('clients')
    .set(details)
    .where('id', '=', clientId)
    .execute()
    .catch(refuseTakenName);
  return readClient(scope, clientId);
}

export async function deleteClient(scope: AgencyScope, clientId: string): Promise<void> {
  const { db } = scope;
  if ((await readClient(scope, clientId)).events > 0) throw new Refusal('client_has_events');
  await db.updateTable('venues').set({ clientId: null }).where('clientId', '=', clientId).execute();
  await db.deleteFrom('clients').where('id', '=', clientId).execute();
}
