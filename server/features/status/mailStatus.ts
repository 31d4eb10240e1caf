import type { MailFault } from '@salver/core/api/routes/status';
import type { ResponseOf } from '@salver/core/api/table';
import { voiceFor } from '@salver/core/locales/voice';
import { HOUR } from '@salver/core/rules/time';
import type { Afterwards } from '../../platform/feature';
import { requireMail } from '../../platform/mail/queueMail';
import { mailFaultOf, withSmtp, type Smtp } from '../../platform/mail/smtp';
import type { MemberScope, OpenScope } from '../../platform/scope';
import { takeTries } from '../../platform/throttle';

const MAX_TEST_MAILS_PER_HOUR = 10;

/** Runs `operation` against the SMTP server. Resolves to the kind of failure, or null on success. */
async function checkSmtp(
  { settings, log }: OpenScope,
  operation: (smtp: Smtp) => Promise<unknown>,
): Promise<MailFault | null> {
  const mailSettings = requireMail(settings);
  try {
    await withSmtp(mailSettings, operation);
    return null;
  } catch (err) {
    log.warn({ err }, 'SMTP check failed');
    return mailFaultOf(err);
  }
}

export async function getMailStatus(scope: OpenScope): Promise<ResponseOf<'GET /system/mail'>> {
  const { mail } = scope.settings;
  if (!mail) return { sender: null, fault: null };
  return { sender: mail.from, fault: await checkSmtp(scope, (smtp) => smtp.verify()) };
}

/** Bypasses the outbox, so that the response reports what the SMTP server answered. */
export async function sendTestMail(
  scope: MemberScope,
  to: string,
): Promise<Afterwards<ResponseOf<'POST /system/mail/test'>>> {
  const { accountId, agency, member } = scope;
  await takeTries(scope, [
    { key: `test mails ${accountId}`, most: MAX_TEST_MAILS_PER_HOUR, per: HOUR },
  ]);
  const { t, language } = voiceFor(member.language);
  const message = {
    to,
    language,
    subject: t('mail.test.subject'),
    heading: t('mail.test.subject'),
    paragraph: t('mail.test.paragraph'),
    footnote: t('mail.test.footnote', { agency: agency.name }),
  };
  return async (openScope) => ({ fault: await checkSmtp(openScope, (smtp) => smtp.send(message)) });
}
