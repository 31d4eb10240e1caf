export const refusals = {
  period_locked: 'This is in a finalized pay period. A manager must reopen it first.',
  period_was_finalized: 'Payslips were issued for this period, so it keeps its dates.',
  period_not_finalized: 'Finalize this period first.',
  period_already_open: 'This period is already open.',
  period_already_paid: 'This period is already marked paid.',
  period_has_adjustments: 'Remove this period’s bonuses and vouchers first.',
  rows_unapproved_one: '{{count}} row in this period is not approved, and would be left unpaid.',
  rows_unapproved_other:
    '{{count}} rows in this period are not approved, and would be left unpaid.',
  payroll_changed: 'The total has changed since you last saw it. Check it and try again.',
  first_rate_stays: 'A job title’s first rate can be changed, but not removed.',
  row_exists: 'This person already has a row for this shift. Correct that one.',
  row_overlaps: 'These times overlap another of this person’s rows. Correct one of the two.',
  row_incomplete: 'This row needs a check-in and a check-out first.',
  row_times_invalid: 'These times cannot be right. Correct them first.',
  claim_not_about_distance: 'This claim is not about the distance from the venue.',
  query_pending: 'You have already queried this. A manager will answer.',
  row_not_approved: 'This row is not approved.',
  claim_unsettled: 'Accept this claim first.',
  already_settled: 'Somebody has already settled this.',
};

export const problems = {
  bad_multiplier: 'Enter a number from 1 to 10, such as 1.5.',
  bad_percent: 'Enter a percentage from 0 to 500.',
  night_has_no_length: 'The night cannot end when it starts.',
  finer_than_currency: '{{currency}} has no unit this small. Round the amount.',
  amount_is_zero: 'Enter more than zero.',
  period_overlaps: 'This overlaps the period from {{fromDate}} to {{toDate}}.',
  longer_than_a_year: 'Choose at most a year.',
  still_to_come: 'This is in the future.',
  far_from_shift: 'This is more than a day from the shift.',
};
