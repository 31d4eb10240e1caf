export const NOTICE_KINDS = [
  // To a worker, about a shift. `facts.count` is set where one notice stands for a series.
  'offer',
  'offer_withdrawn',
  'open_shift',
  'booked',
  'removed',
  'shift_changed',
  'shift_cancelled',
  'reminder',
  'check_out_reminder',
  'time_corrected',
  'claim_accepted',
  'claim_rejected',
  'query_answered',
  'approval_undone',
  'conflict_settled',
  // To a worker, with `facts` of `payslipId`, `fromDate` and `toDate`.
  'payslip_ready',
  'paid',
  // To organisers, about a shift. `people_missing` has `facts.count`.
  'shift_filled',
  'nobody_left',
  'too_late_to_ask',
  'people_missing',
  // To organisers, about a shift and a member.
  'declined',
  'offer_expired',
  'withdrawal',
  'claim',
  'row_queried',
  // To managers, about a member.
  'member_joined',
  'deletion_requested',
  // To any member, about the sender, with `facts.conversationId`.
  'unread_message',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];
