import { Refusal } from '@salver/core/api/refusal';
import { eligibilityFor, type Eligibility } from '@salver/core/rules/eligibility';
import { isOnCrew, saidNo, unbookedSlots, wasTakenOff } from '@salver/core/rules/offers';
import { toIso, type DateRange } from '@salver/core/rules/time';
import type { AgencyScope, MemberScope } from '../../platform/scope';
import { notify } from '../notices/notify';
import { loadRoster, type RosterWorker } from './roster';
import { closureOf, findVacancies, lockVacancy, type Vacancy } from './vacancies';

/** An open shift is also for those who were asked before, unless an organiser took them off it. */
export function openEligibility({ agency }: AgencyScope, shift: Vacancy): Eligibility {
  const takenOff = [...shift.places.values()].filter(wasTakenOff).map((place) => place.memberId);
  return eligibilityFor({ ...shift, asked: new Set(takenOff) }, agency);
}

/** The open shifts that this worker could take, apart from any that they hold or are offered. */
export async function openShiftsFor(scope: MemberScope, range: DateRange): Promise<Vacancy[]> {
  const open = await findVacancies(scope, (shifts) =>
    shifts
      .where('shifts.openToAll', '=', true)
      .where('shifts.endsAt', '>', toIso(scope.now))
      .where('shifts.date', '>=', range.from)
      .where('shifts.date', '<=', range.to),
  );
  const withRoom = open.filter((shift) => {
    const place = shift.places.get(scope.member.id);
    return !closureOf(shift, scope.now) && unbookedSlots(shift) > 0 && !(place && isOnCrew(place));
  });
  const [worker] = await loadRoster(scope, withRoom, [scope.member.id]);
  return withRoom.filter((shift) => worker && openEligibility(scope, shift).admits(worker));
}

/** Tells everyone who could take the shift and has not said no to it. Returns how many they are. */
export async function advertise(
  scope: AgencyScope,
  shift: Vacancy,
  roster: RosterWorker[],
): Promise<number> {
  const told = roster.filter(openEligibility(scope, shift).admits).filter(({ id }) => {
    const place = shift.places.get(id);
    return !place || !(isOnCrew(place) || saidNo(place));
  });
  await notify(
    scope,
    told.map(({ id }) => ({ kind: 'open_shift', memberId: id, shiftId: shift.id })),
  );
  return told.length;
}

export async function setOpenToAll(
  scope: AgencyScope,
  shiftId: string,
  openToAll: boolean,
): Promise<{ told: number }> {
  const shift = await lockVacancy(scope, shiftId);
  if (shift.openToAll === openToAll) return { told: 0 };
  const closure = closureOf(shift, scope.now) ?? (unbookedSlots(shift) === 0 && 'shift_full');
  if (openToAll && closure) throw new Refusal(closure);

  await scope.db.updateTable('shifts').set({ openToAll }).where('id', '=', shiftId).execute();
  scope.touch({ everyone: true });
  return { told: openToAll ? await advertise(scope, shift, await loadRoster(scope, [shift])) : 0 };
}
