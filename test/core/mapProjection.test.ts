import { distanceM } from '@salver/core/rules/geo';
import {
  cameraToFit,
  metresPerPixel,
  panned,
  pointAt,
  project,
  scaleBar,
  zoomed,
} from '@salver/core/rules/mapProjection';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
const cameras = fc.record({
  lat: between(-70, 70),
  lng: between(-180, 180),
  zoom: between(12, 20),
});
const offsets = fc.record({ x: between(-500, 500), y: between(-500, 500) });
const gap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const PHONE = { width: 320, height: 480 };

test('north is up and east is right, also across the date line', () => {
  const { x, y } = project({ lat: -16.799, lng: -179.999 }, { lat: -16.8, lng: 179.999, zoom: 16 });
  expect(x).toBeCloseTo(93.2, 1);
  expect(y).toBeCloseTo(-48.7, 1);
});

test('a pin dropped on a pixel is drawn on that pixel, at its true distance', () => {
  fc.assert(
    fc.property(cameras, offsets, (camera, at) => {
      const point = pointAt(at, camera);
      expect(gap(project(point, camera), at)).toBeLessThan(0.01);
      const onScale = Math.hypot(at.x, at.y) * metresPerPixel(camera);
      expect(Math.abs(distanceM(camera, point) - onScale)).toBeLessThan(onScale / 200 + 0.001);
    }),
  );
});

test('the ground follows a drag, and stays under the focus of a zoom', () => {
  fc.assert(
    fc.property(cameras, offsets, between(-4, 4), (camera, at, levels) => {
      expect(gap(project(camera, panned(camera, at)), at)).toBeLessThan(0.01);
      expect(gap(project(pointAt(at, camera), zoomed(camera, levels, at)), at)).toBeLessThan(0.01);
    }),
  );
});

test('a fitted camera shows the whole ring and every pin', () => {
  fc.assert(
    fc.property(
      cameras,
      fc.array(offsets),
      fc.nat(2000),
      fc.boolean(),
      (place, spots, radiusM, onFirst) => {
        const areas = [{ ...place, radiusM }, ...spots.map((at) => pointAt(at, place))];
        const camera = cameraToFit(areas, PHONE, { onFirst });
        for (const area of areas) {
          const { x, y } = project(area, camera);
          const reach = (area.radiusM ?? 0) / metresPerPixel(camera);
          expect(Math.abs(x) + reach).toBeLessThan(PHONE.width / 2 + 1);
          expect(Math.abs(y) + reach).toBeLessThan(PHONE.height / 2 + 1);
        }
      },
    ),
  );
});

test('a ring alone fills most of the map, and a point alone is seen from the closest zoom', () => {
  const venue = { lat: 45.46, lng: 9.19 };
  expect(400 / metresPerPixel(cameraToFit([{ ...venue, radiusM: 200 }], PHONE))).toBeGreaterThan(
    0.8 * PHONE.width,
  );
  expect(cameraToFit([venue], PHONE, { closest: 16 }).zoom).toBe(16);
});

test('the scale bar is a round distance that takes a fair part of its room', () => {
  fc.assert(
    fc.property(cameras, (camera) => {
      const { metres, pixels } = scaleBar(camera, 100);
      expect(String(metres)).toMatch(/^[125]0*$/);
      expect(pixels).toBeGreaterThanOrEqual(40);
      expect(pixels).toBeLessThanOrEqual(100);
    }),
  );
});
