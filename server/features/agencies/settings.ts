import { invalidField } from '@salver/core/api/refusal';
import type { AgencySettings } from '@salver/core/api/routes/agencies';
import type { ResponseOf } from '@salver/core/api/table';
import type { AgencyScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';
import { hasFinalizedPay, holdPayroll } from '../payroll/lock';

type AgencyDetail = ResponseOf<'GET /agency'>;
type Setting = keyof AgencySettings;

/** These may name a sole trader, so the audit log says that they changed and not to what. */
const UNQUOTED: Setting[] = ['name', 'legalName', 'address', 'taxNumber'];

export const readAgency = async (scope: AgencyScope): Promise<AgencyDetail> => ({
  ...scope.agency,
  currencyFixed: await hasFinalizedPay(scope),
});

export async function changeAgency(
  scope: AgencyScope,
  values: Partial<AgencySettings>,
): Promise<AgencyDetail> {
  const { db, agency } = scope;
  const changed = (Object.keys(values) as Setting[]).filter((key) => values[key] !== agency[key]);
  const newCurrency = changed.includes('currency');
  if (newCurrency) await holdPayroll(scope);
  const before = await readAgency(scope);
  if (newCurrency && before.currencyFixed) throw invalidField('currency', 'currency_fixed');
  if (changed.length === 0) return before;

  await db.updateTable('agencies').set(values).execute();
  await recordAudit(
    scope,
    changed.map((setting) => ({
      action: 'settings_changed',
      facts: {
        setting,
        ...(!UNQUOTED.includes(setting) && {
          before: agency[setting] ?? '',
          after: values[setting] ?? '',
        }),
      },
    })),
  );
  scope.touch({ everyone: true });
  return { ...before, ...values };
}
