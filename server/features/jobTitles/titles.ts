import { found, invalidField } from '@salver/core/api/refusal';
import type { JobTitle } from '@salver/core/api/routes/jobTitles';
import type { BodyOf } from '@salver/core/api/table';
import { groupBy } from '@salver/core/collections';
import { can } from '@salver/core/rules/permissions';
import { FROM_THE_START, titleRate } from '@salver/core/rules/rates';
import { localDate, toIso } from '@salver/core/rules/time';
import { violates } from '../../platform/database/errors';
import type { MemberScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';
import { setRate } from './rates';

function nameTaken(error: unknown): never {
  throw violates(error, 'job_titles_name') ? invalidField('name', 'name_taken') : error;
}

export async function listJobTitles({ db, agency, member, now }: MemberScope): Promise<JobTitle[]> {
  const titles = await db.selectFrom('jobTitles').selectAll().execute();
  const allRates = await db
    .selectFrom('rates')
    .selectAll()
    .where('memberId', 'is', null)
    .orderBy('fromDate')
    .execute();
  const ratesOf = groupBy(allRates, (rate) => rate.jobTitleId);
  const today = localDate(now, agency.timeZone);
  return titles
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({ id, name, archivedAt, ...terms }) => {
      const rates = ratesOf.get(id) ?? [];
      const pay = can(member, 'manage')
        ? { ...terms, rates, hourlyRate: titleRate(rates, today) }
        : null;
      return { id, name, archived: archivedAt !== null, pay };
    });
}

export async function createJobTitle(
  scope: MemberScope,
  { hourlyRate, ...title }: BodyOf<'POST /job-titles'>,
): Promise<{ id: string }> {
  const { id } = await scope.db
    .insertInto('jobTitles')
    .values(title)
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(nameTaken);
  await setRate(scope, { jobTitleId: id, fromDate: FROM_THE_START, hourlyRate });
  return { id };
}

export async function changeJobTitle(
  scope: MemberScope,
  id: string,
  { rate, archived, ...changes }: BodyOf<'PATCH /job-titles/:jobTitleId'>,
): Promise<void> {
  const { db, now } = scope;
  const before = found(
    await db
      .selectFrom('jobTitles')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
  const { name, overtimeMultiplier, dailyHoursBeforeOvertime } = { ...before, ...changes };
  const overtime = { overtimeMultiplier, dailyHoursBeforeOvertime };
  await db
    .updateTable('jobTitles')
    .set({ name, ...overtime })
    .$if(archived !== undefined, (query) => query.set({ archivedAt: archived ? toIso(now) : null }))
    .where('id', '=', id)
    .execute()
    .catch(nameTaken);
  if (
    Number(overtimeMultiplier) !== Number(before.overtimeMultiplier) ||
    dailyHoursBeforeOvertime !== before.dailyHoursBeforeOvertime
  ) {
    await recordAudit(scope, [
      { action: 'pay_rules_changed', subjectId: id, facts: { jobTitle: name, ...overtime } },
    ]);
  }
  if (rate) await setRate(scope, { jobTitleId: id, ...rate });
}
