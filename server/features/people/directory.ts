import { found } from '@salver/core/api/refusal';
import type { Person, TeamFilter, TeamMember } from '@salver/core/api/routes/people';
import type { WeeklyAvailability } from '@salver/core/rules/availability';
import { can, rolesWith } from '@salver/core/rules/permissions';
import { writePhone } from '@salver/core/rules/phone';
import type { MemberState } from '@salver/core/rules/profile';
import { fold } from '@salver/core/search';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { DB, Members } from '../../platform/database/tables';
import type { MemberScope } from '../../platform/scope';

const IS_LEAVING = sql<boolean>`members.id in (select member_id from deletion_requests)`;

export const MEMBER_STATE = sql<MemberState>`
  case when active then 'active' when ${IS_LEAVING} then 'leaving' else 'inactive' end`.as('state');

const IN_STATE: Record<TeamFilter['state'], RawBuilder<boolean>> = {
  active: sql`active`,
  inactive: sql`not active`,
  leaving: IS_LEAVING,
  all: sql`true`,
};

const LACKING: Record<NonNullable<TeamFilter['lacking']>, RawBuilder<boolean>> = {
  account: sql`account_id is null`,
  email: sql`email_verified_at is null`,
  profile: sql`(role = 'worker' and (home_lat is null or availability = '{}'))`,
};

function matchesWord({ member }: MemberScope, word: string): RawBuilder<boolean> {
  const places = [sql`strpos(folded_name, ${word}) > 0`, sql`starts_with(email, ${word})`];
  if (/^[\d+().-]+$/.test(word)) {
    // Stored numbers have neither punctuation nor the zeros that are dialled first.
    const digits = word.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
    places.push(sql`strpos(phone, ${digits}) > 0`);
  }
  if (can(member, 'manage')) places.push(sql`lower(payroll_number) = ${word}`);
  return sql`(${sql.join(places, sql` or `)})`;
}

/** The members that pass the filter. Erased people are no longer part of the team. */
export function filteredTeam(
  scope: MemberScope,
  { search, skill, language, role, state, lacking }: TeamFilter,
): SelectQueryBuilder<DB, 'members', object> {
  let team = scope.db.selectFrom('members').where('erasedAt', 'is', null).where(IN_STATE[state]);
  if (role) team = team.where('role', 'in', role === 'organiser' ? rolesWith('organise') : [role]);
  if (skill) team = team.where(sql<boolean>`${skill} = any(skills)`);
  if (language) team = team.where(sql<boolean>`${language} = any(languages)`);
  if (lacking) team = team.where(LACKING[lacking]);
  for (const word of search ? fold(search).split(/\s+/) : []) {
    team = team.where(matchesWord(scope, word));
  }
  return team;
}

const asTeamMember = (row: Selectable<Members> & { state: MemberState }): TeamMember => ({
  ...row,
  phone: writePhone(row.phone),
  emailVerified: row.emailVerifiedAt !== null,
  signedIn: row.accountId !== null,
});

export async function teamPage(
  scope: MemberScope,
  { offset, limit, ...filter }: TeamFilter & { offset: number; limit: number },
): Promise<{ members: TeamMember[]; total: number }> {
  const team = filteredTeam(scope, filter);
  const rows = await team
    .selectAll()
    .select(MEMBER_STATE)
    .orderBy('foldedName')
    .orderBy('id')
    .offset(offset)
    .limit(limit)
    .execute();
  const { total } = await team.select(sql<number>`count(*)`.as('total')).executeTakeFirstOrThrow();
  return { members: rows.map(asTeamMember), total };
}

export async function readPerson({ db, member }: MemberScope, memberId: string): Promise<Person> {
  const row = found(
    await db
      .selectFrom('members')
      .selectAll()
      .select(MEMBER_STATE)
      .where('id', '=', memberId)
      .executeTakeFirst(),
  );
  return {
    ...row,
    ...asTeamMember(row),
    availability: row.availability as WeeklyAvailability,
    hasHome: row.homeLat !== null,
    erased: row.erasedAt !== null,
    payrollNumber: can(member, 'manage') ? row.payrollNumber : undefined,
  };
}
