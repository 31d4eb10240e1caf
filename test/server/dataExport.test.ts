import readExcelFile from 'read-excel-file/universal';
import { beforeAll, expect, test } from 'vitest';
import { createDataSubject, SUBJECT } from '../support/dataSubject';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

/** Maps each sheet's name to its rows, as objects keyed by header. */
async function parseExport({ bytes }) {
  const sheets = await readExcelFile(new Blob([bytes]));
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headers, ...rows] }) => [
      sheet,
      rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]]))),
    ]),
  );
}

let fixture;
let ownExport;
let managerExport;

beforeAll(async () => {
  fixture = await createDataSubject(env);
  const { manager, worker } = fixture;
  ownExport = await parseExport(await worker.call('GET /me/data-export'));
  managerExport = await parseExport(
    await manager.call('GET /members/:memberId/data-export', { params: { memberId: worker.id } }),
  );
});

test("a member's export contains every stored personal value", () => {
  const text = JSON.stringify(ownExport);
  expect(Object.values(SUBJECT).filter((value) => !text.includes(value))).toEqual([]);
});

test("a member's export contains no data of a colleague", () => {
  expect(JSON.stringify(ownExport)).not.toMatch(/Wanda|Covered for/);
  expect(ownExport.Payslips).toMatchObject([{ Hours: 5, Total: 95 }]);
});

test("a member's export lists the shifts that the planner proposed them for", () => {
  expect(ownExport['Proposed shifts']).toMatchObject([{ Event: 'Spring Gala' }]);
});

test("times are in the venue's zone", () => {
  expect(ownExport.Attendance[0]['Check-in']).toEqual(new Date('2027-04-20T18:00:00Z'));
});

test("a manager's export contains the pay records", () => {
  expect(managerExport.Payslips).toEqual(ownExport.Payslips);
});

test.each(['homeLat', 'pingLat', 'signInEmail', 'device', 'cipherText'])(
  "a manager's export omits %s",
  (field) => {
    expect(JSON.stringify(managerExport)).not.toContain(String(SUBJECT[field]));
  },
);

test("a manager's own export counts their changes to others without the details", async () => {
  const sheets = await parseExport(await fixture.manager.call('GET /me/data-export'));
  expect(sheets['Changes made']).toContainEqual({
    Date: new Date('2027-04-20'),
    Kind: 'Hours corrected',
    Quantity: 1,
  });
  expect(JSON.stringify(sheets)).not.toContain(SUBJECT.correctionReason);
});

test('a deactivated member gets the export in their language', async () => {
  const { agency } = fixture;
  const worker = await agency.createWorker({
    name: 'Ana/Gil',
    language: 'it',
    deactivatedAt: agency.createdAt,
  });
  const file = await worker.call('GET /me/data-export');
  expect(file.name).toBe('Dati personali Ana Gil 2027-05-03.xlsx');
  expect((await parseExport(file)).Profilo[0]).toEqual({
    Dato: 'Nome e cognome',
    Valore: 'Ana/Gil',
  });
});
