import { auditRoutes } from '@salver/core/api/routes/audit';
import { handle, type Feature } from '../../platform/feature';

export const audit: Feature = {
  routes: handle(auditRoutes, {}),
};
