import type { access as en } from '../en/access';

export const access: typeof en = {};
