import { MINUTE, toInstant, toIso } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { OpenScope } from '../../platform/scope';
import { deleteExpiredBackups, writeBackupFile, type BackupFile } from './backupFiles';
import { appendToErasureLog, listUnloggedErasures } from './erasureLog';
import { PostgresToolError } from './postgresTool';
import type { BackupSettings } from './settings';
import { BACKUP_INTERVAL, getBackupStatus, type BackupFailureCause } from './status';

export const BACKUP_RETRY_DELAY = 15 * MINUTE;

interface BackupContext extends Pick<OpenScope, 'shared' | 'agencies' | 'now'> {
  databaseUrl: string;
  backup: BackupSettings;
  signal?: AbortSignal;
}

/** Runs `task` unless another process is running a backup, in which case it returns undefined. */
export function withBackupLock<Result>(
  database: OpenScope['shared'],
  task: () => Promise<Result>,
): Promise<Result | undefined> {
  const lockId = sql`hashtextextended('backup', 0)`;
  return database.connection().execute(async (connection) => {
    const query = sql<{ isLocked: boolean }>`select pg_try_advisory_lock(${lockId}) as is_locked`;
    const { rows } = await query.execute(connection);
    if (!rows[0]?.isLocked) return undefined;
    try {
      return await task();
    } finally {
      await sql`select pg_advisory_unlock(${lockId})`.execute(connection);
    }
  });
}

/** Writes a backup and records the outcome. Call it inside `withBackupLock`. */
export async function runBackup(context: BackupContext): Promise<BackupFile> {
  const { shared, agencies, now, databaseUrl, backup, signal } = context;
  const { directory } = backup;
  const startedAt = toIso(now);
  try {
    await appendToErasureLog(directory, await listUnloggedErasures(directory, agencies));
    const file = await writeBackupFile(databaseUrl, backup, now, signal);
    // Pruning follows a success only, so that a run of failures never deletes the last backup.
    await deleteExpiredBackups(directory, now);
    await shared
      .insertInto('backupRuns')
      .values({ startedAt, sizeBytes: file.sizeBytes })
      .execute();
    return file;
  } catch (error) {
    // A backup interrupted by shutdown is not a failure. It is due again at the next start.
    if (signal?.aborted) throw error;
    const failureCause: BackupFailureCause =
      error instanceof PostgresToolError ? 'dump' : 'directory';
    await shared.insertInto('backupRuns').values({ startedAt, failureCause }).execute();
    throw error;
  }
}

async function isBackupDue(scope: OpenScope): Promise<boolean> {
  const { lastSuccess, failure } = await getBackupStatus(scope);
  if (failure) return scope.now - toInstant(failure.at) >= BACKUP_RETRY_DELAY;
  return !lastSuccess || scope.now - toInstant(lastSuccess.at) >= BACKUP_INTERVAL;
}

export async function runBackupIfDue(scope: OpenScope): Promise<void> {
  const { databaseUrl, backup } = scope.settings;
  if (!backup || !(await isBackupDue(scope))) return;
  await withBackupLock(scope.shared, async () => {
    // Another process may have finished a backup since the first check.
    if (!(await isBackupDue(scope))) return;
    const file = await runBackup({ ...scope, databaseUrl, backup, signal: scope.stopping });
    scope.log.info(file, 'Backup written');
  });
}
