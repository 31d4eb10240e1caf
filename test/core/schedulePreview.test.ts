import { previewSchedules } from '@salver/core/rules/schedulePreview';
import { expect, test } from 'vitest';

const HORIZON = '2027-11-03';
const HOURS = { start: '18:00', end: '23:00' };
const FIXED = { pattern: 'fixed', date: '2027-05-05', headcount: 10, ...HOURS };
const SERIES = {
  pattern: 'recurring',
  weekdays: [1, 3],
  from: '2027-05-03',
  until: '2027-05-10',
  headcount: 2,
  ...HOURS,
};

test('the preview totals the shifts, slots and distinct dates of all schedules', () => {
  expect(previewSchedules([FIXED, SERIES], HORIZON)).toEqual({
    shiftCount: 4,
    slotCount: 16,
    dates: ['2027-05-03', '2027-05-05', '2027-05-10'],
    continuesUntil: undefined,
  });
});

test('a series that passes the horizon reports its end date', () => {
  const preview = previewSchedules([{ ...SERIES, until: '2028-05-01' }], HORIZON);
  expect([preview.dates.at(-1), preview.continuesUntil]).toEqual([HORIZON, '2028-05-01']);
});

test('a schedule with a missing date is skipped', () => {
  expect(previewSchedules([FIXED, { ...SERIES, from: '' }], HORIZON).shiftCount).toBe(1);
});
