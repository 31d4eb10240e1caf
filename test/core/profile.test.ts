import { groupConsecutiveDates } from '@salver/core/rules/dateRanges';
import { getDeletionEffect } from '@salver/core/rules/deletion';
import { ROLES } from '@salver/core/rules/permissions';
import { ALL_DAY, EVENING, setDayWindows } from '@salver/core/rules/profile';
import { addDays, datesIn } from '@salver/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('consecutive dates are grouped across the end of a month', () => {
  expect(groupConsecutiveDates(['2027-06-01', '2027-06-03', '2027-05-31'])).toEqual([
    { from: '2027-05-31', to: '2027-06-01' },
    { from: '2027-06-03', to: '2027-06-03' },
  ]);
});

test('grouped ranges contain exactly the given dates', () => {
  const arbitraryDate = fc.nat(40).map((offset) => addDays('2027-12-10', offset));
  fc.assert(
    fc.property(fc.array(arbitraryDate), (dates) => {
      expect(groupConsecutiveDates(dates).flatMap(datesIn)).toEqual([...new Set(dates)].sort());
    }),
  );
});

test('setDayWindows replaces the given days only', () => {
  expect(setDayWindows({ 1: [ALL_DAY], 2: [ALL_DAY] }, [2, 0], [EVENING])).toEqual({
    0: [EVENING],
    1: [ALL_DAY],
    2: [EVENING],
  });
});

test('setDayWindows removes the key of a day without windows', () => {
  expect(setDayWindows({ 1: [ALL_DAY] }, [1], [])).toStrictEqual({});
});

test('an allowed deletion never leaves signed-in members without a manager', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...ROLES), { maxLength: 3 }), (otherRoles) => {
      const members = ['manager', ...otherRoles].map((role, index) => ({ id: `${index}`, role }));
      const leavesNoManager = otherRoles.length > 0 && !otherRoles.includes('manager');
      expect(getDeletionEffect('0', members) === 'blocked').toBe(leavesNoManager);
    }),
  );
});
