import { Refusal } from '@salver/core/api/refusal';
import { authRoutes } from '@salver/core/api/routes/auth';
import { PROVIDER_KINDS } from '@salver/core/rules/signIn';
import { toIso } from '@salver/core/rules/time';
import { handle, type Feature } from '../../platform/feature';
import type { OpenScope } from '../../platform/scope';
import { addMethod, listMethods, removeMethod, signIn, signsInByEmail } from './accounts';
import { deleteAccountIfUnused, deleteReleasedAccounts, revokeTokens } from './deleteAccount';
import { addEmailMethod, sendSignInCode, signInByEmail } from './emailSignIn';
import { beginRelay, redeemIdToken, returnFromProvider, tradeCode } from './relay';
import {
  endSession,
  listDevices,
  refreshSession,
  SESSION_IDLE_LIMIT,
  signOutDevice,
  signOutOtherDevices,
} from './sessions';

async function forgetExpired({ shared, now }: OpenScope): Promise<void> {
  for (const table of ['signInRelays', 'mailedCodes', 'throttles', 'tokensToRevoke'] as const) {
    await shared.deleteFrom(table).where('expiresAt', '<=', toIso(now)).execute();
  }
  await shared
    .deleteFrom('sessions')
    .where('refreshedAt', '<=', toIso(now - SESSION_IDLE_LIMIT))
    .execute();
}

export const auth: Feature = {
  routes: handle(authRoutes, {
    'GET /auth/methods': async (scope) => ({
      providers: PROVIDER_KINDS.flatMap((kind) =>
        scope.settings.signIn.providers.filter((provider) => provider.kind === kind),
      ),
      email: signsInByEmail(scope),
    }),
    'GET /auth/authorize/:provider': (scope, { params, query }) =>
      beginRelay(scope, params.provider, query),
    'GET /auth/callback/:provider': (scope, { params, query }) =>
      returnFromProvider(scope, params.provider, query),
    'POST /auth/callback/:provider': (scope, { params, body }) =>
      returnFromProvider(scope, params.provider, body),
    'POST /auth/token': (scope, { body }) => tradeCode(scope, body.code, body.verifier),
    'POST /auth/sso': async (scope, { body }) =>
      signIn(scope, await redeemIdToken(scope, body.idToken)),
    'POST /auth/email/code': (scope, { body }) => sendSignInCode(scope, body.email, body.language),
    'POST /auth/email': (scope, { body }) => signInByEmail(scope, body),
    'POST /auth/refresh': (scope, { body }) => refreshSession(scope, body.refreshToken),
    'POST /auth/sign-out': (scope) => endSession(scope, scope.sessionId),

    'GET /account': async (scope) => ({
      methods: await listMethods(scope),
      devices: await listDevices(scope),
    }),
    'DELETE /account': async (scope) => {
      if (!(await deleteAccountIfUnused(scope, scope.accountId)))
        throw new Refusal('account_in_use');
      scope.inBackground(revokeTokens);
    },
    'POST /account/methods/sso': async (scope, { body }) =>
      addMethod(scope, await redeemIdToken(scope, body.idToken)),
    'POST /account/methods/email': (scope, { body }) =>
      addEmailMethod(scope, body.email, body.code),
    'DELETE /account/methods/:methodId': (scope, { params }) =>
      removeMethod(scope, params.methodId),
    'DELETE /account/sessions/:sessionId': (scope, { params }) =>
      signOutDevice(scope, params.sessionId),
    'DELETE /account/sessions': signOutOtherDevices,
  }),
  chores: [
    { name: 'forget expired sign-ins', run: forgetExpired },
    { name: 'delete released accounts', run: deleteReleasedAccounts },
  ],
};
