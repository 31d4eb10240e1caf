import { DAY, HOUR, toInstant, type Instant } from '@salver/core/rules/time';
import type { OpenScope } from '../../platform/scope';

/** `directory`: the backup directory was not writable. `dump`: pg_dump failed. */
export type BackupFailureCause = 'directory' | 'dump';

export interface BackupStatus {
  /** `pending` precedes the first attempt. `overdue` means that the daily backup has not run. */
  state: 'disabled' | 'pending' | 'ok' | 'overdue' | 'failed';
  lastSuccess: { at: string; sizeBytes: number } | null;
  /** The latest attempt, if it failed. Every agency sees this, so the details are only logged. */
  failure: { at: string; cause: BackupFailureCause } | null;
}

export const BACKUP_INTERVAL = DAY;
const OVERDUE_AFTER = BACKUP_INTERVAL + 2 * HOUR;

function getState(
  { lastSuccess, failure }: Omit<BackupStatus, 'state'>,
  now: Instant,
): BackupStatus['state'] {
  if (failure) return 'failed';
  if (!lastSuccess) return 'pending';
  return now - toInstant(lastSuccess.at) > OVERDUE_AFTER ? 'overdue' : 'ok';
}

export async function getBackupStatus({
  shared,
  settings,
  now,
}: Pick<OpenScope, 'shared' | 'settings' | 'now'>): Promise<BackupStatus> {
  const latestQuery = shared.selectFrom('backupRuns').selectAll().orderBy('id', 'desc').limit(1);
  const latest = await latestQuery.executeTakeFirst();
  const successful = await latestQuery.where('failureCause', 'is', null).executeTakeFirst();
  const runs = {
    lastSuccess: successful
      ? { at: successful.startedAt, sizeBytes: Number(successful.sizeBytes) }
      : null,
    failure: latest?.failureCause
      ? { at: latest.startedAt, cause: latest.failureCause as BackupFailureCause }
      : null,
  };
  return { ...runs, state: settings.backup ? getState(runs, now) : 'disabled' };
}
