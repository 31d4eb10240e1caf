import { setTimeout } from 'node:timers/promises';

const MAIL_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

export const createEmailAddress = () => `${crypto.randomUUID()}@example.com`;

/** Returns the messages that the mail catcher has received for `address`, oldest first. */
export const listMail = (env, address) => env.mail.messages.filter(({ to }) => to === address);

/** Waits for the next message to `address`, and removes it from the mail catcher. */
export async function takeMail(env, address) {
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const index = env.mail.messages.findIndex(({ to }) => to === address);
    if (index >= 0) return env.mail.messages.splice(index, 1)[0];
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`No mail to ${address} within ${MAIL_TIMEOUT_MS} ms`);
}

export async function takeMailedCode(env, address) {
  const { subject } = await takeMail(env, address);
  return subject.match(/\d{6}/)[0];
}
