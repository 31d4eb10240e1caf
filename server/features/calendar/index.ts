import { calendarRoutes } from '@salver/core/api/routes/calendar';
import { handle, type Feature } from '../../platform/feature';

export const calendar: Feature = {
  routes: handle(calendarRoutes, {}),
};
