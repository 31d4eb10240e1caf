import { invalidField, Refusal } from '@salver/core/api/refusal';
import type { StartingProfile } from '@salver/core/api/routes/staffImport';
import type { ResponseOf } from '@salver/core/api/table';
import { unique } from '@salver/core/collections';
import { AVAILABILITY_PRESETS } from '@salver/core/rules/profile';
import { toIso } from '@salver/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { json } from '../../platform/database/sql';
import type { AgencyScope, Caller } from '../../platform/scope';
import { recordAudit } from '../audit/record';
import { findTown } from '../places/towns';
import { ensureSkills, skillKey } from '../skills/ensureSkills';
import { inSlices } from './inSlices';
import { planImport, skillsIn, type PlannedRow } from './plan';
import type { StaffFile } from './readStaffFile';

type ImportScope = AgencyScope & { member: Caller };

/** The rows as a table named `listed`, sent as one parameter. */
function listed(people: PlannedRow[]): RawBuilder<unknown> {
  const rows = people.map(
    ({ memberId, name, email, phone, payrollNumber, skills, languages, home }) => ({
      id: memberId,
      name,
      email: email || null,
      phone,
      payroll_number: payrollNumber,
      skills,
      languages,
      home_area: home?.area ?? '',
      home_lat: home?.lat,
      home_lng: home?.lng,
      imported_as: { name, email, phone, payrollNumber },
    }),
  );
  return sql`jsonb_populate_recordset(null::members, ${json(rows)}) as listed`;
}

const availabilityOf = ({ availability }: StartingProfile): string =>
  json(availability ? AVAILABILITY_PRESETS[availability] : {});

async function addPeople(
  { db, member, now }: ImportScope,
  people: PlannedRow[],
  start: StartingProfile,
): Promise<void> {
  const columns = sql`name, email, phone, payroll_number, skills, languages,
    home_area, home_lat, home_lng, imported_as`;
  await sql`
    insert into members (${columns}, role, language, availability, max_travel_km, created_at)
    select ${columns}, 'worker', ${member.language}, ${availabilityOf(start)}, ${start.maxTravelKm},
      ${toIso(now)}
    from ${listed(people)}`.execute(db);
}

/** What a member or a manager has entered is never overwritten. */
const fillBlanks = (
  { db }: ImportScope,
  people: PlannedRow[],
  start: StartingProfile,
): Promise<unknown> =>
  sql`
    update members as known set
      email = coalesce(known.email, listed.email),
      phone = coalesce(nullif(known.phone, ''), listed.phone),
      payroll_number = coalesce(nullif(known.payroll_number, ''), listed.payroll_number),
      skills = coalesce(nullif(known.skills, '{}'), listed.skills),
      languages = coalesce(nullif(known.languages, '{}'), listed.languages),
      home_area = case when known.home_lat is null then listed.home_area else known.home_area end,
      home_lat = coalesce(known.home_lat, listed.home_lat),
      home_lng = coalesce(known.home_lng, listed.home_lng),
      availability = case when known.availability = '{}' and known.onboarded_at is null
        then ${availabilityOf(start)} else known.availability end,
      imported_as = listed.imported_as
    from ${listed(people)} where known.id = listed.id and known.active`.execute(db);

export async function applyImport(
  scope: ImportScope,
  file: StaffFile,
  start: StartingProfile,
): Promise<ResponseOf<'POST /staff-import'>> {
  const { db, agency } = scope;
  const usualHome = start.town ? await findTown(start.town, agency.country) : undefined;
  if (start.town && !usualHome) throw invalidField('town', 'unknown_town');

  // Otherwise two imports at once would each find the same person missing.
  await sql`select pg_advisory_xact_lock(hashtextextended(${`staff import ${agency.id}`}, 0))`.execute(
    db,
  );
  const plan = await planImport(scope, file);
  if (plan.people.length === 0) throw new Refusal('empty_file');

  const names = skillsIn(plan);
  const byKey = new Map((await ensureSkills(scope, names)).map((name) => [skillKey(name), name]));
  const spellings = new Map(names.map((name) => [name, byKey.get(skillKey(name))]));
  const people = plan.people.map((person) => ({
    ...person,
    home: person.home ?? usualHome,
    skills: unique(person.skills.flatMap((name) => spellings.get(name) ?? [])),
  }));

  const existingPeople = people.filter(({ memberId }) => memberId);
  const newPeople = people.filter(({ memberId }) => !memberId);
  await inSlices(existingPeople, (slice) => fillBlanks(scope, slice, start));
  await inSlices(newPeople, (slice) => addPeople(scope, slice, start));

  const counts = {
    added: newPeople.length,
    inTeam: existingPeople.length,
    skipped: plan.problems.filter(({ skipped }) => skipped).length,
  };
  await recordAudit(scope, [{ action: 'staff_imported', facts: counts }]);
  scope.touch({ everyone: true });
  return counts;
}
