import type { FoundPlace } from '@salver/core/api/routes/places';
import { unique } from '@salver/core/collections';
import type { Point } from '@salver/core/rules/geo';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connect';
import type { AgencyScope } from '../../platform/scope';
import { timeZoneAt } from './towns';
import { slipsBetween, wordsOf } from './words';

const MOST_WORDS = 8;
/** A word as common as "via" matches every street. Typing on narrows them down. */
const MOST_CANDIDATES = 3000;
const NUMBER_FIRST = ['AU', 'CA', 'FR', 'GB', 'IE', 'LU', 'NZ', 'SG', 'US', 'ZA'];

export const hasStreets = async (db: Database): Promise<boolean> =>
  (await db.selectFrom('streets').select('id').limit(1).execute()).length > 0;

/** A search term for each word: a prefix, or else its likely corrections. Unknown words drop out. */
async function termsFor(db: Database, words: string[]): Promise<string[]> {
  await sql`set local pg_trgm.similarity_threshold = 0.2`.execute(db);
  const { rows } = await sql<{ typed: string; alike: string[] | null }>`
    select typed, case
      when starts_with((select min(word) from street_words where word >= typed), typed) then null
      else array(select word from street_words where word % typed order by word <-> typed limit 40)
    end as alike
    from unnest(${words}::text[]) typed`.execute(db);
  return rows.flatMap(({ typed, alike }) => {
    if (!alike) return `'${typed}':*`;
    const fewest = Math.min(...alike.map((word) => slipsBetween(typed, word)));
    const meant = alike.filter((word) => slipsBetween(typed, word) === fewest);
    return fewest < Infinity ? `(${meant.map((word) => `'${word}'`).join('|')})` : [];
  });
}

interface StreetRow extends Point {
  name: string;
  city: string;
  number: string | null;
  postcode: string | null;
}

/** Streets with the house number come first, then the closest names, then those near the agency. */
export async function searchStreets(
  { db, agency }: AgencyScope,
  text: string,
  most: number,
): Promise<FoundPlace[]> {
  // "12/A" and "12 a" are the one house number 12a.
  const typed = unique(wordsOf(text.replace(/(\d)[ /-]([a-z])(?=$|[\s,])/gi, '$1$2'))).slice(
    0,
    MOST_WORDS,
  );
  const numbers = typed.filter((word) => /^\d/.test(word));
  const words = typed.filter((word) => !numbers.includes(word));
  const terms = await termsFor(db, words);
  if (terms.length === 0) return [];

  const matching = async (query: string): Promise<StreetRow[]> => {
    const { rows } = await sql<StreetRow>`
      with home as (select avg(lat) as lat, avg(lng) as lng from venues),
      best as (
        select street.*,
          length(words) - 1.1 * length(ts_delete(words, ${typed}::text[])) as fit,
          point(street.lng, street.lat) <-> point(home.lng, home.lat) as away
        from (select * from streets where words @@ (select ${query}::tsquery) limit (select ${MOST_CANDIDATES}::int)) street, home
        order by fit desc, away limit 60
      )
      select name, city, number, postcode, coalesce(house.lat, best.lat) as lat, coalesce(house.lng, best.lng) as lng
      from best left join lateral (
        select * from addresses
        where street_id = best.id and number_key = any(${numbers}::text[])
        order by number_key = any(tsvector_to_array(best.words)) limit 1
      ) house on true
      order by fit + (house.number is not null)::int * 0.5 + (postcode = any(${numbers}::text[]) is true)::int desc, away, name
      limit ${most}`.execute(db);
    return rows;
  };
  const withoutOne = terms.map((left) => `(${terms.filter((term) => term !== left).join('&')})`);
  let rows = await matching(terms.join('&'));
  // One word may be a country, or "street" where the data says "st".
  if (rows.length === 0 && unique(terms).length > 2) rows = await matching(withoutOne.join('|'));

  return rows.map(({ name, city, number, postcode, lat, lng }) => {
    const parts = NUMBER_FIRST.includes(agency.country) ? [number, name] : [name, number];
    return {
      kind: number ? 'address' : 'street',
      lat,
      lng,
      label: [parts.filter(Boolean).join(' '), city].filter(Boolean).join(', '),
      area: city,
      detail: postcode ?? '',
      approximate: !number,
      timeZone: timeZoneAt({ lat, lng }),
    };
  });
}
