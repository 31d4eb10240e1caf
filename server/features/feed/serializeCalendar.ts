import { BRAND } from '@salver/core/brand';
import { toIso, type Instant } from '@salver/core/rules/time';
import ICAL from 'ical.js';

const REFRESH_INTERVAL = 'PT1H';
const ALARM_TRIGGER = '-PT2H';

export interface CalendarEntry {
  id: string;
  startsAt: string;
  endsAt: string;
  summary: string;
  location: string;
  description: string;
  hasAlarm?: boolean;
}

/** The jCal structures of RFC 7265. A value of type `unknown` is written without escaping. */
type Property = [name: string, parameters: object, type: string, value: string];
type Component = [name: string, properties: Property[], components: Component[]];

/** ical.js escapes a line feed but not a carriage return, so line breaks are normalized first. */
function buildText(name: string, text: string): Property {
  return [name, {}, 'text', text.replace(/\r\n?/g, '\n')];
}

function buildDateTime(name: string, isoTime: string): Property {
  return [name, {}, 'date-time', isoTime.replace(/\.\d+Z$/, 'Z')];
}

function buildEvent(entry: CalendarEntry, now: Instant): Component {
  const properties = [
    buildText('uid', entry.id),
    buildDateTime('dtstamp', toIso(now)),
    buildDateTime('dtstart', entry.startsAt),
    buildDateTime('dtend', entry.endsAt),
    buildText('summary', entry.summary),
    buildText('location', entry.location),
    buildText('description', entry.description),
  ];
  if (!entry.hasAlarm) return ['vevent', properties, []];
  const alarmProperties: Property[] = [
    buildText('action', 'DISPLAY'),
    buildText('description', entry.summary),
    ['trigger', {}, 'duration', ALARM_TRIGGER],
  ];
  return ['vevent', properties, [['valarm', alarmProperties, []]]];
}

/** Returns `entries` as the text of an iCalendar file. */
export function serializeCalendar(name: string, entries: CalendarEntry[], now: Instant): string {
  const properties: Property[] = [
    buildText('version', '2.0'),
    buildText('prodid', `-//${BRAND.name}//${BRAND.name}//EN`),
    ['x-wr-calname', {}, 'unknown', name.replace(/\s+/g, ' ')],
    ['refresh-interval', {}, 'duration', REFRESH_INTERVAL],
    ['x-published-ttl', {}, 'unknown', REFRESH_INTERVAL],
  ];
  return ICAL.stringify(['vcalendar', properties, entries.map((entry) => buildEvent(entry, now))]);
}
