import type { ClientStatement } from '@salver/core/api/routes/reports';
import { unique } from '@salver/core/collections';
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
  return {
    client,
    lines,
    totals: sumChargedShifts(lines, scope.agency.currency),
    unratedJobTitles: unique(unratedLines.map(({ jobTitle }) => jobTitle)),
    unapprovedRowCount: await countUnapprovedRows(scope, filter),
  };
}
