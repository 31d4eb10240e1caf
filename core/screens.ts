/** The API owns the root of the origin, so the screens have their addresses under this one. */
export const APP_ROOT = 'app';

/** Every screen and its address, for the app's navigation and the server's links alike. */
export const SCREEN_PATHS = {
  SignIn: 'sign-in',
  Start: 'start',
  Join: 'join/:code',
  Onboarding: 'welcome',

  Calendar: 'calendar',
  Live: 'live',
  CheckIn: 'check-in',
  Chat: 'chat',
  Dashboard: 'dashboard',
  History: 'history',
  More: 'more',

  Events: 'events',
  NewEvent: 'events/new',
  Event: 'events/:eventId',
  EditEvent: 'events/:eventId/edit',
  Clients: 'clients',
  Client: 'clients/:clientId',

  Offers: 'offers',
  Shift: 'shifts/:shiftId',
  AutoAssign: 'shifts/:shiftId/auto-assign',
  Planner: 'planner',

  Unsent: 'unsent',
  Conversation: 'chat/:conversationId',
  ChatDevices: 'chat-devices',

  Team: 'team',
  NewPerson: 'team/new',
  StaffImport: 'team/import',
  Person: 'team/:memberId',
  EditPerson: 'team/:memberId/edit',

  Timesheets: 'timesheets',
  Payroll: 'payroll',
  PayrollLine: 'payroll/:periodId/:memberId',
  Payslip: 'payslips/:payslipId',
  Reports: 'reports',
  AuditLog: 'audit-log',

  Settings: 'settings',
  AgencySettings: 'settings/agency',
  AttendanceSettings: 'settings/attendance',
  WorkingTime: 'settings/working-time',
  JobTitles: 'settings/job-titles',
  Premiums: 'settings/premiums',
  AdjustmentTypes: 'settings/bonuses',
  Skills: 'settings/skills',
  Invites: 'settings/invites',
  Roles: 'settings/roles',
  SystemStatus: 'settings/status',

  Notifications: 'notifications',
  NotificationChoices: 'notifications/choices',
  CalendarFeed: 'calendar-feed',
  Profile: 'profile',
  Availability: 'availability',
  Appearance: 'appearance',
  Agencies: 'agencies',
  Account: 'account',
  MyData: 'my-data',
  Privacy: 'privacy',
  About: 'about',
} as const;

export type ScreenName = keyof typeof SCREEN_PATHS;

/** The address of a screen from the origin's root. Values that its path lacks go in the query. */
export function screenUrl(name: ScreenName, params: Record<string, string> = {}): string {
  let path: string = SCREEN_PATHS[name];
  const query: string[] = [];
  for (const [key, value] of Object.entries(params)) {
    const encoded = encodeURIComponent(value);
    if (path.includes(`:${key}`)) path = path.replace(`:${key}`, encoded);
    else query.push(`${key}=${encoded}`);
  }
  return `/${APP_ROOT}/${path}${query.length > 0 ? `?${query.join('&')}` : ''}`;
}
