import { z } from 'zod';
import { ADJUSTMENT_KINDS, PART_KINDS } from '../../rules/pay';
import { PERIOD_STATUSES } from '../../rules/payPeriods';
import { RATE_SOURCES } from '../../rules/rates';
import { id, money } from '../fields';
import { personRef } from './shared';

export const dates = z.object({ from: z.string(), to: z.string() });

export const payPeriod = dates.extend({
  id: id('payPeriod'),
  status: z.enum(PERIOD_STATUSES),
  /** Open again, after payslips were issued. */
  reopened: z.boolean(),
  /** The day of its latest payment, which a reopened period remembers. */
  paidOn: z.string().nullable(),
});
export type PayPeriod = z.infer<typeof payPeriod>;

export const payTotals = z.object({
  hours: z.number(),
  overtimeHours: z.number(),
  gross: money,
  bonuses: money,
  vouchers: money,
  total: money,
});

export const adjustment = z.object({
  id: id('adjustment'),
  type: z.enum(ADJUSTMENT_KINDS),
  /** May be empty. */
  label: z.string(),
  amount: money,
});
export type Adjustment = z.infer<typeof adjustment>;

/** One worker's pay for a period. */
export const payrollLine = payTotals.extend({
  member: personRef.extend({ payrollNumber: z.string(), active: z.boolean() }),
  /** Null until a payslip with these very figures has been generated. */
  payslipId: id('payslip').nullable(),
  /** From 1. A correction after the period was finalized makes the next. */
  revision: z.number(),
  /** Null for a draft, which the worker does not see. */
  issuedAt: z.string().nullable(),
  /** A later revision has taken its place. */
  replaced: z.boolean(),
  /** What was paid on earlier revisions. */
  alreadyPaid: money,
  /** The total less `alreadyPaid`: this payslip's own payment. Below zero, it is to be recovered. */
  payable: money,
  paidOn: z.string().nullable(),
});
export type PayrollLine = z.infer<typeof payrollLine>;

const paidShift = z.object({
  shiftId: id('shift'),
  eventName: z.string(),
  jobTitle: z.string(),
  date: z.string(),
  timeZone: z.string(),
  inAt: z.string(),
  outAt: z.string(),
  breakMin: z.number(),
  hours: z.number(),
  overtimeHours: z.number(),
  hourlyRate: money,
  rateSource: z.enum(RATE_SOURCES),
  parts: z.array(
    z.object({ kind: z.enum(PART_KINDS), hours: z.number(), rate: money, amount: money }),
  ),
  gross: money,
});
export type PaidShift = z.infer<typeof paidShift>;

/** A payroll line with every shift, rate and adjustment behind it: all that a payslip shows. */
export const payStatement = payrollLine.extend({
  period: payPeriod,
  shifts: z.array(paidShift),
  adjustments: z.array(adjustment),
});
export type PayStatement = z.infer<typeof payStatement>;

/** With the worker's other issued payslips for the period, latest first. */
export const statementWithRevisions = payStatement.extend({ revisions: z.array(payrollLine) });
export type StatementWithRevisions = z.infer<typeof statementWithRevisions>;
