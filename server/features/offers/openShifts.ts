import { Refusal } from '@salver/core/api/refusal';
import { eligibilityFor, type Eligibility } from '@salver/core/rules/eligibility';
import {
  getStaffingBlocker,
  isOnCrew,
  saidNo,
  unbookedSlots,
  wasTakenOff,
} from '@salver/core/rules/offers';
import { toIso, type DateRange } from '@salver/core/rules/time';
import type { AgencyScope, MemberScope } from '../../platform/scope';
import { trimOffers } from './places';
import { loadRoster } from './roster';
import { tellWorkers } from './tell';
import { findVacancies, lockVacancy, type Vacancy } from './vacancies';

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
    return (
      !getStaffingBlocker(shift, scope.now) &&
      unbookedSlots(shift) > 0 &&
      !(place && isOnCrew(place))
    );
  });
  const [worker] = await loadRoster(scope, withRoom, [scope.member.id]);
  return withRoom.filter((shift) => worker && openEligibility(scope, shift).admits(worker));
}

/** Tells everyone who could take a shift and has not said no to it. Returns how many they are. */
export async function advertise(scope: AgencyScope, shifts: readonly Vacancy[]): Promise<number> {
  if (shifts.length === 0) return 0;
  const roster = await loadRoster(scope, shifts);
  const news = shifts.flatMap((shift) =>
    roster
      .filter(openEligibility(scope, shift).admits)
      .filter(({ id }) => {
        const place = shift.places.get(id);
        return !place || !(isOnCrew(place) || saidNo(place));
      })
      .map(({ id }) => ({ shift, memberId: id })),
  );
  await tellWorkers(scope, 'open_shift', news);
  return news.length;
}

export async function setOpenToAll(
  scope: AgencyScope,
  shiftId: string,
  openToAll: boolean,
): Promise<number> {
  const shift = await lockVacancy(scope, shiftId);
  if (shift.openToAll === openToAll) return 0;
  const blocker =
    getStaffingBlocker(shift, scope.now) ?? (unbookedSlots(shift) === 0 && 'shift_full');
  if (openToAll && blocker) throw new Refusal(blocker);

  await scope.db.updateTable('shifts').set({ openToAll }).where('id', '=', shiftId).execute();
  scope.touch({ everyone: true });
  await trimOffers(scope, [{ ...shift, openToAll }]);
  return advertise(scope, openToAll ? [shift] : []);
}
