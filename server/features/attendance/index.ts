import { attendanceRoutes } from '@salver/core/api/routes/attendance';
import { handle, type Feature } from '../../platform/feature';

export const attendance: Feature = {
  routes: handle(attendanceRoutes, {}),
};
