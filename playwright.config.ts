import { defineConfig } from '@playwright/test';
import { findChromium } from '@salver/server/platform/chromium';

const executablePath = findChromium(process.env.CHROMIUM_PATH);
if (!executablePath) throw new Error('Install Chromium or Chrome, or set CHROMIUM_PATH.');

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/buildWebApp.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '50%',
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-gpu', '--disable-quic'] },
  },
});
