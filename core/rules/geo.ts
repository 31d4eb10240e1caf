export interface Point {
  lat: number;
  lng: number;
}

/** A position measured by a device, right to within `accuracyM` metres. */
export interface Fix extends Point {
  accuracyM: number;
}

export const EARTH_RADIUS_M = 6_371_000;

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The straight-line distance over the Earth's surface, in metres. */
export function distanceM(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
