export const notices = {
  offer: {
    title_one: 'New shift offer',
    title_other: 'Offer of {{count}} shifts',
    body: '{{job}} at {{event}}. Accept or decline.',
  },
  offer_withdrawn: {
    title_one: 'Offer withdrawn',
    title_other: '{{count}} offers withdrawn',
    body: '{{job}} at {{event}} is no longer on offer.',
  },
  open_shift: {
    title_one: 'Open shift',
    title_other: '{{count}} open shifts',
    body: '{{job}} at {{event}}. The first to accept are booked.',
  },
  booked: {
    title_one: 'You are booked',
    title_other: 'You are booked on {{count}} shifts',
    body: '{{job}} at {{event}} is in your calendar.',
  },
  removed: {
    title_one: 'Taken off a shift',
    title_other: 'Taken off {{count}} shifts',
    body: 'You are no longer booked as {{job}} at {{event}}.',
  },
  shift_changed: {
    title_one: 'Shift changed',
    title_other: '{{count}} shifts changed',
    body: '{{job}} at {{event}} has a new time or venue. Withdraw if you cannot make it.',
  },
  shift_cancelled: {
    title_one: 'Shift cancelled',
    title_other: '{{count}} shifts cancelled',
    body: '{{job}} at {{event}} is not going ahead.',
  },
  reminder: {
    title: 'Your shift is coming up',
    body: '{{job}} at {{event}}. Confirm that you will be there.',
  },
  check_out_reminder: {
    title: 'Still checked in',
    body: 'Your shift at {{event}} has ended. Check out when you finish.',
  },
  time_corrected: {
    title: 'Your hours were corrected',
    body: 'A manager changed your times at {{event}}.',
  },
  claim_accepted: { title: 'Check-in accepted', body: 'Your check-in at {{event}} counts.' },
  claim_rejected: {
    title: 'Check-in not accepted',
    body: 'Your check-in at {{event}} does not count. Ask your agency if this is wrong.',
  },
  query_answered: {
    title: 'Your query has an answer',
    body: 'A manager has looked at your hours at {{event}}.',
  },
  approval_undone: {
    title: 'Your hours are back in review',
    body: 'A manager is looking again at your hours at {{event}}.',
  },
  conflict_settled: {
    title: 'Your times were settled',
    body: 'Two times were recorded for you at {{event}}, and a manager chose one.',
  },
  payslip_ready: { title: 'Your payslip is ready', body: 'See your hours and pay for {{period}}.' },
  paid: { title: 'You have been paid', body: 'Your pay for {{period}} is marked as paid.' },
  shift_filled: {
    title_one: 'Shift filled',
    title_other: '{{count}} shifts filled',
    body: '{{job}} at {{event}} is fully staffed.',
  },
  nobody_left: {
    title_one: 'Nobody left to ask',
    title_other: 'Nobody left to ask for {{count}} shifts',
    body: '{{job}} at {{event}} still has a gap. Add somebody by hand.',
  },
  too_late_to_ask: {
    title: 'Too late for automatic offers',
    body: '{{job}} at {{event}} still has a gap. Open it to everyone, or add somebody by hand.',
  },
  people_missing: {
    title_one: '1 person has not arrived',
    title_other: '{{count}} people have not arrived',
    body: '{{job}} at {{event}} has started.',
  },
  declined: {
    title_one: '{{name}} declined',
    title_other: '{{name}} declined {{count}} shifts',
    body: 'The offer was for {{job}} at {{event}}.',
  },
  offer_expired: {
    title_one: '{{name}} did not answer',
    title_other: '{{name}} did not answer for {{count}} shifts',
    body: 'The offer for {{job}} at {{event}} has expired.',
  },
  withdrawal: {
    title_one: '{{name}} withdrew',
    title_other: '{{name}} withdrew from {{count}} shifts',
    body: 'A slot for {{job}} at {{event}} is free again.',
  },
  claim: {
    title: '{{name}} needs a check-in accepted',
    body: 'They say that they were at {{event}}, but could not check in.',
  },
  row_queried: {
    title: '{{name}} queried their hours',
    body: 'See what they wrote about {{event}}.',
  },
  unread_message: {
    title: 'Unread message from {{name}}',
    body: 'It is end-to-end encrypted. Open the chat to read it.',
  },
  member_joined: { title: '{{name}} joined', body: 'They accepted an invite to your agency.' },
  deletion_requested: {
    title: 'Deletion requested for {{name}}',
    body: 'Export what the law has you keep, then confirm the erasure.',
  },
};
