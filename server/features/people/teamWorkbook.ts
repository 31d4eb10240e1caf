import type { Download } from '@salver/core/api/fields';
import { buildTable, type Column } from '@salver/core/documents/table';
import type { TeamFilter } from '@salver/core/api/routes/people';
import { languageName } from '@salver/core/locales/languageName';
import { voiceFor } from '@salver/core/locales/voice';
import type { WeeklyAvailability } from '@salver/core/rules/availability';
import { availableDays } from '@salver/core/rules/profile';
import { localDate } from '@salver/core/rules/time';
import type { Afterwards } from '../../platform/feature';
import type { MemberScope } from '../../platform/scope';
import { createWorkbookFile } from '../../platform/workbook';
import { filteredTeam, MEMBER_STATE } from './directory';

/** The team as an Excel file, under headings that the import recognises. */
export async function teamWorkbook(
  scope: MemberScope,
  filter: TeamFilter,
): Promise<Afterwards<Download>> {
  const { agency, member, now } = scope;
  const { t, format } = voiceFor(member.language);
  const rows = await filteredTeam(scope, filter)
    .selectAll()
    .select(MEMBER_STATE)
    .orderBy('foldedName')
    .execute();
  type TeamColumn = Column<(typeof rows)[number]>;

  const text = (header: string, value: TeamColumn['value']): TeamColumn => ({
    header,
    kind: 'text',
    value,
  });
  const week = (availability: WeeklyAvailability): string =>
    availableDays(availability)
      .flatMap((day) =>
        availability[day]?.map(({ from, to }) => `${format.weekday(day)} ${from}–${to}`),
      )
      .join(', ');
  const columns: TeamColumn[] = [
    text(t('personalData.name'), (row) => row.name),
    text(t('personalData.email'), (row) => row.email),
    text(t('personalData.phone'), (row) => row.phone),
    text(t('personalData.skills'), (row) => row.skills.join(', ')),
    text(t('personalData.languages'), (row) =>
      row.languages.map((code) => languageName(code, t)).join(', '),
    ),
    text(t('personalData.town'), (row) => row.homeArea),
    text(t('personalData.payrollNumber'), (row) => row.payrollNumber),
    text(t('personalData.access'), (row) => t(`personalData.roles.${row.role}`)),
    text(t('personalData.state'), (row) => t(`personalData.states.${row.state}`)),
    { header: t('personalData.maxTravelKm'), kind: 'number', value: (row) => row.maxTravelKm },
    {
      header: t('personalData.weeklyHoursCap'),
      kind: 'number',
      value: (row) => row.weeklyHoursCap,
    },
    text(t('personalData.availability'), (row) => week(row.availability as WeeklyAvailability)),
  ];
  const title = t('personalData.team');
  const sheets = [buildTable(title, rows, columns)];
  return () =>
    createWorkbookFile(`${title} ${localDate(now, agency.timeZone)}`, {
      currency: agency.currency,
      sheets,
    });
}
