import { found } from '@salver/core/api/refusal';
import type { ReportTotals, StatementLine } from '@salver/core/api/routes/reports';
import { groupBy, sumOf } from '@salver/core/collections';
import { calculateCharge, sumCharges } from '@salver/core/rules/charges';
import { payTotals } from '@salver/core/rules/pay';
import type { AgencyScope } from '../../platform/scope';
import { listChargeRates } from './chargeRates';
import { matchShifts, type ShiftFilter } from './shiftFilter';
import { loadWorkTotals, type WorkTotal } from './workTotals';

/** A shift that has approved work, with its cost and its charge to the client. */
export interface ChargedShift extends WorkTotal<'shiftId'>, StatementLine {
  jobTitleId: string;
  clientId: string | null;
  clientName: string | null;
}

/** Returns the shifts in date order. */
export async function loadChargedShifts(
  scope: AgencyScope,
  filter: ShiftFilter,
): Promise<ChargedShift[]> {
  const totals = await loadWorkTotals(scope, filter, ['shiftId']);
  const totalsByShift = new Map(totals.map((total) => [total.shiftId, total]));
  const rates = await listChargeRates(scope, filter.clientId);
  const ratesByKey = groupBy(rates, (rate) => `${rate.clientId} ${rate.jobTitleId}`);
  const shifts = await scope.db
    .selectFrom('shifts')
    .innerJoin('events', 'events.id', 'shifts.eventId')
    .innerJoin('jobTitles', 'jobTitles.id', 'shifts.jobTitleId')
    .leftJoin('clients', 'clients.id', 'events.clientId')
    .select([
      'shifts.id as shiftId',
      'shifts.date',
      'shifts.eventId',
      'shifts.jobTitleId',
      'events.name as eventName',
      'events.clientId',
      'clients.name as clientName',
      'jobTitles.name as jobTitle',
    ])
    .where(matchShifts(filter))
    .orderBy('shifts.date')
    .orderBy('shifts.startsAt')
    .orderBy('shifts.eventId')
    .orderBy('jobTitles.name')
    .execute();

  return shifts
    .filter(({ shiftId }) => totalsByShift.has(shiftId))
    .map((shift) => {
      const work = Object.assign(shift, found(totalsByShift.get(shift.shiftId)));
      const shiftRates = ratesByKey.get(`${shift.clientId} ${shift.jobTitleId}`) ?? [];
      return Object.assign(work, {
        charge: calculateCharge(shiftRates, work, scope.agency.currency),
      });
    });
}

export const sumChargedShifts = (shifts: ChargedShift[], currency: string): ReportTotals => ({
  ...payTotals(shifts, [], currency),
  ...sumCharges(shifts, currency),
  attendanceCount: sumOf(shifts, (shift) => shift.attendanceCount),
});
