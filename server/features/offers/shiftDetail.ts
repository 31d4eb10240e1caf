import { found } from '@salver/core/api/refusal';
import type { CrewMember, ShiftDetail } from '@salver/core/api/routes/offers';
import { can } from '@salver/core/rules/permissions';
import { toIso } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/scope';
import { loadRateBook } from '../jobTitles/rateBook';
import { acceptRefusal, answeredWith, requireKnown } from './answers';
import { describeOffer, payOf } from './myOffers';
import { openEligibility } from './openShifts';
import { checkedIn } from './places';
import { hasAccount, hasEmail, loadRoster } from './roster';
import { loadVacancy, stateAt, type Vacancy } from './vacancies';

async function surroundings(
  { db, agency }: MemberScope,
  shift: Vacancy,
): Promise<Pick<ShiftDetail, 'venue' | 'briefing'>> {
  const { dressCode, meetingPoint, contact, notes, radiusM, ...venue } = await db
    .selectFrom('events')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .select(['events.dressCode', 'events.meetingPoint', 'events.contact', 'events.notes'])
    .select([
      'venues.id',
      'venues.name',
      'address',
      'lat',
      'lng',
      'timeZone',
      'radiusM',
      'approximate',
    ])
    .where('events.id', '=', shift.eventId)
    .executeTakeFirstOrThrow();
  return {
    venue: { ...venue, radiusM: radiusM ?? agency.checkInRadiusM },
    briefing: { dressCode, meetingPoint, contact, notes },
  };
}

function crewOf(
  { db, now }: MemberScope,
  shift: Vacancy,
  memberId?: string,
): Promise<CrewMember[]> {
  const following = sql<number>`(
    select count(*) from assignments later join shifts on shifts.id = later.shift_id
    where later.member_id = assignments.member_id
      and shifts.series_id = ${shift.seriesId} and shifts.starts_at > ${shift.startsAt}
      and (later.state = 'accepted' or later.state = 'offered' and later.expires_at > ${toIso(now)}))`;
  return db
    .selectFrom('assignments')
    .innerJoin('members', 'members.id', 'assignments.memberId')
    .select(['assignments.id as assignmentId', 'memberId', 'name', 'phone', hasEmail, hasAccount])
    .select([stateAt(now).as('state'), 'cause', 'expiresAt', 'withSeries', 'withdrawalReason'])
    .select([
      sql<number | null>`round(score::numeric, 1)::float`.as('score'),
      sql<boolean>`confirmed_at is not null`.as('confirmed'),
      checkedIn.as('checkedIn'),
      following.as('following'),
    ])
    .where('shiftId', '=', shift.id)
    .$call((crew) => (memberId ? crew.where('memberId', '=', memberId) : crew))
    .orderBy('name')
    .execute();
}

async function ownView(
  scope: MemberScope,
  shift: Vacancy,
): Promise<NonNullable<ShiftDetail['mine']>> {
  const worker = found((await loadRoster(scope, [shift], [scope.member.id]))[0]);
  const [standing = null] = await crewOf(scope, shift, worker.id);
  const rates = await loadRateBook(scope);
  const refusal = acceptRefusal(scope, shift, worker);
  const canAccept = !refusal && standing?.state !== 'accepted';
  return {
    standing,
    offer: canAccept ? describeOffer(rates, worker, shift, await answeredWith(scope, shift)) : null,
    pay: payOf(rates, shift, worker.id),
    obstacles:
      refusal === 'open_shift_unsuitable' || refusal === 'offer_overlaps'
        ? openEligibility(scope, shift).obstaclesOf(worker)
        : [],
  };
}

export async function shiftDetail(scope: MemberScope, shiftId: string): Promise<ShiftDetail> {
  const shift = await loadVacancy(scope, shiftId);
  const { venue, briefing } = await surroundings(scope, shift);
  if (can(scope.member, 'organise')) {
    return { shift, venue, briefing, crew: await crewOf(scope, shift), mine: null };
  }
  const mine = await ownView(scope, requireKnown(scope, shift));
  const involved = mine.offer !== null || mine.standing?.state === 'accepted';
  return { shift, venue, briefing: involved ? briefing : null, crew: null, mine };
}
