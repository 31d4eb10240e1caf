import { existsSync } from 'node:fs';
import { appendFile, mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { AcrossAgencies, MemberRef } from '../../platform/database/acrossAgencies';

/** An append-only file beside the backups, with the line `<agencyId> <memberId>` for each erasure. */
export const ERASURE_LOG_NAME = 'erased-members.txt';
const ENTRY_PATTERN = /([\da-f-]{36}) ([\da-f-]{36})$/gm;

export const hasErasureLog = (directory: string): boolean =>
  existsSync(join(directory, ERASURE_LOG_NAME));

export async function readErasureLog(directory: string): Promise<MemberRef[]> {
  if (!hasErasureLog(directory)) return [];
  const content = await readFile(join(directory, ERASURE_LOG_NAME), 'utf8');
  const matches = [...content.matchAll(ENTRY_PATTERN)];
  return matches.map(([, agencyId = '', memberId = '']) => ({ agencyId, memberId }));
}

/** Creates the file if necessary, even when `members` is empty. */
export async function appendToErasureLog(directory: string, members: MemberRef[]): Promise<void> {
  const lines = members.map(({ agencyId, memberId }) => `${agencyId} ${memberId}\n`);
  await mkdir(directory, { recursive: true });
  await appendFile(join(directory, ERASURE_LOG_NAME), lines.join(''), { flush: true });
}

/** Lists the erasures that the log lacks, such as after a crash or a failed append. */
export async function listUnloggedErasures(
  directory: string,
  agencies: AcrossAgencies,
): Promise<MemberRef[]> {
  const erased = await agencies.listErasedMembers();
  if (erased.length === 0) return [];
  const logged = await readErasureLog(directory);
  const loggedIds = new Set(logged.map(({ memberId }) => memberId));
  return erased.filter(({ memberId }) => !loggedIds.has(memberId));
}
