import { HOUR, toInstant } from '@salver/core/rules/time';
import { expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';
import {
  acceptShift,
  assignWorker,
  autoAssign,
  createStaffingFixture,
  getAssignmentStates,
  listNoticeKinds,
} from '../support/staffing';
import { START_TIME } from '../support/testEnv';

const env = await setUpTestEnv();
const EXPIRY_TIME = toInstant(START_TIME) + 12 * HOUR;

async function createAutoAssigned() {
  const fixture = await createStaffingFixture(env);
  await autoAssign(fixture.manager, fixture.shift, [fixture.ada]);
  return fixture;
}

async function expectOneOfferToBen({ shift, ben }) {
  expect(await getAssignmentStates(env, shift)).toEqual({ Ada: 'expired', Ben: 'offered' });
  expect(await listNoticeKinds(env, ben)).toEqual(['offer']);
}

test('an offer is live until it is 12 hours old', async () => {
  const { shift } = await createAutoAssigned();
  await env.advanceClockTo(EXPIRY_TIME - 1);
  expect(await getAssignmentStates(env, shift)).toEqual({ Ada: 'offered' });
});

test('the expiry job offers the slot to the next candidate in every agency', async () => {
  const fixtures = [await createAutoAssigned(), await createAutoAssigned()];
  await env.advanceClockTo(EXPIRY_TIME);
  for (const fixture of fixtures) await expectOneOfferToBen(fixture);
});

test('an expired offer is refused before the expiry job has run', async () => {
  const { shift, ada } = await createAutoAssigned();
  env.clock.set(EXPIRY_TIME);
  await expect(acceptShift(ada, shift)).rejects.toMatchObject({ key: 'offer_expired' });
});

test('automatic offers stop one hour before the start, and organisers are notified', async () => {
  env.clock.set('2027-05-07T12:00:00Z');
  const { manager, shift } = await createAutoAssigned();
  await env.advanceClockTo('2027-05-07T15:00:00Z');
  expect(await getAssignmentStates(env, shift)).toEqual({ Ada: 'expired' });
  expect(await listNoticeKinds(env, manager)).toEqual(['too_late_to_ask']);
});

test('a manual offer in the last hour is valid until the shift ends', async () => {
  env.clock.set('2027-05-07T15:30:00Z');
  const { manager, shift, ada } = await createStaffingFixture(env);
  await assignWorker(manager, shift, ada);
  expect((await ada.call('GET /offers')).offers).toMatchObject([{ expiresAt: shift.endsAt }]);
});

test('two servers expire each offer once and send each notice once', async () => {
  const secondServer = await env.addServer();
  const automatic = await Promise.all(Array.from({ length: 5 }, createAutoAssigned));
  const manual = await createStaffingFixture(env);
  await assignWorker(manual.manager, manual.shift, manual.ada);

  env.clock.set(EXPIRY_TIME);
  await Promise.all([env.server.runTimedWork(), secondServer.runTimedWork()]);
  await secondServer.close();

  for (const fixture of automatic) await expectOneOfferToBen(fixture);
  expect(await listNoticeKinds(env, manual.manager)).toEqual(['offer_expired']);
});

test('a server that was down for a day sends one new offer with a full lifetime', async () => {
  const fixture = await createAutoAssigned();
  const restartTime = EXPIRY_TIME + 24 * HOUR;
  await env.restartServer();
  await env.advanceClockTo(restartTime);
  await env.advanceClockTo(restartTime + 12 * HOUR - 1);
  await expectOneOfferToBen(fixture);
});
