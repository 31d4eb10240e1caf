import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {
  More: {
    load: () => import('./MoreScreen'),
    title: 'shell.more',
    access: 'ownRecords',
    icon: 'more-horizontal',
  },
  Settings: {
    load: () => import('./SettingsScreen'),
    title: 'shell.settings',
    hint: 'shell.settingsHint',
    access: 'manage',
    icon: 'settings',
    tone: 'neutral',
  },
  Appearance: {
    load: () => import('./AppearanceScreen'),
    title: 'shell.appearance.title',
    hint: 'shell.appearance.hint',
    access: 'public',
    icon: 'moon',
    tone: 'violet',
  },
  About: {
    load: () => import('./AboutScreen'),
    title: 'shell.about.title',
    hint: 'shell.about.hint',
    access: 'public',
    icon: 'info',
    tone: 'neutral',
  },
};
