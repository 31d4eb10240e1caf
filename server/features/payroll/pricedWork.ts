import { groupBy } from '@salver/core/collections';
import { priceWork, type Pay, type Work } from '@salver/core/rules/pay';
import { uncovered } from '@salver/core/rules/payPeriods';
import { isWithin, type DateRange } from '@salver/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { loadRateBook } from '../jobTitles/rateBook';
import { asInstant, isInForce, storedLines, type PayLine } from './payLines';
import { periodsIn, type Period } from './periods';

export interface WorkFilter {
  memberId?: string;
  eventId?: string;
  clientId?: string;
}

type Status = 'approved' | 'closed';

/** A row that is not `isSelected` is loaded only because it affects a selected row's overtime. */
type WorkRow = Work & Omit<PayLine, keyof Pay> & { isSelected: boolean };

/** The time zone of the venue, as a subquery on the `shifts` table. */
export const shiftTimeZone = sql<string>`(select time_zone from venues
  where id = (select venue_id from events where id = shifts.event_id))`;

/** Returns a condition on the `shifts` table. */
export function matchEvents({ eventId, clientId }: WorkFilter): RawBuilder<boolean> {
  const conditions = [sql`true`];
  if (eventId) conditions.push(sql`shifts.event_id = ${eventId}`);
  if (clientId) {
    conditions.push(sql`shifts.event_id in (select id from events where client_id = ${clientId})`);
  }
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** Returns a condition for the shifts whose rows are needed to price the selected rows. */
function matchRelevantShifts(
  ranges: DateRange[],
  status: Status,
  filter: WorkFilter,
): RawBuilder<boolean> {
  const rangeConditions = ranges.map(({ from, to }) => sql`shifts.date between ${from} and ${to}`);
  const isInRange = sql<boolean>`(${sql.join(rangeConditions, sql` or `)})`;
  if (filter.memberId) {
    return sql`${isInRange}
      and shifts.id in (select shift_id from attendances where member_id = ${filter.memberId})`;
  }
  if (status === 'approved' && !filter.eventId && !filter.clientId) return isInRange;

  // Overtime depends on a worker's whole day, so the filter selects dates and not single shifts.
  const hasStatus =
    status === 'closed'
      ? sql`shifts.id in (select shift_id from attendances where status = 'closed')`
      : sql`true`;
  return sql`shifts.date = any(array(
    select distinct date from shifts where ${isInRange} and ${matchEvents(filter)} and ${hasStatus}))`;
}

async function loadRows(
  { db }: AgencyScope,
  ranges: DateRange[],
  status: Status,
  filter: WorkFilter,
): Promise<WorkRow[]> {
  if (ranges.length === 0) return [];
  // One delimited string per shift is several times faster than result rows or JSON.
  const attendances = sql<string | null>`(
    select string_agg(concat(member_id, ',', ${asInstant('inAt')}, ',', ${asInstant('outAt')}, ',',
      attendances.unpaid_break_min, ',', status = ${sql.lit(status)}), ';')
    from attendances
    where shift_id = shifts.id and status in ('approved', ${sql.lit(status)})
      and out_at is not null and coalesce(claim, 'accepted') = 'accepted'
      ${filter.memberId ? sql`and member_id = ${filter.memberId}` : sql``})`;
  const shifts = await db
    .selectFrom('shifts')
    .select(['id', 'eventId', 'jobTitleId', 'date', 'hourlyRate', 'unpaidBreakMin'])
    .select([
      matchEvents(filter).as('matchesFilter'),
      shiftTimeZone.as('timeZone'),
      attendances.as('attendances'),
    ])
    .where(matchRelevantShifts(ranges, status, filter))
    .execute();

  const rows: WorkRow[] = [];
  for (const shift of shifts) {
    for (const attendance of shift.attendances?.split(';') ?? []) {
      const [memberId = '', start, end, breakMin, hasStatus] = attendance.split(',');
      rows.push({
        memberId,
        shiftId: shift.id,
        eventId: shift.eventId,
        jobTitleId: shift.jobTitleId,
        date: shift.date,
        timeZone: shift.timeZone,
        start: Number(start),
        end: Number(end),
        breakMin: breakMin ? Number(breakMin) : shift.unpaidBreakMin,
        shiftRate: shift.hourlyRate,
        isSelected: hasStatus === 't' && shift.matchesFilter,
      });
    }
  }
  return rows;
}

/** Lists the fields because object spread is several times slower, and this runs for every row. */
const buildPayLine = (work: WorkRow, pay: Pay): PayLine => ({
  memberId: work.memberId,
  shiftId: work.shiftId,
  eventId: work.eventId,
  jobTitleId: work.jobTitleId,
  date: work.date,
  timeZone: work.timeZone,
  start: work.start,
  end: work.end,
  breakMin: work.breakMin,
  hours: pay.hours,
  overtimeHours: pay.overtimeHours,
  hourlyRate: pay.hourlyRate,
  rateSource: pay.rateSource,
  parts: pay.parts,
  gross: pay.gross,
});

async function priceRows(
  scope: AgencyScope,
  rows: WorkRow[],
  periods: Period[],
): Promise<PayLine[]> {
  const reopenedPeriods = periods.filter((period) => period.reopened);
  const rowsByTerms = groupBy(
    rows,
    ({ date }) => reopenedPeriods.find((period) => isWithin(date, period))?.terms,
  );
  const lines: PayLine[] = [];
  for (const [terms, group] of rowsByTerms) {
    for (const { work, pay } of priceWork(await loadRateBook(scope, terms ?? undefined), group)) {
      if (work.isSelected) lines.push(buildPayLine(work, pay));
    }
  }
  return lines;
}

/**
 * Returns the pay lines of the approved rows in `range`, unordered: the stored lines for finalized
 * periods, and newly calculated ones for other dates.
 */
export async function loadApprovedPay(
  scope: AgencyScope,
  range: DateRange,
  filter: WorkFilter = {},
): Promise<PayLine[]> {
  const periods = await periodsIn(scope, range);
  const lockedPeriods = periods.filter(({ status }) => status !== 'open');
  const rows = await loadRows(scope, uncovered(lockedPeriods, range), 'approved', filter);
  const openLines = await priceRows(scope, rows, periods);
  if (lockedPeriods.length === 0) return openLines;
  const periodIds = lockedPeriods.map(({ id }) => id);
  let query = storedLines(scope)
    .where(isAnyOf('payslips.periodId', periodIds))
    .where(isInForce)
    .where((eb) => eb.between('shifts.date', range.from, range.to))
    .where(matchEvents(filter));
  if (filter.memberId) query = query.where('payslips.memberId', '=', filter.memberId);
  return openLines.concat(await query.execute());
}

/** Returns the pay lines that the closed, unapproved rows in `range` would have if approved. */
export async function loadUnapprovedPay(
  scope: AgencyScope,
  range: DateRange,
  filter: WorkFilter = {},
): Promise<PayLine[]> {
  const rows = await loadRows(scope, [range], 'closed', filter);
  return priceRows(scope, rows, await periodsIn(scope, range));
}
