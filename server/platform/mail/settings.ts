import { z } from 'zod';
import { readEnvironment, type Environment } from '../environment';

export interface MailSettings {
  smtpUrl: string;
  from: string;
}

export function readMailSettings(environment: Environment): MailSettings | undefined {
  if (!environment.SMTP_URL && !environment.MAIL_FROM) return undefined;
  const { SMTP_URL, MAIL_FROM } = readEnvironment(environment, {
    SMTP_URL: z
      .url({ protocol: /^smtps?$/ })
      .describe('your mail server, such as smtps://user:password@mail.example.com'),
    MAIL_FROM: z
      .string()
      .includes('@')
      .describe('the sender, such as "Salver <salver@example.com>"'),
  });
  return { smtpUrl: SMTP_URL, from: MAIL_FROM };
}
