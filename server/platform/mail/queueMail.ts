import { Refusal } from '@salver/core/api/refusal';
import { chunks } from '@salver/core/collections';
import { toIso, type Instant } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { ROWS_PER_INSERT } from '../database/sql';
import type { AgencyScope, OpenScope } from '../scope';
import { seal } from '../secrets';
import type { Settings } from '../settings';
import { deliverMail } from './deliverMail';
import type { Letter } from './letter';
import type { MailSettings } from './settings';

export interface Mail {
  letter: Letter;
  /** The members whom it goes to or names. */
  concerns?: string[];
  /** Somebody is waiting for it, so it goes ahead of the rest. */
  urgent?: boolean;
  /** When it is of no more use, as with a code. Other mail waits for as long as it takes. */
  expiresAt?: Instant;
}

export function requireMail({ mail }: Settings): MailSettings {
  if (!mail) throw new Refusal('mail_off');
  return mail;
}

/** Stores mail, in the agency's transaction where there is one, and sends it afterwards. */
export async function queueMail(scope: AgencyScope | OpenScope, mails: Mail[]): Promise<void> {
  const now = toIso(scope.now);
  for (const batch of chunks(mails, ROWS_PER_INSERT)) {
    const rows = await Promise.all(
      batch.map(async ({ letter, concerns = [], urgent = false, expiresAt }) => ({
        letter: await seal(letter, scope.settings.sessionSecret),
        concerns,
        urgent,
        createdAt: now,
        nextTryAt: now,
        expiresAt: expiresAt === undefined ? null : toIso(expiresAt),
      })),
    );
    const insert =
      'db' in scope ? scope.db.insertInto('outbox') : scope.shared.insertInto('outbox');
    await insert.values(rows).execute();
  }
  if ('db' in scope) scope.afterCommit(deliverMail);
  else scope.inBackground(deliverMail);
}

export async function dropMailAbout({ db }: AgencyScope, memberId: string): Promise<void> {
  await db
    .deleteFrom('outbox')
    .where(sql<boolean>`${memberId} = any(concerns)`)
    .execute();
}
