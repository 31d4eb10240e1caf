import { createSheet, type ExportSection } from './section';

const rates: ExportSection = {
  tables: ['rates'],
  async buildSheet(context) {
    const rows = await context.scope.db
      .selectFrom('rates')
      .innerJoin('jobTitles', 'jobTitles.id', 'rates.jobTitleId')
      .select(['jobTitles.name', 'fromDate', 'hourlyRate'])
      .where('memberId', '=', context.subject.id)
      .orderBy('fromDate')
      .execute();
    return createSheet(context, 'personalData.sheets.rates', rows, [
      ['documents.jobTitle', 'text', (row) => row.name],
      ['personalData.columns.from', 'date', (row) => row.fromDate],
      ['documents.rate', 'money', (row) => row.hourlyRate],
    ]);
  },
};

const adjustments: ExportSection = {
  tables: ['adjustments'],
  async buildSheet(context) {
    const { scope, subject, t } = context;
    const rows = await scope.db
      .selectFrom('adjustments')
      .innerJoin('payPeriods', 'payPeriods.id', 'adjustments.periodId')
      .select(['fromDate', 'toDate', 'type', 'label', 'amount'])
      .where('memberId', '=', subject.id)
      .orderBy('adjustments.createdAt')
      .execute();
    return createSheet(context, 'personalData.sheets.adjustments', rows, [
      ['personalData.columns.from', 'date', (row) => row.fromDate],
      ['personalData.columns.to', 'date', (row) => row.toDate],
      ['documents.kind', 'text', (row) => t(`documents.kinds.${row.type}`)],
      ['documents.detail', 'text', (row) => row.label],
      ['documents.amount', 'money', (row) => row.amount],
    ]);
  },
};

// Draft payslips are omitted: they are recomputed from the exported attendance, rates and
// adjustments, and a worker has access to a payslip only once it is issued.
const payslips: ExportSection = {
  tables: ['payslips'],
  async buildSheet(context) {
    const rows = await context.scope.db
      .selectFrom('payslips')
      .innerJoin('payPeriods', 'payPeriods.id', 'payslips.periodId')
      .selectAll('payslips')
      .select(['fromDate', 'toDate'])
      .where('memberId', '=', context.subject.id)
      .where('issuedAt', 'is not', null)
      .orderBy('fromDate')
      .orderBy('revision')
      .execute();
    return createSheet(context, 'personalData.sheets.payslips', rows, [
      ['personalData.columns.from', 'date', (row) => row.fromDate],
      ['personalData.columns.to', 'date', (row) => row.toDate],
      ['documents.revision', 'number', (row) => row.revision],
      ['documents.hours', 'number', (row) => row.hours],
      ['documents.overtimeHours', 'number', (row) => row.overtimeHours],
      ['documents.gross', 'money', (row) => row.gross],
      ['documents.bonuses', 'money', (row) => row.bonuses],
      ['documents.vouchers', 'money', (row) => row.vouchers],
      ['documents.total', 'money', (row) => row.total],
      ['documents.alreadyPaid', 'money', (row) => row.alreadyPaid],
      ['personalData.columns.issuedAt', 'dateTime', (row) => row.issuedAt],
      ['personalData.columns.replacedAt', 'dateTime', (row) => row.replacedAt],
      ['documents.paidOn', 'date', (row) => row.paidOn],
    ]);
  },
};

const payLines: ExportSection = {
  tables: ['payLines'],
  async buildSheet(context) {
    const rows = await context.scope.db
      .selectFrom('payLines')
      .innerJoin('payslips', 'payslips.id', 'payLines.payslipId')
      .innerJoin('jobTitles', 'jobTitles.id', 'payLines.jobTitleId')
      .selectAll('payLines')
      .select(['revision', 'jobTitles.name as jobTitle'])
      .where('payslips.memberId', '=', context.subject.id)
      .where('issuedAt', 'is not', null)
      .orderBy('inAt')
      .orderBy('revision')
      .execute();
    return createSheet(context, 'personalData.sheets.payLines', rows, [
      ['documents.checkIn', 'dateTime', (row) => row.inAt],
      ['documents.checkOut', 'dateTime', (row) => row.outAt],
      ['documents.revision', 'number', (row) => row.revision],
      ['documents.jobTitle', 'text', (row) => row.jobTitle],
      ['personalData.columns.breakMin', 'number', (row) => row.breakMin],
      ['documents.hours', 'number', (row) => row.hours],
      ['documents.overtimeHours', 'number', (row) => row.overtimeHours],
      ['documents.rate', 'money', (row) => row.hourlyRate],
      ['documents.gross', 'money', (row) => row.gross],
    ]);
  },
};

export const PAY_SECTIONS = [rates, adjustments, payslips, payLines];
