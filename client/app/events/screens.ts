import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {
  Events: {
    load: () => import('./EventsScreen'),
    title: 'events.title',
    hint: 'events.hint',
    access: 'organise',
    icon: 'star',
    tone: 'violet',
  },
  NewEvent: { load: () => import('./NewEventScreen'), title: 'events.new', access: 'organise' },
  Event: { load: () => import('./EventScreen'), title: 'common.event', access: 'organise' },
  EditEvent: { load: () => import('./EditEventScreen'), title: 'events.edit', access: 'organise' },
  Clients: {
    load: () => import('./ClientsScreen'),
    title: 'events.client.title',
    hint: 'events.client.hint',
    access: 'manage',
    icon: 'briefcase',
    tone: 'blue',
  },
  Client: { load: () => import('./ClientScreen'), title: 'common.client', access: 'manage' },
};
