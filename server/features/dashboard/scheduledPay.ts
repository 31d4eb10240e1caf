import type { Decimal } from '@salver/core/rules/money';
import { priceWork } from '@salver/core/rules/pay';
import { AUTO_CLOSE_AFTER } from '@salver/core/rules/checkIn';
import { toIso, type LocalDate } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { AgencyScope } from '../../platform/scope';
import { loadRateBook } from '../jobTitles/rateBook';
import { asInstant } from '../payroll/payLines';
import { shiftTimeZone } from '../payroll/pricedWork';
import { matchShifts, type ShiftFilter } from '../reports/shiftFilter';
import { selectActiveShifts } from './coverage';

/** Prices the bookings that are still to be worked, or are in progress, at their scheduled times. */
export async function loadScheduledPay(
  scope: AgencyScope,
  filter: ShiftFilter,
): Promise<{ date: LocalDate; gross: Decimal }[]> {
  const shifts = await selectActiveShifts(scope)
    .select([
      'shifts.date',
      'shifts.jobTitleId',
      'shifts.hourlyRate as shiftRate',
      'shifts.unpaidBreakMin as breakMin',
      shiftTimeZone.as('timeZone'),
      asInstant('shifts.startsAt').as('start'),
      asInstant('shifts.endsAt').as('end'),
      sql<string[]>`(
        select coalesce(json_agg(assignments.member_id), '[]')
        from assignments left join attendances on attendances.assignment_id = assignments.id
        where assignments.shift_id = shifts.id and assignments.state = 'accepted'
          and coalesce(attendances.status = 'open', shifts.ends_at >= ${toIso(scope.now)})
      )`.as('memberIds'),
    ])
    .where(matchShifts(filter))
    .where('shifts.endsAt', '>=', toIso(scope.now - AUTO_CLOSE_AFTER))
    .execute();
  if (shifts.length === 0) return [];

  const bookings = shifts.flatMap(
    ({ memberIds, date, jobTitleId, shiftRate, breakMin, timeZone, start, end }) =>
      memberIds.map((memberId) => ({
        memberId,
        date,
        jobTitleId,
        shiftRate,
        breakMin,
        timeZone,
        start,
        end,
      })),
  );
  const pricedBookings = priceWork(await loadRateBook(scope), bookings);
  return pricedBookings.map(({ work, pay }) => ({ date: work.date, gross: pay.gross }));
}
