// Runs the output of `npm run build`, which Playwright's global setup creates.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { connectDatabase } from '@salver/server/platform/database/connect';
import { generateIdentity, identityToRecipient } from 'age-encryption';
import { freePort } from '../../bench/support/localSettings';
import { createScratchDatabase } from '../../dev/backend/localDatabase';
import { TEST_LOGINS } from '../../dev/backend/providers/testLogins';
import { createAgency } from '../support/agency';

const SERVER_ENTRY = 'server/dist/main.js';

const test = base.extend({
  async production({ request }, use, testInfo) {
    const database = await createScratchDatabase();
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const env = {
      PATH: process.env.PATH,
      DATABASE_URL: database.url,
      PUBLIC_URL: url,
      PORT: String(port),
      SESSION_SECRET: crypto.randomUUID(),
      BACKUP_DIRECTORY: testInfo.outputPath('backups'),
      BACKUP_PUBLIC_KEY: await identityToRecipient(await generateIdentity()),
      GOOGLE_CLIENT_ID: 'client-id',
      GOOGLE_CLIENT_SECRET: 'client-secret',
    };
    const server = spawn(process.execPath, [SERVER_ENTRY], {
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    const db = connectDatabase(database.url);
    await expect(async () => expect(await request.get(`${url}/ready`)).toBeOK()).toPass();
    await use({ url, db, clock: Date, settings: { sessionSecret: env.SESSION_SECRET } });
    server.kill();
    await once(server, 'exit');
    await db.destroy();
    await database.drop();
  },
});

function readSources(directory, fileNamePattern) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => fileNamePattern.test(path) && !/^(node_modules|dist|\.expo)\b/.test(path))
    .map((path) => readFileSync(join(directory, path), 'utf8'))
    .join('\n');
}

const listExportNames = (source) =>
  [...source.matchAll(/^export (?:async )?(?:function|const) (\w+)/gm)].map(([, name]) => name);

test('the server names the missing settings and exits', () => {
  const { status, stderr } = spawnSync(process.execPath, [SERVER_ENTRY], {
    env: {},
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  for (const name of [
    'DATABASE_URL',
    'PUBLIC_URL',
    'SESSION_SECRET',
    'BACKUP_DIRECTORY',
    'BACKUP_PUBLIC_KEY',
  ]) {
    expect(stderr).toContain(`${name} is missing`);
  }
});

test('the server serves the web app and the API from one origin', async ({ production, page }) => {
  await page.goto(production.url);

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
});

test('the web app is served with security headers', async ({ production, request }) => {
  const response = await request.get(`${production.url}/app/calendar`);

  expect(response.headers()).toMatchObject({
    'content-security-policy': expect.stringContaining("script-src 'self';"),
    'x-content-type-options': 'nosniff',
  });
});

test('the built server can run a worker thread', async ({ production }) => {
  const { manager } = await createAgency(production);

  const workbook = await manager.call('GET /members/export', { query: {} });

  expect(workbook.name).toMatch(/\.xlsx$/);
});

test('no production bundle contains an export of dev/ or a test login', () => {
  const shippedSource = ['core', 'client', 'server']
    .map((directory) => readSources(directory, /\.tsx?$/))
    .join();
  const devOnlyNames = listExportNames(readSources('dev', /\.tsx?$/)).filter(
    (name) => !shippedSource.includes(name),
  );
  const markers = [...devOnlyNames, ...Object.values(TEST_LOGINS).map(({ email }) => email)];
  const bundles = readSources('client/dist', /\.js$/) + readSources('server/dist', /\.js$/);

  // The first two show that both bundlers keep export names, so the search can find them.
  const foundMarkers = ['connectServices', 'createServer', ...markers].filter((marker) =>
    new RegExp(`\\b${marker}\\b`).test(bundles),
  );

  expect(foundMarkers).toEqual(['connectServices', 'createServer']);
});
