/** An agency with a venue and a job title, and short ways to schedule through the API. */
export async function schedulingAgency(env) {
  const agency = await env.createAgency();
  const venue = await agency.createVenue();
  const waiter = await agency.createJobTitle();
  const { manager } = agency;
  const evening = { jobTitleId: waiter.id, start: '18:00', end: '23:00', headcount: 2 };
  const details = {
    name: 'Spring Gala',
    venueId: venue.id,
    startDate: '2027-05-07',
    endDate: '2027-05-07',
  };

  const shiftsOf = (event) =>
    env.db
      .selectFrom('shifts')
      .selectAll()
      .where('eventId', '=', event.id)
      .orderBy('startsAt')
      .execute();

  return {
    agency,
    manager,
    venue,
    waiter,
    shiftsOf,
    liveDates: async (event) =>
      (await shiftsOf(event))
        .filter((shift) => !shift.cancelledAt)
        .map(({ date }) => date.slice(5)),
    fixed: (plan) => ({ pattern: 'fixed', date: '2027-05-07', ...evening, ...plan }),
    /** Unless told, Mondays and Wednesdays for the four weeks from 3 May. */
    weekly: (plan) => ({
      pattern: 'recurring',
      weekdays: [1, 3],
      from: '2027-05-03',
      until: '2027-05-30',
      ...evening,
      ...plan,
    }),
    async create(shifts, event, person = manager) {
      const saved = await person.call('POST /events', { body: { ...details, shifts, ...event } });
      return { ...saved, params: { eventId: saved.id }, shifts: await shiftsOf(saved) };
    },
    update: ({ params }, event) =>
      manager.call('PUT /events/:eventId', { params, body: { ...details, ...event } }),
    read: ({ params }) => manager.call('GET /events/:eventId', { params }),
    edit: (shift, body, person = manager) =>
      person.call('PATCH /shifts/:shiftId', { params: { shiftId: shift.id }, body }),
    cancel: (shift, reach) =>
      manager.call('POST /shifts/:shiftId/cancel', {
        params: { shiftId: shift.id },
        body: { reach },
      }),
    noticesOf: async (member) =>
      (
        await env.db
          .selectFrom('notices')
          .select('kind')
          .where('memberId', '=', member.id)
          .execute()
      ).map(({ kind }) => kind),
  };
}
