import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {
  MyData: {
    load: () => import('./MyDataScreen'),
    title: 'privacy.myData.title',
    hint: 'privacy.myData.hint',
    access: 'ownRecords',
    icon: 'database',
    tone: 'blue',
  },
  Privacy: {
    load: () => import('./PrivacyScreen'),
    title: 'privacy.policy.title',
    hint: 'privacy.policy.hint',
    access: 'public',
    icon: 'shield',
    tone: 'green',
  },
};
