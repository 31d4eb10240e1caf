import { beforeEach, describe, expect, test } from 'vitest';
import {
  connectDummySender,
  createDirectConversation,
  createGroup,
  getConversation,
  getEventGroupId,
  listConversationNames,
  updateGroup,
} from '../support/chatApi';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();
let agency, manager, wanda, luca;

beforeEach(async () => {
  agency = await env.createAgency();
  manager = agency.manager;
  wanda = await agency.createWorker();
  luca = await agency.createWorker({ name: 'Luca Greco' });
});

async function listMemberNames(conversationId) {
  const { members } = await getConversation(manager, conversationId);
  return members.map(({ name }) => name);
}

const bookWorker = (shift, worker) =>
  manager.call('POST /shifts/:shiftId/assignments', {
    params: { shiftId: shift.id },
    body: { memberId: worker.id, mode: 'book' },
  });
const cancelShift = (shift) =>
  manager.call('POST /shifts/:shiftId/cancel', { params: { shiftId: shift.id }, body: {} });
const deactivateMember = (member) =>
  manager.call('POST /members/:memberId/deactivate', { params: { memberId: member.id } });
const leaveGroup = (user, conversationId) =>
  user.call('POST /conversations/:conversationId/leave', { params: { conversationId } });

describe('an event group', () => {
  test('contains the organisers and the booked workers who have an account', async () => {
    await agency.createCoordinator();
    const shift = await agency.createShift({ headcount: 3 });
    await bookWorker(shift, wanda);
    await bookWorker(shift, await agency.createWorker({ name: 'No Account', accountId: null }));
    await agency.createOffer(shift, luca);

    const groupId = await getEventGroupId(wanda, shift.eventId);
    expect(await listMemberNames(groupId)).toEqual(['Marta Moretti', 'Carlo Conti', 'Wanda Villa']);
  });

  test('is not found for a worker who has only an offer', async () => {
    const shift = await agency.createShift();
    await agency.createOffer(shift, luca);
    await expect(getEventGroupId(luca, shift.eventId)).rejects.toMatchObject({ key: 'not_found' });
  });

  test('keeps a worker until their last shift of the event is cancelled', async () => {
    const lunch = await agency.createShift({ start: '11:00', end: '15:00' });
    const dinner = await agency.createShift({ eventId: lunch.eventId });
    await bookWorker(lunch, wanda);
    await bookWorker(dinner, wanda);

    await cancelShift(lunch);
    expect(await listConversationNames(wanda)).toEqual(['Spring Gala']);
    await cancelShift(dinner);
    expect(await listConversationNames(wanda)).toEqual([]);
  });

  test('cannot be edited', async () => {
    const groupId = await getEventGroupId(manager, (await agency.createEvent()).id);
    await expect(updateGroup(manager, groupId, { add: [luca.id] })).rejects.toMatchObject({
      key: 'chat_not_editable',
    });
  });

  test('has a key row for every worker who accepts while the key is being created', async () => {
    const shift = await agency.createShift({ headcount: 20 });
    const workers = await Promise.all(Array.from({ length: 20 }, () => agency.createWorker()));
    await Promise.all(workers.map((worker) => agency.createOffer(shift, worker)));
    const groupId = await getEventGroupId(manager, shift.eventId);

    const params = { shiftId: shift.id };
    await Promise.all([
      connectDummySender(manager, groupId),
      ...workers.map((worker) => worker.call('POST /shifts/:shiftId/accept', { params })),
    ]);

    const keys = env.db.selectFrom('conversationKeys').where('conversationId', '=', groupId);
    expect(await keys.selectAll().execute()).toHaveLength(21);
  });

  test('with no messages is no longer listed after its event', async () => {
    await getEventGroupId(manager, (await agency.createEvent()).id);
    expect(await listConversationNames(manager)).toEqual(['Spring Gala']);
    env.clock.set('2027-05-09T08:00:00Z');
    expect(await listConversationNames(manager)).toEqual([]);
  });

  test('of a past event is found by a search that ignores case and accents', async () => {
    const event = await agency.createEvent({ name: 'Caffè Opening', startDate: '2027-04-01' });
    await getEventGroupId(manager, event.id);
    expect(await listConversationNames(manager, { search: 'CAFFE' })).toEqual(['Caffè Opening']);
  });
});

describe('a direct conversation', () => {
  test('is offered to a worker with organisers only', async () => {
    const { contacts } = await wanda.call('GET /chat/contacts');
    expect(contacts).toEqual([{ id: manager.id, name: 'Marta Moretti', role: 'manager', homeArea: '' }]);
  });

  test('is refused between two workers', async () => {
    await expect(createDirectConversation(wanda, luca)).rejects.toMatchObject({ key: 'not_found' });
  });

  test('is refused, by name, with a member who has never signed in', async () => {
    const imported = await agency.createWorker({ name: 'Ivo Neri', accountId: null });
    await expect(createDirectConversation(manager, imported)).rejects.toMatchObject({
      key: 'chat_not_signed_in',
      facts: { name: 'Ivo Neri' },
    });
  });

  test('is created once when both members open it concurrently', async () => {
    const [firstId, secondId] = await Promise.all([
      createDirectConversation(wanda, manager),
      createDirectConversation(manager, wanda),
    ]);
    expect(firstId).toBe(secondId);
  });

  test('is listed under the name of the peer', async () => {
    const sender = await connectDummySender(wanda, await createDirectConversation(wanda, manager));
    await sender.sendMessage();
    expect(await listConversationNames(wanda)).toEqual(['Marta Moretti']);
    expect(await listConversationNames(manager)).toEqual(['Wanda Villa']);
  });

  test('is not found for a manager who is not a member', async () => {
    const conversationId = await createDirectConversation(wanda, await agency.createCoordinator());
    await expect(getConversation(manager, conversationId)).rejects.toMatchObject({
      key: 'not_found',
    });
  });

  test('refuses messages to a deactivated member', async () => {
    const sender = await connectDummySender(
      manager,
      await createDirectConversation(manager, wanda),
    );
    await deactivateMember(wanda);
    expect((await sender.sendMessage()).refusal.key).toBe('chat_not_allowed');
  });
});

describe('a custom group', () => {
  test('ignores repeated member ids', async () => {
    const groupId = await createGroup(manager, [luca, luca, manager]);
    expect(await listMemberNames(groupId)).toEqual(['Marta Moretti', 'Luca Greco']);
  });

  test('is renamed for all its members', async () => {
    await updateGroup(manager, await createGroup(manager, [luca]), { name: 'Terrace' });
    expect(await listConversationNames(luca)).toEqual(['Terrace']);
  });

  test('can be left by a worker', async () => {
    const groupId = await createGroup(manager, [wanda, luca]);
    await leaveGroup(luca, groupId);
    expect(await listMemberNames(groupId)).toEqual(['Marta Moretti', 'Wanda Villa']);
  });

  test('cannot be left by its last organiser', async () => {
    const groupId = await createGroup(manager, [wanda]);
    await expect(leaveGroup(manager, groupId)).rejects.toMatchObject({
      key: 'chat_needs_organiser',
    });
  });

  test('is deleted for all its members', async () => {
    const conversationId = await createGroup(manager, [wanda]);
    await manager.call('DELETE /conversations/:conversationId', { params: { conversationId } });
    expect(await listConversationNames(wanda)).toEqual([]);
  });

  test('loses a deactivated member, and with them its active key', async () => {
    const groupId = await createGroup(manager, [wanda]);
    await connectDummySender(wanda, groupId);
    await deactivateMember(wanda);
    expect(await getConversation(manager, groupId)).toMatchObject({
      keyActive: false,
      members: [{ id: manager.id }],
    });
  });
});
