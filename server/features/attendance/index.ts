import { attendanceRoutes } from '@salver/core/api/routes/attendance';
import { handle, type Feature } from '../../platform/feature';
import { listBookings } from './bookings';
import { createPunchHandler } from './ownPunches';
import { storePings } from './pings';
import { recordRollCall } from './rollCall';
import { autoClose, checkOutReminder, pingRetention } from './sweeps';

export const attendance: Feature = {
  routes: handle(attendanceRoutes, {
    'GET /me/bookings': listBookings,
    'POST /assignments/:assignmentId/check-in': createPunchHandler('in'),
    'POST /assignments/:assignmentId/check-out': createPunchHandler('out'),
    'POST /assignments/:assignmentId/pings': storePings,
    'POST /roll-call': (scope, { body }) => recordRollCall(scope, body),
  }),
  // Closing comes first, so that a job that runs hours late reminds nobody of a closed row.
  sweeps: [autoClose, checkOutReminder, pingRetention],
};
