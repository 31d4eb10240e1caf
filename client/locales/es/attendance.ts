import type { attendance as en } from '../en/attendance';

export const attendance: typeof en = {};
