import { HOUR, localSpan, toIso, WEEK } from '@salver/core/rules/time';
import { createApiUser } from '../../bench/support/apiUser';

export const VENUE = { lat: 45.46, lng: 9.19 };
/** 500 m north of the venue. */
export const FAR_AWAY = { lat: 45.4645, lng: 9.19 };
export const ALWAYS_AVAILABLE = Object.fromEntries(
  WEEK.map((day) => [day, [{ from: '00:00', to: '24:00' }]]),
);

export async function insertAccount({ db, clock }, name = 'Newcomer') {
  const account = await db
    .insertInto('accounts')
    .values({ name, createdAt: toIso(clock.now()) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return account.id;
}

/** Creates an agency in Milan with a manager. Its factory methods insert rows directly. */
export async function createAgency(env, values = {}) {
  const { db, clock } = env;
  const now = () => toIso(clock.now());
  const row = await db
    .insertInto('agencies')
    .values({
      id: crypto.randomUUID(),
      name: 'Aurora Staffing',
      country: 'IT',
      currency: 'EUR',
      timeZone: 'Europe/Rome',
      createdAt: now(),
      ...values,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const insert = (table, record) =>
    db
      .insertInto(table)
      .values({ agencyId: row.id, ...record })
      .returningAll()
      .executeTakeFirstOrThrow();
  let waiter;

  const agency = {
    ...row,
    insert,
    /** Resolves to the member's row merged with an `ApiUser`. */
    async createMember({ name, availability = {}, ...record }) {
      const member = await insert('members', {
        name,
        accountId: 'accountId' in record ? record.accountId : await insertAccount(env, name),
        availability: JSON.stringify(availability),
        onboardedAt: now(),
        createdAt: now(),
        ...record,
      });
      return createApiUser(env, member);
    },
    createCoordinator: (record) =>
      agency.createMember({ role: 'coordinator', name: 'Carlo Conti', ...record }),
    /** By default the worker is always available and lives about 2 km from `VENUE`. */
    createWorker: (record) =>
      agency.createMember({
        role: 'worker',
        name: 'Wanda Villa',
        phone: '+393331234567',
        homeArea: 'Milano',
        homeLat: 45.478,
        homeLng: 9.19,
        availability: ALWAYS_AVAILABLE,
        locationConsentAt: now(),
        notificationConsentAt: now(),
        ...record,
      }),
    async createJobTitle({ name = 'Waiter', hourlyRate = '14.00', ...record } = {}) {
      const title = await insert('jobTitles', { name, ...record });
      await insert('rates', { jobTitleId: title.id, fromDate: '2027-01-01', hourlyRate });
      if (name === 'Waiter') waiter ??= title;
      return title;
    },
    createClient: (record) => insert('clients', { name: 'Rossi Catering', ...record }),
    createVenue: (record) =>
      insert('venues', {
        name: 'Palazzo Reale',
        address: 'Piazza del Duomo 12, Milano',
        timeZone: row.timeZone,
        ...VENUE,
        ...record,
      }),
    createEvent: async ({ venueId, startDate = '2027-05-07', ...record } = {}) =>
      insert('events', {
        name: 'Spring Gala',
        venueId: venueId ?? (await agency.createVenue()).id,
        startDate,
        endDate: startDate,
        status: 'published',
        createdBy: agency.manager.id,
        createdAt: now(),
        ...record,
      }),
    /** `start` and `end` are local times. Defaults to the Waiter title at 14.00 and a new event. */
    async createShift({
      date = '2027-05-07',
      start = '18:00',
      end = '23:00',
      eventId,
      jobTitleId,
      ...record
    } = {}) {
      const span = localSpan(date, start, end, row.timeZone);
      return insert('shifts', {
        jobTitleId: jobTitleId ?? (await (waiter ??= agency.createJobTitle())).id,
        eventId: eventId ?? (await agency.createEvent({ startDate: date })).id,
        date,
        startsAt: toIso(span.start),
        endsAt: toIso(span.end),
        headcount: 1,
        ...record,
      });
    },
    createBooking: ({ id, startsAt, endsAt }, worker, record) =>
      insert('assignments', {
        shiftId: id,
        memberId: worker.id,
        startsAt,
        endsAt,
        state: 'accepted',
        offeredAt: now(),
        ...record,
      }),
    createOffer: (shift, worker, record) =>
      agency.createBooking(shift, worker, {
        state: 'offered',
        expiresAt: toIso(clock.now() + 12 * HOUR),
        ...record,
      }),
    /** Creates a booking and its attendance, by default closed with the scheduled times. */
    async createAttendance(shift, worker, record) {
      return insert('attendances', {
        assignmentId: (await agency.createBooking(shift, worker)).id,
        shiftId: shift.id,
        memberId: worker.id,
        status: 'closed',
        checkInAt: shift.startsAt,
        checkOutAt: shift.endsAt,
        ...record,
      });
    },
  };
  agency.manager = await agency.createMember({ role: 'manager', name: 'Marta Moretti' });
  return agency;
}
