import { toIso } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { downloadExport } from '../../bench/support/downloadExport';

/** The subject's personal data. Each value is distinctive, so that a dump can be searched for it. */
export const SUBJECT = {
  name: 'Zenobia Quarantotto',
  phone: '+393479876501',
  email: 'zq.private@example.com',
  signInEmail: 'zq.login@example.com',
  payrollNumber: 'PN-ZQ77',
  homeArea: 'Vimodrone',
  homeLat: 45.5171717,
  homeLng: 9.2838383,
  punchLat: 45.4601919,
  punchLng: 9.1902727,
  pingLat: 45.4603535,
  pingLng: 9.1904646,
  device: 'Fairphone of ZQ',
  withdrawalReason: 'Dentist appointment',
  radiusOverride: 'Wheelchair entrance',
  correctionReason: 'Left for the hospital',
  queryText: 'I stayed for the cleanup',
  queryAnswer: 'Cleanup is included',
  bonusLabel: 'Graduation present',
  publicKey: 'subject-public-key',
  cipherText: 'subject-cipher-text',
};

async function insertAccountRecords(env, agency, worker, now) {
  const memberId = worker.id;
  await worker.call('PUT /me/consent', { body: { location: true } });
  await env.db
    .insertInto('signInMethods')
    .values({
      accountId: worker.accountId,
      provider: 'google',
      issuer: 'https://issuer.example',
      subject: memberId,
      email: SUBJECT.signInEmail,
      createdAt: now,
    })
    .execute();
  await env.db
    .updateTable('sessions')
    .set({ device: SUBJECT.device })
    .where('accountId', '=', worker.accountId)
    .execute();
  await agency.insert('calendarFeeds', { memberId, token: memberId, createdAt: now });
  await agency.insert('invites', {
    memberId,
    code: memberId,
    role: 'worker',
    sentTo: SUBJECT.email,
    createdAt: now,
    expiresAt: '2099-01-01T00:00:00Z',
  });
}

async function insertWorkRecords(agency, worker) {
  const memberId = worker.id;
  const event = await agency.createEvent({
    startDate: '2027-04-20',
    contact: 'Head waiter QUARANTOTTO, Zenobia, 347/987 6501',
    notes: `Write to ${SUBJECT.email}.`,
  });
  const shift = await agency.createShift({ date: '2027-04-20', eventId: event.id });
  const { withdrawalReason, radiusOverride, correctionReason, queryText, queryAnswer } = SUBJECT;
  const { punchLat: lat, punchLng: lng } = SUBJECT;
  const at = shift.startsAt;
  const { id: assignmentId } = await agency.createBooking(shift, worker, {
    withdrawalReason,
    radiusOverride,
  });
  const attendance = await agency.insert('attendances', {
    assignmentId,
    memberId,
    correctionReason,
    queryText,
    queryAnswer,
    checkInAt: at,
    checkInLat: lat,
    checkInLng: lng,
    checkOutAt: shift.endsAt,
    checkOutLat: lat,
    checkOutLng: lng,
    shiftId: shift.id,
    status: 'approved',
  });
  await agency.insert('punches', {
    id: crypto.randomUUID(),
    assignmentId,
    direction: 'in',
    at,
    lat,
    lng,
    recordedBy: memberId,
    receivedAt: at,
  });
  await agency.insert('locationPings', {
    attendanceId: attendance.id,
    slot: 0,
    at,
    lat: SUBJECT.pingLat,
    lng: SUBJECT.pingLng,
    accuracyM: 8,
  });
  await agency.insert('rates', {
    memberId,
    jobTitleId: shift.jobTitleId,
    fromDate: '2027-01-01',
    hourlyRate: '15.00',
  });
  await agency.insert('auditLog', {
    at,
    action: 'row_corrected',
    actorId: agency.manager.id,
    memberId,
    reason: correctionReason,
  });
  await agency.insert('auditLog', {
    at,
    action: 'period_reopened',
    actorId: agency.manager.id,
    reason: `Forgot ${SUBJECT.name}`,
  });
  await agency.insert('plans', {
    status: 'sent',
    fromDate: shift.date,
    toDate: shift.date,
    slotCount: 1,
    updatedAt: at,
    entries: JSON.stringify([{ shiftId: shift.id, memberIds: [memberId] }]),
  });
  return shift;
}

async function insertChatRecords(agency, worker, now) {
  const memberId = worker.id;
  const payload = { nonce: 'nonce', cipherText: SUBJECT.cipherText };
  const { id: conversationId } = await agency.insert('conversations', {
    type: 'group',
    name: `Crew of ${SUBJECT.name}`,
  });
  await agency.insert('conversationMembers', { conversationId, memberId });
  await agency.insert('conversationMembers', { conversationId, memberId: agency.manager.id });
  await agency.insert('conversationKeys', {
    conversationId,
    memberId,
    version: 1,
    wrapperPublicKey: SUBJECT.publicKey,
    ...payload,
  });
  await agency.insert('messages', {
    id: crypto.randomUUID(),
    conversationId,
    position: 1,
    senderId: memberId,
    keyVersion: 1,
    sentAt: now,
    ...payload,
  });
  await agency.insert('deviceLinks', {
    memberId,
    lookupKey: 'lookup',
    expiresAt: '2099-01-01T00:00:00Z',
    ...payload,
  });
}

async function payApril({ manager }, worker, colleague) {
  const period = await manager.call('POST /pay-periods', {
    body: { from: '2027-04-01', to: '2027-04-30' },
  });
  const params = { periodId: period.id };
  const addBonus = ({ id }, label) =>
    manager.call('POST /pay-periods/:periodId/adjustments', {
      params,
      body: { memberIds: [id], type: 'bonus', label, amount: '20.00' },
    });
  await addBonus(worker, SUBJECT.bonusLabel);
  await addBonus(colleague, `Covered for ${SUBJECT.name}`);
  await manager.call('POST /pay-periods/:periodId/finalize', { params, body: {} });
  await manager.call('POST /pay-periods/:periodId/paid', { params, body: {} });
  return period;
}

/**
 * Creates a worker with a row in every table that refers to a member, and no wages owed.
 * April pays the worker 95.00 and a colleague 90.00.
 */
export async function createDataSubject(env) {
  const now = toIso(env.clock.now());
  const agency = await env.createAgency();
  const { name, phone, email, payrollNumber, homeArea, homeLat, homeLng, publicKey } = SUBJECT;
  const worker = await agency.createWorker({
    name,
    phone,
    email,
    payrollNumber,
    homeArea,
    homeLat,
    homeLng,
    publicKey,
    importedAs: JSON.stringify({ name, phone, email, payrollNumber }),
    locationConsentAt: null,
  });
  const colleague = await agency.createWorker();
  await insertAccountRecords(env, agency, worker, now);
  await insertChatRecords(agency, worker, now);
  const shift = await insertWorkRecords(agency, worker);
  await agency.createAttendance(shift, colleague, { status: 'approved' });
  const period = await payApril(agency, worker, colleague);

  await downloadExport(agency.manager, { kind: 'payroll', periodId: period.id }, 'xlsx');
  // Each payslip file names the subject: their own as its recipient, the other in a bonus label.
  await sql`
    insert into files
      (agency_id, owner_id, payslip_id, name, content_type, status, content, created_at, updated_at)
    select agency_id, member_id, id, 'Payslip.pdf', 'application/pdf', 'ready',
      ${Buffer.from(name)}, ${now}, ${now}
    from payslips where period_id = ${period.id}`.execute(env.db);
  return { agency, manager: agency.manager, worker, colleague, period, shift };
}

/** Records and confirms a deletion request as `manager`. */
export async function eraseAsManager(manager, member) {
  const request = { params: { memberId: member.id } };
  await manager.call('POST /members/:memberId/deletion-request', request);
  return manager.call('POST /members/:memberId/deletion-request/confirm', request);
}
