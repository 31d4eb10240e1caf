import { z } from 'zod';
import { REPORT_GROUPINGS } from '../../rules/reports';
import { date, decimal, done, id, money } from '../fields';
import type { RouteGroup } from '../route';
import { payTotals } from './payShapes';

export const workFilter = z.object({ from: date, to: date, eventId: id('event').optional() });

export const reportFilter = workFilter.extend({
  groupBy: z.enum(REPORT_GROUPINGS),
  clientId: id('client').optional(),
});
export type ReportFilter = z.infer<typeof reportFilter>;

const reportTotals = payTotals.extend({
  /** The number of approved timesheet rows. */
  attendanceCount: z.number(),
  charged: money.nullable(),
  margin: money.nullable(),
  unratedHours: z.number(),
});
export type ReportTotals = z.infer<typeof reportTotals>;

/** A charge is rounded per shift, so the row of a worker has no `charged` or `margin`. */
const reportRow = reportTotals.extend({
  /** Null for the row that groups the events without a client. */
  id: z.string().nullable(),
  name: z.string(),
  /** A worker's payroll number, or the name of an event's client. May be empty. */
  detail: z.string(),
  /** For an event, the first date in the range that has approved work. */
  date: z.string().nullable(),
});
export type ReportRow = z.infer<typeof reportRow>;

const report = z.object({ rows: z.array(reportRow), totals: reportTotals });
export type Report = z.infer<typeof report>;

const statementLine = z.object({
  shiftId: id('shift'),
  eventId: id('event'),
  eventName: z.string(),
  jobTitle: z.string(),
  date: z.string(),
  attendanceCount: z.number(),
  hours: z.number(),
  charge: z.object({ hourlyRate: money, amount: money }).nullable(),
});
export type StatementLine = z.infer<typeof statementLine>;

const clientStatement = z.object({
  client: z.object({ name: z.string(), contact: z.string() }),
  lines: z.array(statementLine),
  totals: reportTotals,
  /** The job titles in `lines` that have no charge rate. */
  unratedJobTitles: z.array(z.object({ id: id('jobTitle'), name: z.string() })),
  unapprovedRowCount: z.number(),
});
export type ClientStatement = z.infer<typeof clientStatement>;

const chargeRate = z.object({
  id: id('chargeRate'),
  jobTitleId: id('jobTitle'),
  fromDate: z.string(),
  hourlyRate: money,
});
export type ChargeRate = z.infer<typeof chargeRate>;

const clientParams = z.object({ clientId: id('client') });

export const reportRoutes = {
  'GET /reports': {
    summary: 'Approved hours, cost and margin, grouped by worker, event, client or job title',
    access: 'manage',
    query: reportFilter,
    response: report.extend({ unapprovedRowCount: z.number() }),
  },
  'GET /clients/:clientId/statement': {
    summary: "A client's approved hours at their charge rates, with one line per shift",
    access: 'manage',
    params: clientParams,
    query: workFilter,
    response: clientStatement,
  },
  'GET /clients/:clientId/charge-rates': {
    summary: "A client's charge rates, in date order",
    access: 'manage',
    params: clientParams,
    response: z.object({ rates: z.array(chargeRate) }),
  },
  'POST /clients/:clientId/charge-rates': {
    summary: 'Set a charge rate for a job title, replacing any rate with the same start date',
    access: 'manage',
    params: clientParams,
    body: z.object({ jobTitleId: id('jobTitle'), fromDate: date, hourlyRate: decimal }),
    response: done,
  },
  'DELETE /charge-rates/:chargeRateId': {
    summary: 'Delete a charge rate',
    access: 'manage',
    params: z.object({ chargeRateId: id('chargeRate') }),
    response: done,
  },
} satisfies RouteGroup;
