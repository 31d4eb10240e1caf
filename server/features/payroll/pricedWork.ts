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

type AttendanceTuple = [
  memberId: string,
  start: number,
  end: number,
  breakMin: number | null,
  hasStatus: boolean,
];

/** Returns a condition on the `shifts` table. */
export function matchEvents({ eventId, clientId }: WorkFilter): RawBuilder<boolean> {
  const conditions = [sql`true`];
  if (eventId) conditions.push(sql`shifts.event_id = ${eventId}`);
  if (clientId) {
    conditions.push(sql`shifts.event_id in (select id from events where client_id = ${clientId})`);
  }
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** Overtime depends on a worker's whole day, so `filter` selects days and not single rows. */
const matchWorkerDays = (status: Status, filter: WorkFilter): RawBuilder<boolean> => sql`
  (attendances.member_id, shifts.date) in (
    select attendances.member_id, shifts.date
    from attendances join shifts on shifts.id = attendances.shift_id
    where attendances.status = ${sql.lit(status)} and ${matchEvents(filter)})`;

async function loadRows(
  { db }: AgencyScope,
  ranges: DateRange[],
  status: Status,
  filter: WorkFilter,
): Promise<WorkRow[]> {
  if (ranges.length === 0) return [];
  let query = db
    .selectFrom('attendances')
    .innerJoin('shifts', 'shifts.id', 'attendances.shiftId')
    .select([
      'shifts.id',
      'shifts.eventId',
      'shifts.jobTitleId',
      'shifts.date',
      'shifts.hourlyRate',
      'shifts.unpaidBreakMin',
      matchEvents(filter).as('matchesFilter'),
      sql<string>`(select time_zone from events join venues on venues.id = events.venue_id
        where events.id = shifts.event_id)`.as('timeZone'),
      // One result row per shift is several times faster to read than one per attendance.
      sql<AttendanceTuple[]>`json_agg(json_build_array(
        attendances.member_id, ${asInstant('inAt')}, ${asInstant('outAt')},
        attendances.unpaid_break_min, attendances.status = ${sql.lit(status)}))`.as('attendances'),
    ])
    .where((eb) => eb.or(ranges.map(({ from, to }) => eb.between('shifts.date', from, to))))
    .where('attendances.status', 'in', ['approved', status])
    .where('outAt', 'is not', null)
    .where(sql<boolean>`coalesce(claim, 'accepted') not in ('pending', 'rejected')`)
    .groupBy(['shifts.id', 'shifts.agencyId']);
  if (filter.memberId) {
    query = query.where('attendances.memberId', '=', filter.memberId);
  } else if (filter.eventId || filter.clientId || status === 'closed') {
    query = query.where(matchWorkerDays(status, filter));
  }

  return (await query.execute()).flatMap((shift) =>
    shift.attendances.map(([memberId, start, end, breakMin, hasStatus]) => ({
      memberId,
      shiftId: shift.id,
      eventId: shift.eventId,
      jobTitleId: shift.jobTitleId,
      date: shift.date,
      timeZone: shift.timeZone,
      start,
      end,
      breakMin: breakMin ?? shift.unpaidBreakMin,
      shiftRate: shift.hourlyRate,
      isSelected: hasStatus && shift.matchesFilter,
    })),
  );
}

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
      if (work.isSelected) lines.push(Object.assign(work, pay));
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
