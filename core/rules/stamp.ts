import type { Stamp } from '../api/routes/attendance';
import { isSkewed } from './checkIn';
import type { Punch } from './punches';
import { MINUTE, toInstant, type Instant } from './time';

/** A record sent later than this after it was made is offline, regardless of `stamp.offline`. */
const MAX_ONLINE_DELAY = MINUTE;

/** Derives a punch's time and flags from the device's timestamps. `now` is the server's time. */
export function readStamp(stamp: Stamp, now: Instant): Pick<Punch, 'at' | 'offline' | 'skewed'> {
  const at = toInstant(stamp.at);
  const sentAt = toInstant(stamp.sentAt);
  const lastServerTime = stamp.lastServerTime === null ? null : toInstant(stamp.lastServerTime);
  return {
    at,
    offline: stamp.offline || sentAt - at > MAX_ONLINE_DELAY,
    skewed: isSkewed({ at, sentAt, lastServerTime }, now),
  };
}
