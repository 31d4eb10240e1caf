import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {
  SystemStatus: {
    load: () => import('./SystemStatusScreen'),
    title: 'systemStatus.title',
    hint: 'systemStatus.hint',
    access: 'manage',
    icon: 'activity',
    tone: 'green',
  },
};
