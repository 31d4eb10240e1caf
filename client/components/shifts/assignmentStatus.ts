import type { ReleaseCause, Standing } from '@salver/core/rules/offers';
import type { AssignmentState } from '@salver/core/rules/shiftStatus';
import type { Tone } from '@/components/ui';

/**
 * The state of an assignment, with `removed` replaced by its release cause. A removed assignment
 * without a cause is `unbooked`: it holds the timesheet row of a worker who never had a slot.
 */
export type AssignmentStatus = Exclude<AssignmentState, 'removed'> | ReleaseCause | 'unbooked';

export const getAssignmentStatus = ({ state, cause }: Standing): AssignmentStatus =>
  state === 'removed' ? (cause ?? 'unbooked') : state;

export const ASSIGNMENT_STATUS_TONES: Record<AssignmentStatus, Tone> = {
  offered: 'violet',
  accepted: 'blue',
  declined: 'red',
  expired: 'amber',
  withdrew: 'red',
  no_show: 'red',
  taken_off: 'neutral',
  deactivated: 'neutral',
  booked_elsewhere: 'neutral',
  not_needed: 'neutral',
  cancelled: 'neutral',
  unbooked: 'neutral',
};
