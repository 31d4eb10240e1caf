import type { Holiday } from '@salver/core/api/routes/jobTitles';
import type { BodyOf } from '@salver/core/api/table';
import type { Language } from '@salver/core/locales/catalogue';
import { remembered } from '@salver/core/remembered';
import { addDays, DAY, type LocalDate } from '@salver/core/rules/time';
import type { AgencyScope, MemberScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';

/** A country's public holidays by year. The library is large, so it loads on first use. */
const nationalHolidays = remembered((country) =>
  remembered(async (language: Language) => {
    const { default: Holidays } = await import('date-holidays');
    const calendar = new Holidays(country, { types: ['public'] });
    return remembered((year: number) => {
      const names = new Map<LocalDate, string>();
      // A holiday may last several days, and so run on from the year before.
      const holidays = [year - 1, year].flatMap((each) => calendar.getHolidays(each, language));
      for (const { date, start, end, name } of holidays) {
        const days = Math.round((end.getTime() - start.getTime()) / DAY);
        for (let day = 0; day < days; day++) names.set(addDays(date.slice(0, 10), day), name);
      }
      return new Map([...names].filter(([date]) => date.startsWith(String(year))));
    });
  }),
);

export async function holidayTest({
  db,
  agency,
}: AgencyScope): Promise<(date: LocalDate) => boolean> {
  const changes = await db.selectFrom('holidayChanges').select(['date', 'observed']).execute();
  const observed = new Map(changes.map((change) => [change.date, change.observed]));
  const nationalIn = await nationalHolidays(agency.country)('en');
  return (date) => observed.get(date) ?? nationalIn(Number(date.slice(0, 4))).has(date);
}

export async function listHolidays(
  { db, agency, member }: MemberScope,
  year: number,
): Promise<Holiday[]> {
  const national = (await nationalHolidays(agency.country)(member.language))(year);
  const changes = await db
    .selectFrom('holidayChanges')
    .select(['date', 'name', 'observed'])
    .where('date', '>=', `${year}-01-01`)
    .where('date', '<=', `${year}-12-31`)
    .execute();
  const holidays = new Map<LocalDate, Holiday>();
  for (const [date, name] of national) {
    holidays.set(date, { date, name, national: true, observed: true });
  }
  for (const { date, name, observed } of changes) {
    holidays.set(date, { date, name, national: false, ...holidays.get(date), observed });
  }
  return [...holidays.values()]
    .filter((holiday) => holiday.national || holiday.observed)
    .sort((a, b) => a.date.localeCompare(b.date));
}

export async function saveHoliday(
  scope: AgencyScope,
  holiday: BodyOf<'PUT /holidays'>,
): Promise<void> {
  await scope.db
    .insertInto('holidayChanges')
    .values(holiday)
    .onConflict((conflict) => conflict.columns(['agencyId', 'date']).doUpdateSet(holiday))
    .execute();
  const fact = holiday.observed ? 'holidayAddedDate' : 'holidayRemovedDate';
  await recordAudit(scope, [{ action: 'pay_rules_changed', facts: { [fact]: holiday.date } }]);
}
