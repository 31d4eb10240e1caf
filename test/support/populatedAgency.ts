import { toIso } from '@salver/core/rules/time';

export const WORKER_HOME = { homeLat: 45.471234, homeLng: 9.187654 };

async function createMembers(env, agency, marker) {
  const deactivatedAt = toIso(env.clock.now());
  return {
    manager: agency.manager,
    coordinator: await agency.createCoordinator({ name: `Carlo ${marker}` }),
    worker: await agency.createWorker({
      name: `Wanda ${marker}`,
      email: `${marker.toLowerCase()}@example.com`,
      phone: '+393339876543',
      ...WORKER_HOME,
    }),
    colleague: await agency.createWorker({ name: `Cora ${marker}` }),
    deactivatedManager: await agency.createMember({
      role: 'manager',
      name: 'Dario Neri',
      deactivatedAt,
    }),
    deactivatedWorker: await agency.createWorker({ name: 'Dina Neri', deactivatedAt }),
  };
}

async function createSchedule(agency, worker, marker) {
  const jobTitle = await agency.createJobTitle({ name: `Waiter ${marker}` });
  const client = await agency.createClient({ name: `Catering ${marker}` });
  const venue = await agency.createVenue({ name: `Palazzo ${marker}`, clientId: client.id });
  const event = await agency.createEvent({
    name: `Gala ${marker}`,
    clientId: client.id,
    venueId: venue.id,
    startDate: '2027-04-28',
    endDate: '2027-05-09',
  });
  const createShift = (date) =>
    agency.createShift({ date, eventId: event.id, jobTitleId: jobTitle.id, headcount: 3 });
  await agency.createAttendance(await createShift('2027-04-28'), worker, { status: 'approved' });
  const attendance = await agency.createAttendance(await createShift('2027-05-02'), worker);
  const shift = await createShift('2027-05-03');
  await agency.createBooking(shift, worker);
  const assignment = { id: attendance.assignmentId };
  return { jobTitle, client, venue, event, shift, assignment, attendance };
}

async function createPayroll({ db }, agency, worker, { client, jobTitle }, marker) {
  const { manager } = agency;
  const findFirst = (table) =>
    db.selectFrom(table).select('id').where('agencyId', '=', agency.id).executeTakeFirstOrThrow();
  const april = await manager.call('POST /pay-periods', {
    body: { from: '2027-04-01', to: '2027-04-30' },
  });
  const params = { periodId: april.id };
  const bonus = { type: 'bonus', label: `Bonus ${marker}`, amount: '20.00' };
  await manager.call('POST /adjustment-types', { body: bonus });
  await manager.call('POST /pay-periods/:periodId/adjustments', {
    params,
    body: { ...bonus, memberIds: [worker.id] },
  });
  await manager.call('POST /pay-periods/:periodId/payslips', { params });
  await manager.call('POST /pay-periods/:periodId/finalize', { params, body: {} });
  return {
    payPeriod: april,
    payslip: await findFirst('payslips'),
    adjustment: await findFirst('adjustments'),
    adjustmentType: await findFirst('adjustmentTypes'),
    rate: await findFirst('rates'),
    chargeRate: await agency.insert('chargeRates', {
      clientId: client.id,
      jobTitleId: jobTitle.id,
      fromDate: '2027-01-01',
      hourlyRate: '24.00',
    }),
  };
}

async function createWorkerRecords(env, agency, worker, { shift, payslip }) {
  const createdAt = toIso(env.clock.now());
  const { refreshToken } = await worker.signIn();
  return {
    session: { id: refreshToken.split('.')[0] },
    signInMethod: await env.db
      .insertInto('signInMethods')
      .values({
        accountId: worker.accountId,
        provider: 'email',
        issuer: 'email',
        subject: worker.id,
        email: worker.email,
        createdAt,
      })
      .returning('id')
      .executeTakeFirstOrThrow(),
    notice: await agency.insert('notices', {
      memberId: worker.id,
      kind: 'booked',
      shiftId: shift.id,
      createdAt,
    }),
    file: await agency.insert('files', {
      ownerId: worker.id,
      payslipId: payslip.id,
      name: 'Payslip.pdf',
      contentType: 'application/pdf',
      status: 'ready',
      content: Buffer.from(worker.email),
      createdAt,
      updatedAt: createdAt,
    }),
    conversation: await agency.manager.call('POST /conversations', {
      body: { name: worker.name, memberIds: [worker.id] },
    }),
  };
}

function createPlan(env, agency, shift, worker) {
  const entry = {
    shiftId: shift.id,
    memberIds: [worker.id],
    slotCount: 2,
    eligibleCount: 1,
    solvedCount: 1,
  };
  return agency.insert('plans', {
    status: 'ready',
    fromDate: shift.date,
    toDate: shift.date,
    slotCount: entry.slotCount,
    entries: JSON.stringify([entry]),
    updatedAt: toIso(env.clock.now()),
  });
}

/**
 * Creates an agency with one member of each kind and one record of each entity. `ids` maps every
 * entity that a request schema names to a record; personal records belong to `worker`. Names
 * contain `marker`, so that a test can search responses for this agency's data.
 */
export async function createPopulatedAgency(env, marker) {
  const agency = await env.createAgency({ name: `Staffing ${marker}` });
  const members = await createMembers(env, agency, marker);
  const { worker, manager } = members;
  const schedule = await createSchedule(agency, worker, marker);
  const payroll = await createPayroll(env, agency, worker, schedule, marker);
  const records = {
    ...schedule,
    ...payroll,
    ...(await createWorkerRecords(env, agency, worker, { ...schedule, ...payroll })),
    member: worker,
    plan: await createPlan(env, agency, schedule.shift, worker),
    skill: await agency.insert('skills', { name: `Skill ${marker}` }),
    invite: await manager.call('POST /invites', { body: { role: 'worker' } }),
  };
  const ids = Object.fromEntries(Object.entries(records).map(([entity, { id }]) => [entity, id]));
  return { ...agency, ...members, ids, marker };
}
