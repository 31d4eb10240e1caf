import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { BACKUP_RETENTION_DAYS } from '@salver/core/rules/deletion';
import { DAY, toIso, type Instant } from '@salver/core/rules/time';
import { Encrypter } from 'age-encryption';
import { runPostgresTool } from './postgresTool';
import type { BackupSettings } from './settings';

/** These tables are dumped without rows. Omitting `sessions` makes a restore end every sign-in. */
export const EXCLUDED_TABLES = [
  'location_pings',
  'sessions',
  'sign_in_relays',
  'mailed_codes',
  'device_links',
];

const FILE_NAME_PATTERN = /^salver-\d{8}T\d{6}Z\.dump\.age(\.partial)?$/;
const PARTIAL_SUFFIX = '.partial';

export interface BackupFile {
  path: string;
  sizeBytes: number;
}

/** Names sort chronologically, such as `salver-20270503T060000Z.dump.age`. */
const getFileName = (at: Instant): string =>
  `salver-${toIso(at).replace(/[-:]|\.\d+/g, '')}.dump.age`;

async function writeEncrypted(input: Readable, path: string, publicKey: string): Promise<void> {
  const encrypter = new Encrypter();
  encrypter.addRecipient(publicKey);
  const encrypted = await encrypter.encrypt(Readable.toWeb(input) as ReadableStream<Uint8Array>);
  await pipeline(encrypted, createWriteStream(path, { mode: 0o600, flush: true }));
}

/** The file gets its final name only once it is complete, and no plaintext is written to disk. */
export async function writeBackupFile(
  databaseUrl: string,
  { directory, publicKey }: BackupSettings,
  now: Instant,
  signal?: AbortSignal,
): Promise<BackupFile> {
  await mkdir(directory, { recursive: true });
  const path = join(directory, getFileName(now));
  const partialPath = path + PARTIAL_SUFFIX;
  try {
    await runPostgresTool('pg_dump', {
      databaseUrl,
      args: ['--format=custom', ...EXCLUDED_TABLES.map((table) => `--exclude-table-data=${table}`)],
      transfer: ({ stdout }) => writeEncrypted(stdout, partialPath, publicKey),
      signal,
    });
    await rename(partialPath, path);
  } finally {
    await rm(partialPath, { force: true });
  }
  return { path, sizeBytes: (await stat(path)).size };
}

/** Deletes backups past the retention period, and partial files left by a crashed process. */
export async function deleteExpiredBackups(directory: string, now: Instant): Promise<void> {
  const newestExpiredName = getFileName(now - BACKUP_RETENTION_DAYS * DAY);
  for (const name of await readdir(directory)) {
    if (!FILE_NAME_PATTERN.test(name)) continue;
    if (name <= newestExpiredName || name.endsWith(PARTIAL_SUFFIX)) await rm(join(directory, name));
  }
}
