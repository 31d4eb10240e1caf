import { localSpan, WEEK } from '@salver/core/rules/time';

const VENUE = { lat: 45.46, lng: 9.19 };
const KM_PER_DEGREE = (6371 * Math.PI) / 180;

export const NO_LIMITS = { minRestHours: null, weeklyHoursCap: null };

/** The point `km` north of the venue of `buildShift`. */
export const buildHome = (km) => ({ lat: VENUE.lat + km / KM_PER_DEGREE, lng: VENUE.lng });

export const buildWorker = (values) => ({
  id: 'worker',
  skills: [],
  languages: [],
  home: VENUE,
  maxTravelKm: 20,
  availability: Object.fromEntries(WEEK.map((day) => [day, [{ from: '00:00', to: '24:00' }]])),
  unavailableDates: [],
  weeklyHoursCap: null,
  commitments: [],
  ...values,
});

/** Defaults to Friday 7 May 2027, 18:00 to 23:00 in Rome. */
export const buildShift = ({
  date = '2027-05-07',
  from = '18:00',
  to = '23:00',
  timeZone = 'Europe/Rome',
  ...values
} = {}) => ({
  id: 'shift',
  date,
  timeZone,
  ...localSpan(date, from, to, timeZone),
  venue: VENUE,
  requiredSkills: [],
  optionalSkills: [],
  requiredLanguages: [],
  asked: new Set(),
  ...values,
});

export const buildCommitment = (date, from, to, booked = true) => ({
  shiftId: `${date} ${from}`,
  date,
  ...localSpan(date, from, to, 'Europe/Rome'),
  booked,
});
