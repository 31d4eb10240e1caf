import type { Notice } from './api/routes/notices';
import type { Format } from './format';
import type { KeyOf, Translate } from './locales/catalogue';
import type { notices } from './locales/en/notices';
import { screenUrl } from './screens';

interface Voice {
  t: Translate<`notices.${KeyOf<typeof notices>}`>;
  format: Format;
}

export interface NoticeText {
  title: string;
  body: string;
  /** When and where the shift is, for a notice about one. */
  detail?: string;
}

/** A notice in words, the same in the app and in an e-mail. */
export function noticeText({ kind, facts, shift, about }: Notice, voice: Voice): NoticeText {
  const { t, format } = voice;
  const { fromDate, toDate } = facts;
  const values = {
    count: Number(facts.count ?? 1),
    name: about?.name ?? '',
    job: shift?.jobTitle ?? '',
    event: shift?.eventName ?? '',
    period: fromDate ? format.dateRange({ from: String(fromDate), to: String(toDate) }) : '',
  };
  const detail = shift && [
    format.date(shift.date, 'weekday'),
    format.timeRange(shift, shift.timeZone),
    shift.venueName,
  ];
  return {
    title: t(`notices.${kind}.title`, values),
    body: t(`notices.${kind}.body`, values),
    detail: detail?.join(' · '),
  };
}

/** The address of the screen on which a notice is acted on. */
export function noticePath(
  { kind, facts, shift, about }: Notice,
  query: Record<string, string> = {},
): string {
  if (facts.payslipId)
    return screenUrl('Payslip', { payslipId: String(facts.payslipId), ...query });
  if (facts.conversationId) {
    return screenUrl('Conversation', { conversationId: String(facts.conversationId), ...query });
  }
  if (!shift) {
    return about
      ? screenUrl('Person', { memberId: about.id, ...query })
      : screenUrl('Notifications', query);
  }
  switch (kind) {
    case 'check_out_reminder':
      return screenUrl('CheckIn', query);
    case 'time_corrected':
    case 'claim_rejected':
    case 'query_answered':
    case 'approval_undone':
    case 'conflict_settled':
      return screenUrl('History', { shiftId: shift.id, ...query });
    case 'people_missing':
      return screenUrl('Live', { eventId: shift.eventId, ...query });
    case 'claim':
    case 'row_queried':
      return screenUrl('Timesheets', { shiftId: shift.id, ...query });
    default:
      return screenUrl('Shift', { shiftId: shift.id, ...query });
  }
}
