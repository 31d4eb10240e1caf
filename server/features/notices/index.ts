import { noticeRoutes } from '@salver/core/api/routes/notices';
import { handle, type Feature } from '../../platform/feature';

export const notices: Feature = {
  routes: handle(noticeRoutes, {}),
};
