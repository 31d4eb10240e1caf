import { found } from '@salver/core/api/refusal';
import type {
  Adjustment,
  PayrollLine,
  PayStatement,
  StatementWithRevisions,
} from '@salver/core/api/routes/payShapes';
import { groupBy, unique } from '@salver/core/collections';
import { subtractMoney } from '@salver/core/rules/money';
import { can } from '@salver/core/rules/permissions';
import { toIso } from '@salver/core/rules/time';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope, MemberScope } from '../../platform/scope';
import { storedLines } from './payLines';
import { readPeriod, type Period } from './periods';
import {
  currentPayslips,
  inTimeOrder,
  openPay,
  PAYSLIP_COLUMNS,
  type Figures,
  type Payslip,
  type WorkerPay,
} from './workerPay';

const { compare } = new Intl.Collator();

/** Returns one line for each of `figures`, sorted by the worker's name. */
export async function buildPayrollLines(
  { db, agency }: AgencyScope,
  figures: Figures[],
): Promise<PayrollLine[]> {
  const memberIds = figures.map(({ memberId }) => memberId);
  const members = await db
    .selectFrom('members')
    .select(['id', 'name', 'payrollNumber', 'active'])
    .where(isAnyOf('id', memberIds))
    .execute();
  const memberById = new Map(members.map((member) => [member.id, member]));
  // Lists the fields because object spread is several times slower, and this runs for every worker.
  const lines = figures.map((payslip) => ({
    member: found(memberById.get(payslip.memberId)),
    payslipId: payslip.id,
    revision: payslip.revision,
    hours: payslip.hours,
    overtimeHours: payslip.overtimeHours,
    gross: payslip.gross,
    bonuses: payslip.bonuses,
    vouchers: payslip.vouchers,
    total: payslip.total,
    alreadyPaid: payslip.alreadyPaid,
    payable: subtractMoney(payslip.total, payslip.alreadyPaid, agency.currency),
    issuedAt: payslip.issuedAt,
    replaced: payslip.replacedAt !== null,
    paidOn: payslip.paidOn,
  }));
  return lines.sort(
    (a, b) => compare(a.member.name, b.member.name) || compare(a.member.id, b.member.id),
  );
}

async function withStoredLines(scope: AgencyScope, payslips: Payslip[]): Promise<WorkerPay[]> {
  const ids = payslips.map(({ id }) => id);
  const lines = await storedLines(scope).where(isAnyOf('payLines.payslipId', ids)).execute();
  const linesOf = groupBy(lines, (line) => line.memberId);
  return payslips.map((figures) => ({
    figures,
    lines: (linesOf.get(figures.memberId) ?? []).sort(inTimeOrder),
  }));
}

async function asStatements(
  scope: AgencyScope,
  period: Period,
  pay: WorkerPay[],
): Promise<PayStatement[]> {
  const shiftIds = unique(pay.flatMap(({ lines }) => lines.map(({ shiftId }) => shiftId)));
  const events = await scope.db
    .selectFrom('shifts')
    .innerJoin('events', 'events.id', 'shifts.eventId')
    .select(['shifts.id', 'events.name'])
    .where(isAnyOf('shifts.id', shiftIds))
    .execute();
  const titles = await scope.db.selectFrom('jobTitles').select(['id', 'name']).execute();
  const names = new Map([...events, ...titles].map(({ id, name }) => [id, name]));
  const payOf = new Map(pay.map((each) => [each.figures.memberId, each]));
  const allFigures = pay.map(({ figures }) => figures);

  return (await buildPayrollLines(scope, allFigures)).map((payrollLine) => {
    const { figures, lines } = found(payOf.get(payrollLine.member.id));
    const shifts = lines.map((line) =>
      Object.assign(line, {
        eventName: found(names.get(line.shiftId)),
        jobTitle: found(names.get(line.jobTitleId)),
        inAt: toIso(line.start),
        outAt: toIso(line.end),
      }),
    );
    return { ...payrollLine, period, shifts, adjustments: figures.adjustments as Adjustment[] };
  });
}

/** Every worker's statement, or one's: as it stands if the period is open, and else as issued. */
export async function periodStatements(
  scope: AgencyScope,
  period: Period,
  memberId?: string,
): Promise<PayStatement[]> {
  const pay =
    period.status === 'open'
      ? await openPay(scope, period, memberId)
      : await withStoredLines(scope, await currentPayslips(scope, period.id, memberId));
  return asStatements(scope, period, pay);
}

/** A stored payslip. Only a manager finds a draft, or somebody else's. */
export async function payslipStatement(scope: MemberScope, id: string): Promise<PayStatement> {
  const { db, member } = scope;
  const payslip = found(
    await db
      .selectFrom('payslips')
      .select(PAYSLIP_COLUMNS)
      .where('id', '=', id)
      .$if(!can(member, 'manage'), (query) =>
        query.where('memberId', '=', member.id).where('issuedAt', 'is not', null),
      )
      .executeTakeFirst(),
  );
  const period = await readPeriod(scope, payslip.periodId);
  return found((await asStatements(scope, period, await withStoredLines(scope, [payslip])))[0]);
}

export async function withRevisions(
  scope: AgencyScope,
  statement: PayStatement,
): Promise<StatementWithRevisions> {
  const issued = await scope.db
    .selectFrom('payslips')
    .select(PAYSLIP_COLUMNS)
    .where('periodId', '=', statement.period.id)
    .where('memberId', '=', statement.member.id)
    .where('issuedAt', 'is not', null)
    .orderBy('revision', 'desc')
    .execute();
  const others = issued.filter(({ id }) => id !== statement.payslipId);
  return { ...statement, revisions: await buildPayrollLines(scope, others) };
}
