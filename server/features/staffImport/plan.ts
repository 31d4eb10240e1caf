import type { Home } from '@salver/core/api/routes/people';
import type { ImportPreview } from '@salver/core/api/routes/staffImport';
import { unique } from '@salver/core/collections';
import { createMatcher, type KnownMember } from '@salver/core/rules/staffFile/matching';
import type { RowProblem, StaffRow } from '@salver/core/rules/staffFile/readRow';
import type { AgencyScope } from '../../platform/scope';
import { findTown } from '../places/towns';
import { newSkills, skillsByKey } from '../skills/ensureSkills';
import type { StaffFile } from './readStaffFile';
import { inSlices } from './inSlices';

export interface PlannedRow extends StaffRow {
  /** Set for somebody who is in the team already. */
  memberId?: string;
  home?: Home;
}

export interface ImportPlan {
  people: PlannedRow[];
  problems: RowProblem[];
}

/** Lists often hold a postcode or a province beside the town: "20121 Milano MI". */
const bareTown = (text: string): string =>
  text
    .replace(/\b\d{4,5}\b/, '')
    .replace(/[ -]+([A-Z]{2})$/, ' ($1)')
    .replace(/^[ ,-]+/, '');

/** Matches the file's rows to existing members, and resolves their towns. */
export async function planImport(
  { db, agency }: AgencyScope,
  file: StaffFile,
): Promise<ImportPlan> {
  const members = await db
    .selectFrom('members')
    .select(['id', 'name', 'phone', 'payrollNumber', 'importedAs'])
    .select((eb) => eb.fn.coalesce('email', eb.val('')).as('email'))
    .where('erasedAt', 'is', null)
    .orderBy('active', 'desc')
    .orderBy('id')
    .$castTo<KnownMember>()
    .execute();
  const matcher = createMatcher();
  await inSlices(members, (slice) => slice.forEach(matcher.addMember));

  const homes = new Map<string, Home | undefined>();
  for (const town of unique(file.people.map((person) => person.town)).filter(Boolean)) {
    homes.set(town, await findTown(bareTown(town), agency.country));
  }

  const plan: ImportPlan = { people: [], problems: [...file.problems] };
  const planRow = (person: StaffRow): void => {
    const { row, town } = person;
    const match = matcher.matchRow(person);
    if (match.kind === 'repeat') {
      plan.problems.push({ row, key: 'row_repeated', facts: { row: match.row }, skipped: true });
    } else if (match.kind === 'clash') {
      plan.problems.push({ row, key: 'row_clashes', facts: { name: match.name }, skipped: true });
    } else {
      const home = homes.get(town);
      plan.people.push({ ...person, home, memberId: match.memberId });
      if (town && !home) {
        plan.problems.push({
          row,
          key: 'row_unknown_town',
          facts: { value: town },
          skipped: false,
        });
      }
    }
  };
  await inSlices(file.people, (slice) => slice.forEach(planRow));
  plan.problems.sort((a, b) => a.row - b.row);
  return plan;
}

export const skillsIn = ({ people }: ImportPlan): string[] =>
  unique(people.flatMap(({ skills }) => skills));

export async function previewImport(scope: AgencyScope, file: StaffFile): Promise<ImportPreview> {
  const plan = await planImport(scope, file);
  return {
    ...file,
    problems: plan.problems,
    people: plan.people.map((person) => ({
      ...person,
      homeArea: person.home?.area ?? '',
      inTeam: person.memberId !== undefined,
    })),
    newSkills: newSkills(skillsIn(plan), await skillsByKey(scope)),
  };
}
