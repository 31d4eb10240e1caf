import { attendanceRoutes } from '@salver/core/api/routes/attendance';
import { handle, type Feature } from '../../platform/feature';
import { listBookings } from './bookings';
import { ownPunch } from './ownPunch';
import { storePings } from './pings';
import { recordRollCall } from './rollCall';
import { autoClose, checkOutReminder, pingRetention } from './sweeps';

export const attendance: Feature = {
  routes: handle(attendanceRoutes, {
    'GET /me/bookings': listBookings,
    'POST /assignments/:assignmentId/check-in': (scope, { params, body }) =>
      ownPunch(scope, 'in', params.assignmentId, body),
    'POST /assignments/:assignmentId/check-out': (scope, { params, body }) =>
      ownPunch(scope, 'out', params.assignmentId, body),
    'POST /assignments/:assignmentId/pings': storePings,
    'POST /roll-call': (scope, { body }) => recordRollCall(scope, body),
  }),
  // Closing comes first, so that a job that runs hours late reminds nobody of a closed row.
  sweeps: [autoClose, checkOutReminder, pingRetention],
};
