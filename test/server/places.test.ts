import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { openAddressFile } from '@salver/server/features/places/addressFile';
import { loadAddresses } from '@salver/server/features/places/loadAddresses';
import { findTown } from '@salver/server/features/places/towns';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();
const { manager } = await env.createAgency();
const search = async (text) => (await manager.call('GET /places', { query: { text } })).places;

describe('towns', () => {
  test.each([
    ['milano', 'Milano', 'MI, IT'],
    ['MONZA (MB)', 'Monza', 'MB, IT'],
    ['forli', 'Forlì', 'FC, IT'],
    ['Bergmao', 'Bergamo', 'BG, IT'],
    ['sesto san gio', 'Sesto San Giovanni', 'MI, IT'],
    ['münchen', 'München', 'DE'],
    ['Via Dante 7, Bergamo', 'Bergamo', 'BG, IT'],
  ])('"%s" finds %s', async (text, label, detail) => {
    expect((await search(text))[0]).toMatchObject({
      kind: 'town',
      label,
      detail,
      approximate: true,
    });
  });

  test('a position is described by its town and its time zone', async () => {
    const body = { lat: 38.72, lng: -9.15 };
    expect(await manager.call('POST /places/describe', { body })).toMatchObject({
      ...body,
      area: 'Lisbon',
      timeZone: 'Europe/Lisbon',
      approximate: false,
    });
  });

  test('an exact look-up tells namesakes apart by region, and guesses at no typo', async () => {
    expect(await findTown('Samone (TN)', 'IT')).toMatchObject({ detail: 'TN, IT' });
    expect(await findTown('Samone, TO', 'IT')).toMatchObject({ detail: 'TO, IT' });
    expect(await findTown('Roma', 'IT')).toMatchObject({ label: 'Roma', detail: 'RM, IT' });
    expect(await findTown('Bergmao', 'IT')).toBeUndefined();
  });
});

describe('street addresses', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'salver-addresses-'));
  afterAll(() => rm(folder, { recursive: true }));
  async function load(name, content) {
    await writeFile(join(folder, name), content);
    return loadAddresses(env.db, (await openAddressFile(join(folder, name))).addresses);
  }
  const csv = [
    '\ufeffLON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH',
    '9.1856,45.4665,7,VIA DANTE,,MILANO,,,20123,,',
    '9.1850,45.4670,12/A,VIA DANTE,,MILANO,,,20123,,',
    '9.2700,45.5880,7,Via Dante,,,,,,,',
    '9.1700,45.4500,4,Viale 4 Novembre,,Milano,,,,,',
    '9.1710,45.4510,30,Viale 4 Novembre,,Milano,,,,,',
    '',
    ',,9,Via Senza Posizione,,Milano,,,,,',
  ].join('\r\n');
  const feature = {
    type: 'Feature',
    properties: { number: '3', street: 'Piazza della Libertà', city: 'Bergamo', postcode: '' },
    geometry: { type: 'Point', coordinates: [9.6686, 45.6969] },
  };

  beforeAll(async () => {
    expect(await manager.call('GET /places/coverage')).toEqual({ hasStreets: false });
    expect(await load('milan.csv', csv)).toEqual({ loaded: 5, skipped: 1 });
    expect(
      await load('bergamo.geojson.gz', gzipSync(`${JSON.stringify(feature)}\n{"geometry":null}\n`)),
    ).toEqual({ loaded: 1, skipped: 1 });
  });

  test.each([
    ['via dante 7 milano', 'Via Dante 7, Milano', 45.4665],
    ['Via Dante, 7, 20123 Milano MI, Italia', 'Via Dante 7, Milano', 45.4665],
    ['dante 12 a', 'Via Dante 12/A, Milano', 45.467],
    ['via dnate 7 monza', 'Via Dante 7, Monza', 45.588],
    ['viale 4 novembre 30', 'Viale 4 Novembre 30, Milano', 45.451],
    ['piaza liberta 3', 'Piazza della Libertà 3, Bergamo', 45.6969],
  ])('"%s" finds %s', async (text, label, lat) => {
    expect((await search(text))[0]).toMatchObject({
      label,
      lat,
      approximate: false,
      timeZone: 'Europe/Rome',
    });
  });

  test('a street without its house number is approximate', async () => {
    expect((await search('piazza della libertà 99'))[0]).toMatchObject({
      kind: 'street',
      approximate: true,
    });
  });

  test('loading a file again adds nothing, and moves what has moved', async () => {
    const stored = () => env.db.selectFrom('addresses').select('lat').execute();
    const before = await stored();
    await load('again.csv', csv.replace('45.4500', '45.4501'));
    expect(await stored()).toHaveLength(before.length);
    expect(await stored()).toContainEqual({ lat: 45.4501 });
  });

  test.each(['cut.csv.gz', 'cut.geojson.gz'])(
    '%s, which is cut short, is refused',
    async (name) => {
      await expect(load(name, gzipSync(csv).subarray(0, 60))).rejects.toThrow(/unexpected end/);
    },
  );
});
