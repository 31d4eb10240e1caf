import { Refusal } from '@salver/core/api/refusal';
import type { SkipCause } from '@salver/core/api/routes/offers';
import { groupBy, unique } from '@salver/core/collections';
import { eligibilityFor } from '@salver/core/rules/eligibility';
import { getStaffingBlocker, openSlots } from '@salver/core/rules/offers';
import { byRank, scorerFor } from '@salver/core/rules/score';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { sendOffers, type Placing } from './places';
import { commitmentTo, loadRoster, type RosterWorker } from './roster';
import { lockVacancy, type Vacancy } from './vacancies';

export interface Choice {
  shiftId: string;
  memberId: string;
}

export interface Sent {
  offered: number;
  skipped: { id: string; name: string; shiftId: string; cause: SkipCause }[];
}

async function namesOf({ db }: AgencyScope, memberIds: string[]): Promise<Map<string, string>> {
  const members = await db
    .selectFrom('members')
    .select(['id', 'name'])
    .where(isAnyOf('id', memberIds))
    .execute();
  if (members.length < memberIds.length) throw new Refusal('not_found');
  return new Map(members.map(({ id, name }) => [id, name]));
}

/**
 * Sends the offers that an organiser has reviewed, best score first, and marks their shifts as
 * auto-assigned. Whoever no longer qualifies is skipped. The caller holds the staffing lock.
 */
export async function offerToChosen(
  scope: AgencyScope,
  shifts: readonly Vacancy[],
  choices: readonly Choice[],
  furtherCheck?: (worker: RosterWorker, shift: Vacancy) => SkipCause | undefined,
): Promise<Sent> {
  const memberIds = unique(choices.map((choice) => choice.memberId));
  const names = await namesOf(scope, memberIds);
  const roster = await loadRoster(scope, shifts, memberIds);
  const workers = new Map(roster.map((worker) => [worker.id, worker]));
  const byShift = groupBy(choices, (choice) => choice.shiftId);

  const offers: Placing[] = [];
  const skipped: Sent['skipped'] = [];
  for (const shift of shifts) {
    const skip = (id: string, cause: SkipCause): number =>
      skipped.push({ id, name: names.get(id) ?? '', shiftId: shift.id, cause });
    const chosen = unique((byShift.get(shift.id) ?? []).map((choice) => choice.memberId));
    chosen.filter((id) => !workers.has(id)).forEach((id) => skip(id, 'inactive'));

    const { obstaclesOf } = eligibilityFor(shift, scope.agency);
    const ranked = chosen
      .flatMap((id) => workers.get(id) ?? [])
      .map(scorerFor(shift))
      .sort(byRank);
    let slots = openSlots(shift);
    for (const { worker, score } of ranked) {
      const cause = getStaffingBlocker(shift, scope.now)
        ? 'shift_gone'
        : (obstaclesOf(worker)[0] ?? furtherCheck?.(worker, shift) ?? (slots === 0 && 'no_slot'));
      if (cause) {
        skip(worker.id, cause);
        continue;
      }
      slots -= 1;
      worker.commitments.push(commitmentTo(shift, false));
      offers.push({ shift, memberId: worker.id, score: score.total });
    }
  }

  await sendOffers(scope, offers);
  await setAutoAssigned(scope, unique(offers.map(({ shift }) => shift.id)), true);
  return { offered: offers.length, skipped };
}

async function setAutoAssigned(
  { db }: AgencyScope,
  shiftIds: string[],
  autoAssigned: boolean,
): Promise<void> {
  await db.updateTable('shifts').set({ autoAssigned }).where(isAnyOf('id', shiftIds)).execute();
}

export async function autoAssign(
  scope: AgencyScope,
  shiftId: string,
  memberIds: string[],
): Promise<Sent> {
  const shift = await lockVacancy(scope, shiftId);
  const blocker = getStaffingBlocker(shift, scope.now);
  if (blocker) throw new Refusal(blocker);
  const choices = memberIds.map((memberId) => ({ shiftId, memberId }));
  return offerToChosen(scope, [shift], choices);
}

export async function stopAutoAssign(scope: AgencyScope, shiftId: string): Promise<void> {
  await lockVacancy(scope, shiftId);
  await setAutoAssigned(scope, [shiftId], false);
}
