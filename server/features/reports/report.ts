import type { Adjustment } from '@salver/core/api/routes/payShapes';
import type {
  Report,
  ReportFilter,
  ReportRow,
  ReportTotals,
} from '@salver/core/api/routes/reports';
import { found } from '@salver/core/api/refusal';
import { groupBy, sumOf } from '@salver/core/collections';
import type { ReportDetails } from '@salver/core/documents/report';
import { payTotals } from '@salver/core/rules/pay';
import type { ReportGrouping } from '@salver/core/rules/reports';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { adjustmentsIn } from '../payroll/adjustments';
import { loadChargedShifts, sumChargedShifts, type ChargedShift } from './chargedShifts';
import { countUnapprovedRows, validateFilter } from './shiftFilter';
import { loadWorkTotals, type WorkTotal } from './workTotals';

type RowLabel = Pick<ReportRow, 'id' | 'name' | 'detail' | 'date'>;
type ShiftGrouping = Exclude<ReportGrouping, 'worker'>;
type MemberAdjustment = Adjustment & { memberId: string };

const collator = new Intl.Collator();

const compareRows = (a: ReportRow, b: ReportRow): number =>
  collator.compare(a.date ?? '', b.date ?? '') ||
  collator.compare(a.name, b.name) ||
  collator.compare(a.id ?? '', b.id ?? '');

function getRowLabel(shift: ChargedShift, grouping: ShiftGrouping): RowLabel {
  const clientName = shift.clientName ?? '';
  switch (grouping) {
    case 'event':
      return { id: shift.eventId, name: shift.eventName, detail: clientName, date: shift.date };
    case 'client':
      return { id: shift.clientId, name: clientName, detail: '', date: null };
    case 'jobTitle':
      return { id: shift.jobTitleId, name: shift.jobTitle, detail: '', date: null };
  }
}

async function loadShiftReport(
  scope: AgencyScope,
  filter: ReportFilter,
  grouping: ShiftGrouping,
  adjustments: Adjustment[],
): Promise<Report> {
  const { currency } = scope.agency;
  const shifts = await loadChargedShifts(scope, filter);
  const groups = groupBy(shifts, (shift) => shift[`${grouping}Id`]);
  return {
    rows: [...groups.values()].map((group) => ({
      ...getRowLabel(found(group[0]), grouping),
      ...sumChargedShifts(group, currency),
    })),
    totals: { ...sumChargedShifts(shifts, currency), ...payTotals(shifts, adjustments, currency) },
  };
}

async function loadWorkerReport(
  scope: AgencyScope,
  filter: ReportFilter,
  adjustments: MemberAdjustment[],
): Promise<Report> {
  const work = await loadWorkTotals(scope, filter, ['memberId']);
  const workByMember = groupBy(work, ({ memberId }) => memberId);
  const adjustmentsByMember = groupBy(adjustments, ({ memberId }) => memberId);
  const members = await scope.db
    .selectFrom('members')
    .select(['id', 'name', 'payrollNumber as detail'])
    .where(isAnyOf('id', [...workByMember.keys(), ...adjustmentsByMember.keys()]))
    .execute();
  const sumPay = (
    totals: WorkTotal<'memberId'>[] = [],
    extras: Adjustment[] = [],
  ): ReportTotals => ({
    ...payTotals(totals, extras, scope.agency.currency),
    attendanceCount: sumOf(totals, (total) => total.attendanceCount),
    charged: null,
    margin: null,
    unratedHours: 0,
  });
  return {
    rows: members.map((member) => ({
      ...member,
      ...sumPay(workByMember.get(member.id), adjustmentsByMember.get(member.id)),
      date: null,
    })),
    totals: sumPay(work, adjustments),
  };
}

export async function loadReport(scope: AgencyScope, filter: ReportFilter): Promise<ReportDetails> {
  const filterNames = await validateFilter(scope, filter);
  // Adjustments belong to no event or client.
  const adjustments = filter.eventId || filter.clientId ? [] : await adjustmentsIn(scope, filter);
  const { rows, totals } =
    filter.groupBy === 'worker'
      ? await loadWorkerReport(scope, filter, adjustments)
      : await loadShiftReport(scope, filter, filter.groupBy, adjustments);
  return {
    ...filter,
    ...filterNames,
    rows: rows.sort(compareRows),
    totals,
    unapprovedRowCount: await countUnapprovedRows(scope, filter),
  };
}
