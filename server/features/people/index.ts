import { peopleRoutes } from '@salver/core/api/routes/people';
import { handle, type Feature } from '../../platform/feature';

export const people: Feature = {
  routes: handle(peopleRoutes, {}),
};
