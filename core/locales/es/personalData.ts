import type { personalData as en } from '../en/personalData';

export const personalData: typeof en = {};
