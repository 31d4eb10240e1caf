import { SCREEN_PATHS } from '@salver/core/screens';

/** Who opens each screen in the every-screen tests. Any screen not listed is the manager's. */
const VIEWERS = {
  SignIn: ['signedOut'],
  Start: ['newAccount'],
  Join: ['newAccount'],
  Onboarding: ['newWorker'],
  Calendar: ['manager', 'worker'],
  Shift: ['manager', 'worker'],
  More: ['manager', 'worker'],
  Dashboard: ['manager', 'coordinator'],
  Timesheets: ['manager', 'coordinator'],
  Person: ['manager', 'coordinator'],
  CheckIn: ['worker'],
  History: ['worker'],
  Offers: ['worker'],
  Payslip: ['worker'],
  Profile: ['worker'],
  Availability: ['worker'],
  Notifications: ['worker'],
  Unsent: ['worker'],
};

export const SCREEN_CASES = Object.keys(SCREEN_PATHS).flatMap((screen) =>
  (VIEWERS[screen] ?? ['manager']).map((viewer) => ({ screen, viewer })),
);

/** Returns the entries of `allParams` that the path of `screen` names. */
export const getPathParams = (screen, allParams) =>
  Object.fromEntries(
    Object.entries(allParams).filter(([name]) => SCREEN_PATHS[screen].includes(`:${name}`)),
  );

/** Matches the title of a screen that crashed, was not found, or failed to load. */
export const FAILURE_TITLE =
  /^(This screen has stopped working|There is nothing here|This could not be loaded|No connection)$/;
