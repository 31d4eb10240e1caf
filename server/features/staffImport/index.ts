import { staffImportRoutes } from '@salver/core/api/routes/staffImport';
import { handle, type Feature } from '../../platform/feature';

export const staffImport: Feature = {
  routes: handle(staffImportRoutes, {}),
};
