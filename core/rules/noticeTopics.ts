import type { NoticeKind } from '../notices';
import type { Permission } from './permissions';

/** What a member can choose to be e-mailed about, and who gets such notices at all. */
export const NOTICE_TOPICS = {
  offers: 'work',
  openShifts: 'work',
  changes: 'work',
  cancellations: 'work',
  reminders: 'work',
  hours: 'work',
  pay: 'work',
  filled: 'organise',
  declines: 'organise',
  withdrawals: 'organise',
  gaps: 'organise',
  attendance: 'organise',
  team: 'manage',
  chat: 'participate',
} as const satisfies Record<string, Permission>;

export type NoticeTopic = keyof typeof NOTICE_TOPICS;
export const TOPIC_NAMES = Object.keys(NOTICE_TOPICS) as NoticeTopic[];

export const TOPIC_OF: Record<NoticeKind, NoticeTopic> = {
  offer: 'offers',
  booked: 'offers',
  open_shift: 'openShifts',
  shift_changed: 'changes',
  offer_withdrawn: 'cancellations',
  removed: 'cancellations',
  shift_cancelled: 'cancellations',
  reminder: 'reminders',
  check_out_reminder: 'reminders',
  time_corrected: 'hours',
  claim_accepted: 'hours',
  claim_rejected: 'hours',
  query_answered: 'hours',
  approval_undone: 'hours',
  conflict_settled: 'hours',
  payslip_ready: 'pay',
  paid: 'pay',
  shift_filled: 'filled',
  declined: 'declines',
  offer_expired: 'declines',
  withdrawal: 'withdrawals',
  nobody_left: 'gaps',
  too_late_to_ask: 'gaps',
  people_missing: 'attendance',
  claim: 'attendance',
  row_queried: 'attendance',
  member_joined: 'team',
  deletion_requested: 'team',
  unread_message: 'chat',
};

export const NOTICE_KEPT_DAYS = 180;
