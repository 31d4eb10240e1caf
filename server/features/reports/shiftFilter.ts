import { found, invalidField, Refusal } from '@salver/core/api/refusal';
import { MAX_REPORT_DAYS } from '@salver/core/rules/reports';
import { daysBetween, type DateRange } from '@salver/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyScope } from '../../platform/scope';
import { matchEvents } from '../payroll/pricedWork';

export interface ShiftFilter extends DateRange {
  eventId?: string;
  clientId?: string;
}

export interface FilterNames {
  eventName?: string;
  clientName?: string;
}

/** Returns a condition on the `shifts` table. */
export const matchShifts = (filter: ShiftFilter): RawBuilder<boolean> =>
  sql`(shifts.date between ${filter.from} and ${filter.to} and ${matchEvents(filter)})`;

async function getName(
  { db }: AgencyScope,
  table: 'events' | 'clients',
  id: string,
): Promise<string> {
  const row = await db.selectFrom(table).select('name').where('id', '=', id).executeTakeFirst();
  return found(row).name;
}

/** Refuses an invalid range or an unknown id, and returns the names of the filtered records. */
export async function validateFilter(
  scope: AgencyScope,
  { from, to, eventId, clientId }: ShiftFilter,
): Promise<FilterNames> {
  if (to < from) throw invalidField('to', 'ends_before_start');
  if (daysBetween(from, to) >= MAX_REPORT_DAYS) {
    throw new Refusal('range_too_long', { days: MAX_REPORT_DAYS });
  }
  return {
    eventName: eventId && (await getName(scope, 'events', eventId)),
    clientName: clientId && (await getName(scope, 'clients', clientId)),
  };
}

export async function countUnapprovedRows(
  { db }: AgencyScope,
  filter: ShiftFilter,
): Promise<number> {
  const { rowCount } = await db
    .selectFrom('attendances')
    .innerJoin('shifts', 'shifts.id', 'attendances.shiftId')
    .select(sql<number>`count(*)`.as('rowCount'))
    .where(sql<boolean>`attendances.status <> 'approved'`)
    .where('claim', 'is distinct from', 'rejected')
    .where(matchShifts(filter))
    .executeTakeFirstOrThrow();
  return rowCount;
}
