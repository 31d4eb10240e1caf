import { pastedPosition } from '@salver/core/rules/pastedPosition';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  '45.4642, 9.19',
  ' (45.4642,9.19) ',
  '45,4642 9,19',
  '45,4642; 9,19',
  '45,4642, 9,19',
  '45.4642° N, 9.19° E',
  '9.19 E 45.4642 N',
  `45°27'51.1"N 9°11'24.0"E`,
  'geo:45.4642,9.19?z=17',
  'https://www.google.com/maps/place/Duomo/@45.1,9.1,17z/data=!3m1!4b1!8m2!3d45.4642!4d9.19',
  'https://www.google.com/maps/@45.4642,9.19,17z',
  'https://www.google.com/maps/search/?api=1&query=45.4642%2C9.19',
  'https://maps.apple.com/?ll=45.4642,9.19&q=Duomo',
  'https://www.openstreetmap.org/?mlat=45.4642&mlon=9.19#map=17/45.1/9.1',
  'https://www.openstreetmap.org/#map=17/45.4642/9.19',
])('%s is the Duomo', (text) => {
  expect(pastedPosition(text)).toEqual({
    lat: expect.closeTo(45.4642, 4),
    lng: expect.closeTo(9.19, 4),
  });
});

test.each(['Via Roma 12, 20121', '12, 14', '95.1, 9.2', 'https://maps.app.goo.gl/abc123', ''])(
  '"%s" holds no position',
  (text) => {
    expect(pastedPosition(text)).toBeNull();
  },
);

test('any position reads back the same, with signs or with compass points', () => {
  const degrees = (most) =>
    fc.integer({ min: -most * 1e5, max: most * 1e5 }).map((value) => value / 1e5);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      const side = (value, sides) => `${Math.abs(value).toFixed(5)} ${sides[Number(value < 0)]}`;
      expect(pastedPosition(`${lat.toFixed(5)}, ${lng.toFixed(5)}`)).toEqual({ lat, lng });
      expect(pastedPosition(`${side(lat, 'NS')} ${side(lng, 'EW')}`)).toEqual({ lat, lng });
    }),
  );
});
