import { getCalendarRange, packShifts, unpackShifts } from '@salver/core/rules/calendar';
import {
  CALENDAR_VIEWS,
  countSlots,
  filterShifts,
  getGroupStatus,
  getPagedDate,
  getShiftHourRange,
  getViewRange,
} from '@salver/core/rules/calendarView';
import { addDays, isSupportedDate, isWithin } from '@salver/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyDate } from './arbitraryTime';

const NOW = Date.parse('2027-05-03T06:00:00Z');
const ENDED = { startsAt: '2027-05-01T16:00:00Z', endsAt: '2027-05-01T21:00:00Z' };
const anyView = fc.constantFrom(...CALENDAR_VIEWS);

const buildShift = (values) => ({
  startsAt: '2027-05-07T16:00:00Z',
  endsAt: '2027-05-07T21:00:00Z',
  timeZone: 'Europe/Rome',
  headcount: 2,
  accepted: 0,
  draft: false,
  cancelled: false,
  ...values,
});

const filterIds = (shifts, filters) =>
  filterShifts(shifts.map(buildShift), filters, NOW).map(({ id }) => id);

const anyShift = fc
  .record({
    eventIndex: fc.nat(5),
    titleIndex: fc.nat(2),
    id: fc.uuid(),
    seriesId: fc.option(fc.uuid()),
    offered: fc.nat(2),
    cancelled: fc.boolean(),
    openToAll: fc.boolean(),
  })
  .map(({ eventIndex, titleIndex, ...values }) =>
    buildShift({
      ...values,
      eventId: `event-${eventIndex}`,
      venueId: `venue-${eventIndex % 2}`,
      jobTitleId: `title-${titleIndex}`,
    }),
  );

test('shifts are unchanged after packing, JSON serialisation and unpacking', () => {
  fc.assert(
    fc.property(fc.array(anyShift), (shifts) => {
      expect(unpackShifts(JSON.parse(JSON.stringify(packShifts(shifts))))).toEqual(shifts);
    }),
  );
});

test('the requested range contains every view of its date', () => {
  fc.assert(
    fc.property(anyView, anyDate, (view, date) => {
      const { from, to } = getViewRange(view, date);
      const range = getCalendarRange(date);
      expect([isWithin(from, range), isWithin(to, range)]).toEqual([true, true]);
    }),
  );
});

test('paging forward neither skips nor repeats a day', () => {
  fc.assert(
    fc.property(anyView, anyDate, anyDate, (view, date, today) => {
      const nextRange = getViewRange(view, getPagedDate(view, date, 1, today));
      expect(nextRange.from).toBe(addDays(getViewRange(view, date).to, 1));
    }),
  );
});

test('paging back to the current month selects today', () => {
  expect(getPagedDate('month', '2027-06-01', -1, '2027-05-19')).toBe('2027-05-19');
});

test.each(['', 'tomorrow', '2027-02-30', '2027-5-3', '1999-12-31', '2027-05-03T10:00'])(
  '"%s" is not a supported date',
  (text) => expect(isSupportedDate(text)).toBe(false),
);

test('a shift must match every id filter that is set', () => {
  const shifts = [
    { id: 'both', clientId: 'rossi', jobTitleId: 'chef' },
    { id: 'client only', clientId: 'rossi', jobTitleId: 'waiter' },
    { id: 'title only', clientId: null, jobTitleId: 'chef' },
  ];
  expect(filterIds(shifts, { clientId: 'rossi', jobTitleId: 'chef' })).toEqual(['both']);
});

test('cancelled shifts are hidden by default', () => {
  expect(filterIds([{ id: 'live' }, { id: 'cancelled', cancelled: true }], {})).toEqual(['live']);
});

test('the understaffed filter keeps only shifts that can still be filled', () => {
  const shifts = [
    { id: 'unstaffed' },
    { id: 'part-filled', accepted: 1 },
    { id: 'filled', accepted: 2 },
    { id: 'draft', draft: true },
    { id: 'ended', ...ENDED },
  ];
  expect(filterIds(shifts, { understaffedOnly: true })).toEqual(['unstaffed', 'part-filled']);
});

test('coverage counts exclude draft and cancelled shifts', () => {
  const shifts = [{ accepted: 1 }, { draft: true }, { cancelled: true, accepted: 2 }];
  expect(countSlots(shifts.map(buildShift))).toEqual({ accepted: 1, headcount: 2 });
});

test.each([
  ['filled', [{ accepted: 2 }, { draft: true }]],
  ['partFilled', [{ accepted: 2 }, {}]],
  ['unstaffed', [{}, { cancelled: true, accepted: 2 }]],
  ['completed', [ENDED, { cancelled: true }]],
  ['draft', [{ draft: true }]],
  ['cancelled', [{ cancelled: true }]],
  ['accepted', [{ mine: 'offered' }, { mine: 'accepted' }]],
])('the group status is %s for %j', (expected, shifts) => {
  expect(getGroupStatus(shifts.map(buildShift), NOW)).toBe(expected);
});

test('an overnight shift extends past hour 24 on the timeline', () => {
  const shift = buildShift({ endsAt: '2027-05-07T23:30:00Z' });
  expect(getShiftHourRange(shift)).toEqual({ startHour: 18, endHour: 25.5 });
});
