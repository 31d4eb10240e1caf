import { createServer } from '@salver/server/createServer';
import { connectDatabase } from '@salver/server/platform/database/connect';
import { createApiUser } from '../../bench/support/apiUser';
import { freePort, localSettings } from '../../bench/support/localSettings';
import { createScratchDatabase } from '../../dev/backend/localDatabase';
import { startMailCatcher } from '../../dev/backend/mailCatcher';
import { movableClock } from '../../dev/backend/movableClock';
import { startLocalProviders } from '../../dev/backend/providers';
import { createAgency, insertAccount } from './agency';

/** Monday 3 May 2027, 08:00 in Rome. */
export const START_TIME = '2027-05-03T06:00:00Z';

/**
 * Starts the server in this process on a scratch database. The clock is frozen unless `ticking`.
 * `settings` overrides the default settings, and may be a function of them.
 * `withProviders` starts the local OpenID providers (`env.providers`), and `withMail` the mail
 * catcher (`env.mail`).
 * `quiet` keeps error-level log lines out of stderr.
 */
export async function startTestEnv({
  now = START_TIME,
  settings: overrides = {},
  webRoot,
  quiet = false,
  ticking = false,
  withProviders = false,
  withMail = false,
} = {}) {
  const scratch = await createScratchDatabase();
  const clock = movableClock(ticking ? Date.now : () => 0);
  clock.set(now);
  const logLines = [];
  const servers = new Set();
  const logStream = {
    write(line) {
      logLines.push(line);
      if (!quiet && line.startsWith('{"level":50')) process.stderr.write(line);
    },
  };

  async function startServer(settings) {
    const server = await createServer({ settings, clock, webRoot, logStream });
    await server.listen();
    servers.add(server);
    function close() {
      servers.delete(server);
      return server.close();
    }
    return { ...server, close, url: `http://127.0.0.1:${settings.port}` };
  }

  const defaults = localSettings(scratch.url, await freePort());
  const providers = withProviders
    ? await startLocalProviders({ serverUrl: defaults.publicUrl, clock })
    : undefined;
  const mail = withMail ? await startMailCatcher() : undefined;
  if (providers) defaults.signIn = { providers: providers.settings };
  if (mail) defaults.mail = { smtpUrl: mail.smtpUrl, from: 'Salver <salver@example.com>' };
  const settings = {
    ...defaults,
    ...(typeof overrides === 'function' ? await overrides(defaults) : overrides),
  };

  const env = {
    url: defaults.publicUrl,
    settings,
    clock,
    logLines,
    providers,
    mail,
    /** Connects as the database owner, which bypasses row-level security. */
    db: connectDatabase(scratch.url),
    server: await startServer(settings),
    /** Starts another server on the same database and clock, for `user.withServer(server)`. */
    addServer: async () => startServer({ ...settings, port: await freePort() }),
    async restartServer() {
      await env.server.close();
      env.server = await startServer(settings);
    },
    /** Sets the clock and runs the scheduled jobs that are due. */
    async advanceClockTo(at) {
      clock.set(at);
      await env.server.runTimedWork();
    },
    createAgency: (values) => createAgency(env, values),
    /** Resolves to an `ApiUser` for a new account with no membership. */
    createAccount: async (name) =>
      createApiUser(env, { accountId: await insertAccount(env, name) }),
    async stop() {
      await Promise.all([...servers].map((server) => server.close()));
      await providers?.close();
      await mail?.close();
      await env.db.destroy();
      await scratch.drop();
    },
  };
  env.anonymous = createApiUser(env, {});
  return env;
}
