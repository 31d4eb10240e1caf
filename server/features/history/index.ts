import { historyRoutes } from '@salver/core/api/routes/history';
import { handle, type Feature } from '../../platform/feature';
import { submitQuery } from '../timesheets/disputes';
import { getRowDetail } from '../timesheets/rowDetail';
import { getYearHistory } from './yearHistory';

export const history: Feature = {
  routes: handle(historyRoutes, {
    'GET /history': (scope, { query }) => getYearHistory(scope, query.year),
    'GET /history/:assignmentId': (scope, { params }) =>
      getRowDetail(scope, params.assignmentId, scope.member.id),
    'POST /history/:assignmentId/query': (scope, { params, body }) =>
      submitQuery(scope, params.assignmentId, body.text),
  }),
};
