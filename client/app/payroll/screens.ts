import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {
  Payroll: {
    load: () => import('./PayrollScreen'),
    title: 'payroll.title',
    hint: 'payroll.hint',
    access: 'manage',
    icon: 'credit-card',
    tone: 'green',
  },
  PayrollLine: {
    load: () => import('./PayrollLineScreen'),
    title: 'payroll.lineTitle',
    access: 'manage',
  },
  Payslip: {
    load: () => import('./PayslipScreen'),
    title: 'payroll.payslip.title',
    access: 'ownRecords',
  },
  JobTitles: {
    load: () => import('./JobTitlesScreen'),
    title: 'payroll.jobTitles.title',
    hint: 'payroll.jobTitles.hint',
    access: 'manage',
    icon: 'briefcase',
    tone: 'blue',
  },
  Premiums: {
    load: () => import('./PremiumsScreen'),
    title: 'payroll.premiums.title',
    hint: 'payroll.premiums.hint',
    access: 'manage',
    icon: 'moon',
    tone: 'violet',
  },
  AdjustmentTypes: {
    load: () => import('./AdjustmentTypesScreen'),
    title: 'payroll.adjustments.title',
    hint: 'payroll.types.hint',
    access: 'manage',
    icon: 'gift',
    tone: 'green',
  },
};
