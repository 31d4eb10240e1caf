import type * as en from '../../en/refusals/pay';

export const refusals: typeof en.refusals = {};

export const problems: typeof en.problems = {};
