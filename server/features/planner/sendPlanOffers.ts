import { hasOtherOffer } from '@salver/core/rules/eligibility';
import type { AgencyScope } from '../../platform/scope';
import { offerToChosen, type Sent } from '../offers/autoAssign';
import { lockStaffing } from '../offers/vacancies';
import { loadPlannedShifts } from './plannedShifts';
import { lockReadyPlan, updatePlan } from './plans';

/** Sends an offer to each planned worker who still qualifies, and reports the others. */
export async function sendPlanOffers(scope: AgencyScope, planId: string): Promise<Sent> {
  await lockStaffing(scope);
  const plannedShifts = await loadPlannedShifts(scope, await lockReadyPlan(scope, planId));
  const result = await offerToChosen(
    scope,
    plannedShifts.map(({ shift }) => shift),
    plannedShifts.flatMap(({ shiftId, memberIds }) =>
      memberIds.map((memberId) => ({ shiftId, memberId })),
    ),
    (worker, shift) => (hasOtherOffer(worker, shift) ? 'other_offer' : undefined),
  );
  await updatePlan(scope, planId, { status: 'sent', filledCount: result.offered });
  return result;
}
