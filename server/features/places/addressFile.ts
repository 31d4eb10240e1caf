import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { PassThrough, pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { point } from '@salver/core/api/fields';
import Papa from 'papaparse';
import { z } from 'zod';

const text = z.preprocess(
  (value) =>
    String(value ?? '')
      .replaceAll('\0', '')
      .trim(),
  z.string().max(200),
);

const address = point
  .extend({ street: text, number: text, city: text, region: text, postcode: text })
  .refine(({ street }) => street !== '');
export type Address = z.infer<typeof address>;

async function* csvRecords(input: Readable): AsyncIterable<unknown> {
  const parser = Papa.parse(Papa.NODE_STREAM_INPUT, {
    header: true,
    skipEmptyLines: true,
    transformHeader: (header) => header.trim().toLowerCase(),
  });
  for await (const row of pipeline(input, parser, () => undefined)) {
    yield { ...row, lat: Number(row.lat || NaN), lng: Number(row.lon || NaN) };
  }
}

async function* geoJsonRecords(input: Readable): AsyncIterable<unknown> {
  for await (const line of createInterface(input)) {
    if (!line.trim()) continue;
    try {
      const { geometry, properties } = JSON.parse(line);
      yield { ...properties, lng: geometry.coordinates[0], lat: geometry.coordinates[1] };
    } catch {
      yield null;
    }
  }
}

export interface AddressFile {
  /** Each row in turn, or null for one without a street and a position. */
  addresses: AsyncIterable<Address | null>;
  shareRead(): number;
}

/** Streams an OpenAddresses file: CSV or GeoJSON lines, gzipped or not. */
export async function openAddressFile(path: string): Promise<AddressFile> {
  const [, format, gzipped] =
    /\.(csv|geojsonl?|ndjson|jsonl)(\.gz)?$/.exec(path.toLowerCase()) ?? [];
  if (!format) throw new Error('The file must end in .csv or .geojson, with or without .gz.');
  const { size } = await stat(path);
  const file = createReadStream(path);
  const input = pipeline(
    file,
    gzipped ? createGunzip() : new PassThrough(),
    () => undefined,
  ).setEncoding('utf8');
  async function* addresses(): AsyncIterable<Address | null> {
    for await (const record of format === 'csv' ? csvRecords(input) : geoJsonRecords(input)) {
      yield address.safeParse(record).data ?? null;
    }
  }
  return { addresses: addresses(), shareRead: () => file.bytesRead / size };
}
