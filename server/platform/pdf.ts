import { chunks } from '@salver/core/collections';
import { findChromium } from './chromium';
import { createPrintBrowser, MAX_CONCURRENT_PRINTS, type PrintBrowser } from './printBrowser';
import type { OpenScope } from './scope';
import { runTask } from './workerThread';

/** One browser per server instance, keyed by the server's `stopping` signal. */
const browsers = new WeakMap<AbortSignal, PrintBrowser>();

function getPrintBrowser(scope: OpenScope): PrintBrowser {
  const browser = browsers.get(scope.stopping) ?? createPrintBrowser(scope);
  browsers.set(scope.stopping, browser);
  return browser;
}

/**
 * Prints each of `htmlBatches` and concatenates the results. Only a few batches are queued at a
 * time, so that other exports interleave with a long one. `onProgress` may throw to cancel.
 */
export async function printPdf(
  scope: OpenScope,
  htmlBatches: (() => string)[],
  onProgress?: (progress: number) => Promise<void>,
): Promise<Uint8Array> {
  const browser = getPrintBrowser(scope);
  const parts: Uint8Array[] = [];
  for (const group of chunks(htmlBatches, MAX_CONCURRENT_PRINTS)) {
    parts.push(...(await Promise.all(group.map((renderHtml) => browser.printHtml(renderHtml())))));
    // The merge counts as one more step.
    await onProgress?.(parts.length / (htmlBatches.length + 1));
  }
  const [firstPart] = parts;
  if (firstPart && parts.length === 1) return firstPart;
  return runTask<Uint8Array[], Uint8Array>('mergePdfs', parts, { signal: scope.stopping });
}

/** Prints a test page, to report whether Chromium is installed and works. */
export async function checkPdfPrinting(scope: OpenScope): Promise<'ok' | 'missing' | 'failed'> {
  if (!findChromium(scope.settings.chromiumPath)) return 'missing';
  try {
    await getPrintBrowser(scope).printHtml('<p>Salver</p>');
    return 'ok';
  } catch (err) {
    scope.log.error({ err }, 'PDF health check failed');
    return 'failed';
  }
}
