import type { Workbook } from '../platform/workbook';
import { serveTask } from '../platform/workerThread';
import { buildXlsx } from '../platform/xlsx/buildXlsx';

await serveTask(async (workbook: Workbook) => buildXlsx(workbook));
