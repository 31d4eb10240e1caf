import { found, invalidField } from '@salver/core/api/refusal';
import type { PersonDetails, Profile } from '@salver/core/api/routes/people';
import type { PersonRef } from '@salver/core/api/routes/shared';
import { unique } from '@salver/core/collections';
import type { WeeklyAvailability } from '@salver/core/rules/availability';
import { can } from '@salver/core/rules/permissions';
import { convertToE164, writePhone } from '@salver/core/rules/phone';
import { availableDays } from '@salver/core/rules/profile';
import { toIso } from '@salver/core/rules/time';
import { sql, type UpdateObject } from 'kysely';
import { violates } from '../../platform/database/errors';
import { json } from '../../platform/database/sql';
import type { DB } from '../../platform/database/tables';
import type { MemberScope } from '../../platform/scope';
import { ensureSkills, listedSkills } from '../skills/ensureSkills';

export async function readProfile({ db, member }: MemberScope): Promise<Profile> {
  const {
    homeLat: lat,
    homeLng: lng,
    homeArea: area,
    ...row
  } = await db
    .selectFrom('members')
    .selectAll()
    .where('id', '=', member.id)
    .executeTakeFirstOrThrow();
  return {
    ...row,
    phone: writePhone(row.phone),
    emailVerified: row.emailVerifiedAt !== null,
    availability: row.availability as WeeklyAvailability,
    home: lat === null || lng === null ? null : { lat, lng, area },
  };
}

function storedPhone(text: string, country: string): string {
  const phone = convertToE164(text, country);
  if (!phone) throw invalidField('phone', 'bad_phone');
  return phone;
}

async function columnsFor(
  scope: MemberScope,
  { phone, skills, languages, home, availability, unavailableDates, ...plain }: PersonDetails,
): Promise<UpdateObject<DB, 'members'>> {
  const spell = can(scope.member, 'organise') ? ensureSkills : listedSkills;
  return {
    ...plain,
    phone: phone && storedPhone(phone, scope.agency.country),
    skills: skills && (await spell(scope, skills)),
    languages: languages && unique(languages),
    unavailableDates: unavailableDates && unique(unavailableDates).sort(),
    availability:
      availability &&
      json(Object.fromEntries(availableDays(availability).map((day) => [day, availability[day]]))),
    ...(home !== undefined && {
      homeLat: home?.lat ?? null,
      homeLng: home?.lng ?? null,
      homeArea: home?.area ?? '',
    }),
    ...(plain.email !== undefined && {
      emailVerifiedAt: sql`case when email = ${plain.email} then email_verified_at end`,
    }),
  };
}

/** Changes the details that are given, and leaves the rest. */
export async function saveDetails(
  scope: MemberScope,
  memberId: string,
  details: PersonDetails,
): Promise<void> {
  const saved = await scope.db
    .updateTable('members')
    // Naming one column keeps the statement valid when nothing is given.
    .set({ erasedAt: null, ...(await columnsFor(scope, details)) })
    .where('id', '=', memberId)
    .where('erasedAt', 'is', null)
    .returning('id')
    .executeTakeFirst()
    .catch((error: unknown) => {
      const taken = violates(error, 'members_payroll_number');
      throw taken ? invalidField('payrollNumber', 'payroll_number_taken') : error;
    });
  scope.touch({ memberIds: [found(saved).id] });
}

export async function addWorker(
  scope: MemberScope,
  details: PersonDetails & { name: string },
): Promise<PersonRef> {
  const worker = await scope.db
    .insertInto('members')
    .values({
      role: 'worker',
      name: details.name,
      language: scope.member.language,
      createdAt: toIso(scope.now),
    })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
  await saveDetails(scope, worker.id, details);
  return worker;
}
