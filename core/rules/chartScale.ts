const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];

/** Returns evenly spaced integer ticks, from 0 to a round value of at least `maxValue`. */
export function getAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= minStep) ?? 10;
  const step = multiplier * magnitude;
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}
