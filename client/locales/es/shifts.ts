import type { shifts as en } from '../en/shifts';

export const shifts: typeof en = {};
