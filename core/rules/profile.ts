import type { AvailabilityWindow, WeeklyAvailability } from './availability';
import { WEEK, type Weekday } from './time';

export const PROFILE_LIMITS = {
  name: 120,
  phone: 40,
  payrollNumber: 40,
  homeArea: 120,
  skillName: 60,
  skills: 50,
  languages: 20,
  travelKm: 500,
  windowsPerDay: 4,
  unavailableDates: 730,
} as const;

export const MOST_SKILLS_PER_AGENCY = 500;

export const TRAVEL_PRESETS_KM = [5, 10, 25, 50, 100] as const;
export const DEFAULT_TRAVEL_KM = 25;

export const ALL_DAY: AvailabilityWindow = { from: '00:00', to: '24:00' };
// Both run past midnight, since a shift must fit wholly and a gala seldom ends before two.
export const EVENING: AvailabilityWindow = { from: '17:00', to: '03:00' };
const DAY_AND_EVENING: AvailabilityWindow = { from: '06:00', to: '03:00' };

const WEEKDAYS = WEEK.slice(0, 5);
const WEEKEND = WEEK.slice(5);

const on = (days: readonly Weekday[], window: AvailabilityWindow): WeeklyAvailability =>
  Object.fromEntries(days.map((day) => [day, [window]]));

export const AVAILABILITY_PRESETS = {
  anyTime: on(WEEK, ALL_DAY),
  weekdays: on(WEEKDAYS, DAY_AND_EVENING),
  weekends: on(WEEKEND, DAY_AND_EVENING),
  evenings: on(WEEK, EVENING),
  eveningsAndWeekends: { ...on(WEEKDAYS, EVENING), ...on(WEEKEND, DAY_AND_EVENING) },
} satisfies Record<string, WeeklyAvailability>;

export type AvailabilityPreset = keyof typeof AVAILABILITY_PRESETS;
export const AVAILABILITY_PRESET_NAMES = Object.keys(AVAILABILITY_PRESETS) as AvailabilityPreset[];

export const isAllDay = ({ from, to }: AvailabilityWindow): boolean =>
  from === ALL_DAY.from && to === ALL_DAY.to;

export const hasValidStart = ({ from }: AvailabilityWindow): boolean => from !== '24:00';
export const hasDuration = ({ from, to }: AvailabilityWindow): boolean => from !== to;

/** Returns `availability` with `windows` on each of `days`. Days without a window have no key. */
export function setDayWindows(
  availability: WeeklyAvailability,
  days: readonly Weekday[],
  windows: AvailabilityWindow[],
): WeeklyAvailability {
  const result = { ...availability };
  for (const day of days) {
    if (windows.length > 0) result[day] = windows;
    else delete result[day];
  }
  return result;
}

export const availableDays = (availability: WeeklyAvailability): Weekday[] =>
  WEEK.filter((day) => availability[day]?.length);

const spelledOut = (availability: WeeklyAvailability): string =>
  WEEK.map((day) => availability[day]?.map(({ from, to }) => from + to)).join('|');

export const presetOf = (availability: WeeklyAvailability): AvailabilityPreset | undefined =>
  AVAILABILITY_PRESET_NAMES.find(
    (name) => spelledOut(AVAILABILITY_PRESETS[name]) === spelledOut(availability),
  );

/** `leaving` is an inactive member whose deletion has been requested. */
export const MEMBER_STATES = ['active', 'inactive', 'leaving'] as const;
export type MemberState = (typeof MEMBER_STATES)[number];

/** How many people a list of the team starts with, and grows to. */
export const TEAM_PAGE = { first: 50, most: 1000 } as const;
