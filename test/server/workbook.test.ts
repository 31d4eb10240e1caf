import { buildTable } from '@salver/core/documents/table';
import { toInstant, wallClock } from '@salver/core/rules/time';
import { createWorkbookFile } from '@salver/server/platform/workbook';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';

test('numbers and dates are typed cells, and text stays text', async () => {
  const checkIn = wallClock(toInstant('2027-06-12T16:00:00Z'), 'Europe/Rome');
  const values = {
    text: '=SUM(A1) <b>x</b>',
    number: 4.25,
    money: '51.43',
    date: '2027-06-12',
    dateTime: checkIn,
  };
  const columns = Object.keys(values).map((kind) => ({
    header: kind,
    kind,
    value: (row) => row[kind],
  }));
  const file = await createWorkbookFile('pay', {
    currency: 'EUR',
    sheets: [buildTable('Pay', [values], columns)],
  });

  expect(file.name).toBe('pay.xlsx');
  const [header, row] = await readSheet(Buffer.from(file.bytes));
  expect(header).toEqual(Object.keys(values));
  expect(row.slice(0, 4)).toEqual([values.text, 4.25, 51.43, new Date('2027-06-12')]);
  expect(row[4].getTime()).toBeCloseTo(Date.parse('2027-06-12T18:00:00Z'), -1);
});
