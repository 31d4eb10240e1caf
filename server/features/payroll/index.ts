import { found } from '@salver/core/api/refusal';
import { payrollRoutes } from '@salver/core/api/routes/payroll';
import { handle, type Feature } from '../../platform/feature';
import {
  adjustmentBatches,
  eraseLabels,
  giveAdjustments,
  paidCrewOf,
  takeBackAdjustment,
} from './adjustments';
import { deleteAdjustmentType, listAdjustmentTypes, saveAdjustmentType } from './adjustmentTypes';
import { applyCurrentTerms, finalizePeriod, markPaid, reopenPeriod } from './closing';
import { generatePayslips } from './generate';
import { periodPayroll } from './periodPayroll';
import { createPeriod, deletePeriod, holdOpenPeriod, movePeriod, readPeriod } from './periods';
import { payslipStatement, periodStatements, withRevisions } from './statements';
import { periodsOverview } from './unpaidWork';

export const payroll: Feature = {
  routes: handle(payrollRoutes, {
    'GET /pay-periods': periodsOverview,
    'POST /pay-periods': (scope, { body }) => createPeriod(scope, body),
    'PUT /pay-periods/:periodId': (scope, { params, body }) =>
      movePeriod(scope, params.periodId, body),
    'DELETE /pay-periods/:periodId': (scope, { params }) => deletePeriod(scope, params.periodId),
    'GET /pay-periods/:periodId': (scope, { params }) => periodPayroll(scope, params.periodId),
    'GET /pay-periods/:periodId/members/:memberId': async (scope, { params }) => {
      const period = await readPeriod(scope, params.periodId);
      const [statement] = await periodStatements(scope, period, params.memberId);
      return withRevisions(scope, found(statement));
    },
    'POST /pay-periods/:periodId/payslips': async (scope, { params }) => {
      const payslips = await generatePayslips(scope, await holdOpenPeriod(scope, params.periodId));
      return { count: payslips.length };
    },
    'POST /pay-periods/:periodId/finalize': (scope, { params, body }) =>
      finalizePeriod(scope, params.periodId, body),
    'POST /pay-periods/:periodId/reopen': (scope, { params, body }) =>
      reopenPeriod(scope, params.periodId, body.reason),
    'POST /pay-periods/:periodId/current-terms': (scope, { params }) =>
      applyCurrentTerms(scope, params.periodId),
    'POST /pay-periods/:periodId/paid': (scope, { params, body }) =>
      markPaid(scope, params.periodId, body.paidOn),
    'GET /payslips/:payslipId': async (scope, { params }) =>
      withRevisions(scope, await payslipStatement(scope, params.payslipId)),

    'GET /pay-periods/:periodId/adjustments': (scope, { params }) =>
      adjustmentBatches(scope, params.periodId),
    'POST /pay-periods/:periodId/adjustments': (scope, { params, body }) =>
      giveAdjustments(scope, params.periodId, body),
    'DELETE /adjustments/:adjustmentId': (scope, { params, query }) =>
      takeBackAdjustment(scope, params.adjustmentId, query.wholeBatch),
    'GET /events/:eventId/paid-crew': (scope, { params }) => paidCrewOf(scope, params.eventId),

    'GET /adjustment-types': async (scope) => ({ types: await listAdjustmentTypes(scope) }),
    'POST /adjustment-types': (scope, { body }) => saveAdjustmentType(scope, body),
    'PUT /adjustment-types/:typeId': async (scope, { params, body }) => {
      await saveAdjustmentType(scope, body, params.typeId);
    },
    'DELETE /adjustment-types/:typeId': (scope, { params }) =>
      deleteAdjustmentType(scope, params.typeId),
  }),
  reactions: { memberErasing: (scope, { memberId }) => eraseLabels(scope, memberId) },
};
