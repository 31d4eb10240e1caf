import { found, invalidField } from '@salver/core/api/refusal';
import type { Skill } from '@salver/core/api/routes/skills';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyScope } from '../../platform/scope';
import { skillKey, skillsByKey } from './ensureSkills';

/** Puts another name, or with null none, wherever a person or a shift holds this one. */
async function replaceEverywhere(
  scope: AgencyScope,
  from: string,
  to: string | null,
): Promise<void> {
  const replaced = (column: string, except = sql<string[]>`'{}'`): RawBuilder<string[]> => sql`
    array(select name
      from unnest(array_replace(${sql.ref(column)}, ${from}::text, ${to}::text))
        with ordinality as held (name, place)
      where name is not null and name <> all(${except}) group by name order by min(place))`;

  await scope.db
    .updateTable('members')
    .set({ skills: replaced('skills') })
    .where(sql<boolean>`${from} = any(skills)`)
    .execute();
  const requiredSkills = replaced('requiredSkills');
  for (const table of ['series', 'shifts'] as const) {
    await scope.db
      .updateTable(table)
      .set({ requiredSkills, optionalSkills: replaced('optionalSkills', requiredSkills) })
      .where(sql<boolean>`${from} = any(required_skills || optional_skills)`)
      .execute();
  }
  scope.touch({ everyone: true });
}

const lockSkill = async ({ db }: AgencyScope, id: string): Promise<Skill> =>
  found(
    await db.selectFrom('skills').selectAll().where('id', '=', id).forUpdate().executeTakeFirst(),
  );

export async function renameSkill(
  scope: AgencyScope,
  skillId: string,
  { name, merge }: { name: string; merge: boolean },
): Promise<void> {
  const skill = await lockSkill(scope, skillId);
  const namesake = (await skillsByKey(scope)).get(skillKey(name));
  if (namesake && namesake.id !== skillId) {
    if (!merge) throw invalidField('name', 'name_taken');
    return removeSkill(scope, skillId, namesake.name);
  }
  await scope.db.updateTable('skills').set({ name }).where('id', '=', skillId).execute();
  await replaceEverywhere(scope, skill.name, name);
}

export async function removeSkill(
  scope: AgencyScope,
  skillId: string,
  successor: string | null = null,
): Promise<void> {
  const skill = await lockSkill(scope, skillId);
  await scope.db.deleteFrom('skills').where('id', '=', skillId).execute();
  await replaceEverywhere(scope, skill.name, successor);
}
