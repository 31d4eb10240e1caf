import { useOtherAgenciesUnreadCount } from '@/components/access/useOtherAgenciesUnreadCount';
import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {
  SignIn: { load: () => import('./SignInScreen'), title: 'access.signIn.title', access: 'public' },
  Start: { load: () => import('./StartScreen'), title: 'access.start.title', access: 'account' },
  Join: { load: () => import('./JoinScreen'), title: 'access.join.title', access: 'public' },
  Agencies: {
    load: () => import('./AgenciesScreen'),
    title: 'access.agencies.title',
    hint: 'access.agencies.hint',
    access: 'account',
    icon: 'briefcase',
    tone: 'blue',
    useBadge: useOtherAgenciesUnreadCount,
  },
  Account: {
    load: () => import('./AccountScreen'),
    title: 'access.account.title',
    hint: 'access.account.hint',
    access: 'account',
    icon: 'key',
    tone: 'amber',
  },
  Invites: {
    load: () => import('./InvitesScreen'),
    title: 'access.invites.title',
    hint: 'access.invites.hint',
    access: 'manage',
    icon: 'user-plus',
    tone: 'green',
  },
  AgencySettings: {
    load: () => import('./AgencySettingsScreen'),
    title: 'agency.title',
    hint: 'agency.hint',
    access: 'manage',
    icon: 'briefcase',
    tone: 'blue',
  },
  AttendanceSettings: {
    load: () => import('./AttendanceSettingsScreen'),
    title: 'agency.attendance.title',
    hint: 'agency.attendance.hint',
    access: 'manage',
    icon: 'map-pin',
    tone: 'green',
  },
};
