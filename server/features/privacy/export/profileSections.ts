import type { CellValue } from '@salver/core/documents/table';
import { languageName } from '@salver/core/locales/languageName';
import type { WeeklyAvailability } from '@salver/core/rules/availability';
import { localDate, toInstant, toIso } from '@salver/core/rules/time';
import { formatAvailability } from '../../people/formatAvailability';
import {
  createSheet,
  formatPosition,
  humanizeKey,
  type ExportSection,
  type TextKey,
} from './section';

type ProfileField = [label: TextKey, value: CellValue];

const profile: ExportSection = {
  tables: ['members', 'deletionRequests', 'calendarFeeds', 'deviceLinks'],
  async buildSheet(context) {
    const { scope, subject, isOwnExport, t, format } = context;
    const { db, agency } = scope;
    const related = await db
      .selectFrom('members')
      .leftJoin('deletionRequests', 'deletionRequests.memberId', 'members.id')
      .leftJoin('calendarFeeds', 'calendarFeeds.memberId', 'members.id')
      .leftJoin('deviceLinks', 'deviceLinks.memberId', 'members.id')
      .select([
        'deletionRequests.requestedAt',
        'calendarFeeds.createdAt as feedCreatedAt',
        'deviceLinks.expiresAt as linkExpiresAt',
      ])
      .where('members.id', '=', subject.id)
      .executeTakeFirstOrThrow();

    function formatInstant(iso: string | null): string {
      if (!iso) return '';
      const date = localDate(toInstant(iso), agency.timeZone);
      return `${format.date(date)}, ${format.time(iso, agency.timeZone)}`;
    }

    const sharedFields: ProfileField[] = [
      ['personalData.name', subject.name],
      ['personalData.columns.agency', agency.name],
      ['personalData.columns.exportedAt', formatInstant(toIso(scope.now))],
      ['personalData.columns.timeZone', agency.timeZone],
      ['personalData.access', t(`personalData.roles.${subject.role}`)],
      ['personalData.phone', subject.phone],
      ['personalData.email', subject.email],
      ['personalData.columns.emailVerifiedAt', formatInstant(subject.emailVerifiedAt)],
      ['personalData.payrollNumber', subject.payrollNumber],
      ['personalData.skills', subject.skills.join(', ')],
      ['personalData.languages', subject.languages.map((code) => languageName(code, t)).join(', ')],
      ['personalData.town', subject.homeArea],
      ['personalData.maxTravelKm', subject.maxTravelKm],
      [
        'personalData.availability',
        formatAvailability(subject.availability as WeeklyAvailability, format),
      ],
      ['personalData.columns.unavailableDates', subject.unavailableDates.join(', ')],
      ['personalData.weeklyHoursCap', subject.weeklyHoursCap],
      [
        'personalData.columns.importedAs',
        Object.values(subject.importedAs ?? {})
          .filter(Boolean)
          .join(', '),
      ],
      ['personalData.columns.createdAt', formatInstant(subject.createdAt)],
      ['personalData.columns.onboardedAt', formatInstant(subject.onboardedAt)],
      ['personalData.columns.deactivatedAt', formatInstant(subject.deactivatedAt)],
      ['personalData.states.leaving', formatInstant(related.requestedAt)],
    ];
    const privateFields: ProfileField[] = [
      ['personalData.columns.homePosition', formatPosition(subject.homeLat, subject.homeLng)],
      ['personalData.columns.appLanguage', languageName(subject.language, t)],
      ['personalData.columns.mutedTopics', subject.mutedTopics.map(humanizeKey).join(', ')],
      ['personalData.columns.calendarFeed', formatInstant(related.feedCreatedAt)],
      ['personalData.columns.publicKey', subject.publicKey],
      ['personalData.columns.deviceLink', formatInstant(related.linkExpiresAt)],
    ];
    const fields = isOwnExport ? [...sharedFields, ...privateFields] : sharedFields;
    return createSheet(
      context,
      'personalData.sheets.profile',
      fields.filter(([, value]) => value),
      [
        ['personalData.columns.field', 'text', ([label]) => t(label)],
        ['personalData.columns.value', 'text', ([, value]) => value],
      ],
    );
  },
};

const consents: ExportSection = {
  tables: ['consents'],
  async buildSheet(context) {
    const { scope, subject, t } = context;
    const rows = await scope.db
      .selectFrom('consents')
      .selectAll()
      .where('memberId', '=', subject.id)
      .orderBy('id')
      .execute();
    return createSheet(context, 'personalData.sheets.consents', rows, [
      ['personalData.columns.at', 'dateTime', (row) => row.at],
      ['documents.kind', 'text', (row) => t(`personalData.consentKinds.${row.kind}`)],
      ['personalData.columns.given', 'text', (row) => row.given],
    ]);
  },
};

const invites: ExportSection = {
  tables: ['invites'],
  async buildSheet(context) {
    const { scope, subject } = context;
    const rows = await scope.db
      .selectFrom('invites')
      .selectAll()
      .where('memberId', '=', subject.id)
      .orderBy('createdAt')
      .execute();
    return createSheet(context, 'personalData.sheets.invites', rows, [
      ['personalData.columns.createdAt', 'dateTime', (row) => row.createdAt],
      ['personalData.columns.expiresAt', 'dateTime', (row) => row.revokedAt ?? row.expiresAt],
      ['personalData.email', 'text', (row) => row.sentTo],
    ]);
  },
};

export const PROFILE_SECTIONS = [profile, consents, invites];
