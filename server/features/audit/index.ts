import { auditRoutes } from '@salver/core/api/routes/audit';
import { handle, type Feature } from '../../platform/feature';
import { listAuditEntries } from './listEntries';

export const audit: Feature = {
  routes: handle(auditRoutes, {
    'GET /audit-log': (scope, { query }) => listAuditEntries(scope, query),
  }),
};
