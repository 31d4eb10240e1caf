import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../../rules/timesheets';
import { done, id, money, requiredText } from '../fields';
import type { RouteGroup } from '../route';
import { assignmentParams } from './attendance';
import { year } from './jobTitles';
import { dates, payTotals } from './payShapes';
import { rowDetail, timesheetRow } from './timesheets';

/** `gross` is an estimate until the row is approved, and null if the row has no payable time. */
const historyRow = timesheetRow.extend({ gross: money.nullable() });
export type HistoryRow = z.infer<typeof historyRow>;

const payslipSummary = payTotals.extend({
  ...dates.shape,
  id: id('payslip'),
  revision: z.number(),
  paidOn: z.string().nullable(),
});
export type PayslipSummary = z.infer<typeof payslipSummary>;

const yearHistory = z.object({
  year: z.number(),
  /** The years that have a row or a payslip, latest first. */
  years: z.array(z.number()),
  rows: z.array(historyRow),
  /** The current revision of each payslip whose period ends in the year. */
  payslips: z.array(payslipSummary),
  totals: z.object({
    approvedHours: z.number(),
    /** The sum of `payslips`. */
    issued: money,
    /** Approved pay that is not yet on a payslip. */
    approved: money,
    /** The estimated pay of rows that await approval. */
    unapproved: money,
  }),
});
export type YearHistory = z.infer<typeof yearHistory>;

export const historyRoutes = {
  'GET /history': {
    summary: 'My attendance, earnings and payslips in a year, by default the latest that has any',
    access: 'ownRecords',
    query: z.object({ year: year.optional() }),
    response: yearHistory,
  },
  'GET /history/:assignmentId': {
    summary: 'One of my rows, with every change made to it',
    access: 'ownRecords',
    params: assignmentParams,
    response: rowDetail,
  },
  'POST /history/:assignmentId/query': {
    summary: 'Query one of my rows. A query on an absence is recorded as a claim',
    access: 'ownRecords',
    params: assignmentParams,
    body: z.object({ text: requiredText(MAX_NOTE_LENGTH) }),
    response: done,
    perMinute: 30,
  },
} satisfies RouteGroup;
