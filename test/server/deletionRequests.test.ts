import { describe, expect, test } from 'vitest';
import { eraseAsManager } from '../support/dataSubject';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

/** 30 days after the environment's start time. */
const DEADLINE = '2027-06-02T06:00:00Z';

const buildRequest = ({ id }) => ({ params: { memberId: id } });
const requestDeletion = (member, body = {}) => member.call('POST /me/deletion-request', { body });

async function getState({ id }) {
  const member = await env.db
    .selectFrom('members')
    .select(['active', 'erasedAt'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (member.erasedAt) return 'erased';
  return member.active ? 'active' : 'inactive';
}

async function createFixture(workerValues) {
  const agency = await env.createAgency();
  return { agency, manager: agency.manager, worker: await agency.createWorker(workerValues) };
}

async function addUnpaidWork(agency, worker) {
  const shift = await agency.createShift({ date: '2027-04-20' });
  await agency.createAttendance(shift, worker, { status: 'approved' });
}

describe('a deletion request', () => {
  test('deactivates the member immediately', async () => {
    const { worker } = await createFixture();
    await requestDeletion(worker);
    expect(await getState(worker)).toBe('inactive');
  });

  test('notifies the managers once, also when it is sent twice concurrently', async () => {
    const { manager, worker } = await createFixture();
    await Promise.all([requestDeletion(worker), requestDeletion(worker)]);
    expect((await manager.call('GET /notices')).notices).toMatchObject([
      { kind: 'deletion_requested', about: { id: worker.id } },
    ]);
  });

  test('is not executed before 30 days', async () => {
    const { worker } = await createFixture();
    await requestDeletion(worker);
    await env.advanceClockTo('2027-06-02T05:59:59Z');
    expect(await getState(worker)).toBe('inactive');
  });

  test('is executed after 30 days, in each agency', async () => {
    const workers = [(await createFixture()).worker, (await createFixture()).worker];
    await Promise.all(workers.map((worker) => requestDeletion(worker)));
    await env.advanceClockTo(DEADLINE);
    expect(await Promise.all(workers.map(getState))).toEqual(['erased', 'erased']);
  });

  test('cannot be confirmed by the member', async () => {
    const { worker } = await createFixture();
    await requestDeletion(worker);
    await expect(worker.call('POST /me/deletion-request/confirm')).rejects.toMatchObject({
      key: 'manager_must_confirm',
    });
  });

  test('must exist before a manager confirms', async () => {
    const { manager, worker } = await createFixture();
    await expect(
      manager.call('POST /members/:memberId/deletion-request/confirm', buildRequest(worker)),
    ).rejects.toMatchObject({ key: 'no_deletion_request' });
  });
});

describe('unpaid wages', () => {
  test('postpone erasure past the deadline, and the member is told', async () => {
    const { agency, worker } = await createFixture();
    await addUnpaidWork(agency, worker);
    await requestDeletion(worker);
    await env.advanceClockTo(DEADLINE);
    expect((await worker.call('GET /me/deletion-request')).request).toMatchObject({
      due: true,
      wagesOwed: true,
    });
  });

  test('postpone a confirmed erasure until the period is paid', async () => {
    const { agency, manager, worker } = await createFixture();
    await addUnpaidWork(agency, worker);
    expect(await eraseAsManager(manager, worker)).toEqual({ erased: false });

    const period = await manager.call('POST /pay-periods', {
      body: { from: '2027-04-01', to: '2027-04-30' },
    });
    const request = { params: { periodId: period.id }, body: {} };
    await manager.call('POST /pay-periods/:periodId/finalize', request);
    await manager.call('POST /pay-periods/:periodId/paid', request);
    await env.advanceClockTo('2027-05-03T07:00:00Z');
    expect(await getState(worker)).toBe('erased');
  });
});

describe('cancellation', () => {
  test('reactivates the member and prevents erasure', async () => {
    const { worker } = await createFixture();
    await requestDeletion(worker);
    await worker.call('DELETE /me/deletion-request');
    await env.advanceClockTo(DEADLINE);
    expect(await getState(worker)).toBe('active');
  });

  test('does not reactivate a member who was already inactive', async () => {
    const { worker } = await createFixture({ deactivatedAt: '2027-05-01T00:00:00Z' });
    await requestDeletion(worker);
    await worker.call('DELETE /me/deletion-request');
    expect(await getState(worker)).toBe('inactive');
  });

  test.each([
    ['manager', 'DELETE /members/:memberId/deletion-request', 'active'],
    ['worker', 'DELETE /me/deletion-request', 'inactive'],
  ])(
    "of a manager's request by the %s (%s) leaves the worker %s",
    async (caller, route, expected) => {
      const fixture = await createFixture();
      const request = buildRequest(fixture.worker);
      await fixture.manager.call('POST /members/:memberId/deletion-request', request);
      await fixture[caller].call(route, request);
      expect(await getState(fixture.worker)).toBe(expected);
    },
  );

  test("of a member's own request by a manager is rejected", async () => {
    const { manager, worker } = await createFixture();
    await requestDeletion(worker);
    await expect(
      manager.call('DELETE /members/:memberId/deletion-request', buildRequest(worker)),
    ).rejects.toMatchObject({ key: 'own_deletion_request' });
  });
});

describe('the last manager', () => {
  const requestClosure = (manager) => requestDeletion(manager, { closeAgency: true });

  test('cannot leave while another active member can sign in', async () => {
    const { manager } = await createFixture();
    await expect(requestClosure(manager)).rejects.toMatchObject({ key: 'last_manager' });
  });

  test('cannot close the agency without setting closeAgency', async () => {
    const { manager } = await env.createAgency();
    await expect(requestDeletion(manager)).rejects.toMatchObject({ key: 'last_manager' });
  });

  test('cannot close the agency while wages are owed', async () => {
    const { agency, manager, worker } = await createFixture({ accountId: null });
    await addUnpaidWork(agency, worker);
    await expect(requestClosure(manager)).rejects.toMatchObject({ key: 'closure_wages_owed' });
  });

  test('invalidates all invites by requesting closure', async () => {
    const { manager } = await env.createAgency();
    const { code } = await manager.call('POST /invites', { body: { role: 'worker' } });
    const newcomer = await env.createAccount();
    const previewInvite = () => newcomer.call('GET /join/:code', { params: { code } });
    await expect(previewInvite()).resolves.toMatchObject({ role: 'worker' });
    await requestClosure(manager);
    await expect(previewInvite()).rejects.toMatchObject({ name: 'Refusal' });
  });

  test('erases every member by confirming closure', async () => {
    const { manager, worker } = await createFixture({ accountId: null });
    await requestClosure(manager);
    await manager.call('POST /me/deletion-request/confirm');
    expect([await getState(manager), await getState(worker)]).toEqual(['erased', 'erased']);
  });

  test("has the agency's own details removed on closure", async () => {
    const agency = await env.createAgency({ legalName: 'Marta Moretti', taxNumber: 'MRT80' });
    await requestClosure(agency.manager);
    await env.advanceClockTo(DEADLINE);
    const row = await env.db
      .selectFrom('agencies')
      .selectAll()
      .where('id', '=', agency.id)
      .executeTakeFirst();
    expect(row).toMatchObject({ name: '', legalName: '', taxNumber: '' });
  });

  test('is kept when two managers request deletion concurrently', async () => {
    const { agency, manager } = await createFixture();
    const otherManager = await agency.createMember({ role: 'manager', name: 'Bo Li' });
    await Promise.allSettled([requestDeletion(manager), requestDeletion(otherManager)]);
    expect([await getState(manager), await getState(otherManager)].sort()).toEqual([
      'active',
      'inactive',
    ]);
  });
});
