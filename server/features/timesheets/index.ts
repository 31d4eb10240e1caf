import { timesheetRoutes } from '@salver/core/api/routes/timesheets';
import { handle, type Feature } from '../../platform/feature';
import { approveCleanRows, approveSelectedRows, undoApprovals } from './approvals';
import { moveVenuePinToClaim, settleClaim } from './claims';
import { addRow, correctRow, endRowsAsScheduled } from './corrections';
import { answerQuery, keepRowTimes } from './disputes';
import { listRows, listStartedShifts } from './listRows';
import { getRowDetail } from './rowDetail';
import { getPendingSummary, getTotals } from './totals';

export const timesheets: Feature = {
  routes: handle(timesheetRoutes, {
    'GET /timesheets': (scope, { query }) => listRows(scope, query),
    'GET /timesheets/totals': (scope, { query }) => getTotals(scope, query),
    'GET /timesheets/pending': getPendingSummary,
    'GET /timesheets/shifts': async (scope, { query }) => ({
      shifts: await listStartedShifts(scope, query.date),
    }),
    'GET /timesheets/:assignmentId': (scope, { params }) =>
      getRowDetail(scope, params.assignmentId),
    'POST /timesheets': (scope, { body }) => addRow(scope, body),
    'PUT /timesheets/:assignmentId': (scope, { params, body }) =>
      correctRow(scope, params.assignmentId, body),
    'POST /timesheets/end-as-scheduled': (scope, { body }) =>
      endRowsAsScheduled(scope, body.assignmentIds, body.reason),
    'POST /timesheets/approve': (scope, { body }) => approveSelectedRows(scope, body.assignmentIds),
    'POST /timesheets/approve-clean': (scope, { body }) => approveCleanRows(scope, body),
    'POST /timesheets/undo-approval': (scope, { body }) => undoApprovals(scope, body.assignmentIds),
    'POST /timesheets/:assignmentId/claim': (scope, { params, body }) =>
      settleClaim(scope, params.assignmentId, body),
    'POST /timesheets/:assignmentId/move-venue-pin': (scope, { params }) =>
      moveVenuePinToClaim(scope, params.assignmentId),
    'POST /timesheets/:assignmentId/keep-times': (scope, { params }) =>
      keepRowTimes(scope, params.assignmentId),
    'POST /timesheets/:assignmentId/answer': (scope, { params, body }) =>
      answerQuery(scope, params.assignmentId, body.answer),
  }),
};
