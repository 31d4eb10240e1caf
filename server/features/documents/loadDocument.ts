import { Refusal } from '@salver/core/api/refusal';
import type { DocumentRequest, LocaleOptions } from '@salver/core/api/routes/documents';
import { buildClientStatementDocument } from '@salver/core/documents/clientStatement';
import { createDocumentContext, type DocumentContext } from '@salver/core/documents/context';
import type { ExportDocument } from '@salver/core/documents/ExportDocument';
import {
  buildBundleDocument,
  buildPayrollDocument,
  buildWorkerDocument,
} from '@salver/core/documents/payDocuments';
import { buildReportDocument } from '@salver/core/documents/report';
import { can } from '@salver/core/rules/permissions';
import type { MemberScope } from '../../platform/scope';
import { holdPeriodStatuses } from '../payroll/lock';
import { readPeriod } from '../payroll/periods';
import { payslipStatement, periodStatements } from '../payroll/statements';
import { loadClientStatement } from '../reports/clientStatement';
import { loadReport } from '../reports/report';

async function loadWorkerDocument(
  scope: MemberScope,
  context: DocumentContext,
  { kind, payslipId }: Extract<DocumentRequest, { payslipId: string }>,
): Promise<ExportDocument> {
  const statement = await payslipStatement(scope, payslipId);
  if (kind === 'receipt' && !statement.paidOn) throw new Refusal('receipt_before_payment');
  return buildWorkerDocument(context, kind, statement);
}

async function loadPeriodDocument(
  scope: MemberScope,
  context: DocumentContext,
  { kind, periodId }: Extract<DocumentRequest, { periodId: string }>,
): Promise<ExportDocument> {
  const period = await readPeriod(scope, periodId);
  const statements = await periodStatements(scope, period);
  if (statements.length === 0) throw new Refusal('nothing_to_export');
  if (kind === 'payroll') return buildPayrollDocument(context, period, statements);
  if (kind === 'payslips') return buildBundleDocument(context, 'payslip', period, statements);

  const paidStatements = statements.filter(({ paidOn }) => paidOn);
  if (paidStatements.length === 0) throw new Refusal('receipt_before_payment');
  return buildBundleDocument(context, 'receipt', period, paidStatements);
}

async function loadStatementDocument(
  scope: MemberScope,
  context: DocumentContext,
  request: Extract<DocumentRequest, { kind: 'clientStatement' }>,
): Promise<ExportDocument> {
  const statement = await loadClientStatement(scope, request);
  if (statement.lines.length === 0) throw new Refusal('nothing_to_export');
  // A statement with unpriced hours would undercharge the client.
  if (statement.unratedJobTitles.length > 0) {
    const jobTitles = statement.unratedJobTitles.map(({ name }) => name).join(', ');
    throw new Refusal('charge_rate_missing', { jobTitles });
  }
  return buildClientStatementDocument(context, statement, request);
}

/** Checks the caller's access to the requested document and loads all of its data. */
export async function loadDocument(
  scope: MemberScope,
  request: DocumentRequest,
  { language = scope.member.language, locale }: LocaleOptions,
): Promise<ExportDocument> {
  await holdPeriodStatuses(scope);
  const context = createDocumentContext(scope.agency, scope.now, language, locale);
  if ('payslipId' in request) return loadWorkerDocument(scope, context, request);
  if (!can(scope.member, 'manage')) throw new Refusal('forbidden');
  if ('periodId' in request) return loadPeriodDocument(scope, context, request);
  if (request.kind === 'clientStatement') return loadStatementDocument(scope, context, request);
  return buildReportDocument(context, await loadReport(scope, request));
}
