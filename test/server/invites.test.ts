import { DAY } from '@salver/core/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { createEmailAddress, listMail, takeMail } from '../support/mail';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { createLogin, signInWithProvider } from '../support/signIn';

const env = await setUpTestEnv({ withProviders: true, withMail: true });
let agency;
let manager;
beforeEach(async () => {
  agency = await env.createAgency();
  manager = agency.manager;
});

const createInvite = (values) =>
  manager.call('POST /invites', { body: { role: 'worker', ...values } });
const createImportedWorker = (values) => agency.createWorker({ accountId: null, ...values });

async function createPersonalInvite({ id }) {
  const { invite } = await manager.call('POST /members/:memberId/invite', {
    params: { memberId: id },
  });
  return invite;
}

/** Resolves to the member that `account`, by default a new one, becomes. */
async function joinAgency({ code }, account) {
  const user = account ?? (await env.createAccount());
  await user.call('POST /join', { body: { code, memberName: 'Ana Ruiz', language: 'es' } });
  const { memberships } = await user.call('GET /me');
  return memberships.find((membership) => membership.agency.id === agency.id).member;
}

describe('an invite', () => {
  test.each(['worker', 'coordinator'])('grants the %s role', async (role) => {
    expect(await joinAgency(await createInvite({ role }))).toMatchObject({
      role,
      name: 'Ana Ruiz',
      language: 'es',
    });
  });

  test('never grants the manager role', async () => {
    await expect(createInvite({ role: 'manager' })).rejects.toHaveProperty('fields.role');
  });

  test('for a coordinator cannot have several uses', async () => {
    await expect(createInvite({ role: 'coordinator', maxUses: 2 })).rejects.toHaveProperty(
      'fields.maxUses.key',
      'single_use_only',
    );
  });

  test.each([
    [
      'in lower case with a space',
      ({ code }) => `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase(),
    ],
    ['as a pasted message with its link', ({ url }) => `Join us on Salver:\n${url}`],
  ])('is accepted %s', async (_, formatCode) => {
    const code = formatCode(await createInvite());
    expect(await joinAgency({ code })).toMatchObject({ role: 'worker' });
  });

  test('is single-use by default', async () => {
    const invite = await createInvite();
    await joinAgency(invite);
    await expect(joinAgency(invite)).rejects.toMatchObject({ key: 'invite_used' });
  });

  test('with 5 uses admits exactly 5 of 20 concurrent accounts', async () => {
    const invite = await createInvite({ maxUses: 5 });
    const results = await Promise.all(
      Array.from({ length: 20 }, () =>
        joinAgency(invite).then(
          () => 'joined',
          ({ key }) => key,
        ),
      ),
    );
    expect(results.sort()).toEqual([...Array(15).fill('invite_used'), ...Array(5).fill('joined')]);
  });

  test('counts one use when the same account joins twice', async () => {
    const invite = await createInvite({ maxUses: 5 });
    const account = await env.createAccount();
    await Promise.all([joinAgency(invite, account), joinAgency(invite, account)]);
    expect((await manager.call('GET /invites')).invites).toMatchObject([{ uses: 1 }]);
  });

  test('expires after 7 days', async () => {
    const invite = await createInvite();
    env.clock.advance(7 * DAY);
    await expect(joinAgency(invite)).rejects.toMatchObject({ key: 'invite_expired' });
  });

  test('is refused once revoked', async () => {
    const invite = await createInvite();
    await manager.call('DELETE /invites/:inviteId', { params: { inviteId: invite.id } });
    await expect(joinAgency(invite)).rejects.toMatchObject({ key: 'invite_revoked' });
  });

  test('does not reactivate a deactivated member', async () => {
    const worker = await agency.createWorker({ deactivatedAt: '2027-05-01T00:00:00Z' });
    await expect(joinAgency(await createInvite(), worker)).rejects.toMatchObject({
      key: 'invite_while_inactive',
    });
  });

  test('does not change the role of an existing member', async () => {
    const invite = await createInvite({ role: 'coordinator' });
    expect(await joinAgency(invite, await agency.createWorker())).toMatchObject({ role: 'worker' });
  });

  test("adds a second membership to another agency's manager", async () => {
    const { manager: otherManager } = await env.createAgency();
    await joinAgency(await createInvite(), otherManager);
    const { memberships } = await otherManager.call('GET /me');
    expect(memberships.map(({ member }) => member.role).sort()).toEqual(['manager', 'worker']);
  });

  test('notifies the manager when it is accepted', async () => {
    await joinAgency(await createInvite());
    expect((await manager.call('GET /notices')).notices).toMatchObject([
      { kind: 'member_joined', about: { name: 'Ana Ruiz' } },
    ]);
  });
});

test('ten unknown codes block an account from trying more', async () => {
  const account = await env.createAccount();
  for (let count = 0; count < 10; count++) {
    await expect(joinAgency({ code: 'AAAAAAAA' }, account)).rejects.toMatchObject({
      key: 'invite_unknown',
    });
  }
  await expect(joinAgency(await createInvite(), account)).rejects.toMatchObject({
    key: 'too_many_tries',
  });
});

test('the list of invites stops at its limit', async () => {
  await Promise.all([createInvite(), createInvite(), createInvite()]);
  expect(await manager.call('GET /invites', { query: { limit: 2 } })).toMatchObject({
    invites: [{}, {}],
    more: true,
  });
});

describe('an imported worker', () => {
  test('is attached to their record by a personal invite', async () => {
    const worker = await createImportedWorker({ name: 'Luca Ferri' });
    expect(await joinAgency(await createPersonalInvite(worker))).toMatchObject({
      id: worker.id,
      name: 'Luca Ferri',
    });
  });

  test('is attached by a team invite when the provider verifies their address', async () => {
    const login = createLogin();
    const worker = await createImportedWorker({ email: login.email });
    const member = await joinAgency(
      await createInvite(),
      await signInWithProvider(env, 'google', login),
    );
    expect(member.id).toBe(worker.id);
  });

  test('is not attached by an unverified e-mail claim', async () => {
    const login = createLogin();
    const worker = await createImportedWorker({ email: login.email });
    const member = await joinAgency(
      await createInvite(),
      await signInWithProvider(env, 'microsoft', login),
    );
    expect(member.id).not.toBe(worker.id);
  });

  test('gets one e-mail when everyone is invited twice at once', async () => {
    const { email } = await createImportedWorker({ email: createEmailAddress() });
    await Promise.all([
      manager.call('POST /invites/everyone'),
      manager.call('POST /invites/everyone'),
    ]);
    await env.server.runTimedWork();
    expect(listMail(env, email)).toHaveLength(1);
  });
});

describe('a personal invite', () => {
  test("detaches the worker's previous account", async () => {
    const worker = await agency.createWorker();
    await worker.call('GET /notices');
    await joinAgency(await createPersonalInvite(worker));
    await env.server.runTimedWork();
    expect((await worker.request('GET /notices')).status).toBe(401);
  });

  test('is reused while it is open', async () => {
    const worker = await createImportedWorker();
    expect(await createPersonalInvite(worker)).toEqual(await createPersonalInvite(worker));
  });

  test("is refused for a manager's record", async () => {
    await expect(createPersonalInvite(manager)).rejects.toMatchObject({
      key: 'invite_for_manager',
    });
  });

  test('is mailed with its link', async () => {
    const email = createEmailAddress();
    const invite = await createPersonalInvite(await createImportedWorker());
    await manager.call('POST /invites/:inviteId/mail', {
      params: { inviteId: invite.id },
      body: { email },
    });
    expect((await takeMail(env, email)).text).toContain(invite.url);
  });
});
