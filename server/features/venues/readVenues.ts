import { found } from '@salver/core/api/refusal';
import type { Venue } from '@salver/core/api/routes/venues';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import { resemblance, resembles } from './resembles';

const clientName = sql<string | null>`(select name from clients where id = venues.client_id)`;

const allVenues = ({ db }: AgencyScope): SelectQueryBuilder<DB, 'venues', Venue> =>
  db.selectFrom('venues').selectAll().select(clientName.as('clientName'));

export const readVenue = async (scope: AgencyScope, venueId: string): Promise<Venue> =>
  found(await allVenues(scope).where('id', '=', venueId).executeTakeFirst());

export function listVenues(
  scope: AgencyScope,
  { search, clientId, sort }: { search?: string; clientId?: string; sort: 'name' | 'usage' },
): Promise<Venue[]> {
  let venues = allVenues(scope);
  if (clientId) venues = venues.where('clientId', '=', clientId);
  if (search) {
    venues = venues
      .where(resembles(sql`concat_ws(' ', name, address, ${clientName})`, search))
      .orderBy(resemblance(sql`name`, search), 'desc');
  }
  if (sort === 'usage') {
    venues = venues.orderBy(sql`(select count(*) from events where venue_id = venues.id)`, 'desc');
  }
  return venues.orderBy(sql`lower(unaccent(name))`).execute();
}
