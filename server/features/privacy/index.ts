import { privacyRoutes } from '@salver/core/api/routes/privacy';
import { handle, type Feature } from '../../platform/feature';

export const privacy: Feature = {
  routes: handle(privacyRoutes, {}),
};
