import { beforeEach, describe, expect, test } from 'vitest';
import { FAR_AWAY } from '../support/agency';
import { createPayAgency } from '../support/payroll';
import { FAR_FIX, punching, rome } from '../support/punching';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();
const { checkIn, checkOut } = punching(env);

let fixture;
let shift;
let assignment;
beforeEach(async () => {
  fixture = await createPayAgency(env);
  shift = await fixture.agency.createShift({ headcount: 3 });
  assignment = await fixture.agency.createBooking(shift, fixture.worker);
});

const getRow = ({ id } = assignment) => fixture.getRow({ assignmentId: id });
const postAction = (action, body, user = fixture.manager) =>
  user.call(`POST /timesheets/:assignmentId/${action}`, {
    params: { assignmentId: assignment.id },
    body,
  });
const submitQuery = (user = fixture.worker) =>
  user.call('POST /history/:assignmentId/query', {
    params: { assignmentId: assignment.id },
    body: { text: 'I stayed until midnight' },
  });

async function listNoticeKinds(member) {
  const notices = await env.db
    .selectFrom('notices')
    .select('kind')
    .where('memberId', '=', member.id)
    .execute();
  return notices.map(({ kind }) => kind);
}

describe('claims', () => {
  beforeEach(async () => {
    env.clock.set(rome('18:00'));
    await checkIn(fixture.worker, assignment, { fix: FAR_FIX, claim: true });
  });

  async function claimAsColleague(fix) {
    const colleague = await fixture.agency.createWorker();
    const booking = await fixture.agency.createBooking(shift, colleague);
    await checkIn(colleague, booking, { fix, claim: true });
    return booking;
  }

  test('a claim that a coordinator accepts becomes a clean row', async () => {
    await postAction('claim', { decision: 'accepted' }, await fixture.agency.createCoordinator());
    env.clock.set(rome('23:00'));
    await checkOut(fixture.worker, assignment);
    expect(await getRow()).toMatchObject({ state: 'clean', claim: 'accepted' });
  });

  test('a rejected claim is an absence with no hours', async () => {
    env.clock.set(rome('20:00'));
    await postAction('claim', { decision: 'rejected', reason: 'Not seen on site' });
    expect(await fixture.listRows()).toMatchObject({ rows: [{ state: 'absent' }] });
    expect((await fixture.getTotals()).hours).toBe(0);
  });

  test('the worker can check in at the venue after a rejection', async () => {
    await postAction('claim', { decision: 'rejected' });
    env.clock.set(rome('18:05'));
    await checkIn(fixture.worker, assignment);
    expect(await getRow()).toMatchObject({ state: 'open', claim: null, inAt: rome('18:05') });
  });

  test('a claim accepted after a rejection needs its check-out reviewed', async () => {
    await postAction('claim', { decision: 'rejected' });
    await postAction('claim', { decision: 'accepted' });
    expect(await getRow()).toMatchObject({ state: 'review', issues: ['auto_closed'] });
  });

  test('an accepted claim cannot be settled again', async () => {
    await postAction('claim', { decision: 'accepted' });
    await expect(postAction('claim', { decision: 'rejected' })).rejects.toMatchObject({
      key: 'already_settled',
    });
  });

  test("moving the pin puts the venue at the claim's position", async () => {
    await postAction('move-venue-pin');
    expect(await getRow()).toMatchObject({ claim: 'accepted', venue: FAR_AWAY });
  });

  test('moving the pin accepts only the claims within its radius', async () => {
    const nearby = await claimAsColleague({ ...FAR_FIX, lat: FAR_FIX.lat + 0.001 });
    const distant = await claimAsColleague({ ...FAR_FIX, lat: FAR_FIX.lat + 0.01 });
    await postAction('move-venue-pin');
    expect([(await getRow(nearby)).claim, (await getRow(distant)).claim]).toEqual([
      'accepted',
      'pending',
    ]);
  });
});

describe('conflicts', () => {
  beforeEach(async () => {
    await fixture.addRow(shift, fixture.worker, { approve: true });
    await checkIn(fixture.worker, assignment, { at: rome('17:30'), offline: true });
  });

  test('a differing late punch puts an approved row in review without changing it', async () => {
    expect(await getRow()).toMatchObject({
      state: 'review',
      approved: true,
      issues: ['conflict'],
      inAt: rome('18:00'),
    });
  });

  test('keeping the times settles the conflict', async () => {
    await postAction('keep-times');
    expect(await getRow()).toMatchObject({ state: 'approved', inAt: rome('18:00') });
  });

  test("correcting to the punch's time settles the conflict", async () => {
    await fixture.correctRow(await getRow(), { inAt: rome('17:30') });
    expect(await getRow()).toMatchObject({ state: 'approved', inAt: rome('17:30') });
  });
});

describe('a query on a worked row', () => {
  beforeEach(() => fixture.addRow(shift, fixture.worker, { approve: true }));

  test('puts the row in review', async () => {
    await submitQuery();
    expect(await getRow()).toMatchObject({ state: 'review', queryText: 'I stayed until midnight' });
  });

  test('notifies the managers', async () => {
    await submitQuery();
    expect(await listNoticeKinds(fixture.manager)).toContain('row_queried');
  });

  test('cannot be repeated before it is answered', async () => {
    await submitQuery();
    await expect(submitQuery()).rejects.toMatchObject({ key: 'query_pending' });
  });

  test('is settled by an answer, of which the worker is notified', async () => {
    await submitQuery();
    await postAction('answer', { answer: 'The venue closed at 23:00' });
    expect(await getRow()).toMatchObject({
      state: 'approved',
      queryAnswer: 'The venue closed at 23:00',
    });
    expect(await listNoticeKinds(fixture.worker)).toContain('query_answered');
  });

  test('from a colleague answers 404', async () => {
    await expect(submitQuery(await fixture.agency.createWorker())).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('a query on an absence', () => {
  beforeEach(() => submitQuery());

  test('is a claim that cannot be approved yet', async () => {
    expect((await fixture.approveRows([await getRow()])).skipped).toMatchObject([
      { blocker: 'claim_unsettled' },
    ]);
  });

  test('gives a row with the scheduled times once accepted', async () => {
    await postAction('claim', { decision: 'accepted' });
    expect(await fixture.listRows()).toMatchObject({ rows: [{ claim: 'accepted' }] });
    expect((await fixture.getTotals()).hours).toBe(5);
  });

  test('stays in review once accepted, because its times are unconfirmed', async () => {
    await postAction('claim', { decision: 'accepted' });
    expect(await getRow()).toMatchObject({ state: 'review', issues: ['queried'] });
  });

  test('is answered by the reason for a rejection', async () => {
    await postAction('claim', { decision: 'rejected', reason: 'Not on the list' });
    expect(await getRow()).toMatchObject({ state: 'absent', queryAnswer: 'Not on the list' });
  });
});
