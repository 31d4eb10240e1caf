import type { ShiftPreset } from '@salver/core/api/routes/events';
import { addDays, localDate } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { AgencyScope } from '../../platform/scope';

const MAX_PRESET_COUNT = 8;
/** Presets are derived from the shifts within this many days of today, before or after. */
const SAMPLE_DAYS = 90;

/** The most used job titles, each with the required skills that its shifts most often have. */
export function listShiftPresets({ db, now, agency }: AgencyScope): Promise<ShiftPreset[]> {
  const today = localDate(now, agency.timeZone);
  const usualSkills = sql<string[]>`
    coalesce(mode() within group (order by shifts.required_skills), '{}')`;
  return db
    .selectFrom('jobTitles')
    .leftJoin('shifts', (join) =>
      join
        .onRef('shifts.jobTitleId', '=', 'jobTitles.id')
        .on('shifts.date', '>=', addDays(today, -SAMPLE_DAYS))
        .on('shifts.date', '<=', addDays(today, SAMPLE_DAYS)),
    )
    .select(['jobTitles.id as jobTitleId', 'jobTitles.name as jobTitle'])
    .select(usualSkills.as('requiredSkills'))
    .where('jobTitles.archivedAt', 'is', null)
    .groupBy(['jobTitles.id', 'jobTitles.name'])
    .orderBy((eb) => eb.fn.count('shifts.id'), 'desc')
    .orderBy('jobTitles.name')
    .limit(MAX_PRESET_COUNT)
    .execute();
}
