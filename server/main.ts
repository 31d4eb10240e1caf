import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createServer } from './createServer';
import { serverFolder } from './platform/serverFolder';
import { readSettings } from './platform/settings';

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const webRoot = join(serverFolder, '../client/dist');
  if (!existsSync(join(webRoot, 'index.html'))) {
    throw new Error('The web app is not built. Run `npm run build` first.');
  }
  const server = await createServer({ settings, clock: { now: () => Date.now() }, webRoot });
  await server.listen();
  server.preloadData();
  server.startTimedWork();
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => void server.close().then(() => process.exit()));
  }
}

await start().catch((error: NodeJS.ErrnoException) => {
  console.error(`Salver cannot start. ${error.message || error.code}`);
  process.exit(1);
});
