export const refusals = {
  event_is_closed: 'This event is closed. Reopen it to change it.',
  only_drafts_are_deleted: 'Only a draft can be deleted. Close this event instead.',
  drafts_are_not_closed: 'A draft cannot be closed. Publish it or delete it.',
  too_many_shifts: 'This would create more than {{limit}} shifts at once. Save it in parts.',
  cancelled_shift_is_fixed: 'This shift was cancelled, so it cannot be changed.',
  no_following_shifts: 'This series has no shifts left that have yet to start.',
  would_strand_worked_time:
    'Time was already worked on the shift of {{shiftDate}}. It must keep its date, and times that cover that work.',
  shift_pay_is_finalized:
    'The pay for {{shiftDate}} is finalized. Reopen that period to change the job title, break or rate.',
  shift_pay_is_approved:
    'Hours on this shift are approved. Only a manager can change its job title or break.',
  zone_has_worked_time:
    'Time was already worked here, so the time zone cannot change. Use a new event at a new venue.',
  series_do_not_move: 'Recurring shifts keep their weekdays. Edit the series to change its dates.',
  client_has_events: 'This client has events, so it cannot be deleted.',
  venue_has_events: 'Events use this venue, so it cannot be deleted.',
};

export const problems = {
  starts_at_day_end: 'For a start at midnight, enter 00:00 on the next day.',
  shift_without_length: 'The end cannot be the same as the start.',
  break_fills_shift: 'The break must be shorter than the shift.',
  never_recurs: 'Choose a weekday that falls between these dates.',
  date_is_per_shift: 'A new date is for this shift only. To move the series, change its weekdays.',
  repeat_is_for_series: 'Weekdays and the last date change for all following shifts.',
  leaves_shift_out: 'The shifts reach {{shiftDate}}. Move or cancel them first.',
  job_title_retired: 'This job title is archived. Choose another.',
};
