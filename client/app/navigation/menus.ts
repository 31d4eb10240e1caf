import type { Role } from '@salver/core/rules/permissions';
import type { ScreenName } from '@salver/core/screens';
import type { TextKey } from '@/hooks/useText';

export const TABS: Record<Role | 'deactivated', readonly ScreenName[]> = {
  manager: ['Calendar', 'Live', 'Chat', 'Dashboard', 'More'],
  coordinator: ['Calendar', 'Live', 'Chat', 'Events', 'More'],
  worker: ['Calendar', 'CheckIn', 'Chat', 'History', 'More'],
  deactivated: ['History', 'More'],
};

/** The first group of More, which the sidebar lists too. */
export const WORK: readonly ScreenName[] = [
  'Dashboard',
  'Events',
  'Planner',
  'Team',
  'Clients',
  'Timesheets',
  'Payroll',
  'Reports',
  'Settings',
  'Offers',
  'Availability',
];

export interface MenuGroup {
  title: TextKey;
  screens: readonly ScreenName[];
}

export const MORE_GROUPS: readonly MenuGroup[] = [
  { title: 'shell.groups.work', screens: WORK },
  {
    title: 'shell.groups.you',
    screens: ['Profile', 'History', 'NotificationChoices', 'CalendarFeed', 'Appearance', 'Unsent'],
  },
  {
    title: 'shell.groups.account',
    screens: ['Agencies', 'Account', 'ChatDevices', 'MyData', 'Privacy', 'About'],
  },
];

export const SETTINGS_GROUPS: readonly MenuGroup[] = [
  {
    title: 'shell.groups.agency',
    screens: ['AgencySettings', 'AttendanceSettings', 'WorkingTime'],
  },
  { title: 'shell.groups.pay', screens: ['JobTitles', 'Premiums', 'AdjustmentTypes'] },
  { title: 'shell.groups.people', screens: ['Invites', 'Roles', 'Skills'] },
  { title: 'shell.groups.records', screens: ['AuditLog', 'SystemStatus'] },
];
