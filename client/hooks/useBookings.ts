import type { Briefing, ShiftSummary, ShiftVenue } from '@salver/core/api/routes/shared';
import type { ResponseOf } from '@salver/core/api/table';
import { applyPendingPunches, type RosterEntry } from '@salver/core/rules/roster';
import { useMemo } from 'react';
import { useCan, useMembership } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { listPendingPunches } from '@/services/queue/pendingPunches';
import { useObservable } from './useObservable';
import { useRead, type Read } from './useRead';

export interface BookedShift extends RosterEntry {
  shift: ShiftSummary;
  venue: ShiftVenue;
  briefing: Briefing;
}

function buildRoster(
  { bookings, events }: ResponseOf<'GET /me/bookings'>,
  memberId: string,
  graceMin: number,
): BookedShift[] {
  const eventsById = new Map(events.map((event) => [event.id, event]));
  return bookings.flatMap(({ assignmentId, attendance, booked, radiusOverridden, shift }) => {
    const event = eventsById.get(shift.eventId);
    if (!event) return [];
    const { venue, briefing } = event;
    const booking = { ...shift, booked, radiusOverridden, venue, graceMin };
    return [{ assignmentId, memberId, booking, attendance, shift, venue, briefing }];
  });
}

/** The worker's booked shifts in start order, with this device's queued punches applied. */
export function useBookings(): Read<readonly BookedShift[]> {
  const { member, agency } = useMembership();
  const read = useRead('GET /me/bookings', {}, { keep: 'essential', skip: !useCan('work') });
  const items = useObservable(useServices().queue);
  const response = read.data;

  const roster = useMemo(() => {
    if (!response || !items) return undefined;
    return applyPendingPunches(
      buildRoster(response, member.id, agency.lateGraceMin),
      listPendingPunches(items, response.punchIds),
    );
  }, [response, items, member.id, agency.lateGraceMin]);

  return useMemo(() => ({ ...read, data: roster }), [read, roster]);
}
