import { chunks } from '@salver/core/collections';
import { sql } from 'kysely';
import { isAnyOf, json } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import type { Period } from './periods';
import { openPay, type Figures, type WorkerPay } from './workerPay';

const PAYSLIPS_PER_INSERT = 250;

async function storeDrafts({ db }: AgencyScope, pay: WorkerPay[]): Promise<void> {
  const drafts = pay.map((each) => ({ ...each, id: crypto.randomUUID() }));
  await db
    .insertInto('payslips')
    .values(
      drafts.map(({ figures, id }) => ({ ...figures, id, adjustments: json(figures.adjustments) })),
    )
    .execute();
  const lines = drafts.flatMap((draft) => draft.lines.map((line) => ({ ...line, id: draft.id })));
  await sql`
    insert into pay_lines (payslip_id, shift_id, job_title_id, date, time_zone, in_at, out_at,
      break_min, hours, overtime_hours, hourly_rate, rate_source, parts, gross)
    select id, "shiftId", "jobTitleId", date, "timeZone", to_timestamp(start / 1000),
      to_timestamp("end" / 1000), "breakMin", hours, "overtimeHours", "hourlyRate", "rateSource",
      parts, gross
    from json_to_recordset(${json(lines)}) as line (id uuid, "shiftId" uuid, "jobTitleId" uuid,
      date date, "timeZone" text, start float8, "end" float8, "breakMin" integer, hours float8,
      "overtimeHours" float8, "hourlyRate" numeric, "rateSource" text, parts jsonb, gross numeric)
  `.execute(db);
}

/** Brings a held, open period's drafts up to date, and returns every worker's figures. */
export async function generatePayslips(scope: AgencyScope, period: Period): Promise<Figures[]> {
  const pay = await openPay(scope, period);
  const stillRight = pay.flatMap(({ figures }) => figures.id ?? []);
  await scope.db
    .deleteFrom('payslips')
    .where('periodId', '=', period.id)
    .where('issuedAt', 'is', null)
    .where((eb) => eb.not(isAnyOf('id', stillRight)))
    .execute();
  const missing = pay.filter(({ figures }) => figures.id === null);
  for (const batch of chunks(missing, PAYSLIPS_PER_INSERT)) await storeDrafts(scope, batch);
  return pay.map(({ figures }) => figures);
}
