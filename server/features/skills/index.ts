import { skillRoutes } from '@salver/core/api/routes/skills';
import { handle, type Feature } from '../../platform/feature';

export const skills: Feature = {
  routes: handle(skillRoutes, {}),
};
