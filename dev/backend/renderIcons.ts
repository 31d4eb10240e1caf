// Draws the app's icons from the mark in core/brand.ts: `npx tsx dev/backend/renderIcons.ts`.
import { BRAND, MARK, markSvg } from '@salver/core/brand';
import { writeFile } from 'node:fs/promises';
import { chromium } from 'playwright-core';
import { findChromium } from '@salver/server/platform/chromium';

/** The white mark, `scale` times its usual size, on a square that a launcher may crop. */
function croppable(size: number, scale: number, ground: string): string {
  const side = MARK.size / scale;
  const corner = (MARK.size - side) / 2;
  return `<svg width="${size}" height="${size}" viewBox="${corner} ${corner} ${side} ${side}" style="background:${ground}"><path d="${MARK.path}" fill="${BRAND.white}" fill-rule="evenodd"/></svg>`;
}

const ICONS = {
  'assets/icon.png': croppable(1024, 0.95, BRAND.blue),
  'assets/adaptive-icon.png': croppable(1024, 0.64, 'none'),
  'assets/splash-icon.png': croppable(1024, 0.75, 'none'),
  'public/icons/icon-192.png': markSvg(192),
  'public/icons/icon-512.png': markSvg(512),
  'public/icons/maskable-512.png': croppable(512, 0.85, BRAND.blue),
};

const browser = await chromium.launch({ executablePath: findChromium(process.env.CHROMIUM_PATH) });
const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
for (const [file, svg] of Object.entries(ICONS)) {
  await page.setContent(svg);
  await page.locator('svg').screenshot({ path: `client/${file}`, omitBackground: true });
}
await browser.close();
await writeFile('client/public/icons/favicon.svg', `${markSvg(MARK.size)}\n`);
