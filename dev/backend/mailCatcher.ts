import { buffer } from 'node:stream/consumers';
import type { Readable } from 'node:stream';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listen } from './httpServer';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  /** The HTML part, with its attached images inlined as data URLs. */
  html: string;
}

export interface MailCatcher {
  smtpUrl: string;
  /** The received messages, oldest first. */
  messages: CaughtMail[];
  /** While false, connections are refused with a 421 reply. */
  isAvailable: boolean;
  close(): Promise<void>;
}

async function parseMail(stream: Readable): Promise<CaughtMail> {
  const mail = await PostalMime.parse(await buffer(stream), { attachmentEncoding: 'base64' });
  let html = mail.html ?? '';
  for (const { contentId = '', mimeType, content } of mail.attachments) {
    html = html.replaceAll(`cid:${contentId.slice(1, -1)}`, `data:${mimeType};base64,${content}`);
  }
  return {
    to: mail.to?.[0]?.address ?? '',
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html,
  };
}

const createSmtpError = (responseCode: number, message: string): Error =>
  Object.assign(new Error(message), { responseCode });

/** Starts an SMTP server on loopback that keeps mail in memory. It rejects `.invalid` recipients. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_, callback) {
      callback(catcher.isAvailable ? null : createSmtpError(421, 'Service not available'));
    },
    onRcptTo({ address }, _, callback) {
      callback(address.endsWith('.invalid') ? createSmtpError(550, 'Mailbox unavailable') : null);
    },
    onData(stream, _, callback) {
      parseMail(stream).then((mail) => {
        catcher.messages.push(mail);
        callback();
      }, callback);
    },
  });
  // Without a listener, a client that resets its connection would crash the process.
  smtpServer.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
  const port = await listen(smtpServer.server, '127.0.0.1', 0);
  const catcher: MailCatcher = {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    messages: [],
    isAvailable: true,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
  return catcher;
}
