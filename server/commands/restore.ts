import { resolve } from 'node:path';
import { fastify } from 'fastify';
import { restoreBackup } from '../features/backups/restoreBackup';
import { readBackupPrivateKey } from '../features/backups/settings';
import { readAll } from '../platform/environment';
import { readSettings } from '../platform/settings';

async function restoreFile(file: string | undefined): Promise<void> {
  if (!file) throw new Error('Usage: npm run restore -- FILE');
  const { settings, privateKey } = readAll({
    settings: () => readSettings(process.env),
    privateKey: () => readBackupPrivateKey(process.env),
  });
  const { erasedCount } = await restoreBackup({
    path: resolve(process.env.INIT_CWD ?? '.', file),
    privateKey,
    settings,
    clock: { now: () => Date.now() },
    log: fastify({ logger: { level: 'warn' } }).log,
  });
  console.log(`Restored ${file}. All sign-ins have ended. Members erased again: ${erasedCount}.`);
}

await restoreFile(process.argv[2]).catch((error: NodeJS.ErrnoException) => {
  console.error(`The restore failed. ${error.message || error.code}`);
  process.exitCode = 1;
});
