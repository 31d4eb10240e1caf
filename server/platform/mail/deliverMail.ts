import { DAY, MINUTE, SECOND, toIso } from '@salver/core/rules/time';
import type { Kysely, Selectable } from 'kysely';
import type { Outbox } from '../database/tables';
import type { OpenScope, SharedTables } from '../scope';
import { unseal } from '../secrets';
import type { Letter } from './letter';
import { mailFaultOf, SMTP_CONNECTIONS, withSmtp, type Smtp } from './smtp';

/** A letter that the mail server itself refuses is tried for this long, in case it is mended. */
const REFUSED_MAIL_KEPT = 5 * DAY;

const pauseAfter = (tries: number): number => Math.min(15 * SECOND * 2 ** tries, 15 * MINUTE);

/** Sends one letter, or puts it off. Resolves to whether the mail server is taking mail at all. */
async function post(
  { settings, clock, log }: OpenScope,
  db: Kysely<SharedTables>,
  smtp: Smtp,
  { id, tries, expiresAt, letter: sealed }: Selectable<Outbox>,
): Promise<boolean> {
  // A letter that was sealed under an earlier session secret cannot be opened any more.
  const letter = await unseal<Letter>(sealed, settings.sessionSecret).catch(() => undefined);
  try {
    if (!letter || (expiresAt && expiresAt <= toIso(clock.now())))
      log.warn({ id }, 'Mail given up');
    else await smtp.send(letter, `<${id}@${new URL(settings.publicUrl).hostname}>`);
  } catch (err) {
    log.warn({ err, id, tries }, 'Mail put off');
    const refused = mailFaultOf(err) === 'letter_refused';
    await db
      .updateTable('outbox')
      .set({
        tries: tries + 1,
        nextTryAt: toIso(clock.now() + pauseAfter(tries)),
        expiresAt: expiresAt ?? (refused ? toIso(clock.now() + REFUSED_MAIL_KEPT) : null),
      })
      .where('id', '=', id)
      .execute();
    return refused;
  }
  await db.deleteFrom('outbox').where('id', '=', id).execute();
  return true;
}

/** The rows stay locked while they are sent, so no other process sends them, and a crash loses none. */
const postNextFew = (scope: OpenScope, smtp: Smtp): Promise<boolean> =>
  scope.shared.transaction().execute(async (db) => {
    const rows = await db
      .selectFrom('outbox')
      .selectAll()
      .where('nextTryAt', '<=', toIso(scope.clock.now()))
      .orderBy('urgent', 'desc')
      .orderBy('nextTryAt')
      .limit(SMTP_CONNECTIONS)
      .forUpdate()
      .skipLocked()
      .execute();
    const taken = await Promise.all(rows.map((row) => post(scope, db, smtp, row)));
    return taken.includes(true);
  });

/** By server: present while it is delivering, and true once it has been asked to look again. */
const askedAgain = new WeakMap<OpenScope['shared'], boolean>();

/** Sends the mail that is due. A server makes one round at a time, so it holds one connection. */
export async function deliverMail(scope: OpenScope): Promise<void> {
  const { shared, settings, stopping } = scope;
  if (!settings.mail) return;
  if (askedAgain.has(shared)) return void askedAgain.set(shared, true);
  try {
    do {
      askedAgain.set(shared, false);
      await withSmtp(settings.mail, async (smtp) => {
        while (!stopping.aborted && (await postNextFew(scope, smtp)));
      });
    } while (askedAgain.get(shared));
  } finally {
    askedAgain.delete(shared);
  }
}
