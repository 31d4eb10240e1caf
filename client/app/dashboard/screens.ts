import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {
  Dashboard: {
    load: () => import('./DashboardScreen'),
    title: 'dashboard.title',
    hint: 'dashboard.hint',
    access: 'organise',
    icon: 'bar-chart-2',
    tone: 'blue',
  },
};
