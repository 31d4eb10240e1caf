import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Download } from '@salver/core/api/fields';
import type { Table } from '@salver/core/documents/table';
import { CONTENT_TYPES } from '@salver/core/rules/files';
import pLimit from 'p-limit';
import { runTask } from './workerThread';

const MAX_CONCURRENT_THREADS = 2;
const limitConcurrency = pLimit(MAX_CONCURRENT_THREADS);

export interface Workbook {
  sheets: Table[];
  currency: string;
}

/** Writes an XLSX file with typed cells, fitted widths and a frozen header, on a worker thread. */
export async function writeWorkbook(workbook: Workbook): Promise<Uint8Array> {
  // Building the sheets and copying them to the thread both block, so other requests run between.
  await yieldToEventLoop();
  return limitConcurrency(() => runTask<Workbook, Uint8Array>('workbook', workbook));
}

export async function createWorkbookFile(baseName: string, workbook: Workbook): Promise<Download> {
  const bytes = await writeWorkbook(workbook);
  return { name: `${baseName}.xlsx`, contentType: CONTENT_TYPES.xlsx, bytes };
}
