import { join } from 'node:path';
import type { MailFault } from '@salver/core/api/routes/status';
import { SECOND } from '@salver/core/rules/time';
import { createTransport } from 'nodemailer';
import { serverFolder } from '../serverFolder';
import { letterHtml, letterText, MARK_CID, type Letter } from './letter';
import type { MailSettings } from './settings';

export const SMTP_CONNECTIONS = 3;

export interface Smtp {
  send(letter: Letter, messageId?: string): Promise<unknown>;
  /** Connects and signs in, and sends nothing. */
  verify(): Promise<unknown>;
}

/** Runs work with connections to the mail server, which are closed afterwards. */
export async function withSmtp<Result>(
  { smtpUrl, from }: MailSettings,
  work: (smtp: Smtp) => Promise<Result>,
): Promise<Result> {
  // nodemailer takes its options from the address, where an operator may have set them already.
  const url = new URL(smtpUrl);
  const defaults = {
    pool: true,
    maxConnections: SMTP_CONNECTIONS,
    maxRequeues: 0,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 60 * SECOND,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);
  const mark = {
    filename: 'salver.png',
    path: join(serverFolder, 'assets/mark.png'),
    cid: MARK_CID,
  };
  try {
    return await work({
      verify: () => transport.verify(),
      send: (letter, messageId) =>
        transport.sendMail({
          from,
          to: { name: '', address: letter.to },
          subject: letter.subject,
          text: letterText(letter),
          html: letterHtml(letter),
          attachments: [mark],
          headers: { 'Auto-Submitted': 'auto-generated' },
          messageId,
        }),
    });
  } finally {
    transport.close();
  }
}

export function mailFaultOf(error: unknown): MailFault {
  const { code, command } = error as { code?: string; command?: string };
  if (code === 'EAUTH' || code === 'ENOAUTH') return 'login_refused';
  if (command === 'MAIL FROM') return 'sender_refused';
  return code === 'EENVELOPE' || code === 'EMESSAGE' ? 'letter_refused' : 'unreachable';
}
