import { z } from 'zod';
import { LANGUAGES } from '../../locales/catalogue';
import { FILE_FORMATS } from '../../rules/files';
import { id } from '../fields';
import type { RouteGroup } from '../route';
import { reportFilter, workFilter } from './reports';

const payslipDocumentKind = z.enum(['payslip', 'receipt']);

const documentRequest = z.discriminatedUnion('kind', [
  z.object({ kind: payslipDocumentKind, payslipId: id('payslip') }),
  z.object({ kind: z.enum(['payslips', 'receipts', 'payroll']), periodId: id('payPeriod') }),
  reportFilter.extend({ kind: z.literal('report') }),
  workFilter.extend({ kind: z.literal('clientStatement'), clientId: id('client') }),
]);
export type DocumentRequest = z.infer<typeof documentRequest>;

const localeOptions = z.object({
  /** Defaults to the caller's language. */
  language: z.enum(LANGUAGES).optional(),
  /** The locale of dates and numbers. Defaults to the usual locale of `language`. */
  locale: z
    .string()
    .regex(new RegExp(`^(${LANGUAGES.join('|')})-([A-Z]{2}|\\d{3})$`))
    .meta({ examples: ['en-GB'] })
    .optional(),
});
export type LocaleOptions = z.infer<typeof localeOptions>;

const printJob = z.object({
  fileName: z.string(),
  html: z.string(),
  /** In points. */
  page: z.object({ width: z.number(), height: z.number(), margin: z.number() }),
});
export type PrintJob = z.infer<typeof printJob>;

export const documentRoutes = {
  'POST /exports': {
    summary: 'Start exporting a document to a file: any for a manager, else an own payslip',
    access: 'ownRecords',
    body: localeOptions.extend({ document: documentRequest, format: z.enum(FILE_FORMATS) }),
    response: z.object({ fileId: id('file') }),
    quiet: true,
    perMinute: 120,
  },
  'GET /payslips/:payslipId/print-job': {
    summary: 'The HTML of a payslip or its receipt, for a phone to print',
    access: 'ownRecords',
    params: z.object({ payslipId: id('payslip') }),
    query: localeOptions.extend({ kind: payslipDocumentKind }),
    response: printJob,
  },
} satisfies RouteGroup;
