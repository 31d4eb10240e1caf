import { found } from '@salver/core/api/refusal';
import type { DailyKpis, Dashboard } from '@salver/core/api/routes/dashboard';
import { groupBy } from '@salver/core/collections';
import { sumKpis } from '@salver/core/rules/kpis';
import { sumMoney, type Decimal } from '@salver/core/rules/money';
import { payTotals } from '@salver/core/rules/pay';
import { datesIn, localDate, type LocalDate } from '@salver/core/rules/time';
import type { AgencyScope } from '../../platform/scope';
import { presenceCounts } from '../attendance/presenceCounts';
import { adjustmentsIn } from '../payroll/adjustments';
import { loadUnapprovedPay } from '../payroll/pricedWork';
import { validateFilter, type ShiftFilter } from '../reports/shiftFilter';
import { loadWorkTotals, type WorkTotal } from '../reports/workTotals';
import { loadCoverageByDate } from './coverage';
import { loadScheduledPay } from './scheduledPay';

/** Returns a function from a date to the sum of the `items` of that date. */
function sumByDate(
  items: { date: LocalDate; gross: Decimal }[],
  currency: string,
): (date: LocalDate) => Decimal {
  const itemsByDate = groupBy(items, ({ date }) => date);
  return (date) => sumMoney(itemsByDate.get(date)?.map(({ gross }) => gross) ?? [], currency);
}

async function loadDailyKpis(
  scope: AgencyScope,
  filter: ShiftFilter,
  approvedWork: WorkTotal<'date'>[],
): Promise<DailyKpis[]> {
  const { currency } = scope.agency;
  const coverage = await loadCoverageByDate(scope, filter);
  const presence = await presenceCounts(scope, { range: filter, eventId: filter.eventId });
  // Adjustments belong to no event.
  const adjustments = filter.eventId ? [] : await adjustmentsIn(scope, filter);
  const adjustmentCosts = adjustments.map(({ date, amount }) => ({ date, gross: amount }));
  const getCost = sumByDate([...approvedWork, ...adjustmentCosts], currency);
  const getUnapprovedCost = sumByDate(await loadUnapprovedPay(scope, filter, filter), currency);
  const getScheduledCost = sumByDate(await loadScheduledPay(scope, filter), currency);

  return datesIn(filter).map((date) => ({
    date,
    accepted: coverage.get(date)?.accepted ?? 0,
    headcount: coverage.get(date)?.headcount ?? 0,
    cost: getCost(date),
    unapprovedCost: getUnapprovedCost(date),
    scheduledCost: getScheduledCost(date),
    onTime: presence.by.get(date)?.present ?? 0,
    late: presence.by.get(date)?.late ?? 0,
    absent: presence.by.get(date)?.absent ?? 0,
  }));
}

async function sumByJobTitle(
  { db, agency }: AgencyScope,
  approvedWork: WorkTotal<'jobTitleId'>[],
): Promise<Dashboard['jobTitles']> {
  const titles = await db.selectFrom('jobTitles').select(['id', 'name']).execute();
  const names = new Map(titles.map(({ id, name }) => [id, name]));
  return [...groupBy(approvedWork, ({ jobTitleId }) => jobTitleId)]
    .map(([id, work]) => {
      const { hours, gross } = payTotals(work, [], agency.currency);
      return { id, name: found(names.get(id)), hours, cost: gross };
    })
    .sort((a, b) => Number(b.cost) - Number(a.cost));
}

async function loadToday(scope: AgencyScope, eventId?: string): Promise<Dashboard['today']> {
  const today = localDate(scope.now, scope.agency.timeZone);
  const { total } = await presenceCounts(scope, { range: { from: today, to: today }, eventId });
  return { ...total, present: total.present + total.late, notArrived: total.not_arrived };
}

export async function loadDashboard(scope: AgencyScope, filter: ShiftFilter): Promise<Dashboard> {
  await validateFilter(scope, filter);
  const approvedWork = await loadWorkTotals(scope, filter, ['date', 'jobTitleId']);
  const days = await loadDailyKpis(scope, filter, approvedWork);
  return {
    days,
    totals: sumKpis(days, scope.agency.currency),
    jobTitles: await sumByJobTitle(scope, approvedWork),
    today: await loadToday(scope, filter.eventId),
  };
}
