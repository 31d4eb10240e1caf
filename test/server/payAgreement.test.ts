import { minorDigits } from '@salver/core/rules/money';
import { REPORT_GROUPINGS } from '@salver/core/rules/reports';
import { addDays, addMonths, instantAt, MINUTE, monthOf, toIso } from '@salver/core/rules/time';
import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exportSheets } from '../support/documents';
import { createPayAgency } from '../support/payroll';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

const ZONES = [
  'Europe/Rome',
  'America/New_York',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];
/** The first days of a month, and those on which clocks change. */
const DAY_OFFSETS = [0, 1, 3, 6, 13, 26, 27];

const arbitraryIndex = fc.nat(1);
const arbitraryRate = fc
  .integer({ min: 1, max: 20_000_000 })
  .map((value) => new Big(value).div(10_000).toFixed());
const arbitraryRow = fc.record({
  workerIndex: arbitraryIndex,
  titleIndex: arbitraryIndex,
  eventIndex: arbitraryIndex,
  dayOffset: fc.constantFrom(...DAY_OFFSETS),
  start: fc.constantFrom('08:00', '20:00'),
  durationMin: fc.integer({ min: 1, max: 640 }),
  unpaidBreakMin: fc.constantFrom(0, 20),
});
const arbitraryScenario = fc.record({
  timeZone: fc.constantFrom(...ZONES),
  month: fc.nat(23).map((offset) => monthOf(addMonths('2025-06-01', offset))),
  rates: fc.tuple(arbitraryRate, arbitraryRate),
  nightPercent: fc.constantFrom('0', '17.5'),
  bonusMinorUnits: fc.integer({ min: 1, max: 99_999 }),
  rows: fc.uniqueArray(arbitraryRow, {
    minLength: 6,
    maxLength: 16,
    selector: (row) => `${row.workerIndex} ${row.dayOffset} ${row.start}`,
  }),
});

const sumAmounts = (items, key) =>
  items.reduce((sum, item) => sum.plus(item[key]), new Big(0)).toNumber();

async function createMonth(
  currency,
  { timeZone, month, rates, nightPercent, bonusMinorUnits, rows },
) {
  const { agency, worker, recordWork, createPeriod } = await createPayAgency(env, {
    agency: { currency, timeZone },
  });
  expect(agency).toMatchObject({ currency, timeZone });
  const workers = [worker, await agency.createWorker({ name: 'Ada Neri' })];
  const titles = await Promise.all(
    rates.map((hourlyRate, index) => agency.createJobTitle({ name: `Title ${index}`, hourlyRate })),
  );
  const client = await agency.createClient();
  const events = [await agency.createEvent(), await agency.createEvent({ clientId: client.id })];
  await agency.insert('premiums', {
    nightPercent,
    nightFrom: '22:00',
    nightTo: '06:00',
    sundayPercent: '30',
    holidayPercent: '0',
  });
  for (const row of rows) {
    const date = addDays(month.from, row.dayOffset);
    const start = instantAt(date, row.start, timeZone);
    await recordWork({
      worker: workers[row.workerIndex],
      jobTitleId: titles[row.titleIndex].id,
      eventId: events[row.eventIndex].id,
      date,
      startsAt: toIso(start),
      endsAt: toIso(start + row.durationMin * MINUTE),
      unpaidBreakMin: row.unpaidBreakMin,
    });
  }
  const period = await createPeriod(month);
  await period.addAdjustment(
    worker,
    new Big(bonusMinorUnits).div(10 ** minorDigits(currency)).toFixed(),
  );
  return { manager: agency.manager, period };
}

async function readScreenTotals(manager, month) {
  const dashboard = await manager.call('GET /dashboard', { query: month });
  const totals = {
    dashboard: Number(dashboard.totals.cost),
    dashboardDays: sumAmounts(dashboard.days, 'cost'),
  };
  for (const groupBy of REPORT_GROUPINGS) {
    const report = await manager.call('GET /reports', { query: { ...month, groupBy } });
    totals[`${groupBy} report`] = Number(report.totals.total);
    totals[`${groupBy} report rows`] = new Big(sumAmounts(report.rows, 'gross'))
      .plus(report.totals.bonuses)
      .toNumber();
  }
  return totals;
}

async function readWorkbookTotals(manager, period, month) {
  const [[workers, lines], [events]] = await Promise.all([
    exportSheets(manager, { kind: 'payroll', periodId: period.id }),
    exportSheets(manager, { kind: 'report', groupBy: 'event', ...month }),
  ]);
  return {
    payrollSheet: sumAmounts(workers, 'Total'),
    linesSheet: sumAmounts(lines, 'Amount'),
    reportSheet: sumAmounts(events, 'Cost'),
  };
}

test.each(['EUR', 'JPY', 'KWD'])(
  'payslips, workbooks, reports and the dashboard agree to the minor unit in %s',
  (currency) =>
    fc.assert(
      fc.asyncProperty(arbitraryScenario, async (scenario) => {
        const { manager, period } = await createMonth(currency, scenario);
        const openTotals = await readScreenTotals(manager, scenario.month);
        await period.finalize();
        const { lines } = await period.getPayroll();
        const payslips = await Promise.all(lines.map(({ member }) => period.getStatement(member)));
        const payslipLines = payslips.flatMap(({ shifts, adjustments }) => [
          ...shifts.flatMap(({ parts }) => parts),
          ...adjustments,
        ]);
        const finalizedTotals = {
          payslipLines: sumAmounts(payslipLines, 'amount'),
          ...(await readScreenTotals(manager, scenario.month)),
          ...(await readWorkbookTotals(manager, period, scenario.month)),
        };

        const expected = sumAmounts(payslips, 'total');
        for (const [source, total] of Object.entries(openTotals))
          expect(total, `open: ${source}`).toBe(expected);
        for (const [source, total] of Object.entries(finalizedTotals))
          expect(total, `finalized: ${source}`).toBe(expected);
      }),
      { numRuns: 5, endOnFailure: true },
    ),
);
