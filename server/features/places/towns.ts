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

/** The best matches first: by how well the name fits, by being in the country, and by size. */
export async function searchTowns(
  text: string,
  country: string,
  most: number,
): Promise<FoundPlace[]> {
  // What follows a comma or a bracket is a region or a country: "Monza (MB)".
  const [typed = ''] = text.split(/[,(]/);
  const key = keyOf(typed);
  if (key.length < 2) return [];
  const [whole, start, laterWord] = [`,${key},`, `,${key}`, ` ${key}`];
  const fitOf = ({ keys }: Town): number =>
    !keys.includes(key)
      ? 0
      : keys.includes(whole)
        ? 5
        : keys.includes(start)
          ? 3
          : Number(keys.includes(laterWord));

  const byCountry = await townsByCountry();
  const matches: { town: Town; fit: number }[] = [];
  const collect = (smallestAbroad: number): void => {
    for (const [code, towns] of byCountry) {
      for (const town of towns) {
        if (code !== country && town.population < smallestAbroad) break;
        const fit = fitOf(town);
        if (fit > 0) matches.push({ town, fit });
      }
    }
  };
  collect(SMALLEST_ABROAD);
  if (!matches.some(({ town }) => town.country === country)) {
    for (const town of byCountry.get(country) ?? []) {
      const slips = Math.min(...town.keys.split(',').map((name) => slipsBetween(key, name)));
      if (slips < Infinity) matches.push({ town, fit: 3 - slips });
    }
  }
  if (matches.length === 0) collect(0);
  return matches
    .map(({ town, fit }) => ({
      town,
      rank:
        fit +
        (town.country === country ? 3 : 0) +
        Math.log10(town.population + 1) -
        Number(town.minor),
    }))
    .sort((a, b) => b.rank - a.rank)
    .slice(0, most)
    .map(({ town }) => placeOf(town, typed));
}

const namesByCountry = new Map<string, Map<string, Town[]>>();

/** The country's town of exactly this name. A region, as in "Samone (TN)", chooses among several. */
export async function findTown(name: string, country: string): Promise<FoundPlace | undefined> {
  const towns = (await townsByCountry()).get(country) ?? [];
  let names = namesByCountry.get(country);
  if (!names) {
    names = new Map();
    for (const town of towns) {
      for (const key of town.keys.slice(1, -1).split(','))
        names.set(key, [...(names.get(key) ?? []), town]);
    }
    namesByCountry.set(country, names);
  }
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
