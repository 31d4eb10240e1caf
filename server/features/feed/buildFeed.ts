import { voiceFor } from '@salver/core/locales/voice';
import { can } from '@salver/core/rules/permissions';
import { addDays, localDate } from '@salver/core/rules/time';
import { screenUrl, type ScreenName } from '@salver/core/screens';
import type { AgencyScope, Caller } from '../../platform/scope';
import { isPublishedShift, shiftSummaries, type ShiftQuery } from '../calendar/shiftSummaries';
import { serializeCalendar, type CalendarEntry } from './serializeCalendar';

const PAST_DAYS = 30;
/** Serialization is synchronous, so the size of a feed is bounded. */
const MAX_EVENT_DAYS = 5000;
const BRIEFING_FIELDS = ['meetingPoint', 'dressCode'] as const;

const selectFeedShifts = (scope: AgencyScope): ShiftQuery =>
  shiftSummaries(scope)
    .where('shifts.date', '>=', addDays(localDate(scope.now, scope.agency.timeZone), -PAST_DAYS))
    .where('shifts.cancelledAt', 'is', null)
    .where(isPublishedShift);

const formatLocation = ({ venueName, address }: { venueName: string; address: string }): string =>
  [venueName, address].filter(Boolean).join(', ');

const buildLink = (scope: AgencyScope, name: ScreenName, params: Record<string, string>): string =>
  scope.settings.appUrl + screenUrl(name, { ...params, agency: scope.agency.id });

/** Returns one entry, with an alarm, for each shift that `member` is booked on. */
async function listBookedShifts(scope: AgencyScope, member: Caller): Promise<CalendarEntry[]> {
  const { t } = voiceFor(member.language);
  const shifts = await selectFeedShifts(scope)
    .innerJoin('assignments', 'assignments.shiftId', 'shifts.id')
    .select(['venues.address', 'events.meetingPoint', 'events.dressCode'])
    .where('assignments.memberId', '=', member.id)
    .where('assignments.state', '=', 'accepted')
    .orderBy('shifts.startsAt')
    .execute();
  return shifts.map((shift) => {
    const briefing = BRIEFING_FIELDS.flatMap((field) =>
      shift[field] ? t(`mail.feed.${field}`, { text: shift[field] }) : [],
    );
    return {
      id: shift.id,
      startsAt: shift.startsAt,
      endsAt: shift.endsAt,
      summary: `${shift.jobTitle} · ${shift.eventName}`,
      location: formatLocation(shift),
      description: [...briefing, buildLink(scope, 'Shift', { shiftId: shift.id })].join('\n'),
      hasAlarm: true,
    };
  });
}

/**
 * Returns one entry for each day of each event. Beyond `MAX_EVENT_DAYS`, a last entry states that
 * the feed is truncated.
 */
async function listEventDays(scope: AgencyScope, member: Caller): Promise<CalendarEntry[]> {
  const { t } = voiceFor(member.language);
  const groupColumns = ['eventId', 'date', 'eventName', 'venueName', 'address'] as const;
  const days = await scope.db
    .selectFrom(selectFeedShifts(scope).select('venues.address').as('feedShifts'))
    .select(groupColumns)
    .select(({ fn, cast }) => [
      fn.min('startsAt').as('startsAt'),
      fn.max('endsAt').as('endsAt'),
      cast<number>(fn.sum('accepted'), 'integer').as('accepted'),
      cast<number>(fn.sum('headcount'), 'integer').as('headcount'),
    ])
    .groupBy(groupColumns)
    .orderBy('startsAt')
    .orderBy('eventId')
    .limit(MAX_EVENT_DAYS + 1)
    .execute();

  const entries = days.slice(0, MAX_EVENT_DAYS).map((day): CalendarEntry => {
    const { eventId, accepted, headcount } = day;
    const coverage = t('mail.feed.coverage', { accepted, headcount });
    return {
      id: `${eventId}-${day.date}`,
      startsAt: day.startsAt,
      endsAt: day.endsAt,
      summary: day.eventName,
      location: formatLocation(day),
      description: `${coverage}\n${buildLink(scope, 'Event', { eventId })}`,
    };
  });
  const firstOmittedDay = days[MAX_EVENT_DAYS];
  if (firstOmittedDay) {
    entries.push({
      id: `${scope.agency.id}-truncated`,
      startsAt: firstOmittedDay.startsAt,
      endsAt: firstOmittedDay.endsAt,
      summary: t('mail.feed.truncated'),
      location: '',
      description: buildLink(scope, 'Calendar', { date: firstOmittedDay.date }),
    });
  }
  return entries;
}

export async function buildFeed(scope: AgencyScope, member: Caller): Promise<string> {
  const entries = can(member, 'organise')
    ? await listEventDays(scope, member)
    : await listBookedShifts(scope, member);
  return serializeCalendar(scope.agency.name, entries, scope.now);
}
