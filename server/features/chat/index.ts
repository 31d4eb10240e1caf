import { chatRoutes } from '@salver/core/api/routes/chat';
import { handle, type Feature } from '../../platform/feature';

export const chat: Feature = {
  routes: handle(chatRoutes, {}),
};
