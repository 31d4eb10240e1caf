import { placeRoutes } from '@salver/core/api/routes/places';
import { handle, type Feature } from '../../platform/feature';
import { townsByCountry } from './gazetteer';
import { hasStreets, searchStreets } from './streets';
import { nearestTown, searchTowns, timeZoneAt } from './towns';

const MOST_PLACES = 8;
const MOST_TOWNS_BESIDE_STREETS = 3;

export const places: Feature = {
  routes: handle(placeRoutes, {
    'GET /places': async (scope, { query: { text } }) => {
      const streets = await searchStreets(scope, text, MOST_PLACES);
      if (streets[0]?.kind === 'address') return { places: streets };
      return async () => {
        const thorough = streets.length === 0;
        const most = thorough ? MOST_PLACES : MOST_TOWNS_BESIDE_STREETS;
        let towns = await searchTowns(text, scope.agency.country, { most, thorough });
        // An address that is not loaded still leads to its town, from which a pin can be dropped.
        const lastPart = text.split(/[\d,]/).findLast((part) => part.trim()) ?? text;
        if (thorough && towns.length === 0 && lastPart !== text) {
          towns = await searchTowns(lastPart, scope.agency.country, { most, thorough });
        }
        return { places: [...towns, ...streets].slice(0, MOST_PLACES) };
      };
    },
    'POST /places/describe':
      async (_, { body }) =>
      async () => {
        const area = (await nearestTown(body))?.name ?? '';
        return { ...body, label: area, area, approximate: false, timeZone: timeZoneAt(body) };
      },
    'GET /places/coverage': async ({ db }) => ({ hasStreets: await hasStreets(db) }),
  }),
  preload: townsByCountry,
};
