import { formatFor } from '@salver/core/format';
import { expect, test } from 'vitest';

test.each([
  ['en-GB', '7 May, 09:00'],
  ['it-IT', '7 mag, 09:00'],
  ['es-ES', '7 may, 9:00'],
])('dateTime in %s pads the hour as time does', (locale, expected) => {
  expect(formatFor(locale).dateTime('2027-05-07T07:00:00Z', 'Europe/Rome')).toBe(expected);
});
