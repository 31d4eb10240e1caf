import { skillRoutes, type SkillUse } from '@salver/core/api/routes/skills';
import { toIso } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { handle, type Feature } from '../../platform/feature';
import type { AgencyScope } from '../../platform/scope';
import { removeSkill, renameSkill } from './changeSkill';
import { ensureSkills } from './ensureSkills';

async function skillUse({ db, now }: AgencyScope): Promise<SkillUse[]> {
  const { rows } = await sql<SkillUse>`
    select id, name, coalesce(held.count, 0) as people, coalesce(asked.count, 0) as upcoming_shifts
    from skills
    left join (select unnest(skills) as name, count(*) from members where active group by 1) held
      using (name)
    left join (
      select unnest(required_skills || optional_skills) as name, count(*) from shifts
      where ends_at > ${toIso(now)} and cancelled_at is null group by 1
    ) asked using (name)
    order by lower(name)`.execute(db);
  return rows;
}

export const skills: Feature = {
  routes: handle(skillRoutes, {
    'GET /skills': ({ db }) =>
      db
        .selectFrom('skills')
        .selectAll()
        .orderBy(sql`lower(name)`)
        .execute(),
    'GET /skills/use': skillUse,
    'POST /skills': async (scope, { body }) =>
      scope.db
        .selectFrom('skills')
        .selectAll()
        .where('name', 'in', await ensureSkills(scope, [body.name]))
        .executeTakeFirstOrThrow(),
    'PUT /skills/:skillId': (scope, { params, body }) => renameSkill(scope, params.skillId, body),
    'DELETE /skills/:skillId': (scope, { params }) => removeSkill(scope, params.skillId),
  }),
};
