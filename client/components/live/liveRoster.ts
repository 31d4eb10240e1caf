import type { CrewMember, LiveEvent, LiveShift } from '@salver/core/api/routes/live';
import { autoCloseAt, isCheckInOpen } from '@salver/core/rules/checkIn';
import { presenceOf, type Presence } from '@salver/core/rules/presence';
import type { RosterEntry } from '@salver/core/rules/roster';
import { toInstant, type Instant } from '@salver/core/rules/time';
import { fold } from '@salver/core/search';
import type { Tone } from '@/components/ui';

export interface LiveEntry extends RosterEntry, CrewMember {
  event: LiveEvent;
  shift: LiveShift;
  sortKey: string;
}

export const PRESENCE_TONES: Record<Presence, Tone> = {
  not_arrived: 'red',
  late: 'amber',
  present: 'green',
  expected: 'blue',
  absent: 'red',
};

/** Removes the shifts that started before `dayStart` and on which nobody can still be checked in. */
export function removePastShifts(
  events: LiveEvent[],
  dayStart: Instant,
  now: Instant,
): LiveEvent[] {
  const isCurrent = (shift: LiveShift): boolean =>
    toInstant(shift.startsAt) >= dayStart || now < autoCloseAt(shift);
  return events
    .map((event) => ({ ...event, shifts: event.shifts.filter(isCurrent) }))
    .filter(({ shifts }) => shifts.length > 0);
}

/** Returns one entry for each assignment of `events`, sorted by name and then by start time. */
export function buildLiveRoster(events: LiveEvent[], graceMin: number): LiveEntry[] {
  const buildEntries = (event: LiveEvent, shift: LiveShift): LiveEntry[] =>
    shift.crew.map((member) => {
      const { booked, radiusOverridden } = member;
      const booking = { ...shift, booked, radiusOverridden, venue: event.venue, graceMin };
      const sortKey = `${fold(member.name)} ${shift.startsAt} ${member.assignmentId}`;
      return { ...member, event, shift, booking, sortKey };
    });
  return events
    .flatMap((event) => event.shifts.flatMap((shift) => buildEntries(event, shift)))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
}

export const getPresence = (entry: LiveEntry, now: Instant): Presence =>
  presenceOf(entry.shift, entry, entry.booking.graceMin, now);

/** Returns the first event in progress, or else the next one, or else the last one. */
export const getDefaultEvent = (events: LiveEvent[], now: Instant): LiveEvent | undefined =>
  events.find(({ shifts }) => shifts.some((shift) => isCheckInOpen(shift, now))) ??
  events.find(({ shifts }) => shifts.some((shift) => now < toInstant(shift.startsAt))) ??
  events.at(-1);
