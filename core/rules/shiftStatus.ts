import { toInstant, type Instant } from './time';

export type ShiftStatus = 'open' | 'filled' | 'cancelled' | 'completed';

export const ASSIGNMENT_STATES = ['offered', 'accepted', 'declined', 'expired', 'removed'] as const;
export type AssignmentState = (typeof ASSIGNMENT_STATES)[number];

interface StaffedShift {
  cancelled: boolean;
  endsAt: string;
  headcount: number;
  accepted: number;
}

/** Cancelled outranks completed, which outranks filled. */
export function shiftStatus(shift: StaffedShift, now: Instant): ShiftStatus {
  if (shift.cancelled) return 'cancelled';
  if (now > toInstant(shift.endsAt)) return 'completed';
  return shift.accepted >= shift.headcount ? 'filled' : 'open';
}
