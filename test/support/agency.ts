import { HOUR, localSpan, toIso, WEEK } from '@salver/core/rules/time';
import { caller } from '../../bench/support/caller';

export const VENUE = { lat: 45.46, lng: 9.19 };
/** 500 m north of the venue. */
export const FAR_AWAY = { lat: 45.4645, lng: 9.19 };
export const ALWAYS = Object.fromEntries(
  WEEK.map((day) => [day, [{ from: '00:00', to: '24:00' }]]),
);

export async function signUp({ db, clock }, name = 'Newcomer') {
  const account = await db
    .insertInto('accounts')
    .values({ name, createdAt: toIso(clock.now()) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return account.id;
}

/** An agency in Milan with its manager, and builders that put records straight into its tables. */
export async function createAgency(stage, values = {}) {
  const { db, clock } = stage;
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
    /** A signed-in member: their row, with `call`, `attempt` and `socket`. */
    async member({ name, availability = {}, ...record }) {
      const member = await insert('members', {
        name,
        accountId: 'accountId' in record ? record.accountId : await signUp(stage, name),
        availability: JSON.stringify(availability),
        onboardedAt: now(),
        createdAt: now(),
        ...record,
      });
      return caller(stage, member);
    },
    coordinator: (record) => agency.member({ role: 'coordinator', name: 'Carlo Conti', ...record }),
    /** A worker who is always available and lives about 2 km from the venue. */
    worker: (record) =>
      agency.member({
        role: 'worker',
        name: 'Wanda Villa',
        phone: '+393331234567',
        homeArea: 'Milano',
        homeLat: 45.478,
        homeLng: 9.19,
        availability: ALWAYS,
        locationConsentAt: now(),
        notificationConsentAt: now(),
        ...record,
      }),
    async jobTitle({ name = 'Waiter', hourlyRate = '14.00', ...record } = {}) {
      const title = await insert('jobTitles', { name, ...record });
      await insert('rates', { jobTitleId: title.id, fromDate: '2027-01-01', hourlyRate });
      if (name === 'Waiter') waiter ??= title;
      return title;
    },
    venue: (record) =>
      insert('venues', {
        name: 'Palazzo Reale',
        address: 'Piazza del Duomo 12, Milano',
        timeZone: row.timeZone,
        ...VENUE,
        ...record,
      }),
    event: async ({ venueId, startDate = '2027-05-07', ...record } = {}) =>
      insert('events', {
        name: 'Spring Gala',
        venueId: venueId ?? (await agency.venue()).id,
        startDate,
        endDate: startDate,
        status: 'published',
        createdBy: agency.manager.id,
        createdAt: now(),
        ...record,
      }),
    /** A shift by its local times. Unless told, it is a waiter's at 14.00, in an event of its own. */
    async shift({
      date = '2027-05-07',
      start = '18:00',
      end = '23:00',
      eventId,
      jobTitleId,
      ...record
    } = {}) {
      const span = localSpan(date, start, end, row.timeZone);
      return insert('shifts', {
        jobTitleId: jobTitleId ?? (await (waiter ??= agency.jobTitle())).id,
        eventId: eventId ?? (await agency.event({ startDate: date })).id,
        date,
        startsAt: toIso(span.start),
        endsAt: toIso(span.end),
        headcount: 1,
        ...record,
      });
    },
    book: ({ id, startsAt, endsAt }, worker, record) =>
      insert('assignments', {
        shiftId: id,
        memberId: worker.id,
        startsAt,
        endsAt,
        state: 'accepted',
        offeredAt: now(),
        ...record,
      }),
    offer: (shift, worker, record) =>
      agency.book(shift, worker, {
        state: 'offered',
        expiresAt: toIso(clock.now() + 12 * HOUR),
        ...record,
      }),
    /** Books the worker, and records that they worked. Unless told, it is as scheduled and closed. */
    async worked(shift, worker, record) {
      return insert('attendances', {
        assignmentId: (await agency.book(shift, worker)).id,
        shiftId: shift.id,
        memberId: worker.id,
        status: 'closed',
        checkInAt: shift.startsAt,
        checkOutAt: shift.endsAt,
        ...record,
      });
    },
  };
  agency.manager = await agency.member({ role: 'manager', name: 'Marta Moretti' });
  return agency;
}
