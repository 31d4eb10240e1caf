import { readFile } from 'node:fs/promises';
import { refusalText } from '@salver/core/api/refusalText';
import { unique } from '@salver/core/collections';
import { voiceFor } from '@salver/core/locales/voice';
import { addDays } from '@salver/core/rules/time';
import { readSheet } from 'read-excel-file/node';
import { downloadExport } from '../../bench/support/downloadExport';
import { VENUE } from '../support/agency';
import { createPayPeriod } from '../support/payroll';
import { punching } from '../support/punching';
import { startTestEnv } from '../support/testEnv';

/** Creates a one-shift event for the work entry and books the worker. Returns the assignment. */
async function bookWork(env, manager, { worker, jobTitleId, venueId }, entry) {
  const { date, start, end, unpaidBreakMin } = entry;
  const shift = { pattern: 'fixed', jobTitleId, date, start, end, unpaidBreakMin, headcount: 1 };
  const { shiftIds } = await manager.call('POST /events', {
    body: { name: 'Replay', venueId, startDate: date, endDate: date, shifts: [shift] },
  });
  env.clock.set(`${addDays(date, -2)}T00:00:00Z`);
  await manager.call('POST /shifts/:shiftId/assignments', {
    params: { shiftId: shiftIds[0] },
    body: { memberId: worker.id, mode: 'book' },
  });
  return env.db
    .selectFrom('assignments')
    .select('id')
    .where('shiftId', '=', shiftIds[0])
    .executeTakeFirstOrThrow();
}

async function recordAndApprove(env, manager, worker, assignment, entry) {
  const { checkIn, checkOut } = punching(env);
  env.clock.set(entry.checkIn);
  await checkIn(worker, assignment);
  env.clock.set(entry.checkOut);
  await checkOut(worker, assignment);
  const { skipped } = await manager.call('POST /timesheets/approve', {
    body: { assignmentIds: [assignment.id] },
  });
  if (skipped.length > 0) {
    throw new Error(refusalText({ key: skipped[0].blocker, facts: {} }, voiceFor('en')));
  }
}

async function readPayslips(manager, periodId) {
  const { bytes } = await downloadExport(manager, { kind: 'payroll', periodId }, 'xlsx');
  const [headers, ...rows] = await readSheet(Buffer.from(bytes));
  const getCell = (row, header) => row[headers.indexOf(header)];
  return rows.map((row) => ({
    worker: getCell(row, 'Worker'),
    hours: getCell(row, 'Hours'),
    overtimeHours: getCell(row, 'Overtime hours'),
    gross: getCell(row, 'Gross'),
    total: getCell(row, 'Total'),
  }));
}

/** Runs a pay case through the API, and returns the rows of the exported payroll workbook. */
export async function replayPayCase(env, payCase) {
  const { timeZone, currency, jobTitles = [], work = [], adjustments = [] } = payCase;
  const agency = await env.createAgency();
  const { manager } = agency;
  await manager.call('PATCH /agency', { body: { timeZone, currency } });
  const venue = await manager.call('POST /venues', { body: { name: 'Venue', timeZone, ...VENUE } });

  const jobTitleIds = new Map();
  for (const jobTitle of jobTitles) {
    const { id } = await manager.call('POST /job-titles', { body: jobTitle });
    jobTitleIds.set(jobTitle.name, id);
  }
  const workers = new Map();
  for (const name of unique([...work, ...adjustments].map((entry) => entry.worker))) {
    workers.set(name, await agency.createWorker({ name }));
  }

  for (const [index, entry] of work.entries()) {
    const worker = workers.get(entry.worker);
    const booking = { worker, jobTitleId: jobTitleIds.get(entry.jobTitle), venueId: venue.id };
    try {
      const assignment = await bookWork(env, manager, booking, entry);
      await recordAndApprove(env, manager, worker, assignment, entry);
    } catch (error) {
      throw new Error(`work[${index}]: ${error.message}`, { cause: error });
    }
  }

  const period = await createPayPeriod(manager, payCase.period ?? {});
  for (const { worker, type, amount } of adjustments) {
    await period.addAdjustment(workers.get(worker), amount, { type });
  }
  await period.finalize();
  // A period with no lines has no workbook to export.
  const { lines } = await period.getPayroll();
  return { payslips: lines.length > 0 ? await readPayslips(manager, period.id) : [] };
}

export async function replay(file) {
  const payCase = JSON.parse(await readFile(file, 'utf8'));
  const env = await startTestEnv();
  try {
    return await replayPayCase(env, payCase);
  } finally {
    await env.stop();
  }
}
