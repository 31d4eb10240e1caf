import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {
  Calendar: {
    load: () => import('./CalendarScreen'),
    title: 'calendar.title',
    access: 'participate',
    icon: 'calendar',
  },
};
