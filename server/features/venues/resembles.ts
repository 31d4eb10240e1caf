import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** The share of a word's trigrams that must be found. One wrong letter in five still passes. */
const CLOSE_ENOUGH = 0.33;
const SHORTEST_FUZZY_WORD = 4;
const MOST_WORDS = 8;

const plain = (text: string | RawBuilder<string>): RawBuilder<string> =>
  sql`lower(unaccent(${text}::text))`;

/** From 0 to 1, how well the search matches some part of the text. */
export const resemblance = (text: RawBuilder<string>, search: string): RawBuilder<number> =>
  sql`word_similarity(${plain(search)}, ${plain(text)})`;

/** Whether each word of the search is in the text, whatever its accents and give or take a typo. */
export function resembles(text: RawBuilder<string>, search: string): RawBuilder<SqlBool> {
  const conditions = search.split(/\s+/, MOST_WORDS).map(
    (word) => sql`(strpos(${plain(text)}, ${plain(word)}) > 0
        or (${word.length >= SHORTEST_FUZZY_WORD}
          and strict_word_similarity(${plain(word)}, ${plain(text)}) >= ${CLOSE_ENOUGH}))`,
  );
  return sql`${sql.join(conditions, sql` and `)}`;
}
