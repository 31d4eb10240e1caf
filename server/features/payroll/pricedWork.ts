import { groupBy } from '@salver/core/collections';
import { priceWork, type Pay, type Work } from '@salver/core/rules/pay';
import { uncovered } from '@salver/core/rules/payPeriods';
import { isWithin, type DateRange } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { loadRateBook } from '../jobTitles/rateBook';
import { asInstant, isInForce, storedLines, type PayLine } from './payLines';
import { periodsIn, type Period } from './periods';

export interface WorkFilter {
  memberId?: string;
  eventId?: string;
}

type Status = 'approved' | 'closed';
type Row = Work & Omit<PayLine, keyof Pay> & { status: Status };
type Punches = [memberId: string, start: number, end: number, breakMin: number | null, Status];

/** Overtime depends on all of a worker's day, so a filter picks days and not single rows. */
const sharesDayWith = (status: Status, eventId?: string) => sql<boolean>`
  (attendances.member_id, shifts.date) in (
    select wanted.member_id, its_shift.date
    from attendances wanted join shifts its_shift on its_shift.id = wanted.shift_id
    where wanted.status = ${sql.lit(status)}
      ${eventId ? sql`and its_shift.event_id = ${eventId}` : sql``})`;

async function loadRows(
  { db }: AgencyScope,
  ranges: DateRange[],
  wanted: Status,
  { memberId, eventId }: WorkFilter,
): Promise<Row[]> {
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
      sql<string>`(select time_zone from events join venues on venues.id = events.venue_id
        where events.id = shifts.event_id)`.as('timeZone'),
      // A record for each shift is several times quicker to read than one for each attendance.
      sql<Punches[]>`json_agg(json_build_array(attendances.member_id, ${asInstant('inAt')},
        ${asInstant('outAt')}, attendances.unpaid_break_min, attendances.status))`.as('crew'),
    ])
    .where((eb) => eb.or(ranges.map(({ from, to }) => eb.between('shifts.date', from, to))))
    .where('attendances.status', 'in', ['approved', wanted])
    .where('outAt', 'is not', null)
    .where(sql<boolean>`coalesce(claim, 'accepted') not in ('pending', 'rejected')`)
    .groupBy(['shifts.id', 'shifts.agencyId']);
  if (memberId) query = query.where('attendances.memberId', '=', memberId);
  else if (eventId || wanted === 'closed') query = query.where(sharesDayWith(wanted, eventId));

  return (await query.execute()).flatMap((shift) =>
    shift.crew.map(([worker, start, end, breakMin, status]) => ({
      memberId: worker,
      shiftId: shift.id,
      eventId: shift.eventId,
      jobTitleId: shift.jobTitleId,
      date: shift.date,
      timeZone: shift.timeZone,
      start,
      end,
      breakMin: breakMin ?? shift.unpaidBreakMin,
      shiftRate: shift.hourlyRate,
      status,
    })),
  );
}

async function priceRows(
  scope: AgencyScope,
  ranges: DateRange[],
  periods: Period[],
  wanted: Status,
  filter: WorkFilter,
): Promise<PayLine[]> {
  const rows = await loadRows(scope, ranges, wanted, filter);
  const reopened = periods.filter((period) => period.reopened);
  const byTerms = groupBy(rows, ({ date }) => reopened.find((it) => isWithin(date, it))?.terms);
  const lines: PayLine[] = [];
  for (const [terms, group] of byTerms) {
    for (const { work, pay } of priceWork(await loadRateBook(scope, terms ?? undefined), group)) {
      const isWanted = work.status === wanted && work.eventId === (filter.eventId ?? work.eventId);
      if (isWanted) lines.push(Object.assign(work, pay));
    }
  }
  return lines;
}

/**
 * The pay for the approved rows of these dates, in no order: as stored where a period is
 * finalized, and worked out afresh elsewhere. Payslips, reports and the dashboard all sum these.
 */
export async function pricedWork(
  scope: AgencyScope,
  range: DateRange,
  filter: WorkFilter = {},
): Promise<PayLine[]> {
  const periods = await periodsIn(scope, range);
  const locked = periods.filter(({ status }) => status !== 'open');
  const fresh = await priceRows(scope, uncovered(locked, range), periods, 'approved', filter);
  if (locked.length === 0) return fresh;
  const periodIds = locked.map(({ id }) => id);
  let stored = storedLines(scope)
    .where(isAnyOf('payslips.periodId', periodIds))
    .where(isInForce)
    .where((eb) => eb.between('shifts.date', range.from, range.to));
  if (filter.memberId) stored = stored.where('payslips.memberId', '=', filter.memberId);
  if (filter.eventId) stored = stored.where('shifts.eventId', '=', filter.eventId);
  return fresh.concat(await stored.execute());
}

/** What the finished rows that await approval would be paid as they stand. */
export const unapprovedWork = async (
  scope: AgencyScope,
  range: DateRange,
  filter: WorkFilter = {},
): Promise<PayLine[]> => priceRows(scope, [range], await periodsIn(scope, range), 'closed', filter);
