import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {
  Reports: {
    load: () => import('./ReportsScreen'),
    title: 'reports.title',
    hint: 'reports.hint',
    access: 'manage',
    icon: 'file-text',
    tone: 'violet',
  },
  AuditLog: {
    load: () => import('./AuditLogScreen'),
    title: 'audit.title',
    hint: 'audit.hint',
    access: 'manage',
    icon: 'list',
    tone: 'neutral',
  },
};
