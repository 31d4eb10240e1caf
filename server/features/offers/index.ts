import { found } from '@salver/core/api/refusal';
import { offerRoutes } from '@salver/core/api/routes/offers';
import { handle, type Feature } from '../../platform/feature';
import { accept, confirm, decline, withdraw } from './answers';
import { autoAssign, stopAutoAssign } from './autoAssign';
import { reviewCandidates, reviewCandidate } from './candidates';
import { addWorker, removeWorker, replaceNoShow } from './crewChanges';
import { myOffers } from './myOffers';
import { setOpenToAll } from './openShifts';
import { bookRegulars } from './regulars';
import { loadRoster } from './roster';
import {
  endOffersOfClosed,
  followChanges,
  refuseHarmfulChanges,
  releaseLeavers,
  standDown,
} from './shiftChanges';
import { getShiftDetail } from './shiftDetail';
import { expireOffers, remindBooked } from './sweeps';
import { loadVacancy } from './vacancies';

export const offers: Feature = {
  routes: handle(offerRoutes, {
    'GET /shifts/:shiftId': (scope, { params }) => getShiftDetail(scope, params.shiftId),
    'GET /shifts/:shiftId/candidates': async (scope, { params, query }) => {
      const shift = await loadVacancy(scope, params.shiftId);
      return reviewCandidates(shift, await loadRoster(scope, [shift]), scope.agency, query);
    },
    'GET /shifts/:shiftId/candidates/:memberId': async (scope, { params }) => {
      const shift = await loadVacancy(scope, params.shiftId);
      const [worker] = await loadRoster(scope, [shift], [params.memberId]);
      return reviewCandidate(shift, found(worker), scope.agency);
    },
    'POST /shifts/:shiftId/auto-assign': (scope, { params, body }) =>
      autoAssign(scope, params.shiftId, body.memberIds),
    'DELETE /shifts/:shiftId/auto-assign': (scope, { params }) =>
      stopAutoAssign(scope, params.shiftId),
    'POST /shifts/:shiftId/assignments': (scope, { params, body }) =>
      addWorker(scope, params.shiftId, body),
    'PUT /shifts/:shiftId/open': async (scope, { params, body }) => ({
      notifiedCount: await setOpenToAll(scope, params.shiftId, body.open),
    }),
    'POST /assignments/:assignmentId/remove': (scope, { params, body }) =>
      removeWorker(scope, params.assignmentId, body.following),
    'POST /assignments/:assignmentId/replace': async (scope, { params, body }) => ({
      notifiedCount: await replaceNoShow(scope, params.assignmentId, body),
    }),

    'GET /offers': myOffers,
    'POST /shifts/:shiftId/accept': (scope, { params }) => accept(scope, params.shiftId),
    'POST /shifts/:shiftId/decline': (scope, { params }) => decline(scope, params.shiftId),
    'POST /shifts/:shiftId/withdraw': (scope, { params, body }) =>
      withdraw(scope, params.shiftId, body),
    'POST /shifts/:shiftId/confirm': (scope, { params }) => confirm(scope, params.shiftId),
  }),
  reactions: {
    shiftsAdded: (scope, { shiftIds }) => bookRegulars(scope, shiftIds),
    shiftsChanging: (scope, { shifts }) => refuseHarmfulChanges(scope, shifts),
    shiftsChanged: followChanges,
    shiftsCancelled: (scope, { shiftIds }) => standDown(scope, shiftIds),
    eventsSaved: (scope, { eventIds }) => endOffersOfClosed(scope, eventIds),
    membersChanged: (scope, { memberIds }) => releaseLeavers(scope, memberIds),
  },
  sweeps: [expireOffers, remindBooked],
};
