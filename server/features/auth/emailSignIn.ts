import { Refusal } from '@salver/core/api/refusal';
import type { SessionTokens } from '@salver/core/api/routes/auth';
import type { Language } from '@salver/core/locales/catalogue';
import { HOUR } from '@salver/core/rules/time';
import type { AccountScope, OpenScope, PublicScope } from '../../platform/scope';
import { takeTries } from '../../platform/throttle';
import { addMethod, BY_EMAIL, holderOf, signIn, signsInByEmail, type Identity } from './accounts';
import { checkCode, mailCode, spendCode } from './mailedCodes';
import { providerWithId } from './providerCalls';

/** A crew of 300 on one venue's network can each ask three times. */
const CODES_PER_IP_ADDRESS = 1000;

const identityOf = (email: string): Identity => ({
  provider: BY_EMAIL,
  issuer: BY_EMAIL,
  subject: email,
  name: '',
  email,
  emailVouched: true,
});

export async function sendSignInCode(
  scope: PublicScope,
  email: string,
  language: Language,
): Promise<void> {
  if (!signsInByEmail(scope)) throw new Refusal('not_found');
  await takeTries(scope, [{ key: `codes ${scope.ip}`, most: CODES_PER_IP_ADDRESS, per: HOUR }]);
  await mailCode(scope, { email }, language);
}

/**
 * Points to a provider that already holds the address. Where the provider does not vouch for it,
 * the claim may be a stranger's, so the owner of the mailbox can go ahead with `separate`.
 */
async function refuseSecondAccount(
  scope: OpenScope,
  email: string,
  separate: boolean,
): Promise<void> {
  const methods = await scope.shared
    .selectFrom('signInMethods')
    .select(['provider', 'emailVouched'])
    .where('email', '=', email)
    .orderBy('emailVouched', 'desc')
    .execute();
  for (const { provider, emailVouched } of methods) {
    const method = providerWithId(scope, provider)?.name;
    if (method && emailVouched) throw new Refusal('use_other_method', { method });
    if (method && !separate) throw new Refusal('maybe_other_method', { method });
  }
}

export async function signInByEmail(
  scope: PublicScope,
  { email, code, separate }: { email: string; code: string; separate: boolean },
): Promise<SessionTokens> {
  const identity = identityOf(email);
  await checkCode(scope, { email }, code);
  if (!(await holderOf(scope.shared, identity))) await refuseSecondAccount(scope, email, separate);
  await spendCode(scope, { email }, code);
  return signIn(scope, identity);
}

export async function addEmailMethod(
  scope: AccountScope,
  email: string,
  code: string,
): Promise<void> {
  await spendCode(scope, { email }, code);
  await addMethod(scope, identityOf(email));
}
