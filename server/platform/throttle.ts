import { Refusal } from '@salver/core/api/refusal';
import { MINUTE, toInstant, toIso } from '@salver/core/rules/time';
import { sql, type Kysely } from 'kysely';
import type { DB } from './database/tables';
import type { AgencyScope, OpenScope } from './scope';
import { keyedHashOf } from './secrets';

/** At most `most` tries under this key `per` stretch of time, counted across all processes. */
export interface Limit {
  key: string;
  most: number;
  per: number;
}

type AnyScope = OpenScope | AgencyScope;

const databaseOf = (scope: AnyScope): Kysely<Pick<DB, 'throttles'>> =>
  ('db' in scope ? scope.db : scope.shared) as unknown as Kysely<Pick<DB, 'throttles'>>;

const keyOf = ({ settings }: AnyScope, { key, per }: Limit): string =>
  keyedHashOf(`limit ${per} ${key}`, settings.sessionSecret);

/** Counts tries before they are made, so that a burst of them cannot slip past a limit together. */
export async function takeTries(
  scope: AnyScope,
  limits: Limit[],
  tries: number = 1,
): Promise<void> {
  const over = sql`throttles.expires_at <= ${toIso(scope.now)}`;
  for (const limit of limits) {
    const count = await databaseOf(scope)
      .insertInto('throttles')
      .values({ key: keyOf(scope, limit), tries, expiresAt: toIso(scope.now + limit.per) })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          tries: sql`excluded.tries + case when ${over} then 0 else throttles.tries end`,
          expiresAt: sql`case when ${over} then excluded.expires_at else throttles.expires_at end`,
        }),
      )
      .returning(['tries', 'expiresAt'])
      .executeTakeFirstOrThrow();
    if (count.tries > limit.most) {
      const minutes = Math.ceil((toInstant(count.expiresAt) - scope.now) / MINUTE);
      throw new Refusal('too_many_tries', { minutes });
    }
  }
}

/** Gives back a try that turned out to be right, where only wrong ones are to count. */
export async function returnTry(scope: AnyScope, limits: Limit[]): Promise<void> {
  for (const limit of limits) {
    await databaseOf(scope)
      .updateTable('throttles')
      .set({ tries: sql`greatest(tries - 1, 0)` })
      .where('key', '=', keyOf(scope, limit))
      .execute();
  }
}
