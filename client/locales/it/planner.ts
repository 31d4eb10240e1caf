import type { planner as en } from '../en/planner';

export const planner: typeof en = {};
