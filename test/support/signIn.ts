import { createHash, randomBytes } from 'node:crypto';
import { createApiUser } from '../../bench/support/apiUser';
import { createEmailAddress, takeMailedCode } from './mail';

export const APP_RETURN_URL = 'salver://app/sign-in';

export const createLogin = (values) => ({
  name: 'Ana Ruiz',
  email: createEmailAddress(),
  ...values,
});

export function createAuthorizationRequest(values) {
  const verifier = randomBytes(32).toString('base64url');
  const query = {
    redirect_uri: APP_RETURN_URL,
    state: 'app-state',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...values,
  };
  return { verifier, query };
}

/** Returns a function that fetches like a browser: it keeps cookies and follows HTTP redirects. */
function createUserAgent() {
  const cookies = new Map();
  return async function navigate(url, form) {
    if (!url.startsWith('http')) return { url };
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: { cookie: [...cookies.values()].join('; ') },
      redirect: 'manual',
    });
    for (const header of response.headers.getSetCookie()) {
      cookies.set(header.split('=')[0], header.split(';')[0]);
    }
    const html = await response.text();
    const location = response.headers.get('location');
    return location ? navigate(new URL(location, url).href) : { url, html };
  };
}

function parseFormPost(html) {
  const inputs = [...html.matchAll(/name="(\w+)" value="([^"]*)"/g)];
  return {
    action: html.match(/action="([^"]+)"/)[1],
    form: inputs.map(([, name, value]) => [name, value.replaceAll('&quot;', '"')]),
  };
}

/**
 * Runs the browser part of a sign-in, and resolves to the PKCE verifier and the query parameters
 * that return to the app. An empty `login` cancels at the provider.
 */
export async function authorize(env, provider, login) {
  const { verifier, query } = createAuthorizationRequest();
  const { location } = await env.anonymous.call('GET /auth/authorize/:provider', {
    params: { provider },
    query,
  });
  const navigate = createUserAgent();
  const loginPage = await navigate(location);
  let page = await navigate(loginPage.url, login);
  if (page.html) {
    const { action, form } = parseFormPost(page.html);
    page = await navigate(action, form);
  }
  return { verifier, ...Object.fromEntries(new URL(page.url).searchParams) };
}

export async function fetchIdToken(env, provider, login) {
  const { code, verifier } = await authorize(env, provider, login);
  const { idToken } = await env.anonymous.call('POST /auth/token', { body: { code, verifier } });
  return idToken;
}

/** Resolves to the session tokens merged with an `ApiUser` for the account. */
export async function signInWithProvider(env, provider, login = createLogin()) {
  const idToken = await fetchIdToken(env, provider, login);
  return createApiUser(env, await env.anonymous.call('POST /auth/sso', { body: { idToken } }));
}

export async function requestSignInCode(env, email) {
  await env.anonymous.call('POST /auth/email/code', { body: { email, language: 'en' } });
  return takeMailedCode(env, email);
}

/** Resolves to the session tokens merged with an `ApiUser` for the account. */
export async function signInWithEmail(env, email = createEmailAddress()) {
  const code = await requestSignInCode(env, email);
  return createApiUser(
    env,
    await env.anonymous.call('POST /auth/email', { body: { email, code } }),
  );
}
