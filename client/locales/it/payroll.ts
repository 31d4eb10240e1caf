import type { payroll as en } from '../en/payroll';

export const payroll: typeof en = {};
