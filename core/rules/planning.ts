/** The solver's time limit in seconds: by default, and after "Search longer". */
export const PLAN_TIME_LIMITS = { standard: 14, extended: 120 } as const;
export const MAX_PLAN_DAY_COUNT = 31;
export const MAX_PLAN_SHIFT_COUNT = 2000;

export const EMPTY_SLOT_CAUSES = [
  'dropped',
  'nobody_eligible',
  'too_few_eligible',
  'needed_elsewhere',
] as const;
export type EmptySlotCause = (typeof EMPTY_SLOT_CAUSES)[number];

export interface PlannedShiftCounts {
  slotCount: number;
  eligibleCount: number;
  /** The slots that the solver filled, before any manual change. */
  solvedCount: number;
}

/** Returns why a shift with `plannedCount` planned workers has empty slots, or null if it has none. */
export function getEmptySlotCause(
  { slotCount, eligibleCount, solvedCount }: PlannedShiftCounts,
  plannedCount: number,
): EmptySlotCause | null {
  if (plannedCount >= slotCount) return null;
  if (plannedCount < solvedCount) return 'dropped';
  if (eligibleCount === 0) return 'nobody_eligible';
  return eligibleCount <= plannedCount ? 'too_few_eligible' : 'needed_elsewhere';
}
