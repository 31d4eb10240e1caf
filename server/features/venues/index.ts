import { venueRoutes } from '@salver/core/api/routes/venues';
import { handle, type Feature } from '../../platform/feature';
import { createClient, deleteClient, listClients, readClient, updateClient } from './clients';
import { listVenues, readVenue } from './readVenues';
import { createVenue, deleteVenue, updateVenue } from './saveVenue';

export const venues: Feature = {
  routes: handle(venueRoutes, {
    'GET /clients': async (scope) => ({ clients: await listClients(scope) }),
    'GET /clients/:clientId': (scope, { params }) => readClient(scope, params.clientId),
    'POST /clients': (scope, { body }) => createClient(scope, body),
    'PUT /clients/:clientId': (scope, { params, body }) =>
      updateClient(scope, params.clientId, body),
    'DELETE /clients/:clientId': (scope, { params }) => deleteClient(scope, params.clientId),
    'GET /venues': async (scope, { query }) => ({ venues: await listVenues(scope, query) }),
    'GET /venues/:venueId': (scope, { params }) => readVenue(scope, params.venueId),
    'POST /venues': (scope, { body }) => createVenue(scope, body),
    'PUT /venues/:venueId': (scope, { params, body }) => updateVenue(scope, params.venueId, body),
    'DELETE /venues/:venueId': (scope, { params }) => deleteVenue(scope, params.venueId),
  }),
};
