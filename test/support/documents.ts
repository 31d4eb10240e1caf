import { execFileSync } from 'node:child_process';
import readWorkbook from 'read-excel-file/node';
import { downloadExport } from '../../bench/support/downloadExport';
import { createPayAgency } from './payroll';

/** Returns the text of each page of a PDF, with whitespace collapsed. Needs poppler's pdftotext. */
export function readPdfPages(bytes) {
  const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input: bytes }).toString();
  return text
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' '));
}

/** Resolves to the rows of each sheet, as objects keyed by column header. */
export async function readSheets(bytes) {
  const sheets = await readWorkbook(Buffer.from(bytes));
  return sheets.map(({ data: [headers, ...rows] }) =>
    rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]]))),
  );
}

export const exportPdfPages = async (user, document, options) =>
  readPdfPages((await downloadExport(user, document, 'pdf', options)).bytes);

export const exportSheets = async (user, document, options) =>
  readSheets((await downloadExport(user, document, 'xlsx', options)).bytes);

export const setChargeRate = (manager, client, jobTitle, hourlyRate, fromDate = '2027-01-01') =>
  manager.call('POST /clients/:clientId/charge-rates', {
    params: { clientId: client.id },
    body: { jobTitleId: jobTitle.id, hourlyRate, fromDate },
  });

/** Creates an agency whose worker has a finalized payslip for one shift, by default of 70.00. */
export async function createIssuedPayslip(env, { work, range, ...options } = {}) {
  const context = await createPayAgency(env, options);
  await context.recordWork(work);
  const period = await context.createPeriod(range);
  await period.finalize();
  const { payslipId } = await period.getStatement(context.worker);
  return { ...context, period, payslipId };
}
