import type { Point } from './geo';

const NUMBER = String.raw`[-+]?\d{1,3}\.\d+`;
const PAIR = String.raw`(${NUMBER})\s*,[\s+]*(${NUMBER})`;

/** In order of trust: a link's marked place comes before the centre of its view. */
const LINK_PATTERNS = [
  String.raw`.*!3d(${NUMBER})!4d(${NUMBER})`,
  String.raw`mlat=(${NUMBER})&mlon=(${NUMBER})`,
  String.raw`[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  String.raw`(?:^geo:|/place/|/search/)${PAIR}`,
  String.raw`(?:@|[?&]center=)${PAIR}`,
  String.raw`#map=\d+/(${NUMBER})/(${NUMBER})`,
  String.raw`[?&]cp=(${NUMBER})~(${NUMBER})`,
].map((pattern) => new RegExp(pattern));

/** Decimal degrees with a point or a comma, or degrees, minutes and seconds. */
const ANGLE = String.raw`([-−+]?)(?:(\d{1,3}[.,]\d+)°?|(\d{1,3})°\s*(\d{1,2}(?:[.,]\d+)?)['′’](?:\s*(\d{1,2}(?:[.,]\d+)?)(?:["″”]|''))?)(?:\s*([NSEWO]))?`;
const COORDINATES = new RegExp(String.raw`^\(?${ANGLE}[\s,;]+${ANGLE}\)?$`, 'i');

function degreesOf([sign, decimal, whole, minutes, seconds, side = '']: (
  string | undefined
)[]): number {
  const read = (text = '0'): number => Number(text.replace(',', '.'));
  const size = read(decimal ?? whole) + read(minutes) / 60 + read(seconds) / 3600;
  // O is oeste and ovest.
  return /[-−SWO]/i.test(`${sign}${side}`) ? -size : size;
}

function pointIn(text: string): Point | null {
  const typed = COORDINATES.exec(text);
  if (typed) {
    const [first, second] = [degreesOf(typed.slice(1, 7)), degreesOf(typed.slice(7))];
    return /[EWO]/i.test(typed[6] ?? '')
      ? { lat: second, lng: first }
      : { lat: first, lng: second };
  }
  const link = text.replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/%7E/gi, '~');
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

/** The position in pasted coordinates or in a map link, if the text holds one. */
export function pastedPosition(text: string): Point | null {
  const point = pointIn(text.trim());
  return point && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
}

export const isLink = (text: string): boolean => /^\s*(https?|geo):/i.test(text);
