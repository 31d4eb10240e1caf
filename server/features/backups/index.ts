import type { Feature } from '../../platform/feature';
import type { OpenScope } from '../../platform/scope';
import { appendToErasureLog, listUnloggedErasures } from './erasureLog';
import { runBackupIfDue } from './runBackup';

async function syncErasureLog({ settings: { backup }, agencies }: OpenScope): Promise<void> {
  if (!backup) return;
  const unlogged = await listUnloggedErasures(backup.directory, agencies);
  if (unlogged.length > 0) await appendToErasureLog(backup.directory, unlogged);
}

export const backups: Feature = {
  reactions: {
    async memberErasing({ settings: { backup }, agency, afterCommit }, { memberId }) {
      if (!backup) return;
      afterCommit(() => appendToErasureLog(backup.directory, [{ agencyId: agency.id, memberId }]));
    },
  },
  chores: [
    { name: 'run daily backup', run: runBackupIfDue },
    { name: 'sync erasure log', run: syncErasureLog },
  ],
};
