import { Refusal } from '@salver/core/api/refusal';
import { MINUTE } from '@salver/core/rules/time';
import pLimit from 'p-limit';
import type { Browser } from 'playwright-core';
import { findChromium } from './chromium';
import type { OpenScope } from './scope';

export const MAX_CONCURRENT_PRINTS = 2;
const IDLE_TIMEOUT = 5 * MINUTE;
const PRINT_TIMEOUT = 2 * MINUTE;

/** A Chromium process that is launched on demand, shared by all prints and closed when idle. */
export interface PrintBrowser {
  printHtml(html: string): Promise<Uint8Array>;
}

async function launchBrowser(chromiumPath: string | undefined): Promise<Browser> {
  const executablePath = findChromium(chromiumPath);
  if (!executablePath) throw new Refusal('pdf_unavailable');
  const { chromium } = await import('playwright-core');
  return chromium.launch({
    executablePath,
    // Chromium refuses to start its sandbox as root.
    chromiumSandbox: process.getuid?.() !== 0,
    args: ['--host-resolver-rules=MAP * ~NOTFOUND', '--font-render-hinting=none'],
    // The server handles these signals, and closes the browser through `stopping`.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}

/** Prints `html` in a new context in which scripts and network access are disabled. */
async function printInNewContext(browser: Browser, html: string): Promise<Uint8Array> {
  const context = await browser.newContext({ javaScriptEnabled: false, offline: true });
  // `page.pdf` has no timeout option. Closing its context makes it reject.
  const timer = setTimeout(() => void context.close(), PRINT_TIMEOUT);
  try {
    const page = await context.newPage();
    await page.setContent(html, { timeout: PRINT_TIMEOUT });
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    clearTimeout(timer);
    await context.close();
  }
}

export function createPrintBrowser({ settings, stopping, log }: OpenScope): PrintBrowser {
  const limitConcurrency = pLimit(MAX_CONCURRENT_PRINTS);
  let launch: Promise<Browser> | undefined;
  let idleTimer: NodeJS.Timeout | undefined;

  function closeBrowser(): void {
    clearTimeout(idleTimer);
    launch
      ?.then((browser) => browser.close())
      .catch((err: unknown) => log.warn({ err }, 'Failed to close Chromium'));
    launch = undefined;
  }

  async function getBrowser(): Promise<Browser> {
    stopping.throwIfAborted();
    clearTimeout(idleTimer);
    idleTimer = setTimeout(closeBrowser, IDLE_TIMEOUT);
    if (launch) return launch;

    const newLaunch = launchBrowser(settings.chromiumPath);
    const forgetLaunch = (): void => {
      if (launch === newLaunch) launch = undefined;
    };
    newLaunch.then((browser) => browser.on('disconnected', forgetLaunch), forgetLaunch);
    launch = newLaunch;
    return launch;
  }

  stopping.addEventListener('abort', closeBrowser);
  return {
    printHtml: (html) => limitConcurrency(async () => printInNewContext(await getBrowser(), html)),
  };
}
