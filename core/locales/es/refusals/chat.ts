import type * as en from '../../en/refusals/chat';

export const refusals: typeof en.refusals = {};

export const problems: typeof en.problems = {};
