import { AVAILABILITY_PRESETS } from '@salver/core/rules/profile';
import { describe, expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

const buildRequest = ({ id }, body) => ({ params: { memberId: id }, body });
const getMember = async (user) => (await user.call('GET /me')).memberships[0].member;

describe('profiles', () => {
  test('onboarding stores the normalized profile', async () => {
    const agency = await env.createAgency();
    await agency.manager.call('POST /skills', { body: { name: 'Bartender' } });
    const worker = await agency.createMember({ role: 'worker', name: 'New', onboardedAt: null });
    const details = {
      name: 'Ana Gil',
      home: { lat: 45.5812, lng: 9.2731, area: 'Monza' },
      maxTravelKm: 10,
      availability: AVAILABILITY_PRESETS.weekends,
    };
    await worker.call('POST /me/onboarding', {
      body: { ...details, phone: '333/1234567', skills: ['bartender'], consent: {} },
    });
    expect(await worker.call('GET /me/profile')).toMatchObject({
      ...details,
      phone: '+39 333 123 4567',
      skills: ['Bartender'],
    });
  });

  test('onboarding marks the member as onboarded with their consent', async () => {
    const agency = await env.createAgency();
    const worker = await agency.createMember({ role: 'worker', name: 'New', onboardedAt: null });
    await worker.call('POST /me/onboarding', { body: { consent: { location: true } } });
    expect(await getMember(worker)).toMatchObject({ onboarded: true, locationConsent: true });
  });

  test.each(['GET /members', 'GET /members/:memberId'])(
    '%s returns the home area without its coordinates',
    async (route) => {
      const agency = await env.createAgency();
      const worker = await agency.createWorker({
        homeArea: 'Monza',
        homeLat: 45.5812,
        homeLng: 9.2731,
      });
      const response = JSON.stringify(await agency.manager.call(route, buildRequest(worker)));
      expect(response).toContain('Monza');
      expect(response).not.toMatch(/45\.58|9\.27/);
    },
  );

  test.each([
    [{ phone: '12' }, 'phone', 'bad_phone'],
    [{ skills: ['Astronaut'] }, 'skills', 'unlisted_skill'],
    [
      { availability: { 1: [{ from: '09:00', to: '09:00' }] } },
      'availability.1.0.to',
      'empty_window',
    ],
  ])('%j is rejected with a field error', async (body, path, key) => {
    const worker = await (await env.createAgency()).createWorker();
    await expect(worker.call('PATCH /me/profile', { body })).rejects.toMatchObject({
      fields: { [path]: { key } },
    });
  });

  test('a worker cannot set manager-only fields', async () => {
    const agency = await env.createAgency();
    const expected = { role: 'worker', payrollNumber: '7', weeklyHoursCap: 20 };
    const worker = await agency.createWorker(expected);
    await worker.call('PATCH /me/profile', {
      body: { role: 'manager', payrollNumber: '1', weeklyHoursCap: 60 },
    });
    expect(await agency.manager.call('GET /members/:memberId', buildRequest(worker))).toMatchObject(
      expected,
    );
  });

  test.each([
    ['A@example.com', true],
    ['b@example.com', false],
  ])(
    'replacing the verified a@example.com with %s sets emailVerified to %s',
    async (email, expected) => {
      const agency = await env.createAgency();
      const worker = await agency.createWorker({
        email: 'a@example.com',
        emailVerifiedAt: agency.createdAt,
      });
      await agency.manager.call('PATCH /members/:memberId', buildRequest(worker, { email }));
      expect((await worker.call('GET /me/profile')).emailVerified).toBe(expected);
    },
  );

  test('a duplicate payroll number is rejected', async () => {
    const agency = await env.createAgency();
    await agency.createWorker({ payrollNumber: 'X77' });
    await expect(
      agency.manager.call('POST /members', { body: { name: 'Bo Li', payrollNumber: 'x77' } }),
    ).rejects.toMatchObject({ fields: { payrollNumber: { key: 'payroll_number_taken' } } });
  });

  test('a coordinator cannot read a payroll number', async () => {
    const agency = await env.createAgency();
    const worker = await agency.createWorker({ payrollNumber: 'X77' });
    const coordinator = await agency.createCoordinator();
    expect(
      await coordinator.call('GET /members/:memberId', buildRequest(worker)),
    ).not.toHaveProperty('payrollNumber');
  });

  test('only a manager can search by payroll number', async () => {
    const agency = await env.createAgency();
    await agency.createWorker({ payrollNumber: 'X77' });
    const coordinator = await agency.createCoordinator();
    const request = { query: { search: 'x77' } };
    expect((await agency.manager.call('GET /members', request)).total).toBe(1);
    expect((await coordinator.call('GET /members', request)).total).toBe(0);
  });
});

describe('the directory', () => {
  test.each([
    [{}, ['Álvaro Núñez', 'Bea 100%', 'Marta Moretti']],
    [{ search: 'nunez ALV' }, ['Álvaro Núñez']],
    [{ search: '612 345' }, ['Álvaro Núñez']],
    [{ skill: 'Chef' }, ['Álvaro Núñez']],
    [{ search: '%' }, ['Bea 100%']],
    [{ language: 'fr' }, ['Bea 100%']],
    [{ lacking: 'account' }, ['Bea 100%']],
    [{ offset: 1, limit: 1 }, ['Bea 100%']],
    [{ state: 'inactive' }, ['Cy Fox']],
    [{ role: 'organiser' }, ['Marta Moretti']],
  ])('the query %j returns %j', async (query, expected) => {
    const agency = await env.createAgency();
    await agency.createWorker({ name: 'Álvaro Núñez', skills: ['Chef'], phone: '+34612345678' });
    await agency.createWorker({ name: 'Bea 100%', languages: ['fr'], accountId: null });
    await agency.createWorker({ name: 'Cy Fox', deactivatedAt: agency.createdAt });
    const { members } = await agency.manager.call('GET /members', { query });
    expect(members.map(({ name }) => name)).toEqual(expected);
  });

  test('the work summary totals hours, late arrivals and absences by period', async () => {
    const agency = await env.createAgency();
    const worker = await agency.createWorker();
    await agency.createAttendance(
      await agency.createShift({ date: '2027-04-20', unpaidBreakMin: 30 }),
      worker,
    );
    await agency.createAttendance(await agency.createShift({ date: '2027-05-01' }), worker, {
      late: true,
    });
    await agency.createBooking(await agency.createShift({ date: '2027-05-02' }), worker);
    const { totals } = await agency.manager.call(
      'GET /members/:memberId/work-summary',
      buildRequest(worker),
    );
    expect(totals).toEqual({
      thisMonth: { shiftCount: 1, hours: 5, lateCount: 1, absentCount: 1 },
      lastMonth: { shiftCount: 1, hours: 4.5, lateCount: 0, absentCount: 0 },
      allTime: { shiftCount: 2, hours: 9.5, lateCount: 1, absentCount: 1 },
    });
  });
});

describe('activation and roles', () => {
  const setRole = (manager, member, role) =>
    manager.call('PUT /members/:memberId/role', buildRequest(member, { role }));

  test('deactivation releases future shifts', async () => {
    const agency = await env.createAgency();
    const worker = await agency.createWorker();
    await agency.createBooking(await agency.createShift({ date: '2027-05-07' }), worker);
    const listUpcoming = async () =>
      (await agency.manager.call('GET /members/:memberId/work-summary', buildRequest(worker)))
        .upcoming;
    expect(await listUpcoming()).toMatchObject([{ date: '2027-05-07', booked: true }]);
    await agency.manager.call('POST /members/:memberId/deactivate', buildRequest(worker));
    expect(await listUpcoming()).toEqual([]);
  });

  test('reactivation restores access', async () => {
    const agency = await env.createAgency();
    const worker = await agency.createWorker({ deactivatedAt: agency.createdAt });
    expect((await worker.request('GET /me/profile')).status).toBe(403);
    await agency.manager.call('POST /members/:memberId/reactivate', buildRequest(worker));
    expect((await worker.request('GET /me/profile')).status).toBe(200);
  });

  test('the last manager cannot change role', async () => {
    const { manager } = await env.createAgency();
    await expect(setRole(manager, manager, 'worker')).rejects.toMatchObject({
      key: 'last_manager',
    });
  });

  test('the last manager cannot be deactivated', async () => {
    const { manager } = await env.createAgency();
    await expect(
      manager.call('POST /members/:memberId/deactivate', buildRequest(manager)),
    ).rejects.toMatchObject({ key: 'last_manager' });
  });

  test('a member without an account cannot become a manager', async () => {
    const agency = await env.createAgency();
    const worker = await agency.createWorker({ accountId: null });
    await expect(setRole(agency.manager, worker, 'manager')).rejects.toMatchObject({
      key: 'manager_must_sign_in',
    });
  });

  test('an organiser who becomes a worker must complete onboarding', async () => {
    const agency = await env.createAgency();
    const coordinator = await agency.createCoordinator();
    await setRole(agency.manager, coordinator, 'worker');
    expect(await getMember(coordinator)).toMatchObject({ role: 'worker', onboarded: false });
  });

  test('concurrent demotion of all managers leaves one', async () => {
    const agency = await env.createAgency();
    const others = await Promise.all(
      ['A', 'B', 'C'].map((name) => agency.createMember({ role: 'manager', name })),
    );
    const responses = await Promise.all(
      [agency.manager, ...others].map((manager) =>
        manager.request(
          'PUT /members/:memberId/role',
          buildRequest(manager, { role: 'coordinator' }),
        ),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409]);
  });
});
