// The entry point of `npm run dev`. See docs/development.md.
import { once } from 'node:events';
import { startExpo, waitForExpo } from './expoProcess';
import { developmentDatabaseUrl } from './localDatabase';
import { resolveNetwork } from './network';
import { prepareDatabase } from './prepareDatabase';
import { loadSavedState } from './savedState';
import { startBackend, type DevBackend } from './startBackend';
import { StartupError } from './StartupError';

function printAddresses({ urls }: DevBackend, isLan: boolean): void {
  const phone = isLan ? `${urls.expoGo} in Expo Go` : 'restart with `npm run dev -- --lan`';
  console.log(`
Salver is running. Ctrl-C stops everything.

  Dev page    ${urls.devPage}   (start here)
  App         ${urls.app}
  API         ${urls.api}/health
  Mail inbox  ${urls.devPage}/mail
  Sign-in     ${urls.providers}   (local OpenID providers)
  Phone       ${phone}
`);
}

async function runDevelopment(args: string[]): Promise<number> {
  const unknownArg = args.find((arg) => arg !== '--lan');
  if (unknownArg)
    throw new StartupError(`Unknown argument "${unknownArg}". The only option is --lan.`);

  const network = await resolveNetwork(args.includes('--lan'));
  const databaseUrl = developmentDatabaseUrl();
  const { isNew } = await prepareDatabase(databaseUrl);
  const backend = await startBackend(network, databaseUrl, loadSavedState(databaseUrl, isNew));

  // On a terminal Expo reads Ctrl-C as a key and exits, so its exit drives the shutdown.
  const expo = startExpo(network);
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(event, () => expo.kill());
  void waitForExpo(backend.urls.app).then(() => printAddresses(backend, network.isLan));
  await once(expo, 'exit');
  await backend.close();
  return expo.exitCode ?? 0;
}

try {
  process.exit(await runDevelopment(process.argv.slice(2)));
} catch (error) {
  console.error(
    error instanceof StartupError ? `\nSalver cannot start. ${error.message}\n` : error,
  );
  process.exit(1);
}
