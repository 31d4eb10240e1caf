import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {
  Notifications: {
    load: () => import('./NotificationsScreen'),
    title: 'notifications.title',
    access: 'ownRecords',
  },
  NotificationChoices: {
    load: () => import('./NotificationChoicesScreen'),
    title: 'notifications.choices.title',
    hint: 'notifications.choices.hint',
    access: 'ownRecords',
    icon: 'mail',
    tone: 'amber',
  },
  CalendarFeed: {
    load: () => import('./CalendarFeedScreen'),
    title: 'notifications.feed.title',
    hint: 'notifications.feed.hint',
    access: 'participate',
    icon: 'rss',
    tone: 'green',
  },
};

export { NotificationAlerts as Provider } from './NotificationAlerts';
