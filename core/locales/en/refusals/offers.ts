export const refusals = {
  staffing_cancelled: 'This shift has been cancelled.',
  staffing_draft: 'Publish the event first. Workers never see drafts.',
  staffing_over: 'This shift is over.',
  staffing_closed: 'This event is closed.',
  shift_full: 'This shift is already full.',
  no_open_slot: 'Every free slot is already on offer. Take an offer back, or raise the headcount.',
  offer_expired: 'This offer has expired.',
  offer_gone: 'This offer is no longer open.',
  offer_overlaps: 'You are already booked on another shift at this time.',
  open_shift_unsuitable: 'This shift does not fit your profile, availability or working hours.',
  not_booked_here: 'You are not booked on this shift.',
  booked_so_withdraw: 'You have already accepted this shift. You can withdraw from it instead.',
  too_late_to_withdraw: 'The shift has started. Tell the organiser if you cannot come.',
  withdraw_checked_in: 'You have already checked in to this shift.',
  not_a_worker: '{{name}} is not an active worker.',
  already_on_shift: '{{name}} is already on this shift.',
  worker_booked_elsewhere: '{{name}} is booked on another shift at this time.',
  waiver_needed: '{{name}} does not meet every condition of this shift. Check the warning first.',
  remove_checked_in: '{{name}} has checked in to this shift, so stays on it.',
  not_a_no_show: 'Only somebody who is booked on a shift that is under way can be replaced.',
  change_double_books:
    'This would book {{name}} on two shifts at once on {{clashDate}}. Take them off one first.',
  headcount_below_booked:
    'The shift on {{shiftDate}} has {{accepted}} people booked. Take somebody off before you lower the headcount.',
  nothing_to_plan:
    'There are no open slots to plan. Only published shifts that have not ended count.',
  plan_too_large: 'That is more than {{limit}} shifts. Choose fewer dates.',
  planner_busy: 'Several plans are already being worked out. Wait for one to finish.',
  plan_not_ready: 'This plan is not ready.',
  plan_already_sent: 'The offers of this plan have already been sent.',
  plan_worker_unavailable: '{{name}} is no longer free for this shift.',
};

export const problems = { plan_range_too_long: 'Choose a month at most.' };
