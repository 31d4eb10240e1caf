import type { staffImport as en } from '../en/staffImport';

export const staffImport: typeof en = {};
