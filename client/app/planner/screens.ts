import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {
  Planner: {
    load: () => import('./PlannerScreen'),
    title: 'planner.title',
    access: 'organise',
    icon: 'zap',
    tone: 'amber',
    hint: 'planner.hint',
  },
  WorkingTime: {
    load: () => import('./WorkingTimeScreen'),
    title: 'planner.workingTime.title',
    access: 'manage',
    icon: 'moon',
    tone: 'violet',
    hint: 'planner.workingTime.hint',
  },
};
