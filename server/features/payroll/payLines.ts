import type { Pay, PayPart } from '@salver/core/rules/pay';
import type { RateSource } from '@salver/core/rules/rates';
import type { LocalDate, Span } from '@salver/core/rules/time';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';

/** One worker's time on one shift, and its pay. */
export interface PayLine extends Pay, Span {
  memberId: string;
  shiftId: string;
  eventId: string;
  jobTitleId: string;
  date: LocalDate;
  timeZone: string;
  breakMin: number;
}

/** A timestamp as an `Instant`, which is far quicker to read by the thousand than its text. */
export const asInstant = (column: string): RawBuilder<number> =>
  sql`(date_part('epoch', ${sql.ref(column)}) * 1000)::bigint`;

/** The payslip was issued, and no later revision has been. */
export const isInForce = sql<boolean>`payslips.issued_at is not null and payslips.replaced_at is null`;

/** The lines of every payslip, drafts and replaced ones too. Callers add their conditions. */
export const storedLines = ({
  db,
}: AgencyScope): SelectQueryBuilder<DB, 'payLines' | 'payslips' | 'shifts', PayLine> =>
  db
    .selectFrom('payLines')
    .innerJoin('payslips', 'payslips.id', 'payLines.payslipId')
    .innerJoin('shifts', 'shifts.id', 'payLines.shiftId')
    .select([
      'payslips.memberId',
      'payLines.shiftId',
      'shifts.eventId',
      'payLines.jobTitleId',
      'payLines.date',
      'payLines.timeZone',
      asInstant('payLines.inAt').as('start'),
      asInstant('payLines.outAt').as('end'),
      'payLines.breakMin',
      'payLines.hours',
      'payLines.overtimeHours',
      'payLines.hourlyRate',
      sql<RateSource>`pay_lines.rate_source`.as('rateSource'),
      sql<PayPart[]>`pay_lines.parts`.as('parts'),
      'payLines.gross',
    ]);
