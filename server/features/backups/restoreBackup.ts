import { createReadStream } from 'node:fs';
import { access } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Clock } from '@salver/core/rules/time';
import { Decrypter } from 'age-encryption';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import { features } from '..';
import type { MemberRef } from '../../platform/database/acrossAgencies';
import { connectDatabase, type Database } from '../../platform/database/connect';
import { ensureAppRole, migrate } from '../../platform/database/migrate';
import { isAnyOf } from '../../platform/database/sql';
import { startFanOut } from '../../platform/realtime/fanOut';
import { createRuntime } from '../../platform/runtime';
import type { Settings } from '../../platform/settings';
import { eraseMember } from '../privacy/erasure';
import { ERASURE_LOG_NAME, hasErasureLog, readErasureLog } from './erasureLog';
import { runPostgresTool } from './postgresTool';

interface RestoreOptions {
  path: string;
  privateKey: string;
  /** `settings.databaseUrl` is the database to restore into. */
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
}

function decryptFile({ path, privateKey }: RestoreOptions): Promise<ReadableStream<Uint8Array>> {
  const decrypter = new Decrypter();
  decrypter.addIdentity(privateKey);
  return decrypter.decrypt(Readable.toWeb(createReadStream(path)) as ReadableStream<Uint8Array>);
}

/** age authenticates every chunk and the end of the file, so a full decryption detects any damage. */
async function verifyFile(options: RestoreOptions): Promise<void> {
  await access(options.path);
  try {
    const plaintext = await decryptFile(options);
    await plaintext.pipeTo(new WritableStream());
  } catch (error) {
    throw new Error(
      `${options.path} is damaged, or BACKUP_PRIVATE_KEY does not match it (${(error as Error).message}). Nothing was restored.`,
    );
  }
}

async function requireEmptyDatabase(database: Database): Promise<void> {
  const tables = await database.introspection.getTables();
  if (tables.length === 0) return;
  throw new Error(
    `The database is not empty: it has ${tables.length} tables. Set DATABASE_URL to a new database. Nothing was restored.`,
  );
}

/** Reads the log beside the file and the one in the backup directory, since either may be newer. */
async function loadErasures({ path, settings }: RestoreOptions): Promise<MemberRef[]> {
  const directories = [dirname(path), ...(settings.backup ? [settings.backup.directory] : [])];
  if (!directories.some(hasErasureLog)) {
    throw new Error(
      `${ERASURE_LOG_NAME} is missing, so erased members would return. Copy it from the backup directory to ${dirname(path)}. Nothing was restored.`,
    );
  }
  const logs = await Promise.all(directories.map(readErasureLog));
  return logs.flat();
}

/** Erases the logged members whom the backup still identifies. Returns their count. */
async function repeatErasures(
  database: Database,
  erasures: MemberRef[],
  { settings, clock, log }: RestoreOptions,
): Promise<number> {
  const memberIds = erasures.map(({ memberId }) => memberId);
  const members = await database
    .selectFrom('members')
    .select(['id', 'agencyId'])
    .where(isAnyOf('id', memberIds))
    .where('erasedAt', 'is', null)
    .execute();
  const fanOut = await startFanOut(settings.databaseUrl, log);
  const stopping = new AbortController().signal;
  const runtime = createRuntime({ database, clock, settings, fanOut, features, log, stopping });
  try {
    for (const { id, agencyId } of members) {
      await runtime.openScope().inAgency(agencyId, (scope) => eraseMember(scope, id));
    }
  } finally {
    await runtime.settled();
    await fanOut.close();
  }
  return members.length;
}

/** Restores a backup into an empty database, migrates it, and repeats the erasures made since. */
export async function restoreBackup(options: RestoreOptions): Promise<{ erasedCount: number }> {
  const { databaseUrl } = options.settings;
  const database = connectDatabase(databaseUrl);
  try {
    await requireEmptyDatabase(database);
    await verifyFile(options);
    const erasures = await loadErasures(options);
    await ensureAppRole(database);
    await runPostgresTool('pg_restore', {
      databaseUrl,
      args: ['--single-transaction', '--no-owner', '--no-comments'],
      transfer: async ({ stdin }) => pipeline(await decryptFile(options), stdin),
    });
    try {
      await migrate(database);
      await sql`analyze`.execute(database);
      return { erasedCount: await repeatErasures(database, erasures, options) };
    } catch (error) {
      throw new Error(
        `The restore is incomplete (${(error as Error).message}). Drop the database and restore again.`,
      );
    }
  } finally {
    await database.destroy();
  }
}
