import type { ImportPreview } from '@salver/core/api/routes/staffImport';
import type { LegacyEncoding } from '@salver/core/rules/staffFile/fields';
import { MINUTE } from '@salver/core/rules/time';
import type { Send } from '@/hooks/useSend';
import type { PickedFile } from '@/services/pickStaffFile';

/** Allows for the largest file on a slow mobile connection. */
export const UPLOAD_TIMEOUT = 3 * MINUTE;

/** Overrides of what the server detects. `columns` is a comma-separated list of fields. */
export interface ParseOptions {
  sheet?: number;
  encoding?: LegacyEncoding;
  columns?: string;
}

export interface ImportDraft {
  file: PickedFile;
  options: ParseOptions;
  /** The server's result for `file` and `options`. */
  preview: ImportPreview;
}

export async function loadDraft(
  send: Send,
  file: PickedFile,
  options: ParseOptions = {},
): Promise<ImportDraft> {
  const preview = await send(
    'POST /staff-import/preview',
    { query: options, body: file.bytes },
    { quiet: true, timeoutMs: UPLOAD_TIMEOUT },
  );
  return { file, options, preview };
}
