import { fileRoutes } from '@salver/core/api/routes/files';
import { handle, type Feature } from '../../platform/feature';

export const files: Feature = {
  routes: handle(fileRoutes, {}),
};
