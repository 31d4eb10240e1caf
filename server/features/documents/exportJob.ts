import { Refusal } from '@salver/core/api/refusal';
import type { BodyOf } from '@salver/core/api/table';
import type { ExportDocument } from '@salver/core/documents/ExportDocument';
import { CONTENT_TYPES, type FileFormat } from '@salver/core/rules/files';
import { toIso } from '@salver/core/rules/time';
import type { Updateable } from 'kysely';
import { findChromium } from '../../platform/chromium';
import type { Files } from '../../platform/database/tables';
import { printPdf } from '../../platform/pdf';
import type { Agency, MemberScope, OpenScope } from '../../platform/scope';
import { writeWorkbook } from '../../platform/workbook';
import { insertFile, listFiles } from '../files/storage';
import { loadDocument } from './loadDocument';

export const MAX_PENDING_EXPORTS = 3;
export const MAX_PDF_TABLE_ROWS = 10_000;

interface ExportJob {
  agency: Agency;
  fileId: string;
  document: ExportDocument;
  format: FileFormat;
}

/** Thrown when the file row of a running export has been deleted. */
class ExportCancelledError extends Error {}

async function updateFile(
  scope: OpenScope,
  { agency, fileId }: ExportJob,
  changes: Updateable<Files>,
): Promise<{ exists: boolean }> {
  const { numUpdatedRows } = await scope.inAgency(agency.id, ({ db, now }) =>
    db
      .updateTable('files')
      .set({ ...changes, updatedAt: toIso(now) })
      .where('id', '=', fileId)
      .executeTakeFirst(),
  );
  return { exists: numUpdatedRows > 0 };
}

function renderFile(scope: OpenScope, job: ExportJob): Promise<Uint8Array> {
  const { agency, document, format } = job;
  if (format === 'xlsx') {
    return writeWorkbook({ currency: agency.currency, sheets: document.buildSheets() });
  }
  return printPdf(scope, document.htmlBatches, async (progress) => {
    const { exists } = await updateFile(scope, job, { progress });
    if (!exists) throw new ExportCancelledError();
  });
}

async function runExport(scope: OpenScope, job: ExportJob): Promise<void> {
  try {
    const content = Buffer.from(await renderFile(scope, job));
    await updateFile(scope, job, { status: 'ready', progress: 1, content });
  } catch (err) {
    if (err instanceof ExportCancelledError) return;
    if (!scope.stopping.aborted) scope.log.error({ err, fileId: job.fileId }, 'Export failed');
    await updateFile(scope, job, { status: 'failed' });
  }
}

/** Loads the document's data now, and renders the file in the background after the commit. */
export async function startExport(
  scope: MemberScope,
  { document: request, format, ...localeOptions }: BodyOf<'POST /exports'>,
): Promise<{ fileId: string }> {
  const pendingFiles = (await listFiles(scope)).filter(({ status }) => status === 'pending');
  if (pendingFiles.length >= MAX_PENDING_EXPORTS) {
    throw new Refusal('too_many_exports', { limit: MAX_PENDING_EXPORTS });
  }
  const document = await loadDocument(scope, request, localeOptions);
  if (format === 'pdf' && !findChromium(scope.settings.chromiumPath)) {
    throw new Refusal('pdf_unavailable');
  }
  if (format === 'pdf' && (document.tableRowCount ?? 0) > MAX_PDF_TABLE_ROWS) {
    throw new Refusal('pdf_too_long', { limit: MAX_PDF_TABLE_ROWS });
  }

  const fileId = await insertFile(scope, {
    name: `${document.baseName}.${format}`,
    contentType: CONTENT_TYPES[format],
    status: 'pending',
    payslipId: 'payslipId' in request ? request.payslipId : null,
  });
  const job = { agency: scope.agency, fileId, document, format };
  scope.afterCommit((openScope) => runExport(openScope, job));
  return { fileId };
}
