import { z } from 'zod';
import { id, money } from '../fields';
import type { RouteGroup } from '../route';
import { workFilter } from './reports';
import { shiftSummary } from './shared';

const kpis = z.object({
  /** Coverage is `accepted` ÷ `headcount`. Both exclude draft and cancelled shifts. */
  accepted: z.number(),
  headcount: z.number(),
  /** Approved work, bonuses and vouchers, as on the payslips. */
  cost: money,
  /** Finished work that awaits approval. */
  unapprovedCost: money,
  /** Booked work that has not finished, at its scheduled times. */
  scheduledCost: money,
  onTime: z.number(),
  late: z.number(),
  absent: z.number(),
});
export type Kpis = z.infer<typeof kpis>;

const dailyKpis = kpis.extend({ date: z.string() });
export type DailyKpis = z.infer<typeof dailyKpis>;

const dashboard = z.object({
  totals: kpis,
  /** One entry for each date of the range. */
  days: z.array(dailyKpis),
  /** Approved work by job title, highest cost first. */
  jobTitles: z.array(
    z.object({ id: id('jobTitle'), name: z.string(), hours: z.number(), cost: money }),
  ),
  /** Follows the event filter, and not the date range. `present` includes `late`. */
  today: z.object({
    present: z.number(),
    late: z.number(),
    absent: z.number(),
    notArrived: z.number(),
    expected: z.number(),
  }),
});
export type Dashboard = z.infer<typeof dashboard>;

const attention = z.object({
  notArrivedCount: z.number(),
  /** Timesheet rows that have a flag, and rows that only await approval. */
  reviewCount: z.number(),
  cleanCount: z.number(),
  unfilled: z.object({
    from: z.string(),
    to: z.string(),
    shiftCount: z.number(),
    slotCount: z.number(),
    earliestShifts: z.array(shiftSummary),
  }),
});
export type Attention = z.infer<typeof attention>;

export const dashboardRoutes = {
  'GET /dashboard': {
    summary: "Coverage, cost and attendance for a date range, and today's attendance",
    access: 'organise',
    query: workFilter,
    response: dashboard,
  },
  'GET /dashboard/attention': {
    summary: 'Missing people, timesheet rows to review and the unfilled shifts of the next 7 days',
    access: 'organise',
    response: attention,
  },
} satisfies RouteGroup;
