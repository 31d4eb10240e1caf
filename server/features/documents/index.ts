import { documentRoutes } from '@salver/core/api/routes/documents';
import { handle, type Feature } from '../../platform/feature';

export const documents: Feature = {
  routes: handle(documentRoutes, {}),
};
