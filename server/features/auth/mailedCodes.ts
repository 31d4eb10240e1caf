import { randomInt } from 'node:crypto';
import { invalidField } from '@salver/core/api/refusal';
import type { Language } from '@salver/core/locales/catalogue';
import { voiceFor } from '@salver/core/locales/voice';
import { MAILED_CODE_LENGTH, MAILED_CODE_MINUTES } from '@salver/core/rules/signIn';
import { DAY, HOUR, MINUTE, toIso } from '@salver/core/rules/time';
import { queueMail } from '../../platform/mail/queueMail';
import type { OpenScope } from '../../platform/scope';
import { keyedHashOf } from '../../platform/secrets';
import { takeTries } from '../../platform/throttle';

const MOST_TRIES = 5;

/** What a code proves: the address for signing in, or with `memberId` for that member's notices. */
export interface CodeFor {
  email: string;
  memberId?: string;
}

const purposeOf = ({ settings }: OpenScope, { email, memberId = 'sign-in' }: CodeFor): string =>
  keyedHashOf(`code for ${memberId} ${email}`, settings.sessionSecret);

function hashesOf(
  scope: OpenScope,
  what: CodeFor,
  code: string,
): Record<'purpose' | 'codeHash', string> {
  const purpose = purposeOf(scope, what);
  return {
    purpose,
    codeHash: keyedHashOf(`code ${purpose} ${code}`, scope.settings.sessionSecret),
  };
}

/** Mails a new code, which replaces any earlier one. Nothing in it depends on who has an account. */
export async function mailCode(scope: OpenScope, what: CodeFor, language: Language): Promise<void> {
  const { email, memberId } = what;
  const topic = memberId ? 'confirmAddress' : 'signInCode';
  await takeTries(scope, [
    { key: `${topic} ${email}`, most: 5, per: HOUR },
    { key: `${topic} ${email}`, most: 12, per: DAY },
  ]);
  const code = String(randomInt(10 ** MAILED_CODE_LENGTH)).padStart(MAILED_CODE_LENGTH, '0');
  const expiresAt = scope.now + MAILED_CODE_MINUTES * MINUTE;
  const row = { ...hashesOf(scope, what, code), tries: 0, expiresAt: toIso(expiresAt) };
  await scope.shared
    .insertInto('mailedCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('purpose').doUpdateSet(row))
    .execute();

  const { t } = voiceFor(language);
  const letter = {
    to: email,
    language,
    subject: t(`mail.${topic}.subject`, { code }),
    heading: t(`mail.${topic}.heading`),
    paragraph: t('mail.codeUse', { minutes: MAILED_CODE_MINUTES }),
    code,
    footnote: t('mail.codeNotYours'),
  };
  await queueMail(scope, [
    { letter, urgent: true, expiresAt, concerns: memberId ? [memberId] : [] },
  ]);
}

/** Refuses unless this is the code. The try is counted first, so that no burst gets extra ones. */
export async function checkCode(scope: OpenScope, what: CodeFor, code: string): Promise<void> {
  const { purpose, codeHash } = hashesOf(scope, what, code);
  const live = await scope.shared
    .updateTable('mailedCodes')
    .set((eb) => ({
      tries: eb('tries', '+', eb.case().when('codeHash', '=', codeHash).then(0).else(1).end()),
    }))
    .where('purpose', '=', purpose)
    .where('tries', '<', MOST_TRIES)
    .where('expiresAt', '>', toIso(scope.now))
    .returning('codeHash')
    .executeTakeFirst();
  if (!live) throw invalidField('code', 'code_expired');
  if (live.codeHash !== codeHash) throw invalidField('code', 'wrong_code');
}

/** Checks a code and uses it up. */
export async function spendCode(scope: OpenScope, what: CodeFor, code: string): Promise<void> {
  await checkCode(scope, what, code);
  const spent = await scope.shared
    .deleteFrom('mailedCodes')
    .where((eb) => eb.and(hashesOf(scope, what, code)))
    .returning('purpose')
    .executeTakeFirst();
  if (!spent) throw invalidField('code', 'code_expired');
}
