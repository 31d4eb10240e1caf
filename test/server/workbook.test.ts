import { buildXlsx } from '@salver/server/platform/xlsx/buildXlsx';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';

function buildRow(kind, values, currency = 'EUR') {
  const columns = values.map(() => ({ header: 'Header', kind }));
  return buildXlsx({ currency, sheets: [{ name: 'Sheet', columns, rows: [values] }] });
}
const readRow = async (bytes) => (await readSheet(Buffer.from(bytes), { trim: false }))[1];
const readPart = (bytes, path) => strFromU8(unzipSync(bytes)[`xl/${path}.xml`]);

test.each([
  ['text', '007', '007'],
  ['text', '=SUM(A1) <b>x</b>', '=SUM(A1) <b>x</b>'],
  ['number', 0, 0],
  ['hours', 4.25, 4.25],
  ['money', '-51.43', -51.43],
  ['percent', 0.25, 0.25],
  ['date', '2027-06-12', new Date('2027-06-12')],
  ['dateTime', Date.parse('2027-06-12T18:00Z'), new Date('2027-06-12T18:00Z')],
])('a %s cell of %j is read back with its type', async (kind, value, expected) => {
  expect(await readRow(buildRow(kind, [value]))).toEqual([expected]);
});

test('any printable text is read back unchanged', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ minLength: 1 }),
      fc.string({ unit: 'grapheme', minLength: 1 }),
      async (...texts) => {
        expect(await readRow(buildRow('text', texts))).toEqual(texts);
      },
    ),
  ));

test('control characters and literal escape sequences are escaped', () => {
  const xml = readPart(buildRow('text', ['a\u0001b _x0041_']), 'sharedStrings');
  expect(xml).toContain('a_x0001_b _x005F_x0041_');
});

test('columns continue past Z', async () => {
  const values = Array.from({ length: 60 }, (_, index) => index);
  expect(await readRow(buildRow('number', values))).toEqual(values);
});

test('the header row is frozen', () => {
  expect(readPart(buildRow('text', ['a']), 'worksheets/sheet1')).toMatch(
    /<pane ySplit="1"[^>]*state="frozen"/,
  );
});

test('a column is wider than its longest text', () => {
  expect(readPart(buildRow('text', ['x'.repeat(30)]), 'worksheets/sheet1')).toContain('width="34"');
});

test.each([
  ['EUR', '#,##0.00##'],
  ['JPY', '#,##0'],
  ['KWD', '#,##0.000#'],
])('amounts in %s have the format %s', (currency, expected) => {
  expect(readPart(buildRow('money', ['1'], currency), 'styles')).toContain(`"${expected}"`);
});
