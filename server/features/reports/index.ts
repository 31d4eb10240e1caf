import { reportRoutes } from '@salver/core/api/routes/reports';
import { matchesSearch } from '@salver/core/search';
import { handle, type Feature } from '../../platform/feature';
import { deleteChargeRate, listChargeRates, setChargeRate } from './chargeRates';
import { loadClientStatement } from './clientStatement';
import { loadReport } from './report';

export const reports: Feature = {
  routes: handle(reportRoutes, {
    'GET /reports': async (scope, { query: { search, limit, ...filter } }) => {
      const report = await loadReport(scope, filter);
      const rows = search
        ? report.rows.filter(({ name, detail }) => matchesSearch(`${name} ${detail}`, search))
        : report.rows;
      return {
        ...report,
        rows: rows.slice(0, limit),
        rowCount: report.rows.length,
        matchCount: rows.length,
      };
    },
    'GET /clients/:clientId/statement': async (scope, { params, query }) => {
      const { lines, ...statement } = await loadClientStatement(scope, { ...query, ...params });
      return { ...statement, lines: lines.slice(0, query.limit), lineCount: lines.length };
    },
    'GET /clients/:clientId/charge-rates': async (scope, { params }) => ({
      rates: await listChargeRates(scope, params.clientId),
    }),
    'POST /clients/:clientId/charge-rates': (scope, { params, body }) =>
      setChargeRate(scope, { ...body, ...params }),
    'DELETE /charge-rates/:chargeRateId': (scope, { params }) =>
      deleteChargeRate(scope, params.chargeRateId),
  }),
};
