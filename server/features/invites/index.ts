import { inviteRoutes } from '@salver/core/api/routes/invites';
import { handle, type Feature } from '../../platform/feature';

export const invites: Feature = {
  routes: handle(inviteRoutes, {}),
};
