import type { Download } from '@salver/core/api/fields';
import { Refusal } from '@salver/core/api/refusal';
import type { BodyOf } from '@salver/core/api/table';
import { MINUTE } from '@salver/core/rules/time';
import type { Send } from '@/hooks/useSend';

const POLL_INTERVAL_STEP_MS = 100;
const MAX_POLL_INTERVAL_MS = 1000;
/** A long export outlasts a brief loss of signal. */
const MAX_CONSECUTIVE_POLL_FAILURES = 5;
const DOWNLOAD_TIMEOUT = 5 * MINUTE;
const QUIET = { quiet: true };

export interface ExportOptions {
  send: Send;
  signal: AbortSignal;
  onProgress(progress: number): void;
}

/** Resolves to the file, or to null if `options.signal` was aborted. */
export type ExportFile = (
  request: BodyOf<'POST /exports'>,
  options: ExportOptions,
) => Promise<Download | null>;

const sleep = (durationMs: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, durationMs));

export const downloadFile = (send: Send, fileId: string): Promise<Download> =>
  send('GET /files/:fileId', { params: { fileId } }, { ...QUIET, timeoutMs: DOWNLOAD_TIMEOUT });

async function waitUntilReady(
  fileId: string,
  { send, signal, onProgress }: ExportOptions,
): Promise<void> {
  let failureCount = 0;
  for (let attempt = 1; !signal.aborted; attempt++) {
    await sleep(Math.min(attempt * POLL_INTERVAL_STEP_MS, MAX_POLL_INTERVAL_MS));
    try {
      const file = await send('GET /files/:fileId/status', { params: { fileId } }, QUIET);
      if (file.status === 'failed') throw new Refusal('export_failed');
      onProgress(file.progress);
      if (file.status === 'ready') return;
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      const isOffline = error instanceof Refusal && error.key === 'offline';
      if (!isOffline || failureCount === MAX_CONSECUTIVE_POLL_FAILURES) throw error;
    }
  }
}

export const exportOnServer: ExportFile = async (request, options) => {
  const { send, signal } = options;
  const { fileId } = await send('POST /exports', { body: request }, QUIET);
  await waitUntilReady(fileId, options);
  if (!signal.aborted) return downloadFile(send, fileId);
  await send('DELETE /files/:fileId', { params: { fileId } }, QUIET);
  return null;
};
