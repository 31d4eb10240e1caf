import { MINUTE, type Span } from './time';

const QUARTER_HOUR = 15 * MINUTE;

/** A duration in hours, to the nearest quarter with ties up. */
export const roundedHours = (duration: number): number => Math.round(duration / QUARTER_HOUR) / 4;

/** The duration is rounded, not the punches, and it is never below zero. */
export const paidHours = ({ start, end }: Span, breakMin: number): number =>
  roundedHours(Math.max(0, end - start - breakMin * MINUTE));

/** Drops the binary noise of a sum such as 8 − 7.6, so that hours are exact decimals. */
export const exactHours = (hours: number): number => Math.round(hours * 1e6) / 1e6;
