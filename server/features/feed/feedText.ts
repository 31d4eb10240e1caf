import { BRAND } from '@salver/core/brand';
import { groupBy, sumOf } from '@salver/core/collections';
import { voiceFor } from '@salver/core/locales/voice';
import { can } from '@salver/core/rules/permissions';
import { addDays, HOUR, localDate, SECOND, toInstant } from '@salver/core/rules/time';
import { screenUrl } from '@salver/core/screens';
import ical, { ICalAlarmType, type ICalEventData } from 'ical-generator';
import type { AgencyScope, Caller } from '../../platform/scope';
import { shiftSummaries, type ShiftQuery } from '../calendar/shiftSummaries';

const PAST_DAYS = 30;
/** Serialization is synchronous, so the size of a feed is bounded. */
const MAX_EVENT_DAYS = 500;
const ALARM_BEFORE = 2 * HOUR;
const BRIEFING = ['meetingPoint', 'dressCode'] as const;

const liveShifts = (scope: AgencyScope): ShiftQuery =>
  shiftSummaries(scope)
    .where('shifts.date', '>=', addDays(localDate(scope.now, scope.agency.timeZone), -PAST_DAYS))
    .where('shifts.cancelledAt', 'is', null)
    .where('events.status', '<>', 'draft')
    .orderBy('shifts.startsAt');

const placeOf = ({ venueName, address }: { venueName: string; address: string }): string =>
  [venueName, address].filter(Boolean).join(', ');

/** A worker's booked shifts, each with an alarm. */
async function bookings(scope: AgencyScope, member: Caller): Promise<ICalEventData[]> {
  const { t } = voiceFor(member.language);
  const shifts = await liveShifts(scope)
    .innerJoin('assignments', 'assignments.shiftId', 'shifts.id')
    .select(['venues.address', 'events.meetingPoint', 'events.dressCode'])
    .where('assignments.memberId', '=', member.id)
    .where('assignments.state', '=', 'accepted')
    .execute();
  return shifts.map((shift) => {
    const url =
      scope.settings.appUrl + screenUrl('Shift', { shiftId: shift.id, agency: scope.agency.id });
    const briefing = BRIEFING.flatMap((part) =>
      shift[part] ? t(`mail.feed.${part}`, { text: shift[part] }) : [],
    );
    return {
      id: shift.id,
      start: new Date(shift.startsAt),
      end: new Date(shift.endsAt),
      summary: `${shift.jobTitle} · ${shift.eventName}`,
      location: placeOf(shift),
      description: [...briefing, url].join('\n'),
      alarms: [{ type: ICalAlarmType.display, trigger: ALARM_BEFORE / SECOND }],
    };
  });
}

/** Returns one entry for each day of each event, limited to the `MAX_EVENT_DAYS` nearest to now. */
async function listEventDays(scope: AgencyScope, member: Caller): Promise<ICalEventData[]> {
  const { t } = voiceFor(member.language);
  const rows = await liveShifts(scope).select('venues.address').execute();
  const shiftsByEventDay = groupBy(rows, ({ eventId, date }) => `${eventId}-${date}`);
  const entries = [...shiftsByEventDay].flatMap(([id, shifts]) => {
    const [first] = shifts;
    if (!first) return [];
    const path = screenUrl('Event', { eventId: first.eventId, agency: scope.agency.id });
    const coverage = t('mail.feed.coverage', {
      accepted: sumOf(shifts, (shift) => shift.accepted),
      headcount: sumOf(shifts, (shift) => shift.headcount),
    });
    return {
      id,
      start: new Date(first.startsAt),
      end: new Date(Math.max(...shifts.map(({ endsAt }) => toInstant(endsAt)))),
      summary: first.eventName,
      location: placeOf(first),
      description: `${coverage}\n${scope.settings.appUrl}${path}`,
    };
  });
  const getDistance = ({ start }: { start: Date }): number => Math.abs(start.getTime() - scope.now);
  return entries.sort((a, b) => getDistance(a) - getDistance(b)).slice(0, MAX_EVENT_DAYS);
}

export async function feedText(scope: AgencyScope, member: Caller): Promise<string> {
  const entries = await (can(member, 'organise') ? listEventDays : bookings)(scope, member);
  return ical({
    // The library writes the calendar's name as it is, so it must stay on one line.
    name: scope.agency.name.replace(/\s+/g, ' '),
    prodId: { company: BRAND.name, product: BRAND.name, language: member.language },
    ttl: HOUR / SECOND,
    events: entries.map((entry) => ({ ...entry, stamp: new Date(scope.now) })),
  }).toString();
}
