import tzLookup from '@photostructure/tz-lookup';
import type { FoundPlace } from '@salver/core/api/routes/places';
import { groupBy } from '@salver/core/collections';
import { distanceM, type Point } from '@salver/core/rules/geo';
import { townsByCountry, type Town } from './gazetteer';
import { keyOf, slipsBetween } from './words';

/** Villages in other countries are most of the list, so they are searched last. */
const SMALLEST_ABROAD = 15_000;

export const timeZoneAt = ({ lat, lng }: Point): string => tzLookup(lat, lng);

/** The town under the name that was typed for it: "Milano" for "milano", though GeoNames says "Milan". */
function placeOf(town: Town, typed: string): FoundPlace {
  const key = keyOf(typed);
  const names = [town.name, ...town.spellings.split(',')];
  const name = keyOf(town.name).includes(key)
    ? town.name
    : (names.find((other) => other.toLowerCase() === typed.trim().toLowerCase()) ??
      names.find((other) => keyOf(other).startsWith(key)) ??
      town.name);
  return {
    kind: 'town',
    lat: town.lat,
    lng: town.lng,
    label: name,
    area: name,
    detail: [town.region, town.country].filter(Boolean).join(', '),
    approximate: true,
    timeZone: timeZoneAt(town),
  };
}

const namesByCountry = new Map<string, Map<string, Town[]>>();

/** A country's towns under each of their names, largest first. */
async function namesIn(country: string): Promise<Map<string, Town[]>> {
  const towns = (await townsByCountry()).get(country) ?? [];
  let names = namesByCountry.get(country);
  if (!names) {
    names = new Map();
    for (const town of towns) {
      for (const key of town.keys.slice(1, -1).split(',')) {
        names.set(key, [...(names.get(key) ?? []), town]);
      }
    }
    namesByCountry.set(country, names);
  }
  return names;
}

/**
 * The best matches first: by how well the name fits, by being in the country, and by size.
 * `thorough` goes on to typos and to villages abroad when nothing else is found.
 */
export async function searchTowns(
  text: string,
  country: string,
  { most, thorough }: { most: number; thorough: boolean },
): Promise<FoundPlace[]> {
  // What follows a comma or a bracket is a region or a country: "Monza (MB)".
  const [typed = ''] = text.split(/[,(]/);
  const key = keyOf(typed);
  if (key.length < 2) return [];

  const byCountry = await townsByCountry();
  const fits = new Map<Town, number>();
  const collect = (smallestAbroad: number): void => {
    for (const [code, towns] of byCountry) {
      for (const town of towns) {
        if (code !== country && town.population < smallestAbroad) break;
        if (!town.keys.includes(key)) continue;
        if (town.keys.includes(`,${key},`)) fits.set(town, 5);
        else if (town.keys.includes(`,${key}`)) fits.set(town, 3);
        else if (town.keys.includes(` ${key}`)) fits.set(town, 1);
      }
    }
  };
  collect(SMALLEST_ABROAD);
  if (thorough && ![...fits.keys()].some((town) => town.country === country)) {
    for (const [name, towns] of await namesIn(country)) {
      const slips = slipsBetween(key, name);
      if (slips < Infinity)
        for (const town of towns) fits.set(town, Math.max(3 - slips, fits.get(town) ?? 0));
    }
    if (fits.size === 0) collect(0);
  }
  const rankOf = ([town, fit]: [Town, number]): number =>
    fit + (town.country === country ? 3 : 0) + Math.log10(town.population + 1) - Number(town.minor);
  return [...fits]
    .sort((a, b) => rankOf(b) - rankOf(a))
    .slice(0, most)
    .map(([town]) => placeOf(town, typed));
}

/** The country's town of exactly this name. A region, as in "Samone (TN)", chooses among several. */
export async function findTown(name: string, country: string): Promise<FoundPlace | undefined> {
  const names = await namesIn(country);
  const [typed = '', region = ''] = name.split(/[,(]/);
  const key = keyOf(typed);
  const namesakes = names.get(key) ?? [];
  const town =
    namesakes.find((candidate) => region && candidate.region.toLowerCase() === keyOf(region)) ??
    namesakes.find((candidate) => candidate.spellings || candidate.keys.startsWith(`,${key},`)) ??
    namesakes[0];
  return town && placeOf(town, typed);
}

const CELLS_PER_DEGREE = 10;
const cellOf = ({ lat, lng }: Point, north = 0, east = 0): number =>
  (Math.floor(lat * CELLS_PER_DEGREE) + north) * 10_000 + Math.floor(lng * CELLS_PER_DEGREE) + east;

/** How far a town spreads from its centre, at 8,000 people to the square kilometre. */
const reachM = (town: Town): number => 1000 * Math.sqrt(town.population / 8000 / Math.PI);

let cells: Map<number, Town[]> | undefined;

/** The town whose edge is nearest, unless none lies within about 100 km. */
export async function nearestTown(point: Point): Promise<Town | undefined> {
  const byCountry = await townsByCountry();
  cells ??= groupBy(
    [...byCountry.values()].flat().filter((town) => !town.minor),
    cellOf,
  );
  for (const rings of [1, 10]) {
    let nearest: { town: Town; metres: number } | undefined;
    for (let north = -rings; north <= rings; north++) {
      for (let east = -rings; east <= rings; east++) {
        for (const town of cells.get(cellOf(point, north, east)) ?? []) {
          const metres = distanceM(point, town) - reachM(town);
          if (!nearest || metres < nearest.metres) nearest = { town, metres };
        }
      }
    }
    if (nearest) return nearest.town;
  }
  return undefined;
}
