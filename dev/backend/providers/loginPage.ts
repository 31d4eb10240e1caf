import escape from 'escape-html';
import { TEST_LOGINS, type Login } from './testLogins';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.4 system-ui, sans-serif }
  body { max-width: 360px; margin: 32px auto; padding: 0 20px }
  h1 { margin: 0; font-size: 22px }
  form, label { display: grid; gap: 6px; margin: 8px 0 }
  button, input { min-height: 44px; padding: 6px 14px; border: 1px solid #848b98; border-radius: 12px;
    box-sizing: border-box; background: none; color: inherit; font: inherit }
  button, summary { cursor: pointer }
  button:has(b) { text-align: left }
  b { display: block }
  summary { padding: 12px 0 }`;

export const renderPage = (title: string, bodyHtml: string): string => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,"><title>${escape(title)}</title><style>${STYLE}</style>
<main><h1>${escape(title)}</h1>${bodyHtml}</main></html>`;

const renderLoginForm = ({ name, email }: Login): string => `<form method="post">
  <input type="hidden" name="name" value="${escape(name)}">
  <button name="email" value="${escape(email)}"><b>${escape(name)}</b> ${escape(email)}</button>
</form>`;

export const renderLoginPage = (providerName: string): string =>
  renderPage(
    'Choose a test login',
    `<p>This is a local stand-in for ${escape(providerName)}.</p>
    ${Object.values(TEST_LOGINS).map(renderLoginForm).join('')}
    <details><summary>Someone else</summary>
      <form method="post">
        <label>Name <input name="name" required></label>
        <label>E-mail <input name="email" type="email" required></label>
        <button>Sign in</button>
      </form>
    </details>
    <form method="post"><button>Cancel</button></form>`,
  );
