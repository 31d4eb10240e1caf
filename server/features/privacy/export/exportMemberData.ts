import type { Download } from '@salver/core/api/fields';
import { found } from '@salver/core/api/refusal';
import type { Table } from '@salver/core/documents/table';
import { voiceFor } from '@salver/core/locales/voice';
import { localDate } from '@salver/core/rules/time';
import type { Afterwards } from '../../../platform/feature';
import type { MemberScope } from '../../../platform/scope';
import { createWorkbookFile } from '../../../platform/workbook';
import { buildAccountSheets } from './accountSheets';
import { ACTIVITY_SECTIONS } from './activitySections';
import { PAY_SECTIONS } from './paySections';
import { PROFILE_SECTIONS } from './profileSections';
import type { ExportContext } from './section';
import { WORK_SECTIONS } from './workSections';

export const EXPORT_SECTIONS = [
  ...PROFILE_SECTIONS,
  ...WORK_SECTIONS,
  ...PAY_SECTIONS,
  ...ACTIVITY_SECTIONS,
];

/** Builds a workbook of a member's data in the caller's language. Empty sheets are omitted. */
export async function exportMemberData(
  scope: MemberScope,
  memberId: string,
): Promise<Afterwards<Download>> {
  const { db, agency, member, now } = scope;
  const subject = found(
    await db.selectFrom('members').selectAll().where('id', '=', memberId).executeTakeFirst(),
  );
  const isOwnExport = memberId === member.id;
  const context: ExportContext = { ...voiceFor(member.language), scope, subject, isOwnExport };

  const sheets: Table[] = [];
  for (const section of EXPORT_SECTIONS) {
    if (isOwnExport || !section.ownExportOnly) sheets.push(await section.buildSheet(context));
  }

  return async ({ shared }) => {
    if (isOwnExport) sheets.push(...(await buildAccountSheets(context, shared)));
    const safeName = subject.name.replace(/[^\p{L}\p{N}]+/gu, ' ').trim();
    const fileName = `${context.t('personalData.fileName')} ${safeName} ${localDate(now, agency.timeZone)}`;
    return createWorkbookFile(fileName, {
      currency: agency.currency,
      sheets: sheets.filter(({ rows }) => rows.length > 0),
    });
  };
}
