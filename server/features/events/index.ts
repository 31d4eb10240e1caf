import { eventRoutes } from '@salver/core/api/routes/events';
import { handle, type Feature } from '../../platform/feature';
import { addEnteredPlans } from './addPlans';
import { cancelShift } from './cancelShifts';
import { copyEvent } from './copyEvent';
import { editShift } from './editShift';
import { deleteDraft, setEventStatus } from './eventStatus';
import { lockUnclosedEvent } from './lockEvent';
import { listEvents, listEventShifts, readEditableShift, readEvent } from './readEvents';
import { createEvent, updateEvent } from './saveEvent';
import { topUpSeries } from './series';
import { listShiftPresets } from './shiftPresets';

export const events: Feature = {
  routes: handle(eventRoutes, {
    'GET /events': (scope, { query }) => listEvents(scope, query),
    'POST /events': (scope, { body }) => createEvent(scope, body),
    'GET /events/:eventId': (scope, { params }) => readEvent(scope, params.eventId),
    'PUT /events/:eventId': (scope, { params, body }) => updateEvent(scope, params.eventId, body),
    'DELETE /events/:eventId': (scope, { params }) => deleteDraft(scope, params.eventId),
    'PUT /events/:eventId/status': (scope, { params, body }) =>
      setEventStatus(scope, params.eventId, body.status),
    'POST /events/:eventId/copy': (scope, { params, body }) =>
      copyEvent(scope, params.eventId, body),
    'GET /events/:eventId/shifts': (scope, { params, query }) =>
      listEventShifts(scope, params.eventId, query),
    'POST /events/:eventId/shifts': async (scope, { params, body }) => {
      const event = await lockUnclosedEvent(scope, params.eventId);
      return { id: event.id, shiftIds: await addEnteredPlans(scope, event, body.shifts) };
    },
    'GET /shift-presets': async (scope) => ({ presets: await listShiftPresets(scope) }),
    'GET /shifts/:shiftId/plan': (scope, { params }) => readEditableShift(scope, params.shiftId),
    'PATCH /shifts/:shiftId': (scope, { params, body }) => editShift(scope, params.shiftId, body),
    'POST /shifts/:shiftId/cancel': async (scope, { params, body }) => ({
      cancelled: await cancelShift(scope, params.shiftId, body.reach),
    }),
  }),
  sweeps: [topUpSeries],
};
