import { Encrypter } from 'age-encryption';
import { z } from 'zod';
import { readEnvironment, type Environment } from '../../platform/environment';

export interface BackupSettings {
  directory: string;
  /** The age recipient that backups are encrypted to. */
  publicKey: string;
}

function isAgePublicKey(value: string): boolean {
  try {
    new Encrypter().addRecipient(value);
    return true;
  } catch {
    return false;
  }
}

export function readBackupSettings(environment: Environment): BackupSettings {
  const { BACKUP_DIRECTORY, BACKUP_PUBLIC_KEY } = readEnvironment(environment, {
    BACKUP_DIRECTORY: z.string().describe('the directory for the daily backups'),
    BACKUP_PUBLIC_KEY: z
      .string()
      .trim()
      .refine(isAgePublicKey)
      .describe('an age public key (age1…), as from `npm run backup -- --generate-key`'),
  });
  return { directory: BACKUP_DIRECTORY, publicKey: BACKUP_PUBLIC_KEY };
}

/** Only a restore needs the private key, so it need not be stored on the server. */
export const readBackupPrivateKey = (environment: Environment): string =>
  readEnvironment(environment, {
    BACKUP_PRIVATE_KEY: z
      .string()
      .trim()
      .startsWith('AGE-SECRET-KEY-')
      .describe('the age private key (AGE-SECRET-KEY-…) that matches BACKUP_PUBLIC_KEY'),
  }).BACKUP_PRIVATE_KEY;
