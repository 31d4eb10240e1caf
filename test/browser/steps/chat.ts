import { expect } from '@playwright/test';

export const getChatTab = (page) => page.getByRole('tab', { name: /^Chat/ });
export const getMessageLog = (page) => page.getByRole('log', { name: 'Messages' });
export const getComposer = (page) => page.getByRole('textbox', { name: 'Message', exact: true });
export const getConversationRow = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name},`) });

/** Starts from any screen that shows the tabs. */
export async function openConversation(page, name) {
  await getChatTab(page).click();
  await getConversationRow(page, name).click();
  await expect(getComposer(page)).toBeVisible();
}

export async function queueMessage(page, text) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(getMessageLog(page).getByText(text)).toBeVisible();
}

/** Sends `text` in the open conversation, and waits until the server has it. */
export async function sendMessage(page, text) {
  await queueMessage(page, text);
  await expect(
    getMessageLog(page).getByRole('img', { name: /Waiting to send|Not sent/ }),
  ).toHaveCount(0);
}

/** Starts from the Chat screen. */
export async function startDirectChat(page, name) {
  await page.getByRole('button', { name: 'New chat' }).click();
  await page.getByRole('dialog', { name: 'New chat' }).getByRole('button', { name }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Starts from the Chat screen. */
export async function createGroupChat(page, { name, memberNames }) {
  await page.getByRole('button', { name: 'New chat' }).click();
  await page.getByRole('button', { name: 'New group' }).click();
  const dialog = page.getByRole('dialog', { name: 'New group' });
  await dialog.getByRole('textbox', { name: 'Group name' }).fill(name);
  for (const memberName of memberNames) {
    await dialog.getByRole('checkbox', { name: memberName }).click();
  }
  await dialog.getByRole('button', { name: 'Create group' }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}
