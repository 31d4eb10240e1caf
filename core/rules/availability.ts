import type { LocalTime, Weekday } from './time';

/** A `to` before `from` runs past midnight into the next day. */
export interface AvailabilityWindow {
  from: LocalTime;
  to: LocalTime;
}

export type WeeklyAvailability = Partial<Record<Weekday, AvailabilityWindow[]>>;
