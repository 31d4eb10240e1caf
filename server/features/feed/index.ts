import { feedRoutes } from '@salver/core/api/routes/feed';
import { handle, type Feature } from '../../platform/feature';

export const feed: Feature = {
  routes: handle(feedRoutes, {}),
};
