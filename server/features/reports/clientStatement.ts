import type { ClientStatement } from '@salver/core/api/routes/reports';
import type { AgencyScope } from '../../platform/scope';
import { loadChargedShifts, sumChargedShifts } from './chargedShifts';
import { countUnapprovedRows, validateFilter, type ShiftFilter } from './shiftFilter';

export async function loadClientStatement(
  scope: AgencyScope,
  filter: ShiftFilter & { clientId: string },
): Promise<ClientStatement> {
  await validateFilter(scope, filter);
  const client = await scope.db
    .selectFrom('clients')
    .select(['name', 'contact'])
    .where('id', '=', filter.clientId)
    .executeTakeFirstOrThrow();
  const lines = (await loadChargedShifts(scope, filter)).filter(({ hours }) => hours > 0);
  const unratedLines = lines.filter(({ charge }) => charge === null);
  const unratedNames = new Map(unratedLines.map((line) => [line.jobTitleId, line.jobTitle]));
  return {
    client,
    lines,
    totals: sumChargedShifts(lines, scope.agency.currency),
    unratedJobTitles: [...unratedNames].map(([id, name]) => ({ id, name })),
    unapprovedRowCount: await countUnapprovedRows(scope, filter),
  };
}
