import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { isAnyOf, json } from '../../platform/database/sql';
import type { DB, Shifts } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import { protectWorkedTime } from './workedTime';

export type ShiftRow = Selectable<Shifts>;
type ShiftSelection = SelectQueryBuilder<DB, 'shifts', object>;

export interface Revision {
  before: ShiftRow;
  after: ShiftRow;
}

export const lockShifts = (
  { db }: AgencyScope,
  choose: (shifts: ShiftSelection) => ShiftSelection,
): Promise<ShiftRow[]> =>
  choose(db.selectFrom('shifts')).selectAll('shifts').orderBy('id').forNoKeyUpdate().execute();

const isRetimed = ({ before, after }: Revision): boolean =>
  before.startsAt !== after.startsAt || before.endsAt !== after.endsAt;

const idsOf = (revisions: Revision[]): string[] => revisions.map(({ after }) => after.id);

async function writeShifts({ db }: AgencyScope, shifts: ShiftRow[]): Promise<void> {
  await sql`
    update shifts set
      date = revised.date, starts_at = "startsAt", ends_at = "endsAt",
      headcount = revised.headcount, job_title_id = "jobTitleId",
      required_skills = "requiredSkills", optional_skills = "optionalSkills",
      required_languages = "requiredLanguages",
      unpaid_break_min = "unpaidBreakMin", hourly_rate = "hourlyRate"
    from jsonb_to_recordset(${json(shifts)}::jsonb) as revised (
      id uuid, date date, "startsAt" timestamptz, "endsAt" timestamptz,
      headcount integer, "jobTitleId" uuid,
      "requiredSkills" text[], "optionalSkills" text[], "requiredLanguages" text[],
      "unpaidBreakMin" integer, "hourlyRate" numeric)
    where shifts.id = revised.id`.execute(db);
}

/**
 * The one way in which locked shifts change. Worked time is protected, the other features may
 * refuse, and whoever is booked hears of a new time or place. Returns how many shifts changed.
 */
export async function reviseShifts(
  scope: AgencyScope,
  proposed: Revision[],
  { relocated = false }: { relocated?: boolean } = {},
): Promise<number> {
  const revisions = proposed.filter(({ before, after }) => json(before) !== json(after));
  const isLive = ({ before }: Revision): boolean => before.cancelledAt === null;
  if (revisions.length > 0) {
    await protectWorkedTime(scope, revisions);
    const shifts = revisions.filter(isLive).map(({ after }) => after);
    await scope.announce('shiftsChanging', { shifts });
    await writeShifts(
      scope,
      revisions.map(({ after }) => after),
    );
  }

  const changed = (relocated ? proposed : revisions).filter(isLive);
  if (changed.length === 0) return 0;
  const moved = changed.filter(
    (revision) =>
      (relocated || isRetimed(revision)) && Date.parse(revision.after.endsAt) > scope.now,
  );
  await scope.announce('shiftsChanged', { shiftIds: idsOf(changed), movedIds: idsOf(moved) });
  await touchCrew(scope, (shifts) => shifts.where(isAnyOf('shifts.id', idsOf(changed))));
  return changed.length;
}

/** Reloads the screens of the workers who can see the chosen shifts. */
export async function touchCrew(
  scope: AgencyScope,
  choose: (shifts: ShiftSelection) => ShiftSelection,
): Promise<void> {
  const rows = await choose(scope.db.selectFrom('shifts'))
    .leftJoin('assignments', (join) =>
      join
        .onRef('assignments.shiftId', '=', 'shifts.id')
        .on('assignments.state', 'in', ['offered', 'accepted']),
    )
    .select(['assignments.memberId', 'shifts.openToAll'])
    .distinct()
    .execute();
  scope.touch({
    everyone: rows.some((row) => row.openToAll),
    memberIds: rows.flatMap((row) => row.memberId ?? []),
  });
}
