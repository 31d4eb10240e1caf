import { createServer } from '@salver/server/createServer';
import { connectDatabase } from '@salver/server/platform/database/connect';
import { caller } from '../../bench/support/caller';
import { freePort, localSettings } from '../../bench/support/localSettings';
import { createScratchDatabase } from '../../dev/backend/localDatabase';
import { movableClock } from '../../dev/backend/movableClock';
import { createAgency, signUp } from './agency';

/** Monday 3 May 2027, 08:00 in Rome. */
export const START = '2027-05-03T06:00:00Z';

/**
 * The real server on a scratch database, with a clock that stands still unless `ticking`.
 * `settings` overrides the server's, and may be a function of the defaults.
 */
export async function startStage({
  now = START,
  settings: overrides = {},
  webRoot,
  quiet = false,
  ticking = false,
} = {}) {
  const scratch = await createScratchDatabase();
  const clock = movableClock(ticking ? Date.now : () => 0);
  clock.set(now);
  const log = [];
  const servers = new Set();
  const logStream = {
    write(line) {
      log.push(line);
      if (!quiet && line.startsWith('{"level":50')) process.stderr.write(line);
    },
  };

  async function startServer(settings) {
    const server = await createServer({ settings, clock, webRoot, logStream });
    await server.listen();
    servers.add(server);
    const close = () => (servers.delete(server), server.close());
    return { ...server, close, url: `http://127.0.0.1:${settings.port}` };
  }

  const defaults = localSettings(scratch.url, await freePort());
  const settings = {
    ...defaults,
    ...(typeof overrides === 'function' ? await overrides(defaults) : overrides),
  };

  const stage = {
    url: defaults.publicUrl,
    settings,
    clock,
    /** The server's log lines. */
    log,
    /** The database as its owner, who sees every agency. */
    db: connectDatabase(scratch.url),
    server: await startServer(settings),
    /** Another server on the same database and clock. Reach it with `person.through(other)`. */
    addServer: async () => startServer({ ...settings, port: await freePort() }),
    async restartServer() {
      await stage.server.close();
      stage.server = await startServer(settings);
    },
    /** Sets the clock, and runs the timed work that has fallen due. */
    async travelTo(at) {
      clock.set(at);
      await stage.server.runTimedWork();
    },
    agency: (values) => createAgency(stage, values),
    /** A signed-in account that belongs to no agency. */
    account: async (name) => caller(stage, { accountId: await signUp(stage, name) }),
    async stop() {
      await Promise.all([...servers].map((server) => server.close()));
      await stage.db.destroy();
      await scratch.drop();
    },
  };
  stage.anonymous = caller(stage, {});
  return stage;
}
