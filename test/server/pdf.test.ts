import { once } from 'node:events';
import { createServer } from 'node:http';
import { checkPdfPrinting, printPdf } from '@salver/server/platform/pdf';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { readPdfPages } from '../support/documents';

const shutdown = new AbortController();
afterAll(() => shutdown.abort());

const createScope = (chromiumPath) => ({
  settings: { chromiumPath },
  stopping: AbortSignal.any([shutdown.signal]),
  log: { error: vi.fn(), warn: vi.fn() },
});
const scope = createScope(process.env.CHROMIUM_PATH);

test('scripts do not run', async () => {
  const html = '<p>original</p><script>document.body.textContent = "changed"</script>';
  const [page] = readPdfPages(await printPdf(scope, [() => html]));
  expect(page.trim()).toBe('original');
});

test('a page cannot load resources from the network', async () => {
  const handleRequest = vi.fn((_, response) => response.end());
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}/`;
  await printPdf(scope, [() => `<link rel="stylesheet" href="${url}"><img src="${url}">`]);
  expect(handleRequest).not.toHaveBeenCalled();
});

test('an error from onProgress stops the remaining batches', async () => {
  const renderLastBatch = vi.fn();
  const cancel = () => Promise.reject(new Error('cancelled'));
  await expect(printPdf(scope, [() => 'a', () => 'b', renderLastBatch], cancel)).rejects.toThrow(
    'cancelled',
  );
  expect(renderLastBatch).not.toHaveBeenCalled();
});

test('the health check passes with a working Chromium', async () => {
  expect(await checkPdfPrinting(scope)).toBe('ok');
});

test('the health check reports a missing Chromium', async () => {
  expect(await checkPdfPrinting(createScope('/nonexistent/chromium'))).toBe('missing');
});

test('the health check reports a Chromium that does not start', async () => {
  expect(await checkPdfPrinting(createScope('/usr/bin/false'))).toBe('failed');
});
