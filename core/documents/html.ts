import escapeHtml from 'escape-html';

/** Markup that is inserted into a template without escaping. */
export interface Html {
  markup: string;
}

/** `false`, `null` and `undefined` render as nothing, as they do in JSX. */
export type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string. */
export const html = (strings: TemplateStringsArray, ...values: HtmlValue[]): Html => ({
  markup: strings.map((text, index) => text + renderValue(values[index])).join(''),
});

/** Isolates the direction of user text, so that an Arabic name does not reorder adjacent text. */
export const isolateText = (text: string): Html => html`<bdi>${text}</bdi>`;
