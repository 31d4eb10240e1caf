import { BRAND } from '@salver/core/brand';
import type { Language } from '@salver/core/locales/catalogue';
import escape from 'escape-html';

interface Link {
  label: string;
  url: string;
}

/** What an e-mail says, all of it plain text. */
export interface Letter {
  to: string;
  language: Language;
  subject: string;
  heading: string;
  paragraph?: string;
  code?: string;
  items?: (Link & { lines: string[] })[];
  button?: Link;
  footnote: string;
  footLink?: Link;
}

/** The content id of the mark. It is attached, because mail programs show no SVG. */
export const MARK_CID = 'mark@salver';

const FONT = "font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

const joined = (parts: (string | undefined)[], between: string): string =>
  parts.filter(Boolean).join(between);

export const letterText = (letter: Letter): string =>
  joined(
    [
      letter.heading,
      letter.paragraph,
      letter.code,
      ...(letter.items ?? []).map(({ label, lines, url }) => [label, ...lines, url].join('\n')),
      letter.button && `${letter.button.label}: ${letter.button.url}`,
      `-- \n${letter.footnote}`,
      letter.footLink && `${letter.footLink.label}: ${letter.footLink.url}`,
    ],
    '\n\n',
  );

const link = ({ label, url }: Link, style: string): string =>
  `<a href="${escape(url)}" style="${style}">${escape(label)}</a>`;

const itemHtml = (item: Link & { lines: string[] }): string =>
  `<div style="margin-top:12px;padding:12px 16px;border:1px solid #E5E7EB;border-left:4px solid ${BRAND.blue};border-radius:12px">` +
  link(item, `color:${BRAND.blue};font-weight:600;text-decoration:none`) +
  item.lines
    .map((line) => `<div style="font-size:14px;color:#4B5563">${escape(line)}</div>`)
    .join('') +
  '</div>';

export function letterHtml(letter: Letter): string {
  const { paragraph, code, items = [], button, footLink } = letter;
  const content = [
    `<h1 style="margin:0;font-size:20px;font-weight:600">${escape(letter.heading)}</h1>`,
    paragraph && `<p style="margin:12px 0 0;color:#4B5563">${escape(paragraph)}</p>`,
    code &&
      `<p style="margin:20px 0 0;padding:16px;border-radius:12px;background:#F3F4F6;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center">${escape(code)}</p>`,
    ...items.map(itemHtml),
    button &&
      `<p style="margin:20px 0 0">${link(button, `display:block;padding:14px;border-radius:12px;background:${BRAND.blue};color:${BRAND.white};font-weight:600;text-align:center;text-decoration:none`)}</p>`,
  ];
  return `<!doctype html>
<html lang="${letter.language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escape(letter.subject)}</title></head>
<body style="margin:0;padding:24px 16px;background:#F9FAFB">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:520px;${FONT};font-size:16px;line-height:1.5;color:#111827;overflow-wrap:anywhere">
<tr><td style="padding-bottom:16px;font-size:22px;font-weight:700;color:${BRAND.blue}"><img src="cid:${MARK_CID}" width="36" height="36" alt="" style="vertical-align:middle;margin-right:10px"><span style="vertical-align:middle">${BRAND.name}</span></td></tr>
<tr><td style="padding:24px;border:1px solid #E5E7EB;border-radius:12px;background:${BRAND.white}">${joined(content, '\n')}</td></tr>
<tr><td style="padding:16px 4px;font-size:12px;color:#646B78">${escape(letter.footnote)} ${footLink ? link(footLink, 'color:#646B78') : ''}</td></tr>
</table></body></html>`;
}
