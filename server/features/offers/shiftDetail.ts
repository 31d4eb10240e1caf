import { found } from '@salver/core/api/refusal';
import type { CrewMember, ShiftDetail } from '@salver/core/api/routes/offers';
import { can } from '@salver/core/rules/permissions';
import { toIso } from '@salver/core/rules/time';
import { screenUrl } from '@salver/core/screens';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/scope';
import { loadRateBook } from '../jobTitles/rateBook';
import { acceptRefusal, answeredWith, requireKnown } from './answers';
import { describeOffer, payOf } from './myOffers';
import { openEligibility } from './openShifts';
import { checkedIn } from './places';
import { loadRoster } from './roster';
import { loadVacancy, stateAt, type Vacancy } from './vacancies';
import { hasAccount, hasEmail } from './workerProfiles';

async function loadVenueAndBriefing(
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

function loadCrew(
  { db, now }: MemberScope,
  shift: Vacancy,
  memberId?: string,
): Promise<CrewMember[]> {
  const followingCount = sql<number>`(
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
      followingCount.as('followingCount'),
    ])
    .where('shiftId', '=', shift.id)
    .$call((crew) => (memberId ? crew.where('memberId', '=', memberId) : crew))
    .orderBy('name')
    .execute();
}

async function buildWorkerView(
  scope: MemberScope,
  shift: Vacancy,
): Promise<NonNullable<ShiftDetail['workerView']>> {
  const worker = found((await loadRoster(scope, [shift], [scope.member.id]))[0]);
  const [assignment = null] = await loadCrew(scope, shift, worker.id);
  const rates = await loadRateBook(scope);
  const refusal = acceptRefusal(scope, shift, worker);
  const canAccept = !refusal && assignment?.state !== 'accepted';
  return {
    assignment,
    offer: canAccept ? describeOffer(rates, worker, shift, await answeredWith(scope, shift)) : null,
    pay: payOf(rates, shift, worker.id),
    obstacles:
      refusal === 'open_shift_unsuitable' || refusal === 'offer_overlaps'
        ? openEligibility(scope, shift).obstaclesOf(worker)
        : [],
  };
}

export async function getShiftDetail(scope: MemberScope, shiftId: string): Promise<ShiftDetail> {
  const url = scope.settings.appUrl + screenUrl('Shift', { shiftId, agency: scope.agency.id });
  const shift = { ...(await loadVacancy(scope, shiftId)), url };
  const { venue, briefing } = await loadVenueAndBriefing(scope, shift);
  if (can(scope.member, 'organise')) {
    return { shift, venue, briefing, crew: await loadCrew(scope, shift), workerView: null };
  }
  const workerView = await buildWorkerView(scope, requireKnown(scope, shift));
  const canSeeBriefing = workerView.offer !== null || workerView.assignment?.state === 'accepted';
  return { shift, venue, briefing: canSeeBriefing ? briefing : null, crew: null, workerView };
}
