import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Membership } from '@salver/core/api/routes/me';
import type { ReadKey, RequestOf, ResponseOf } from '@salver/core/api/table';
import { getCalendarRange } from '@salver/core/rules/calendar';
import { autoCloseAt } from '@salver/core/rules/checkIn';
import { can } from '@salver/core/rules/permissions';
import { addDays, addMonths, datesIn, DAY, localDate, type Instant } from '@salver/core/rules/time';
import type { UntypedRequest } from '@/services/ApiClient';
import { reads } from './reads';

/** The number of days after today for which an organiser's Live data is cached. */
const LIVE_DAY_COUNT = 7;
const MAX_SHIFT_AGE = DAY;

export type ReadDispatch = ThunkDispatch<unknown, unknown, UnknownAction>;

/** Runs a read from `source`: the server (`fresh`) or the cache (`saved`). Undefined on failure. */
type RunRead = <Key extends ReadKey>(
  source: 'fresh' | 'saved',
  route: Key,
  request: RequestOf<Key>,
) => Promise<{ data: ResponseOf<Key>; readAt: Instant } | undefined>;

function createReadRunner(dispatch: ReadDispatch, agencyId: string): RunRead {
  const runRead = async (source: 'fresh' | 'saved', route: ReadKey, request: UntypedRequest) => {
    const args = { route, request, agencyId, keep: 'essential' } as const;
    const options = { subscribe: false, forceRefetch: true };
    const result = await (source === 'fresh'
      ? dispatch(reads.endpoints.fresh.initiate(args, options))
      : dispatch(reads.endpoints.saved.initiate(args, options)));
    return result.isSuccess && result.data ? result.data : undefined;
  };
  return runRead as RunRead;
}

const includesFields = (actual: Record<string, unknown> | null, expected: object = {}): boolean =>
  Object.entries(expected).every(([key, value]) => actual?.[key] === value);

/** Fetches the detail of each booked shift whose cached copy is missing, old or out of date. */
async function prefetchBookedShifts(runRead: RunRead, now: Instant): Promise<void> {
  const response = await runRead('fresh', 'GET /me/bookings', {});
  if (!response) return;
  const { bookings, events } = response.data;
  for (const { shift } of bookings.filter((booking) => now < autoCloseAt(booking.shift))) {
    const request = { params: { shiftId: shift.id } };
    const event = events.find(({ id }) => id === shift.eventId);
    const cached = await runRead('saved', 'GET /shifts/:shiftId', request);
    const isUpToDate =
      cached !== undefined &&
      now - cached.readAt < MAX_SHIFT_AGE &&
      includesFields(cached.data.shift, shift) &&
      includesFields(cached.data.venue, event?.venue) &&
      includesFields(cached.data.briefing, event?.briefing);
    if (isUpToDate) continue;
    if (!(await runRead('fresh', 'GET /shifts/:shiftId', request))) return;
  }
}

/** Fills the cache with what this member needs offline. Sends one request at a time. */
export async function prefetchOfflineData(
  dispatch: ReadDispatch,
  { member, agency }: Membership,
  now: Instant,
): Promise<void> {
  const runRead = createReadRunner(dispatch, agency.id);
  const today = localDate(now, agency.timeZone);

  if (can(member, 'work')) await prefetchBookedShifts(runRead, now);
  if (can(member, 'organise')) {
    for (const date of datesIn({ from: today, to: addDays(today, LIVE_DAY_COUNT) })) {
      await runRead('fresh', 'GET /live', { query: { date } });
    }
  } else {
    await runRead('fresh', 'GET /history', { query: {} });
  }
  if (can(member, 'participate')) {
    for (const date of [today, addMonths(today, 1)]) {
      await runRead('fresh', 'GET /calendar', { query: getCalendarRange(date) });
    }
  }
}
