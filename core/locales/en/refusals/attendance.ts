export const refusals = {
  too_far: 'You are {{distanceM}} from the venue. Check in within {{radiusM}} of it.',
  too_early: 'It is too early. Check-in opens on {{opensAt}}.',
  check_in_closed: 'The shift has ended, so check-in is closed.',
  check_in_cancelled: 'The shift has been cancelled, so there is nothing to check in to.',
  not_booked: 'This booking no longer stands.',
  still_checked_in: 'Check out of your other shift first.',
  two_shifts_at_once: 'One person cannot be checked in to two shifts at once.',
  not_checked_in: 'There is no check-in to check out of.',
};

export const problems = {};
