import { invalidField, Refusal } from '@salver/core/api/refusal';
import type { Skill } from '@salver/core/api/routes/skills';
import { groupBy, unique } from '@salver/core/collections';
import { MOST_SKILLS_PER_AGENCY } from '@salver/core/rules/profile';
import { fold } from '@salver/core/search';
import type { AgencyScope } from '../../platform/scope';

/** Names that differ only in case, accents or spacing are one skill. */
export const skillKey = (name: string): string => fold(name).replace(/\s+/g, ' ');

/** The agency's skills by key. The lock keeps a rename waiting until their names are stored. */
export async function skillsByKey({ db }: AgencyScope): Promise<Map<string, Skill>> {
  const skills = await db.selectFrom('skills').select(['id', 'name']).forKeyShare().execute();
  return new Map(skills.map((skill) => [skillKey(skill.name), skill]));
}

const spelled = (names: readonly string[], skills: Map<string, Skill>): string[] =>
  unique(names.map((name) => skills.get(skillKey(name))?.name ?? name));

/** The names that are not on the list, each once and as it is first spelled. */
export function newSkills(names: readonly string[], skills: Map<string, Skill>): string[] {
  return [...groupBy(names, skillKey)].flatMap(([key, spellings]) =>
    skills.has(key) ? [] : spellings.slice(0, 1),
  );
}

/** The names as the agency spells them, each once. Those that it lacks are added to its list. */
export async function ensureSkills(
  scope: AgencyScope,
  names: readonly string[],
): Promise<string[]> {
  if (names.length === 0) return [];
  const skills = await skillsByKey(scope);
  const missing = newSkills(names, skills);
  if (missing.length === 0) return spelled(names, skills);
  if (skills.size + missing.length > MOST_SKILLS_PER_AGENCY) {
    throw new Refusal('too_many_skills', { limit: MOST_SKILLS_PER_AGENCY });
  }
  await scope.db
    .insertInto('skills')
    .values(missing.map((name) => ({ name })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  scope.touch({ everyone: true });
  return spelled(names, await skillsByKey(scope));
}

/** As `ensureSkills`, for a worker, who chooses from the list and cannot add to it. */
export async function listedSkills(
  scope: AgencyScope,
  names: readonly string[],
): Promise<string[]> {
  const skills = await skillsByKey(scope);
  const unlisted = names.find((name) => !skills.has(skillKey(name)));
  if (unlisted) throw invalidField('skills', 'unlisted_skill', { name: unlisted });
  return spelled(names, skills);
}
