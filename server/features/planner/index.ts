import { plannerRoutes } from '@salver/core/api/routes/planner';
import { handle, type Feature } from '../../platform/feature';
import { getPlan } from './planReview';
import { deleteExpiredPlans, deletePlan } from './plans';
import { changePlanShift, getPlanShift } from './planShift';
import { sendPlanOffers } from './sendPlanOffers';
import { startPlan } from './startPlan';

export const planner: Feature = {
  routes: handle(plannerRoutes, {
    'POST /plans': (scope, { body }) => startPlan(scope, body),
    'GET /plans/:planId': (scope, { params }) => getPlan(scope, params.planId),
    'DELETE /plans/:planId': (scope, { params }) => deletePlan(scope, params.planId),
    'GET /plans/:planId/shifts/:shiftId': (scope, { params, query }) =>
      getPlanShift(scope, params, query),
    'PATCH /plans/:planId/shifts/:shiftId': (scope, { params, body }) =>
      changePlanShift(scope, params, body),
    'POST /plans/:planId/offers': (scope, { params }) => sendPlanOffers(scope, params.planId),
  }),
  sweeps: [deleteExpiredPlans],
};
