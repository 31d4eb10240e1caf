import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { deriveKeyPair, deriveWrappingKey, unwrapKey } from '@salver/core/crypto/keys';
import { encryptMessage } from '@salver/core/crypto/messages';
import { createGroup, getConversation, updateGroup } from '../support/chatApi';
import { findLeakedSecrets } from '../support/findLeakedSecrets';
import {
  createGroupChat,
  getChatTab,
  getComposer,
  getConversationRow,
  getMessageLog,
  openConversation,
  queueMessage,
  sendMessage,
  startDirectChat,
} from './steps/chat';
import { expect, test } from './support/fixtures';

async function createCrew(env) {
  const agency = await env.createAgency();
  const wanda = await agency.createWorker();
  const luca = await agency.createWorker({ name: 'Luca Greco' });
  return { agency, marta: agency.manager, wanda, luca };
}

const readPrivateKey = (page, { id }) =>
  page.evaluate((key) => localStorage.getItem(key), `chatKey.${id}`);

async function unwrapConversationKey(user, privateKey, conversationId) {
  const { key } = await getConversation(user, conversationId);
  const wrappingKey = deriveWrappingKey(deriveKeyPair(privateKey), key.wrapperPublicKey);
  return unwrapKey(wrappingKey, { ...key, memberId: user.id });
}

test('Acceptance 11: other members read a group message, and the server holds only ciphertext', async ({
  env,
  openScreen,
}) => {
  const { marta, wanda, luca } = await createCrew(env);
  const pc = await openScreen(marta, 'Chat');
  const phone = await openScreen(wanda, 'Chat', { device: 'phone' });
  const tablet = await openScreen(luca, 'Chat', { device: 'tablet' });
  const text = 'The cellar code is marzipan';

  await createGroupChat(pc, { name: 'Bar team', memberNames: [wanda.name, luca.name] });
  await sendMessage(pc, text);

  for (const page of [phone, tablet]) {
    await openConversation(page, 'Bar team');
    await expect(getMessageLog(page).getByText(text)).toBeVisible();
  }
  const stored = await env.db.selectFrom('messages').selectAll().executeTakeFirstOrThrow();
  const privateKeys = await Promise.all([
    readPrivateKey(pc, marta),
    readPrivateKey(phone, wanda),
    readPrivateKey(tablet, luca),
  ]);
  const secrets = [
    text,
    'marzipan',
    await unwrapConversationKey(marta, privateKeys[0], stored.conversationId),
    ...privateKeys.map((key) => Buffer.from(key, 'base64url')),
  ];
  const dump = execFileSync('pg_dump', [env.settings.databaseUrl], { encoding: 'utf8' });
  expect(dump).toContain(stored.cipherText);
  expect(findLeakedSecrets(dump, secrets)).toEqual([]);
  expect(findLeakedSecrets(env.logLines.join(''), secrets)).toEqual([]);
});

test('the tab badge counts unread messages until the thread is opened', async ({
  env,
  openScreen,
}) => {
  const { marta, wanda } = await createCrew(env);
  const phone = await openScreen(wanda, 'Calendar', { device: 'phone' });
  const pc = await openScreen(marta, 'Chat');
  await startDirectChat(pc, wanda.name);
  await sendMessage(pc, 'Are you free on Friday?');
  await sendMessage(pc, 'From six');

  await expect(getChatTab(phone)).toContainText('2');
  await openConversation(phone, marta.name);
  await expect(getMessageLog(phone).getByText('From six')).toBeVisible();
  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(getChatTab(phone)).not.toContainText('2');
});

test('on a PC, Enter sends and Shift+Enter inserts a line break', async ({ env, openScreen }) => {
  const { marta, wanda } = await createCrew(env);
  const conversationId = await createGroup(marta, [wanda]);
  const pc = await openScreen(marta, 'Conversation', { params: { conversationId } });
  await getComposer(pc).pressSequentially('Bring');
  await pc.keyboard.press('Shift+Enter');
  await pc.keyboard.type('aprons');
  await expect(getComposer(pc)).toHaveValue('Bring\naprons');
  await pc.keyboard.press('Enter');
  await expect(getMessageLog(pc).getByText('Bring aprons')).toBeVisible();
  await expect(getComposer(pc)).toHaveValue('');
});

test('a message written offline is pending until the connection returns', async ({
  env,
  openScreen,
}) => {
  const { marta, wanda } = await createCrew(env);
  const conversationId = await createGroup(marta, [wanda]);
  const phone = await openScreen(wanda, 'Conversation', {
    device: 'phone',
    params: { conversationId },
  });
  await expect(getComposer(phone)).toBeVisible();

  await phone.context().setOffline(true);
  await queueMessage(phone, 'No signal down here');
  await expect(phone.getByRole('img', { name: 'Waiting to send' })).toBeVisible();
  await phone.context().setOffline(false);
  await expect(phone.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
});

test('a newcomer waits for the key until an organiser opens any screen', async ({
  env,
  openScreen,
}) => {
  const { marta, wanda, luca } = await createCrew(env);
  const conversationId = await createGroup(marta, [luca]);
  const pc = await openScreen(marta, 'Conversation', { params: { conversationId } });
  await sendMessage(pc, 'Black shirts tonight');
  await pc.goto('about:blank');
  await updateGroup(marta, conversationId, { add: [wanda.id] });

  const phone = await openScreen(wanda, 'Conversation', {
    device: 'phone',
    params: { conversationId },
  });
  await expect(phone.getByText('Waiting to be let in')).toBeVisible();
  await queueMessage(phone, 'Hello all');
  await pc.goto('/app/calendar');

  await expect(getMessageLog(phone).getByText('Black shirts tonight')).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  await expect(phone.getByText('Waiting to be let in')).toBeHidden();
});

test('removing a member from a group closes their open thread', async ({ env, openScreen }) => {
  const { marta, wanda, luca } = await createCrew(env);
  const params = { conversationId: await createGroup(marta, [wanda, luca]) };
  const workerPhone = await openScreen(luca, 'Conversation', { device: 'phone', params });
  const managerPhone = await openScreen(marta, 'Conversation', { device: 'phone', params });
  await expect(getComposer(workerPhone)).toBeVisible();

  await managerPhone.getByRole('button', { name: 'Chat details' }).click();
  await managerPhone.getByRole('button', { name: 'Edit group' }).click();
  await managerPhone.getByRole('checkbox', { name: luca.name }).click();
  await managerPhone.getByRole('button', { name: 'Save' }).click();

  await expect(workerPhone.getByText('You are not in this chat')).toBeVisible();
  await expect(getComposer(workerPhone)).toBeHidden();
});

test.describe('a thread of 60 messages', () => {
  let senderPc, recipientPhone, threadUrl;

  test.beforeEach(async ({ env, openScreen }) => {
    const { marta, wanda } = await createCrew(env);
    const conversationId = await createGroup(marta, [wanda]);
    const params = { conversationId };
    recipientPhone = await openScreen(wanda, 'Chat', { device: 'phone' });
    senderPc = await openScreen(marta, 'Conversation', { params });
    threadUrl = senderPc.url();
    await sendMessage(senderPc, 'Table 1.');
    await expect(recipientPhone.getByText('Marta: Table 1.')).toBeVisible();
    const key = await unwrapConversationKey(
      marta,
      await readPrivateKey(senderPc, marta),
      conversationId,
    );
    await senderPc.goto('about:blank');
    for (let number = 2; number <= 60; number++) {
      const header = { id: crypto.randomUUID(), conversationId, keyVersion: 1, senderId: marta.id };
      const content = { text: `Table ${number}.`, writtenAt: env.clock.now() };
      await marta.call('POST /messages', {
        body: { ...header, ...encryptMessage(key, content, header, randomBytes) },
      });
    }
    await wanda.call('PUT /conversations/:conversationId/read', { params, body: { position: 25 } });
  });

  test('loads its earlier pages on scrolling up', async () => {
    await senderPc.goto(threadUrl);
    await expect(getMessageLog(senderPc).getByText('Table 60.')).toBeInViewport();
    await getMessageLog(senderPc).hover();
    await expect(async () => {
      await senderPc.mouse.wheel(0, -2000);
      await expect(getMessageLog(senderPc).getByText('Table 1.')).toBeInViewport({ timeout: 500 });
    }).toPass();
  });

  test('opens at the first unread message', async () => {
    await getConversationRow(recipientPhone, 'Bar team, 35 unread').click();
    await expect(recipientPhone.getByText('New messages')).toBeInViewport();
    await expect(getMessageLog(recipientPhone).getByText('Table 26.')).toBeInViewport();
  });
});

test.describe('on a second device', () => {
  let phone, pc;

  test.beforeEach(async ({ env, openScreen }) => {
    const { marta, wanda } = await createCrew(env);
    const conversationId = await createGroup(marta, [wanda]);
    phone = await openScreen(marta, 'Conversation', {
      device: 'phone',
      params: { conversationId },
    });
    await sendMessage(phone, 'Earlier briefing');
    pc = await openScreen(marta, 'Chat');
    await pc.getByRole('button', { name: 'Link this device' }).click();
  });

  test('a link code unlocks the history', async () => {
    await phone.goto('/app/chat-devices');
    await phone.getByRole('button', { name: 'Show a code' }).click();
    const code = await phone.getByText(/^(\w{4}-){5}\w+$/).textContent();
    await pc.getByRole('textbox', { name: 'Link code' }).fill(code);
    await pc.keyboard.press('Enter');

    await getConversationRow(pc, 'Bar team').click();
    await expect(getMessageLog(pc).getByText('Earlier briefing')).toBeVisible();
  });

  test('starting afresh leaves the history unreadable', async () => {
    await pc.getByRole('button', { name: 'Start afresh' }).click();
    await pc.getByRole('dialog').getByRole('button', { name: 'Start afresh' }).click();

    await getConversationRow(pc, 'Bar team').click();
    await expect(pc.getByText('Earlier messages cannot be read here')).toBeVisible();
    await expect(pc.getByText('Earlier briefing')).toBeHidden();
  });
});
