export const ROLES = ['manager', 'coordinator', 'worker'] as const;
export type Role = (typeof ROLES)[number];

/**
 * - `ownRecords`: one's own history, payslips, punches and data. It outlasts deactivation.
 * - `participate`: what every active member does, such as the calendar and chat.
 * - `work`: answering offers.
 * - `organise`: events, assignments and the live map; reading the team and the timesheets.
 * - `manage`: settings, invites, corrections, approval, payroll and reports.
 */
export type Permission = 'ownRecords' | 'participate' | 'work' | 'organise' | 'manage';

const GRANTS: Record<Role, readonly Permission[]> = {
  manager: ['ownRecords', 'participate', 'organise', 'manage'],
  coordinator: ['ownRecords', 'participate', 'organise'],
  worker: ['ownRecords', 'participate', 'work'],
};

export const can = (member: { role: Role; active: boolean }, permission: Permission): boolean =>
  member.active ? GRANTS[member.role].includes(permission) : permission === 'ownRecords';

export const rolesWith = (permission: Permission): Role[] =>
  ROLES.filter((role) => GRANTS[role].includes(permission));
