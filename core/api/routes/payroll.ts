import { z } from 'zod';
import { ADJUSTMENT_KINDS } from '../../rules/pay';
import { LONGEST_PERIOD_DAYS } from '../../rules/payPeriods';
import { daysBetween } from '../../rules/time';
import { date, decimal, done, freeText, id, money, problem, requiredText } from '../fields';
import type { RouteGroup } from '../route';
import { dates, payPeriod, payrollLine, payTotals, statementWithRevisions } from './payShapes';
import { personRef } from './shared';

const periodDates = z
  .object({ from: date, to: date })
  .refine(({ from, to }) => from <= to, problem('ends_before_start', 'to'))
  .refine(
    ({ from, to }) => daysBetween(from, to) < LONGEST_PERIOD_DAYS,
    problem('longer_than_a_year', 'to'),
  );

/** Rows that no period will pay: unapproved ones in a locked period, or any between periods. */
const unpaidWork = dates.extend({ rows: z.number(), lockedPeriodId: id('payPeriod').nullable() });
export type UnpaidWork = z.infer<typeof unpaidWork>;

const periodPayroll = z.object({
  period: payPeriod,
  lines: z.array(payrollLine),
  /** `paid` so far and `due` add up to the total. */
  totals: payTotals.extend({ paid: money, due: money }),
  unapprovedRows: z.number(),
  /** Reopened, and overtime or premium settings have changed since it was finalized. */
  keepsOldTerms: z.boolean(),
});
export type PeriodPayroll = z.infer<typeof periodPayroll>;

const type = z.enum(ADJUSTMENT_KINDS);
const amount = decimal
  .refine((value) => Number(value) > 0, problem('amount_is_zero'))
  .meta({ examples: ['20'] });

const adjustmentTypeInput = z.object({ type, label: requiredText(60), amount: amount.nullable() });
const adjustmentType = z.object({
  id: id('adjustmentType'),
  type,
  label: z.string(),
  amount: money.nullable(),
});
export type AdjustmentType = z.infer<typeof adjustmentType>;

const ofPeriod = z.object({ periodId: id('payPeriod') });
const ofType = z.object({ typeId: id('adjustmentType') });

export const payrollRoutes = {
  'GET /pay-periods': {
    summary: 'The pay periods, latest first, with the next one and the work left unpaid',
    access: 'manage',
    response: z.object({
      periods: z.array(payPeriod),
      proposed: dates,
      unpaid: z.array(unpaidWork),
    }),
  },
  'POST /pay-periods': {
    summary: 'Open a pay period',
    access: 'manage',
    body: periodDates,
    response: z.object({ id: id('payPeriod') }),
  },
  'PUT /pay-periods/:periodId': {
    summary: 'Change the dates of a period that was never finalized',
    access: 'manage',
    params: ofPeriod,
    body: periodDates,
    response: done,
  },
  'DELETE /pay-periods/:periodId': {
    summary: 'Delete a period that was never finalized',
    access: 'manage',
    params: ofPeriod,
    response: done,
  },
  'GET /pay-periods/:periodId': {
    summary: "A period's payroll: as it stands now if open, and as stored if not",
    access: 'manage',
    params: ofPeriod,
    response: periodPayroll,
  },
  'GET /pay-periods/:periodId/members/:memberId': {
    summary: "Every shift, rate and adjustment behind a worker's line",
    access: 'manage',
    params: ofPeriod.extend({ memberId: id('member') }),
    response: statementWithRevisions,
  },
  'POST /pay-periods/:periodId/payslips': {
    summary: 'Generate draft payslips for the lines that have none',
    access: 'manage',
    params: ofPeriod,
    response: z.object({ count: z.number() }),
  },
  'POST /pay-periods/:periodId/finalize': {
    summary: 'Issue the payslips to the workers, and lock the period',
    access: 'manage',
    params: ofPeriod,
    body: z.object({
      leaveUnapproved: z.boolean().default(false),
      /** The total that the manager agreed to. */
      expectedTotal: money.max(40).optional(),
    }),
    response: done,
  },
  'POST /pay-periods/:periodId/reopen': {
    summary: 'Unlock a period for corrections',
    access: 'manage',
    params: ofPeriod,
    body: z.object({ reason: requiredText(500) }),
    response: done,
  },
  'POST /pay-periods/:periodId/current-terms': {
    summary: "Have a reopened period use today's overtime and premium settings",
    access: 'manage',
    params: ofPeriod,
    response: done,
  },
  'POST /pay-periods/:periodId/paid': {
    summary: 'Record that a finalized period was paid, today unless told',
    access: 'manage',
    params: ofPeriod,
    body: z.object({ paidOn: date.optional() }),
    response: done,
  },
  'GET /payslips/:payslipId': {
    summary: 'A payslip: any for a manager, and otherwise one issued to the caller',
    access: 'ownRecords',
    params: z.object({ payslipId: id('payslip') }),
    response: statementWithRevisions,
  },

  'POST /pay-periods/:periodId/adjustments': {
    summary: 'Give each of these people a bonus or a voucher',
    access: 'manage',
    params: ofPeriod,
    body: z.object({
      memberIds: z.array(id('member')).min(1).max(5000),
      type,
      label: freeText(60).default(''),
      amount,
      /** Made up by the caller, so that sending the request again gives nothing twice. */
      batchId: z.uuid().optional(),
    }),
    response: done,
  },
  'DELETE /adjustments/:adjustmentId': {
    summary: 'Take back a bonus or a voucher, from one person or from all who got it with them',
    access: 'manage',
    params: z.object({ adjustmentId: id('adjustment') }),
    query: z.object({ wholeBatch: z.stringbool().optional() }),
    response: done,
  },
  'GET /pay-periods/:periodId/adjustments': {
    summary: "A period's bonuses and vouchers, with those that were given together as one",
    access: 'manage',
    params: ofPeriod,
    response: z.object({
      batches: z.array(
        z.object({
          /** Of one of its adjustments, and `name` is that person's. */
          id: id('adjustment'),
          name: z.string(),
          people: z.number(),
          type,
          label: z.string(),
          amount: money,
        }),
      ),
    }),
  },
  'GET /events/:eventId/paid-crew': {
    summary: 'Who worked an event or is still booked for it, for a bonus to its crew',
    access: 'manage',
    params: z.object({ eventId: id('event') }),
    response: z.object({ eventName: z.string(), endDate: z.string(), crew: z.array(personRef) }),
  },

  'GET /adjustment-types': {
    summary: 'The usual bonuses and vouchers',
    access: 'manage',
    response: z.object({ types: z.array(adjustmentType) }),
  },
  'POST /adjustment-types': {
    summary: 'Create a type of bonus or voucher',
    access: 'manage',
    body: adjustmentTypeInput,
    response: z.object({ id: id('adjustmentType') }),
  },
  'PUT /adjustment-types/:typeId': {
    summary: 'Change a type, which leaves what was already given as it is',
    access: 'manage',
    params: ofType,
    body: adjustmentTypeInput,
    response: done,
  },
  'DELETE /adjustment-types/:typeId': {
    summary: 'Delete a type, which leaves what was already given as it is',
    access: 'manage',
    params: ofType,
    response: done,
  },
} satisfies RouteGroup;
