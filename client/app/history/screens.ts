import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {
  History: {
    load: () => import('./HistoryScreen'),
    title: 'history.title',
    hint: 'history.hint',
    access: 'ownRecords',
    icon: 'file-text',
    tone: 'green',
  },
};
