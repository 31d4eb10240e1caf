import { reportRoutes } from '@salver/core/api/routes/reports';
import { handle, type Feature } from '../../platform/feature';
import { deleteChargeRate, listChargeRates, setChargeRate } from './chargeRates';
import { loadClientStatement } from './clientStatement';
import { loadReport } from './report';

export const reports: Feature = {
  routes: handle(reportRoutes, {
    'GET /reports': (scope, { query }) => loadReport(scope, query),
    'GET /clients/:clientId/statement': (scope, { params, query }) =>
      loadClientStatement(scope, { ...query, ...params }),
    'GET /clients/:clientId/charge-rates': async (scope, { params }) => ({
      rates: await listChargeRates(scope, params.clientId),
    }),
    'POST /clients/:clientId/charge-rates': (scope, { params, body }) =>
      setChargeRate(scope, { ...body, ...params }),
    'DELETE /charge-rates/:chargeRateId': (scope, { params }) =>
      deleteChargeRate(scope, params.chargeRateId),
  }),
};
