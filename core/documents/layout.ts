import { markSvg } from '../brand';
import type { Decimal } from '../rules/money';
import type { DateRange } from '../rules/time';
import type { DocumentContext } from './context';
import { html, isolateText, type Html } from './html';
import { buildStylesheet, getPageSize, PAGE_NUMBER_STYLES } from './stylesheet';

interface PageOptions {
  title: string;
  articles: Html[];
  numbered?: boolean;
  landscape?: boolean;
}

/** Renders a self-contained HTML page, in which each of `articles` starts a new sheet of paper. */
export function renderPage(
  { agency, format }: DocumentContext,
  { title, articles, numbered = true, landscape = false }: PageOptions,
): string {
  const portrait = getPageSize(agency.country);
  const size = landscape
    ? { ...portrait, width: portrait.height, height: portrait.width }
    : portrait;
  const css = buildStylesheet(size) + (numbered ? PAGE_NUMBER_STYLES : '');
  const style: Html = { markup: `<style>${css}</style>` };
  return html`<!doctype html>
    <html lang="${format.locale}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        ${articles.map((article) => html`<article>${article}</article>`)}
      </body>
    </html>`.markup;
}

export function renderLetterhead(
  { agency, t, format }: DocumentContext,
  title: string,
  range: DateRange,
): Html {
  const logo: Html = { markup: markSvg(40) };
  const taxNumber = agency.taxNumber && html`${t('taxNumber')} ${isolateText(agency.taxNumber)}`;
  return html`<header>
    <div class="agency">
      ${logo}
      <div>
        <strong>${isolateText(agency.legalName || agency.name)}</strong>
        <p class="muted multiline">${isolateText(agency.address)}</p>
        <p class="muted">${taxNumber}</p>
      </div>
    </div>
    <div class="title">
      <h1>${title}</h1>
      <p>${format.dateRange(range)}</p>
    </div>
  </header>`;
}

export type Field = [label: string, value: string | false | null | undefined];

/** Renders labelled values in a row, omitting the empty ones. */
export function renderFields(fields: Field[]): Html {
  const items = fields.map(
    ([label, value]) =>
      value &&
      html`<div>
        <dt>${label}</dt>
        <dd>${isolateText(value)}</dd>
      </div>`,
  );
  return html`<dl>${items}</dl>`;
}

export const renderNotice = (text: string): Html => html`<p class="notice">${text}</p>`;

export function renderAmount(
  { formatMoney }: DocumentContext,
  label: string,
  amount: Decimal,
  variant: 'line' | 'total' = 'line',
): Html {
  return html`<p class="amount ${variant}">
    <span>${label}</span><span class="numeric">${formatMoney(amount)}</span>
  </p>`;
}

export const renderNote = ({ t, format, today }: DocumentContext, note: string): Html =>
  html`<p class="note muted">${note} ${t('createdOn', { date: format.date(today) })}</p>`;
