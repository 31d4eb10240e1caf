import type { AssignmentState } from './shiftStatus';
import { DAY, HOUR, toInstant, type Instant, type Span } from './time';

const OFFER_LIFETIME = 12 * HOUR;
const LAST_HOUR = HOUR;
/** How long before the start a booked worker is asked to confirm. */
export const REMINDER_LEAD = DAY;
export const LONGEST_WITHDRAWAL_REASON = 300;

/** Why an offer or a booking was removed. */
export const RELEASE_CAUSES = [
  'withdrew',
  'taken_off',
  'no_show',
  'deactivated',
  'booked_elsewhere',
  'not_needed',
  'cancelled',
] as const;
export type ReleaseCause = (typeof RELEASE_CAUSES)[number];

export interface SlotCounts {
  headcount: number;
  accepted: number;
  /** Live offers. */
  offered: number;
}

export interface Standing {
  state: AssignmentState;
  cause: ReleaseCause | null;
}

export type StaffingBlocker =
  'staffing_cancelled' | 'staffing_draft' | 'staffing_over' | 'staffing_closed';

/** Returns the refusal key that blocks offers for `shift` at `now`, or undefined if none does. */
export function getStaffingBlocker(
  shift: { cancelled: boolean; draft: boolean; closed: boolean; endsAt: string },
  now: Instant,
): StaffingBlocker | undefined {
  if (shift.cancelled) return 'staffing_cancelled';
  if (shift.draft) return 'staffing_draft';
  if (now >= toInstant(shift.endsAt)) return 'staffing_over';
  return shift.closed ? 'staffing_closed' : undefined;
}

/** A direct booking is allowed after the shift ends, so that unbooked work can be paid. */
export const allowsBooking = (
  blocker: StaffingBlocker | undefined,
): blocker is 'staffing_over' | undefined => blocker === undefined || blocker === 'staffing_over';

export const isInProgress = (shift: Span, now: Instant): boolean =>
  now >= shift.start && now < shift.end;

/** The slots that can still be offered. */
export const openSlots = ({ headcount, accepted, offered }: SlotCounts): number =>
  Math.max(0, headcount - accepted - offered);

/** The slots that nobody is booked into, whether or not they are on offer. */
export const unbookedSlots = ({ headcount, accepted }: Omit<SlotCounts, 'offered'>): number =>
  Math.max(0, headcount - accepted);

/** How many live offers have no slot left. On an open shift they all race until it is full. */
export function surplusOffers(shift: SlotCounts & { openToAll: boolean }): number {
  const room = unbookedSlots(shift);
  return shift.openToAll && room > 0 ? 0 : Math.max(0, shift.offered - room);
}

/** Whether an automatic offer would be born expired. */
export const isTooLateToAsk = (shift: Span, now: Instant): boolean =>
  now >= shift.start - LAST_HOUR;

/** After 12 hours, or an hour before the start. One sent later than that lasts until the end. */
export const offerExpiry = (shift: Span, sentAt: Instant): Instant =>
  isTooLateToAsk(shift, sentAt)
    ? shift.end
    : Math.min(sentAt + OFFER_LIFETIME, shift.start - LAST_HOUR);

export const isReminderDue = (shift: Span, now: Instant): boolean =>
  now >= shift.start - REMINDER_LEAD;

/** Afterwards it would wipe out an absence, so it is the organiser's to decide. */
export const canWithdraw = (shift: Span, now: Instant): boolean => now < shift.start;

/** Whether automatic offers skip them. An offer taken back before its answer was not a turn. */
export const hadTurn = ({ cause }: Standing): boolean =>
  cause !== 'not_needed' && cause !== 'booked_elsewhere';

export const isOnCrew = ({ state }: Standing): boolean =>
  state === 'accepted' || state === 'offered';

/** Somebody whom an organiser took off a shift cannot put themselves back on it. */
export const wasTakenOff = ({ cause }: Standing): boolean =>
  cause === 'taken_off' || cause === 'no_show';

export const saidNo = ({ state, cause }: Standing): boolean =>
  state === 'declined' || cause === 'withdrew';
