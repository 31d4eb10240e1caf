import { payrollRoutes } from '@salver/core/api/routes/payroll';
import { handle, type Feature } from '../../platform/feature';

export const payroll: Feature = {
  routes: handle(payrollRoutes, {}),
};
