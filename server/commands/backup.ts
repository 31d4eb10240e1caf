import { parseArgs } from 'node:util';
import { generateX25519Identity, identityToRecipient } from 'age-encryption';
import { runBackup, withBackupLock } from '../features/backups/runBackup';
import { readBackupSettings } from '../features/backups/settings';
import { acrossAgencies } from '../platform/database/acrossAgencies';
import { connectDatabase } from '../platform/database/connect';
import { readAll } from '../platform/environment';
import type { OpenScope } from '../platform/scope';
import { readDatabaseUrl } from '../platform/settings';

async function printNewKeyPair(): Promise<void> {
  const privateKey = await generateX25519Identity();
  console.log('# Add this line to the settings of the server.');
  console.log(`BACKUP_PUBLIC_KEY=${await identityToRecipient(privateKey)}`);
  console.log('# Store this line away from the server. No backup can be restored without it.');
  console.log(`BACKUP_PRIVATE_KEY=${privateKey}`);
}

async function backUpDatabase(): Promise<void> {
  const settings = readAll({
    databaseUrl: () => readDatabaseUrl(process.env),
    backup: () => readBackupSettings(process.env),
  });
  const database = connectDatabase(settings.databaseUrl);
  const shared = database as unknown as OpenScope['shared'];
  const context = { ...settings, shared, agencies: acrossAgencies(database), now: Date.now() };
  try {
    const file = await withBackupLock(shared, () => runBackup(context));
    if (!file) throw new Error('Another backup is in progress.');
    console.log(`Wrote ${file.path} (${file.sizeBytes} bytes).`);
  } finally {
    await database.destroy();
  }
}

try {
  const { values } = parseArgs({ options: { 'generate-key': { type: 'boolean' } } });
  if (values['generate-key']) await printNewKeyPair();
  else await backUpDatabase();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`The backup failed. ${message || code}`);
  process.exitCode = 1;
}
