import { found } from '@salver/core/api/refusal';
import type { Dashboard, Kpis } from '@salver/core/api/routes/dashboard';
import { groupBy } from '@salver/core/collections';
import { sumKpis } from '@salver/core/rules/kpis';
import { sumMoney, type Decimal } from '@salver/core/rules/money';
import { payTotals } from '@salver/core/rules/pay';
import { addDays, datesIn, localDate, type LocalDate } from '@salver/core/rules/time';
import type { Afterwards } from '../../platform/feature';
import type { AgencyScope } from '../../platform/scope';
import { countPresence } from '../attendance/presenceCounts';
import { adjustmentsIn } from '../payroll/adjustments';
import { loadUnapprovedPay } from '../payroll/pricedWork';
import { validateFilter, type ShiftFilter } from '../reports/shiftFilter';
import { loadWorkTotals, type WorkTotal } from '../reports/workTotals';
import { loadCoverageByDate } from './coverage';
import { loadScheduledPay } from './scheduledPay';

type ByDate<Value> = (date: LocalDate) => Value;

function sumByDate(
  items: { date: LocalDate; gross: Decimal }[],
  currency: string,
): ByDate<Decimal> {
  const itemsByDate = groupBy(items, ({ date }) => date);
  return (date) => sumMoney(itemsByDate.get(date)?.map(({ gross }) => gross) ?? [], currency);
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

async function loadWorkedCosts(
  scope: AgencyScope,
  filter: ShiftFilter,
): Promise<{
  getKpis: ByDate<Pick<Kpis, 'cost' | 'unapprovedCost'>>;
  jobTitles: Dashboard['jobTitles'];
}> {
  const { currency } = scope.agency;
  const approvedWork = await loadWorkTotals(scope, filter, ['date', 'jobTitleId']);
  // Adjustments belong to no event.
  const adjustments = filter.eventId ? [] : await adjustmentsIn(scope, filter);
  const adjustmentCosts = adjustments.map(({ date, amount }) => ({ date, gross: amount }));
  const getCost = sumByDate([...approvedWork, ...adjustmentCosts], currency);
  const getUnapprovedCost = sumByDate(await loadUnapprovedPay(scope, filter, filter), currency);
  return {
    getKpis: (date) => ({ cost: getCost(date), unapprovedCost: getUnapprovedCost(date) }),
    jobTitles: await sumByJobTitle(scope, approvedWork),
  };
}

async function loadSchedule(
  scope: AgencyScope,
  filter: ShiftFilter,
): Promise<{ getKpis: ByDate<Pick<Kpis, 'accepted' | 'headcount' | 'scheduledCost'>> }> {
  const coverage = await loadCoverageByDate(scope, filter);
  const getScheduledCost = sumByDate(await loadScheduledPay(scope, filter), scope.agency.currency);
  return {
    getKpis: (date) => ({
      accepted: coverage.get(date)?.accepted ?? 0,
      headcount: coverage.get(date)?.headcount ?? 0,
      scheduledCost: getScheduledCost(date),
    }),
  };
}

async function loadAttendance(
  scope: AgencyScope,
  { from, to, eventId }: ShiftFilter,
): Promise<{
  getKpis: ByDate<Pick<Kpis, 'onTime' | 'late' | 'absent'>>;
  today: Dashboard['today'];
}> {
  const today = localDate(scope.now, scope.agency.timeZone);
  // Nobody is present or absent yet on a later date, even at a venue in another time zone.
  const tomorrow = addDays(today, 1);
  const range = { from, to: to < tomorrow ? to : tomorrow };
  const { byDate } = await countPresence(scope, { range, eventId });
  const { total } = await countPresence(scope, { range: { from: today, to: today }, eventId });
  return {
    getKpis: (date) => ({
      onTime: byDate.get(date)?.present ?? 0,
      late: byDate.get(date)?.late ?? 0,
      absent: byDate.get(date)?.absent ?? 0,
    }),
    today: { ...total, present: total.present + total.late, notArrived: total.not_arrived },
  };
}

/** The three parts are independent, so they load concurrently in separate transactions. */
export async function loadDashboard(
  requestScope: AgencyScope,
  filter: ShiftFilter,
): Promise<Afterwards<Dashboard>> {
  await validateFilter(requestScope, filter);
  const { agency } = requestScope;
  return async ({ inAgency }) => {
    const [costs, schedule, attendance] = await Promise.all([
      inAgency(agency.id, (scope) => loadWorkedCosts(scope, filter)),
      inAgency(agency.id, (scope) => loadSchedule(scope, filter)),
      inAgency(agency.id, (scope) => loadAttendance(scope, filter)),
    ]);
    const days = datesIn(filter).map((date) => ({
      date,
      ...costs.getKpis(date),
      ...schedule.getKpis(date),
      ...attendance.getKpis(date),
    }));
    return {
      days,
      totals: sumKpis(days, agency.currency),
      jobTitles: costs.jobTitles,
      today: attendance.today,
    };
  };
}
