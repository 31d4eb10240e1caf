import { invalidField, Refusal } from '@salver/core/api/refusal';
import type { ShiftEdit } from '@salver/core/api/routes/shiftPlans';
import type { ResponseOf } from '@salver/core/api/table';
import { unique } from '@salver/core/collections';
import { earlier, later, recurrenceChange, seriesHorizon } from '@salver/core/rules/recurrence';
import { hoursOf, hoursProblems, type ShiftHours } from '@salver/core/rules/shiftPlan';
import { isSameRate } from '@salver/core/rules/shiftRevision';
import { spanOf } from '@salver/core/rules/time';
import type { AgencyScope, MemberScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';
import { cancelShifts, eventIdOfShift, lockReached, type Reached } from './cancelShifts';
import { insertShifts, shiftsOn, stretchEvent, timesOf } from './insertShifts';
import { lockUnclosedEvent, type LockedEvent } from './lockEvent';
import { reviseShifts, type ShiftRow } from './reviseShifts';
import { planOf } from './series';
import { acceptTerms, requireRateSetter, termsOf } from './terms';

type Outcome = ResponseOf<'PATCH /shifts/:shiftId'>;

function requireGoodHours(shift: ShiftHours & { unpaidBreakMin: number }): void {
  const problems = hoursProblems(shift, shift.unpaidBreakMin);
  if (Object.keys(problems).length > 0) throw new Refusal('invalid', {}, problems);
}

function edited(before: ShiftRow, edit: ShiftEdit, timeZone: string): ShiftRow {
  const wanted = { ...before, ...hoursOf(spanOf(before), timeZone), ...edit };
  requireGoodHours(wanted);
  return {
    ...before,
    ...termsOf(wanted),
    ...((edit.date ?? edit.start ?? edit.end) && timesOf(wanted, timeZone)),
    date: wanted.date,
    headcount: wanted.headcount,
  };
}

const applyEdit = (
  scope: AgencyScope,
  event: LockedEvent,
  shifts: ShiftRow[],
  edit: ShiftEdit,
): Promise<number> =>
  reviseShifts(
    scope,
    shifts.map((before) => ({ before, after: edited(before, edit, event.timeZone) })),
  );

async function editRestOfSeries(
  scope: AgencyScope,
  event: LockedEvent,
  { shifts, chosen, rest: { series, from } }: Required<Reached>,
  edit: ShiftEdit,
): Promise<Outcome> {
  if (edit.until && edit.until < chosen.date) throw invalidField('until', 'ends_before_start');
  const before = planOf(series);
  const after = { ...before, ...edit };
  requireGoodHours(after);
  if (shifts.length === 0 && after.until < from) throw new Refusal('no_following_shifts');

  // Dates that a top-up has yet to reach count as new, so they are made here with the others.
  const made = { ...before, until: earlier(before.until, series.generatedUntil) };
  const horizon = later(seriesHorizon(scope.now), series.generatedUntil);
  const { added, drops } = recurrenceChange(made, after, { from, to: horizon });
  const kept = shifts.filter(({ date }) => !drops(date));
  const dropped = shifts.filter(({ date }) => drops(date));
  const newDays = added
    .filter((date) => !kept.some((shift) => shift.date === date))
    .map((date) => ({ ...after, date }));

  await scope.db
    .updateTable('series')
    .set({
      ...termsOf(after),
      weekdays: unique(after.weekdays),
      startTime: after.start,
      endTime: after.end,
      headcount: after.headcount,
      untilDate: after.until,
      generatedUntil: earlier(after.until, horizon),
    })
    .where('id', '=', series.id)
    .execute();
  if (edit.until) await stretchEvent(scope, event.id, { from: chosen.date, to: edit.until });

  const cancelled = await cancelShifts(scope, event, dropped);
  const changed = await applyEdit(scope, event, kept, edit);
  const place = { eventId: event.id, timeZone: event.timeZone, seriesId: series.id };
  await insertShifts(scope, shiftsOn(newDays, after, place));
  return { changed, cancelled, added: newDays.length };
}

export async function editShift(
  scope: MemberScope,
  shiftId: string,
  entered: ShiftEdit,
): Promise<Outcome> {
  const event = await lockUnclosedEvent(scope, await eventIdOfShift(scope, shiftId));
  if (entered.hourlyRate !== undefined) requireRateSetter(scope);
  const [edit = entered] = await acceptTerms(scope, [entered], () => '');
  const { chosen, shifts, rest } = await lockReached(scope, event, shiftId, edit.reach);
  if (chosen.cancelledAt) throw new Refusal('cancelled_shift_is_fixed');

  const { hourlyRate } = edit;
  if (hourlyRate !== undefined) {
    const repriced = shifts.filter((shift) => !isSameRate(shift.hourlyRate, hourlyRate));
    await recordAudit(
      scope,
      repriced.map((shift) => ({
        action: 'shift_rate_changed',
        subjectId: shift.id,
        facts: { shiftDate: shift.date, before: shift.hourlyRate ?? '', after: hourlyRate ?? '' },
      })),
    );
  }

  if (rest) return editRestOfSeries(scope, event, { chosen, shifts, rest }, edit);
  if (edit.date) await stretchEvent(scope, event.id, { from: edit.date, to: edit.date });
  return { changed: await applyEdit(scope, event, shifts, edit), added: 0, cancelled: 0 };
}
