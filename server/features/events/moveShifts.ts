import { Refusal } from '@salver/core/api/refusal';
import { hoursOf } from '@salver/core/rules/shiftPlan';
import { addDays, spanOf } from '@salver/core/rules/time';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { timesOf } from './insertShifts';
import { lockShifts, reviseShifts } from './reviseShifts';
import { workedTimeOn } from './workedTime';

interface Move {
  fromZone: string;
  toZone: string;
  days: number;
  /** People must now go somewhere else. */
  relocated: boolean;
}

/** Takes all shifts of locked events to other dates or another place, at the same clock times. */
export async function moveShifts(
  scope: AgencyScope,
  eventIds: string[],
  { fromZone, toZone, days, relocated }: Move,
): Promise<void> {
  const rezoned = fromZone !== toZone;
  if (!rezoned && !relocated && days === 0) return;
  const shifts = await lockShifts(scope, (all) => all.where(isAnyOf('eventId', eventIds)));
  // Premiums go by the venue's clock, so another zone would change what past work is worth.
  if (rezoned && (await workedTimeOn(scope, shifts)).size > 0) {
    throw new Refusal('zone_has_worked_time');
  }
  const revisions = shifts.map((before) => {
    const date = before.cancelledAt ? before.date : addDays(before.date, days);
    const times = timesOf({ date, ...hoursOf(spanOf(before), fromZone) }, toZone);
    const stays = !rezoned && date === before.date;
    return { before, after: stays ? before : { ...before, date, ...times } };
  });
  await reviseShifts(scope, revisions, { relocated });
}
