import { sumOf, unique } from '../collections';
import { recursFrom } from './recurrence';
import { plannedDays, type Schedule } from './shiftPlan';
import { addDays, type LocalDate } from './time';

export interface SchedulePreview {
  shiftCount: number;
  slotCount: number;
  /** The distinct dates of those shifts, ascending. */
  dates: LocalDate[];
  /** The latest end date of the series that have further shifts after the horizon. */
  continuesUntil: LocalDate | undefined;
}

/** An editor holds '' for a date that has not been entered yet. */
function hasAllDates(schedule: Schedule): boolean {
  switch (schedule.pattern) {
    case 'fixed':
      return schedule.date !== '';
    case 'recurring':
      return schedule.from !== '' && schedule.until !== '';
    case 'custom':
      return schedule.days.every((day) => day.date !== '');
  }
}

/** What saving `schedules` creates up to `horizon`. Schedules with a missing date are skipped. */
export function previewSchedules(schedules: Schedule[], horizon: LocalDate): SchedulePreview {
  const completeSchedules = schedules.filter(hasAllDates);
  const days = completeSchedules.flatMap((schedule) => plannedDays(schedule, horizon));
  const laterEndDates = completeSchedules
    .filter((schedule) => schedule.pattern === 'recurring')
    .filter((series) => recursFrom(series, addDays(horizon, 1)))
    .map((series) => series.until);
  return {
    shiftCount: days.length,
    slotCount: sumOf(days, (day) => day.headcount),
    dates: unique(days.map((day) => day.date)).sort(),
    continuesUntil: laterEndDates.sort().at(-1),
  };
}
