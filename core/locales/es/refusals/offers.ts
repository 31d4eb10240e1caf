import type * as en from '../../en/refusals/offers';

export const refusals: typeof en.refusals = {};

export const problems: typeof en.problems = {};
