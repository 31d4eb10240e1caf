import { EARTH_RADIUS_M, radians, type Point } from './geo';

/** Web Mercator, with Google's zoom levels: the world is 256 × 2^zoom pixels wide. */
export interface Camera extends Point {
  zoom: number;
}

/** Pixels right of and below the middle of the map. */
export interface Offset {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export const ZOOM = { min: 2, max: 21 };
const MAX_LATITUDE = 85;

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));
const degrees = (angle: number): number => (angle * 180) / Math.PI;
const wrapLongitude = (lng: number): number => lng - 360 * Math.round(lng / 360);
const pixelsPerRadian = (zoom: number): number => (256 * 2 ** zoom) / (2 * Math.PI);
const northing = (lat: number): number =>
  Math.asinh(Math.tan(radians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE))));

/** Takes the short way round, so neighbours across the date line stay neighbours. */
export function project(point: Point, camera: Camera): Offset {
  const scale = pixelsPerRadian(camera.zoom);
  return {
    x: radians(wrapLongitude(point.lng - camera.lng)) * scale,
    y: (northing(camera.lat) - northing(point.lat)) * scale,
  };
}

export function pointAt({ x, y }: Offset, camera: Camera): Point {
  const scale = pixelsPerRadian(camera.zoom);
  const lat = degrees(Math.atan(Math.sinh(northing(camera.lat) - y / scale)));
  return {
    lat: clamp(lat, -MAX_LATITUDE, MAX_LATITUDE),
    lng: wrapLongitude(camera.lng + degrees(x / scale)),
  };
}

export const metresPerPixel = ({ lat, zoom }: Pick<Camera, 'lat' | 'zoom'>): number =>
  EARTH_RADIUS_M / Math.cosh(northing(lat)) / pixelsPerRadian(zoom);

/** The camera once the ground has been dragged by this much. */
export const panned = (camera: Camera, { x, y }: Offset): Camera => ({
  ...pointAt({ x: -x, y: -y }, camera),
  zoom: camera.zoom,
});

/** Zooms so that the ground under `focus` stays where it is. */
export function zoomed(camera: Camera, levels: number, focus: Offset = { x: 0, y: 0 }): Camera {
  return panned(
    { ...pointAt(focus, camera), zoom: clamp(camera.zoom + levels, ZOOM.min, ZOOM.max) },
    focus,
  );
}

export interface Area extends Point {
  radiusM?: number;
}

/**
 * The closest camera, up to `closest`, that shows all the areas. It zooms in quarter levels, and
 * with `onFirst` stays over the first area, so that it holds still while the others move about.
 */
export function cameraToFit(
  areas: readonly [Area, ...Area[]],
  size: Size,
  { closest = 18, onFirst = false }: { closest?: number; onFirst?: boolean } = {},
): Camera {
  const origin = { lat: areas[0].lat, lng: areas[0].lng, zoom: 0 };
  const extent = (axis: keyof Offset): { middle: number; length: number } => {
    const edges = areas.flatMap((area) => {
      const at = project(area, origin)[axis];
      const reach = (area.radiusM ?? 0) / metresPerPixel({ lat: area.lat, zoom: 0 });
      return onFirst ? [-Math.abs(at) - reach, Math.abs(at) + reach] : [at - reach, at + reach];
    });
    const [low, high] = [Math.min(...edges), Math.max(...edges)];
    return { middle: (low + high) / 2, length: high - low };
  };
  const [x, y] = [extent('x'), extent('y')];
  const fitting = Math.log2(Math.min(size.width / x.length, size.height / y.length));
  return {
    ...pointAt({ x: x.middle, y: y.middle }, origin),
    zoom: clamp(Math.floor(fitting * 4) / 4, ZOOM.min, closest),
  };
}

/** The longest round distance (1, 2 or 5 times a power of ten) that fits in `mostPixels`. */
export function scaleBar(camera: Camera, mostPixels: number): { metres: number; pixels: number } {
  const perPixel = metresPerPixel(camera);
  const most = mostPixels * perPixel;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = ([5, 2].find((factor) => factor * power <= most) ?? 1) * power;
  return { metres, pixels: metres / perPixel };
}
