import { NO_PREMIUMS, type PremiumRules } from '@salver/core/rules/premiums';
import type { AgencyScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';

export async function readPremiums({ db }: AgencyScope): Promise<PremiumRules> {
  const saved = await db
    .selectFrom('premiums')
    .select(['nightPercent', 'nightFrom', 'nightTo', 'sundayPercent', 'holidayPercent'])
    .executeTakeFirst();
  return saved ?? NO_PREMIUMS;
}

export async function savePremiums(scope: AgencyScope, rules: PremiumRules): Promise<void> {
  await scope.db
    .insertInto('premiums')
    .values(rules)
    .onConflict((conflict) => conflict.column('agencyId').doUpdateSet(rules))
    .execute();
  await recordAudit(scope, [{ action: 'pay_rules_changed', facts: { ...rules } }]);
}
