import { z } from 'zod';
import { readEnvironment, type Environment } from '../../platform/environment';

export interface BackupSettings {
  folder: string;
  /** The age public key that backups are encrypted to. */
  key: string;
}

export function readBackupSettings(environment: Environment): BackupSettings {
  const { BACKUP_FOLDER, BACKUP_KEY } = readEnvironment(environment, {
    BACKUP_FOLDER: z.string().describe('the folder for the daily backups'),
    BACKUP_KEY: z
      .string()
      .startsWith('age1')
      .describe('the age public key that backups are encrypted to'),
  });
  return { folder: BACKUP_FOLDER, key: BACKUP_KEY };
}
