import { createHash } from 'node:crypto';
import { text } from 'node:stream/consumers';
import type OidcProvider from 'oidc-provider';
import { interactionPolicy } from 'oidc-provider';
import { renderLoginPage, renderPage } from './loginPage';
import type { ProviderProfile } from './profiles';
import type { Login } from './testLogins';

export const LOGIN_PATH = '/login';

/** Builds a policy that shows the login page on each authorization and asks for no consent. */
export function createLoginPolicy(): interactionPolicy.Prompt[] {
  const { Prompt, Check } = interactionPolicy;
  const check = new Check('no_login', 'No login is selected', (ctx) => !ctx.oidc.result?.login);
  return [new Prompt({ name: 'select_account', requestable: true }, check)];
}

/** Serves the login page, and adds each submitted login to `logins` under its subject. */
export function serveLoginPage(
  provider: OidcProvider,
  profile: ProviderProfile,
  logins: Map<string, Login>,
): void {
  provider.use(async (ctx, next) => {
    if (!ctx.path.startsWith(LOGIN_PATH)) return next();
    const interaction = await provider.interactionDetails(ctx.req, ctx.res).catch(() => undefined);
    if (!interaction) {
      ctx.status = 400;
      ctx.body = renderPage('This sign-in has ended', '<p>Open the app to start another.</p>');
      return;
    }
    const { params } = interaction;
    if (ctx.method === 'GET') {
      ctx.body = renderLoginPage(profile.name);
      return;
    }

    const { name = '', email } = Object.fromEntries(new URLSearchParams(await text(ctx.req)));
    ctx.status = 303;
    if (!email) {
      const result = { error: profile.cancelError };
      return ctx.redirect(await provider.interactionResult(ctx.req, ctx.res, result));
    }

    const accountId = createHash('sha256').update(email.toLowerCase()).digest('hex').slice(0, 24);
    logins.set(accountId, { name, email });
    const grant = new provider.Grant({ accountId, clientId: String(params.client_id) });
    grant.addOIDCScope(String(params.scope));
    const result = {
      select_account: {},
      login: { accountId },
      consent: { grantId: await grant.save() },
    };
    ctx.redirect(await provider.interactionResult(ctx.req, ctx.res, result));
  });
}
