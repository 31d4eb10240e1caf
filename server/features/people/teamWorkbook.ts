import type { Download } from '@salver/core/api/fields';
import { buildTable, type Column } from '@salver/core/documents/table';
import type { TeamFilter } from '@salver/core/api/routes/people';
import { languageName } from '@salver/core/locales/languageName';
import { voiceFor } from '@salver/core/locales/voice';
import type { WeeklyAvailability } from '@salver/core/rules/availability';
import { localDate } from '@salver/core/rules/time';
import type { Afterwards } from '../../platform/feature';
import type { MemberScope } from '../../platform/scope';
import { createWorkbookFile } from '../../platform/workbook';
import { filteredTeam, MEMBER_STATE } from './directory';
import { formatAvailability } from './formatAvailability';

/** The team as an Excel file, under headings that the import recognises. */
export async function buildTeamWorkbook(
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

  const createTextColumn = (header: string, value: TeamColumn['value']): TeamColumn => ({
    header,
    kind: 'text',
    value,
  });
  const columns: TeamColumn[] = [
    createTextColumn(t('personalData.name'), (row) => row.name),
    createTextColumn(t('personalData.email'), (row) => row.email),
    createTextColumn(t('personalData.phone'), (row) => row.phone),
    createTextColumn(t('personalData.skills'), (row) => row.skills.join(', ')),
    createTextColumn(t('personalData.languages'), (row) =>
      row.languages.map((code) => languageName(code, t)).join(', '),
    ),
    createTextColumn(t('personalData.town'), (row) => row.homeArea),
    createTextColumn(t('personalData.payrollNumber'), (row) => row.payrollNumber),
    createTextColumn(t('personalData.access'), (row) => t(`personalData.roles.${row.role}`)),
    createTextColumn(t('personalData.state'), (row) => t(`personalData.states.${row.state}`)),
    { header: t('personalData.maxTravelKm'), kind: 'number', value: (row) => row.maxTravelKm },
    {
      header: t('personalData.weeklyHoursCap'),
      kind: 'number',
      value: (row) => row.weeklyHoursCap,
    },
    createTextColumn(t('personalData.availability'), (row) =>
      formatAvailability(row.availability as WeeklyAvailability, format),
    ),
  ];
  const title = t('personalData.team');
  const sheets = [buildTable(title, rows, columns)];
  return () =>
    createWorkbookFile(`${title} ${localDate(now, agency.timeZone)}`, {
      currency: agency.currency,
      sheets,
    });
}
