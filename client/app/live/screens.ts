import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {
  Live: {
    load: () => import('./LiveScreen'),
    title: 'live.title',
    access: 'organise',
    icon: 'map-pin',
  },
};
