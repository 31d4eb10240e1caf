import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { downloadExport } from '../../bench/support/downloadExport';
import { exportPdfPages, readSheets, setChargeRate } from '../support/documents';
import { createPayAgency, JUNE_FIRST, MAY } from '../support/payroll';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv({ now: JUNE_FIRST });

const NAMES = {
  agency: '</style><i>A',
  worker: '=SUM(A1)',
  event: '<b>x</b>',
  client: '@SUM(1)&amp;',
  jobTitle: '+1<!--',
};

const DOCUMENTS = [
  [{ kind: 'payslip' }, ['worker', 'event', 'jobTitle']],
  [{ kind: 'payslips' }, ['worker', 'event', 'jobTitle']],
  [{ kind: 'receipt' }, ['worker']],
  [{ kind: 'receipts' }, ['worker']],
  [{ kind: 'payroll' }, ['worker']],
  [{ kind: 'report', groupBy: 'worker' }, ['worker']],
  [{ kind: 'report', groupBy: 'event' }, ['event', 'client']],
  [{ kind: 'report', groupBy: 'client' }, ['client']],
  [{ kind: 'report', groupBy: 'jobTitle' }, ['jobTitle']],
  [{ kind: 'clientStatement' }, ['event', 'jobTitle']],
];

let manager;
/** The parameters of every kind of document. The route ignores those that a kind does not take. */
let parameters;

beforeAll(async () => {
  const context = await createPayAgency(env, {
    agency: { name: NAMES.agency },
    jobTitle: { name: NAMES.jobTitle },
  });
  const { agency, jobTitle } = context;
  manager = context.manager;
  const worker = await agency.createWorker({ name: NAMES.worker });
  const client = await agency.createClient({ name: NAMES.client });
  const event = await agency.createEvent({ name: NAMES.event, clientId: client.id });
  await context.recordWork({ worker, eventId: event.id, jobTitleId: jobTitle.id });
  await setChargeRate(manager, client, jobTitle, '20');
  const period = await context.createPeriod();
  await period.finalize();
  await period.markPaid();
  const { payslipId } = await period.getStatement(worker);
  parameters = { ...MAY, payslipId, periodId: period.id, clientId: client.id };
});

test.each(DOCUMENTS)('the PDF of %j prints markup as text', async (document, fields) => {
  const [page] = await exportPdfPages(manager, { ...document, ...parameters });
  for (const field of ['agency', ...fields]) expect(page).toContain(NAMES[field]);
});

test.each(DOCUMENTS)('the workbook of %j stores formulas as text', async (document, fields) => {
  const { bytes } = await downloadExport(manager, { ...document, ...parameters }, 'xlsx');
  const cells = (await readSheets(bytes)).flat().flatMap(Object.values);
  const xml = Object.values(unzipSync(bytes))
    .map((part) => strFromU8(part))
    .join('');
  for (const field of fields) expect(cells).toContainEqual(expect.stringContaining(NAMES[field]));
  expect(xml).not.toMatch(/<f[ >]/);
});

test.each(['Αλέξανδρος Παπαδόπουλος', 'Екатерина Щербакова', 'محمد سعيد'])(
  'a PDF has a glyph for every letter of %s',
  async (name) => {
    const { agency, createPeriod } = await createPayAgency(env);
    const period = await createPeriod();
    await period.addAdjustment(await agency.createWorker({ name }), '10');
    const [page] = await exportPdfPages(agency.manager, { kind: 'payslips', periodId: period.id });
    // Arabic is extracted as presentation forms, in visual order.
    expect([...page.normalize('NFKC')]).toEqual(expect.arrayContaining([...name]));
  },
);
