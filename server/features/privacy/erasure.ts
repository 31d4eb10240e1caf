import { voiceFor, type Voice } from '@salver/core/locales/voice';
import { toIso } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { Members } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';
import { releaseAccount } from '../auth/deleteAccount';
import {
  buildMentionPattern,
  MATCH_ALL_PATTERN,
  redactFreeText,
  type ContactDetails,
} from './redaction';

/** The columns of `members` that erasure resets to their defaults. */
export const RESET_MEMBER_COLUMNS = [
  'accountId',
  'phone',
  'email',
  'emailVerifiedAt',
  'language',
  'skills',
  'languages',
  'homeArea',
  'homeLat',
  'homeLng',
  'maxTravelKm',
  'availability',
  'unavailableDates',
  'weeklyHoursCap',
  'payrollNumber',
  'publicKey',
  'locationConsentAt',
  'notificationConsentAt',
  'onboardedAt',
  'mutedTopics',
  'importedAs',
] as const satisfies (keyof Members)[];

/** Tables whose rows are deleted by `member_id`. Other features react to `memberErasing`. */
const DELETED_TABLES = ['consents', 'calendarFeeds', 'notices', 'deletionRequests'] as const;

/** Returns the translator for the language of the agency's first manager. */
async function getAgencyTranslator({ db }: AgencyScope): Promise<Voice['t']> {
  const manager = await db
    .selectFrom('members')
    .select('language')
    .where('role', '=', 'manager')
    .where('erasedAt', 'is', null)
    .orderBy('createdAt')
    .executeTakeFirst();
  return voiceFor(manager?.language ?? 'en').t;
}

/** Removes coordinates and free text from work records. Times and amounts are unchanged. */
async function anonymizeWorkRecords({ db }: AgencyScope, memberIds: string[]): Promise<void> {
  const isErasedMember = isAnyOf('memberId', memberIds);
  const assignmentIds = db.selectFrom('assignments').select('id').where(isErasedMember);
  const attendanceIds = db.selectFrom('attendances').select('id').where(isErasedMember);

  await db.deleteFrom('locationPings').where('attendanceId', 'in', attendanceIds).execute();
  await db
    .updateTable('punches')
    .set({ lat: null, lng: null })
    .where('assignmentId', 'in', assignmentIds)
    .execute();
  await db
    .updateTable('assignments')
    .set({ withdrawalReason: '', radiusOverride: null, score: null })
    .where(isErasedMember)
    .execute();
  await db
    .updateTable('attendances')
    .set({
      checkInLat: null,
      checkInLng: null,
      checkOutLat: null,
      checkOutLng: null,
      correctionReason: null,
      queryText: null,
      queryAnswer: null,
    })
    .where(isErasedMember)
    .execute();
}

/** Erases the given members and returns the contact details that they had. */
async function eraseMemberRecords(
  scope: AgencyScope,
  requestedIds: string[],
): Promise<ContactDetails[]> {
  const { db } = scope;
  const members = await db
    .selectFrom('members')
    .select(['id', 'accountId', 'active', 'name', 'email', 'phone', 'importedAs'])
    .where(isAnyOf('id', requestedIds))
    .where('erasedAt', 'is', null)
    .orderBy('id')
    .forUpdate()
    .execute();
  if (members.length === 0) return [];
  const memberIds = members.map(({ id }) => id);
  const now = toIso(scope.now);
  const t = await getAgencyTranslator(scope);
  const updateMembers = db.updateTable('members').where(isAnyOf('id', memberIds));

  // A member is still active here when a restore repeats an erasure made after the backup.
  await updateMembers.set({ deactivatedAt: now }).where('active', '=', true).execute();
  for (const { id: memberId, active, accountId } of members) {
    if (active) await scope.announce('memberDeactivated', { memberId });
    await scope.announce('memberErasing', { memberId });
    if (accountId) await releaseAccount(scope, accountId);
  }

  await anonymizeWorkRecords(scope, memberIds);
  for (const table of DELETED_TABLES) {
    await db.deleteFrom(table).where(isAnyOf('memberId', memberIds)).execute();
  }
  await db.deleteFrom('notices').where(isAnyOf('aboutMemberId', memberIds)).execute();
  await updateMembers
    .set({
      ...Object.fromEntries(RESET_MEMBER_COLUMNS.map((column) => [column, sql`default`])),
      name: sql`${t('personalData.pseudonym')} || ' ' || upper(left(id::text, 6))`,
      erasedAt: now,
    })
    .execute();

  await recordAudit(
    scope,
    memberIds.map((memberId) => ({ action: 'member_erased', memberId })),
  );
  scope.touch({ everyone: true });
  scope.closeSockets({ memberIds });
  const importedDetails = members.map(({ importedAs }) => importedAs as ContactDetails | null);
  return [...members, ...importedDetails.filter((details) => details !== null)];
}

/**
 * Irreversibly replaces a member's identity with a pseudonym. It does not check for a deletion
 * request or unpaid wages, and does nothing if `memberId` is unknown or already erased.
 */
export async function eraseMember(scope: AgencyScope, memberId: string): Promise<void> {
  const erasedDetails = await eraseMemberRecords(scope, [memberId]);
  if (erasedDetails.length === 0) return;
  const remainingDetails = await scope.db
    .selectFrom('members')
    .select(['name', 'email', 'phone'])
    .execute();
  await redactFreeText(scope, buildMentionPattern(erasedDetails, remainingDetails));
  await anonymizeAgencyIfEmpty(scope);
}

/** Removes the agency's own details and all free text once every member is erased. */
async function anonymizeAgencyIfEmpty(scope: AgencyScope): Promise<void> {
  const { db } = scope;
  const remainingMember = await db
    .selectFrom('members')
    .select('id')
    .where('erasedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (remainingMember) return;
  await db.deleteFrom('invites').execute();
  await redactFreeText(scope, MATCH_ALL_PATTERN);
  await db
    .updateTable('agencies')
    .set({ name: '', legalName: '', address: '', taxNumber: '' })
    .execute();
}

/** Erases every member. No account can open the agency afterwards. */
export async function closeAgency(scope: AgencyScope): Promise<void> {
  const members = await scope.db.selectFrom('members').select('id').execute();
  await eraseMemberRecords(
    scope,
    members.map(({ id }) => id),
  );
  await anonymizeAgencyIfEmpty(scope);
}
