import { jobTitleRoutes } from '@salver/core/api/routes/jobTitles';
import { handle, type Feature } from '../../platform/feature';
import { listHolidays, saveHoliday } from './holidays';
import { readPremiums, savePremiums } from './premiums';
import { ownRatesOf, removeRate, setRate } from './rates';
import { changeJobTitle, createJobTitle, listJobTitles } from './titles';

export const jobTitles: Feature = {
  routes: handle(jobTitleRoutes, {
    'GET /job-titles': async (scope) => ({ jobTitles: await listJobTitles(scope) }),
    'POST /job-titles': (scope, { body }) => createJobTitle(scope, body),
    'PATCH /job-titles/:jobTitleId': (scope, { params, body }) =>
      changeJobTitle(scope, params.jobTitleId, body),
    'GET /members/:memberId/rates': async (scope, { params }) => ({
      rates: await ownRatesOf(scope, params.memberId),
    }),
    'POST /members/:memberId/rates': (scope, { params, body }) =>
      setRate(scope, { ...body, ...params }),
    'DELETE /rates/:rateId': (scope, { params }) => removeRate(scope, params.rateId),
    'GET /premiums': readPremiums,
    'PUT /premiums': (scope, { body }) => savePremiums(scope, body),
    'GET /holidays': async (scope, { query }) => ({
      holidays: await listHolidays(scope, query.year),
    }),
    'PUT /holidays': (scope, { body }) => saveHoliday(scope, body),
  }),
};
