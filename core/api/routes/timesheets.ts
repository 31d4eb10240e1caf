import { z } from 'zod';
import type { AuditAction } from '../../audit';
import { LONGEST_PERIOD_DAYS } from '../../rules/payPeriods';
import { daysBetween } from '../../rules/time';
import {
  APPROVAL_BLOCKERS,
  MAX_NOTE_LENGTH,
  MAX_TIMESHEET_ROWS,
  ROW_ISSUES,
  ROW_STATES,
  TIMESHEET_PAGE_SIZE,
} from '../../rules/timesheets';
import {
  date,
  done,
  freeText,
  id,
  instant,
  integer,
  point,
  problem,
  requiredText,
} from '../fields';
import type { RouteGroup } from '../route';
import { assignmentParams, attendanceRecord } from './attendance';
import { shiftVenue } from './shared';

/** The audit actions that appear in a row's change list. */
export const ROW_ACTIONS = [
  'row_added',
  'row_corrected',
  'row_approved',
  'approval_undone',
  'claim_accepted',
  'claim_rejected',
  'conflict_settled',
  'query_answered',
  'roll_call_in',
  'roll_call_out',
] as const satisfies AuditAction[];

const timesheetShift = z.object({
  shiftId: id('shift'),
  eventName: z.string(),
  jobTitle: z.string(),
  date: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  timeZone: z.string(),
  /** In a row, the row's own unpaid break if it has one. */
  breakMin: z.number(),
  /** The date is in a finalized or paid period. */
  locked: z.boolean(),
});
export type TimesheetShift = z.infer<typeof timesheetShift>;

/** One worker on one shift: an attendance, or a booking that ended without one. */
export const timesheetRow = timesheetShift.extend({
  assignmentId: id('assignment'),
  memberId: id('member'),
  memberName: z.string(),
  state: z.enum(ROW_STATES),
  /** An approved row with an open query or conflict has the state `review`. */
  approved: z.boolean(),
  issues: z.array(z.enum(ROW_ISSUES)),
  /** The effective times, with any correction applied. */
  inAt: z.string().nullable(),
  outAt: z.string().nullable(),
  /** `outAt` was written by auto-close. */
  outAutomatic: z.boolean(),
  late: z.boolean(),
  offlineRecorded: z.boolean(),
  corrected: z.boolean(),
  claim: attendanceRecord.shape.claim,
});
export type TimesheetRow = z.infer<typeof timesheetRow>;

const rowChange = z.object({
  action: z.enum(ROW_ACTIONS),
  at: z.string(),
  actorName: z.string(),
  reason: z.string(),
  /** The values that `row_added` or `row_corrected` set. */
  inAt: z.string().optional(),
  outAt: z.string().optional(),
  breakMin: z.number().optional(),
});
export type RowChange = z.infer<typeof rowChange>;

export const rowDetail = timesheetRow.extend({
  /** The times as recorded, which no correction overwrites. */
  checkInAt: z.string().nullable(),
  checkOutAt: z.string().nullable(),
  checkInPosition: point.nullable(),
  venue: shiftVenue,
  /** Null on a claim that the worker made from an absence. */
  claimCause: attendanceRecord.shape.claimCause,
  extraPunches: attendanceRecord.shape.extraPunches,
  overlappingRows: z.array(timesheetRow),
  queryText: z.string().nullable(),
  queryAnswer: z.string().nullable(),
  /** Oldest first. */
  changes: z.array(rowChange),
});
export type RowDetail = z.infer<typeof rowDetail>;

/** Requires `shiftId`, or both `from` and `to`. */
const timesheetFilter = z
  .object({
    from: date,
    to: date,
    shiftId: id('shift'),
    eventId: id('event'),
    jobTitleId: id('jobTitle'),
    /** Matched against the worker's name. */
    search: freeText(100),
    issue: z.enum(ROW_ISSUES),
  })
  .partial()
  .refine(({ shiftId, from }) => Boolean(shiftId ?? from), problem('required', 'from'))
  .refine(({ shiftId, to }) => Boolean(shiftId ?? to), problem('required', 'to'))
  .refine(({ from, to }) => !from || !to || from <= to, problem('ends_before_start', 'to'))
  .refine(
    ({ from, to }) => !from || !to || daysBetween(from, to) < LONGEST_PERIOD_DAYS,
    problem('longer_than_a_year', 'to'),
  );
export type TimesheetFilter = z.infer<typeof timesheetFilter>;

const timesheetQuery = timesheetFilter.safeExtend({
  state: z.enum(ROW_STATES).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_TIMESHEET_ROWS)
    .default(TIMESHEET_PAGE_SIZE),
});
export type TimesheetQuery = z.infer<typeof timesheetQuery>;

const timesheetPage = z.object({
  rows: z.array(timesheetRow),
  /** Set if the filter has a `shiftId`. */
  shift: timesheetShift.nullable(),
});
export type TimesheetPage = z.infer<typeof timesheetPage>;

const timesheetTotals = z.object({
  counts: z.record(z.enum(ROW_STATES), z.number()),
  hours: z.number(),
});
export type TimesheetTotals = z.infer<typeof timesheetTotals>;

const approvalResult = z.object({
  approvedCount: z.number(),
  skipped: z.array(z.object({ memberName: z.string(), blocker: z.enum(APPROVAL_BLOCKERS) })),
});
export type ApprovalResult = z.infer<typeof approvalResult>;

const selection = z.object({
  assignmentIds: z.array(id('assignment')).min(1).max(MAX_TIMESHEET_ROWS),
});
const reason = requiredText(MAX_NOTE_LENGTH);

const correction = z.object({
  inAt: instant,
  /** Null is allowed only while the worker is checked in. */
  outAt: instant.nullable(),
  breakMin: integer(0, 1440),
  reason,
  /** Also approves the row. A row that is already approved stays approved. */
  approve: z.boolean().default(false),
});
export type Correction = z.infer<typeof correction>;

const newRow = correction.extend({ shiftId: id('shift'), memberId: id('member') });
export type NewRow = z.infer<typeof newRow>;

export const timesheetRoutes = {
  'GET /timesheets': {
    summary: 'The timesheet rows of a shift or a date range, exceptions first',
    access: 'organise',
    query: timesheetQuery,
    response: timesheetPage,
  },
  'GET /timesheets/totals': {
    summary: 'The number of rows in each state, and their hours, for a shift or a date range',
    access: 'organise',
    query: timesheetFilter,
    response: timesheetTotals,
  },
  'GET /timesheets/pending': {
    summary: 'The number of rows that await a decision, and the date of the oldest',
    access: 'organise',
    response: z.object({
      reviewCount: z.number(),
      cleanCount: z.number(),
      oldestDate: z.string().nullable(),
    }),
  },
  'GET /timesheets/shifts': {
    summary: 'The started shifts of a date, to which a row can be added',
    access: 'manage',
    query: z.object({ date }),
    response: z.object({ shifts: z.array(timesheetShift) }),
  },
  'GET /timesheets/:assignmentId': {
    summary: 'A row with its recorded times, claim, query and changes',
    access: 'organise',
    params: assignmentParams,
    response: rowDetail,
  },
  'POST /timesheets': {
    summary: 'Add a row for a member who worked a shift without checking in',
    access: 'manage',
    body: newRow,
    response: assignmentParams,
  },
  'PUT /timesheets/:assignmentId': {
    summary: "Correct a row's times and unpaid break, keeping the recorded values",
    access: 'manage',
    params: assignmentParams,
    body: correction,
    response: done,
  },
  'POST /timesheets/end-as-scheduled': {
    summary: 'Correct the auto-closed rows of a selection to their scheduled end, and approve them',
    access: 'manage',
    body: selection.extend({ reason }),
    response: approvalResult,
  },
  'POST /timesheets/approve': {
    summary: 'Approve the selected rows, and report those that cannot be approved',
    access: 'manage',
    body: selection,
    response: approvalResult,
  },
  'POST /timesheets/approve-clean': {
    summary: 'Approve every finished row that matches the filter and has no issue',
    access: 'manage',
    body: timesheetFilter,
    response: approvalResult,
  },
  'POST /timesheets/undo-approval': {
    summary: 'Undo the approval of the selected rows',
    access: 'manage',
    body: selection,
    response: done,
  },
  'POST /timesheets/:assignmentId/claim': {
    summary: 'Accept or reject a claim. A rejected claim can still be accepted',
    access: 'organise',
    params: assignmentParams,
    body: z.object({
      decision: z.enum(['accepted', 'rejected']),
      reason: freeText(MAX_NOTE_LENGTH).default(''),
    }),
    response: done,
  },
  'POST /timesheets/:assignmentId/move-venue-pin': {
    summary: "Move the venue's pin to a claim's position, and accept the claims now in its radius",
    access: 'organise',
    params: assignmentParams,
    response: z.object({ acceptedCount: z.number() }),
  },
  'POST /timesheets/:assignmentId/keep-times': {
    summary: "Settle a conflict by keeping the row's times",
    access: 'manage',
    params: assignmentParams,
    response: done,
  },
  'POST /timesheets/:assignmentId/answer': {
    summary: "Answer a worker's query without changing the row's times",
    access: 'manage',
    params: assignmentParams,
    body: z.object({ answer: reason }),
    response: done,
  },
} satisfies RouteGroup;
