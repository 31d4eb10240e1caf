import { Refusal } from '@salver/core/api/refusal';
import type { Venue, VenueDetails } from '@salver/core/api/routes/venues';
import { distanceM, type Point } from '@salver/core/rules/geo';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';
import { moveShifts } from '../events/moveShifts';
import { touchCrew } from '../events/reviseShifts';
import { lockStaffing } from '../offers/vacancies';
import { readVenue } from './readVenues';

/** A pin that moves further than this is another place to travel to, so people booked are told. */
const ANOTHER_PLACE_M = 1000;

export async function createVenue(scope: AgencyScope, details: VenueDetails): Promise<Venue> {
  const { id } = await scope.db
    .insertInto('venues')
    .values(details)
    .returning('id')
    .executeTakeFirstOrThrow();
  return readVenue(scope, id);
}

async function lockVenue(
  scope: AgencyScope,
  venueId: string,
): Promise<{ venue: Venue; eventIds: string[] }> {
  await lockStaffing(scope);
  const events = await scope.db
    .selectFrom('events')
    .select('id')
    .where('venueId', '=', venueId)
    .execute();
  return { venue: await readVenue(scope, venueId), eventIds: events.map(({ id }) => id) };
}

export async function updateVenue(
  scope: AgencyScope,
  venueId: string,
  changes: Partial<VenueDetails>,
): Promise<Venue> {
  const { venue: before, eventIds } = await lockVenue(scope, venueId);
  await scope.db.updateTable('venues').set(changes).where('id', '=', venueId).execute();
  const after = await readVenue(scope, venueId);

  const movedM = Math.round(distanceM(before, after));
  if (movedM > 0 || after.radiusM !== before.radiusM) {
    const radiusM = after.radiusM ?? scope.agency.checkInRadiusM;
    await recordAudit(scope, [
      { action: 'venue_moved', subjectId: venueId, facts: { movedM, radiusM } },
    ]);
  }
  await moveShifts(scope, eventIds, {
    fromZone: before.timeZone,
    toZone: after.timeZone,
    days: 0,
    relocated: movedM > ANOTHER_PLACE_M,
  });
  await touchCrew(scope, (shifts) => shifts.where(isAnyOf('eventId', eventIds)));
  return after;
}

/** Puts a misplaced pin where somebody stood at the venue. */
export const moveVenuePin = (
  scope: AgencyScope,
  venueId: string,
  { lat, lng }: Point,
): Promise<Venue> => updateVenue(scope, venueId, { lat, lng, approximate: false });

export async function deleteVenue(scope: AgencyScope, venueId: string): Promise<void> {
  const { eventIds } = await lockVenue(scope, venueId);
  if (eventIds.length > 0) throw new Refusal('venue_has_events');
  await scope.db.deleteFrom('venues').where('id', '=', venueId).execute();
}
