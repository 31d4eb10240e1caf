import { found, invalidField, Refusal } from '@salver/core/api/refusal';
import { unique } from '@salver/core/collections';
import { can } from '@salver/core/rules/permissions';
import type { ShiftTerms } from '@salver/core/rules/shiftPlan';
import { isAnyOf } from '../../platform/database/sql';
import type { MemberScope } from '../../platform/scope';
import { ensureSkills, skillKey } from '../skills/ensureSkills';

/** Terms as somebody entered them, checked, and with skills spelled as the agency spells them. */
export async function acceptTerms<Terms extends Partial<ShiftTerms>>(
  scope: MemberScope,
  entered: Terms[],
  pathOf: (index: number) => string,
): Promise<Terms[]> {
  const titles = await scope.db
    .selectFrom('jobTitles')
    .select(['id', 'archivedAt'])
    .where(isAnyOf('id', unique(entered.flatMap((terms) => terms.jobTitleId ?? []))))
    .execute();
  const named = entered.flatMap((terms) => [
    ...(terms.requiredSkills ?? []),
    ...(terms.optionalSkills ?? []),
  ]);
  const spellings = new Map(
    (await ensureSkills(scope, named)).map((name) => [skillKey(name), name]),
  );
  const spelled = (names: string[]): string[] =>
    unique(names.map((name) => spellings.get(skillKey(name)) ?? name));

  return entered.map((terms, index) => {
    const { jobTitleId, requiredSkills, optionalSkills, requiredLanguages } = terms;
    if (jobTitleId && found(titles.find(({ id }) => id === jobTitleId)).archivedAt) {
      throw invalidField(`${pathOf(index)}jobTitleId`, 'job_title_retired');
    }
    return {
      ...terms,
      ...(requiredSkills && { requiredSkills: spelled(requiredSkills) }),
      ...(optionalSkills && { optionalSkills: spelled(optionalSkills) }),
      ...(requiredLanguages && { requiredLanguages: unique(requiredLanguages) }),
    };
  });
}

export function requireRateSetter({ member }: MemberScope): void {
  if (!can(member, 'manage')) throw new Refusal('forbidden');
}

export const termsOf = (record: ShiftTerms): ShiftTerms => ({
  jobTitleId: record.jobTitleId,
  requiredSkills: record.requiredSkills,
  optionalSkills: record.optionalSkills,
  requiredLanguages: record.requiredLanguages,
  unpaidBreakMin: record.unpaidBreakMin,
  hourlyRate: record.hourlyRate,
});
