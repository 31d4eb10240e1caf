import { createHash } from 'node:crypto';
import { groupBy, unique } from '@salver/core/collections';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connect';
import { json } from '../../platform/database/sql';
import type { Address } from './addressFile';
import { nearestTown } from './towns';
import { keyOf, wordsOf } from './words';

const BATCH = 20_000;

export interface LoadCounts {
  loaded: number;
  skipped: number;
}

/** Many sources write in capitals. */
const inTitleCase = (name: string): string =>
  name === name.toUpperCase()
    ? name.replace(/(?<=[\p{L}\d])\p{L}+/gu, (rest) => rest.toLowerCase())
    : name;

/** The rounded position keeps apart the streets of two far-off towns that share a name. */
const streetOf = ({ street, city, region, lat, lng }: Address): string =>
  [street, city, region, Math.round(lat), Math.round(lng)].join('|');

async function store(database: Database, batch: Address[]): Promise<void> {
  const streets = new Map<string, object>();
  const houses = new Map<string, object>();
  for (const [identity, addresses] of groupBy(batch, streetOf)) {
    const id = createHash('md5').update(keyOf(identity)).digest('hex');
    const { street, city, lat, lng } = addresses[addresses.length >> 1] as Address;
    const words = unique(wordsOf(`${street} ${city}`));
    streets.set(id, { id, name: inTitleCase(street), city: inTitleCase(city), lat, lng, words });
    for (const { number, postcode, lat, lng } of addresses) {
      const key = wordsOf(number).join('');
      if (key) houses.set(id + key, { street_id: id, number_key: key, number, postcode, lat, lng });
    }
  }
  await sql`
    with given as (
      select * from json_to_recordset(${json([...streets.values()])})
        as (id uuid, name text, city text, lat float8, lng float8, words text[])
    ), new_streets as (
      insert into streets select id, name, city, lat, lng, array_to_tsvector(words) from given
      on conflict do nothing
    ), new_words as (
      insert into street_words select distinct unnest(words) from given on conflict do nothing
    )
    insert into addresses as stored
    select * from json_populate_recordset(null::addresses, ${json([...houses.values()])})
    on conflict (street_id, number_key) do update
      set (postcode, lat, lng) = (excluded.postcode, excluded.lat, excluded.lng)
      where stored is distinct from excluded`.execute(database);
}

/** Adds new addresses and updates moved ones, in batches. It is safe to stop and to repeat. */
export async function loadAddresses(
  database: Database,
  addresses: AsyncIterable<Address | null> | Iterable<Address>,
  onProgress?: (counts: LoadCounts) => void,
): Promise<LoadCounts> {
  const counts = { loaded: 0, skipped: 0 };
  const batch: Address[] = [];
  const flush = async (): Promise<void> => {
    counts.loaded += batch.length;
    await store(database, batch.splice(0));
    onProgress?.(counts);
  };
  for await (const address of addresses) {
    if (!address) counts.skipped++;
    else
      batch.push({ ...address, city: address.city || ((await nearestTown(address))?.name ?? '') });
    if (batch.length === BATCH) await flush();
  }
  await flush();
  await sql`vacuum analyze streets, addresses, street_words`.execute(database);
  return counts;
}
