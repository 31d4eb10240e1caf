import type { FieldProblems } from '../api/refusal';
import type { Decimal } from './money';
import { earlier, later, recurringDates, recursFrom, type Recurrence } from './recurrence';
import {
  addDays,
  localSpan,
  localTime,
  MINUTE,
  minutesOfDay,
  type DateRange,
  type LocalDate,
  type LocalTime,
  type Span,
} from './time';

export const SHIFT_PATTERNS = ['fixed', 'recurring', 'custom'] as const;
export type ShiftPattern = (typeof SHIFT_PATTERNS)[number];

export const MOST_PEOPLE_ON_A_SHIFT = 2000;
export const MOST_CUSTOM_DAYS = 62;
export const MOST_SHIFTS_AT_ONCE = 3000;

/** Times on the venue's clock. An end before the start means the next day. */
export interface ShiftHours {
  start: LocalTime;
  end: LocalTime;
}

export interface ShiftDay extends ShiftHours {
  date: LocalDate;
  headcount: number;
}

/** What a shift asks for and pays, whenever it is. */
export interface ShiftTerms {
  jobTitleId: string;
  requiredSkills: string[];
  optionalSkills: string[];
  requiredLanguages: string[];
  unpaidBreakMin: number;
  hourlyRate: Decimal | null;
}

export type RecurringSchedule = { pattern: 'recurring' } & Recurrence & Omit<ShiftDay, 'date'>;

export type Schedule =
  ({ pattern: 'fixed' } & ShiftDay) | RecurringSchedule | { pattern: 'custom'; days: ShiftDay[] };

/** One entry in the event editor, from which Save makes shifts. */
export type ShiftPlan = ShiftTerms & Schedule;

const MINUTES_A_DAY = 24 * 60;

/** The length on a day without a clock change. */
export function usualMinutes({ start, end }: ShiftHours): number {
  const minutes = minutesOfDay(end) - minutesOfDay(start);
  return minutes < 0 ? minutes + MINUTES_A_DAY : minutes;
}

export function shiftSpan(day: ShiftHours & { date: LocalDate }, zone: string): Span {
  const { start, end } = localSpan(day.date, day.start, day.end, zone);
  // A clock change can push the start past the end. The whole shift then moves forward.
  return { start, end: end > start ? end : start + usualMinutes(day) * MINUTE };
}

/** A span's times as they are entered. */
export function hoursOf(span: Span, zone: string): ShiftHours {
  const start = localTime(span.start, zone);
  const end = localTime(span.end, zone);
  return { start, end: start === '00:00' && end === '00:00' ? '24:00' : end };
}

export function recurringDays(schedule: RecurringSchedule, range: DateRange): ShiftDay[] {
  const { start, end, headcount } = schedule;
  return recurringDates(schedule, range).map((date) => ({ date, start, end, headcount }));
}

/** The shifts that saving a schedule creates. A series stops at the horizon for now. */
export function plannedDays(schedule: Schedule, horizon: LocalDate): ShiftDay[] {
  switch (schedule.pattern) {
    case 'fixed':
      return [schedule];
    case 'custom':
      return schedule.days;
    case 'recurring':
      return recurringDays(schedule, { from: schedule.from, to: horizon });
  }
}

function outerDates(schedule: Schedule): LocalDate[] {
  if (schedule.pattern === 'recurring') return [schedule.from, schedule.until];
  return schedule.pattern === 'fixed' ? [schedule.date] : schedule.days.map(({ date }) => date);
}

export const getFirstDate = (schedule: Schedule): LocalDate => outerDates(schedule).reduce(earlier);

/** An event's dates, stretched so that they hold all of its shifts. */
export function stretchedOver(dates: DateRange, schedules: Schedule[]): DateRange {
  const outer = schedules.flatMap(outerDates);
  return { from: outer.reduce(earlier, dates.from), to: outer.reduce(later, dates.to) };
}

/** The same plan some days later. A series keeps its weekdays. */
export function movedBy<Plan extends Schedule>(plan: Plan, days: number): Plan {
  const move = (date: LocalDate): LocalDate => addDays(date, days);
  switch (plan.pattern) {
    case 'fixed':
      return { ...plan, date: move(plan.date) };
    case 'custom':
      return { ...plan, days: plan.days.map((day) => ({ ...day, date: move(day.date) })) };
    case 'recurring':
      return { ...plan, from: move(plan.from), until: move(plan.until) };
  }
}

export function hoursProblems(
  hours: ShiftHours,
  unpaidBreakMin: number,
  path: string = '',
): FieldProblems {
  if (hours.start === '24:00') return { [`${path}start`]: { key: 'starts_at_day_end' } };
  if (hours.start === hours.end) return { [`${path}end`]: { key: 'shift_without_length' } };
  return unpaidBreakMin >= usualMinutes(hours)
    ? { unpaidBreakMin: { key: 'break_fills_shift' } }
    : {};
}

/** What is wrong with a plan, by field. The editor and the server both ask here. */
export function planProblems(plan: Schedule & Pick<ShiftTerms, 'unpaidBreakMin'>): FieldProblems {
  if (plan.pattern === 'custom') {
    const ofDays = plan.days.map((day, index) =>
      hoursProblems(day, plan.unpaidBreakMin, `days.${index}.`),
    );
    return Object.assign({}, ...ofDays);
  }
  const problems = hoursProblems(plan, plan.unpaidBreakMin);
  if (plan.pattern === 'fixed') return problems;
  if (plan.until < plan.from) return { ...problems, until: { key: 'ends_before_start' } };
  return recursFrom(plan, plan.from)
    ? problems
    : { ...problems, weekdays: { key: 'never_recurs' } };
}
