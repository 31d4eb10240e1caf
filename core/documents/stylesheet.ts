import { BRAND } from '../brand';

const LETTER_PAPER_COUNTRIES = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'GT', 'PA', 'PH', 'VE'];

/** In points. */
export interface PageSize {
  width: number;
  height: number;
  margin: number;
}

const A4: PageSize = { width: 595, height: 842, margin: 42 };
const LETTER: PageSize = { width: 612, height: 792, margin: 42 };

export const getPageSize = (country: string): PageSize =>
  LETTER_PAPER_COUNTRIES.includes(country) ? LETTER : A4;

const FONTS = "'Noto Sans', 'Noto Sans Arabic', -apple-system, Roboto, 'Segoe UI', sans-serif";

export const PAGE_NUMBER_STYLES = `
@page {
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 7.5pt ${FONTS}; color: var(--muted); }
}`;

export const buildStylesheet = ({ width, height, margin }: PageSize): string => `
@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
:root {
  --text: #111827; --muted: #4B5563; --hairline: #E5E7EB; --well: #F3F4F6; --primary: ${BRAND.blue};
  --green: #047857; --green-tint: #D1FAE5; --amber: #92400E; --amber-tint: #FEF3C7;
}
* { box-sizing: border-box; margin: 0; }
body {
  font: 9pt/1.4 ${FONTS}; color: var(--text);
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
bdi { overflow-wrap: anywhere; }
article + article { break-before: page; }

header {
  display: flex; justify-content: space-between; gap: 24pt;
  padding-bottom: 12pt; border-bottom: 1.5pt solid var(--primary);
}
.agency { display: flex; gap: 10pt; }
.agency svg { flex: none; }
.agency strong { font-size: 12pt; }
.multiline { white-space: pre-line; }
.title { flex: none; max-width: 50%; text-align: right; }
h1 { font-size: 17pt; line-height: 1.2; color: var(--primary); }
.muted { color: var(--muted); font-size: 8pt; font-weight: 400; }

dl { display: flex; flex-wrap: wrap; gap: 8pt 28pt; margin-top: 14pt; }
dt { color: var(--muted); font-size: 8pt; white-space: nowrap; }
dd { font-size: 11pt; font-weight: 700; }
.notice {
  margin-top: 12pt; padding: 7pt 10pt; border-radius: 6pt;
  color: var(--amber); background: var(--amber-tint);
}

table { width: 100%; margin-top: 14pt; border-collapse: collapse; font-size: 8.5pt; }
tr { break-inside: avoid; }
th, td { padding: 4pt 5pt; text-align: left; vertical-align: top; }
th { background: var(--well); color: var(--muted); font-size: 7.5pt; vertical-align: bottom; }
th.caption { padding-left: 0; background: none; font-weight: 400; }
.rows tr { border-bottom: 0.5pt solid var(--hairline); }
.numeric { text-align: right; white-space: nowrap; }
th.numeric { white-space: normal; }
.nowrap { white-space: nowrap; }
.totals { break-before: avoid; font-weight: 700; border-top: 1pt solid var(--text); }

.closing { break-inside: avoid; padding-top: 12pt; }
.summary { width: 52%; margin-left: auto; }
.amount { display: flex; justify-content: space-between; gap: 12pt; padding: 2.5pt 10pt; }
.amount.total {
  margin: 5pt 0; padding: 9pt 10pt; border-radius: 8pt; align-items: center;
  font-size: 12pt; font-weight: 700; color: var(--green); background: var(--green-tint);
}
.statement { margin-top: 18pt; font-size: 10.5pt; }
.signatures { display: flex; gap: 36pt; margin-top: 64pt; }
.signatures p { flex: 1; padding-top: 4pt; border-top: 0.5pt solid var(--muted); }
.note { margin-top: 12pt; }
`;
