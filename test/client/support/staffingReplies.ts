export const SHIFT = {
  id: 'shift-1',
  eventId: 'event-1',
  eventName: 'Spring Gala',
  draft: false,
  clientId: null,
  venueId: 'venue-1',
  venueName: 'Palazzo Reale',
  timeZone: 'Europe/Rome',
  jobTitleId: 'title-1',
  jobTitle: 'Waiter',
  seriesId: null,
  date: '2027-05-07',
  startsAt: '2027-05-07T16:00:00.000Z',
  endsAt: '2027-05-07T21:00:00.000Z',
  headcount: 1,
  accepted: 0,
  offered: 0,
  cancelled: false,
  openToAll: false,
};

export const OFFER = {
  shift: SHIFT,
  expiresAt: '2027-05-03T20:00:00.000Z',
  dates: [SHIFT.date],
  distanceM: 2000,
  pay: { hourlyRate: '14.00', total: '70.00' },
};

export const BOOKING = {
  state: 'accepted',
  cause: null,
  expiresAt: null,
  confirmed: false,
  withSeries: false,
  checkedIn: false,
  followingCount: 0,
};

export const buildShiftDetail = (values) => ({
  shift: {
    ...SHIFT,
    url: 'https://salver.invalid/app/shifts/shift-1',
    closed: false,
    autoAssigned: false,
    unpaidBreakMin: 0,
    requiredSkills: [],
    optionalSkills: [],
    requiredLanguages: [],
  },
  venue: {
    id: SHIFT.venueId,
    name: SHIFT.venueName,
    address: 'Piazza del Duomo 12, Milano',
    lat: 45.46,
    lng: 9.19,
    timeZone: SHIFT.timeZone,
    radiusM: 200,
    approximate: false,
  },
  briefing: { dressCode: 'Black tie', meetingPoint: '', contact: '', notes: '' },
  crew: null,
  workerView: null,
  ...values,
});

export const buildCandidate = (name, rank) => ({
  id: `member-${name}`,
  name,
  rank,
  hasEmail: true,
  hasAccount: true,
  score: { skills: 40, languages: 25, distance: 25 - rank, fairness: 10, total: 100 - rank },
  homeArea: 'Milano',
  distanceM: rank * 1000,
  maxTravelKm: 25,
  weekHours: 0,
  missingSkills: [],
  missingLanguages: [],
  otherOffer: false,
  obstacles: [],
});
