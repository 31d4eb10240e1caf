/** What needs a person's look, and keeps a row out of "approve all clean". */
export const REVIEW_FLAGS = [
  'no_location',
  'clock_skew',
  'auto_closed',
  'claim',
  'conflict',
  'queried',
] as const;
export type ReviewFlag = (typeof REVIEW_FLAGS)[number];
