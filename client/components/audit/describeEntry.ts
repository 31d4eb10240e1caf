import type { Facts } from '@salver/core/api/refusal';
import type { AgencySettings } from '@salver/core/api/routes/agencies';
import type { AuditLogEntry } from '@salver/core/api/routes/audit';
import { BRAND } from '@salver/core/brand';
import type { Format } from '@salver/core/format';
import type { Translate } from '@salver/core/locales/catalogue';
import type { Obstacle } from '@salver/core/rules/eligibility';
import type { AdjustmentKind } from '@salver/core/rules/pay';
import type { Role } from '@salver/core/rules/permissions';
import { FROM_THE_START } from '@salver/core/rules/rates';
import type { TextKey } from '@/hooks/useText';

interface TextContext {
  t: Translate<TextKey>;
  format: Format;
  currency: string;
}

type FactValue = Facts[string] | undefined;

/** Returns "before → after". A missing value is written as "None". */
function describeChange(
  { t }: TextContext,
  values: [before: FactValue, after: FactValue],
  formatValue: (value: string) => string = String,
): string {
  return values
    .map((value) =>
      value === undefined || value === '' ? t('common.none') : formatValue(String(value)),
    )
    .join(' → ');
}

function describeTimes(
  { t, format }: TextContext,
  { inAt, outAt, breakMin, timeZone }: Partial<Facts>,
): string {
  const times = [inAt, outAt]
    .map((at) => (at ? format.time(at, String(timeZone)) : '…'))
    .join(' – ');
  return breakMin ? t('audit.details.withBreak', { times, breakMin }) : times;
}

function describeRate(context: TextContext, facts: Facts): string[] {
  const { t, format, currency } = context;
  const change = describeChange(context, [facts.previousRate, facts.hourlyRate], (rate) =>
    format.money(rate, currency),
  );
  if (facts.fromDate === FROM_THE_START) return [change];
  return [change, t('payroll.rates.fromDate', { date: format.date(String(facts.fromDate)) })];
}

function describePayRules({ t, format }: TextContext, facts: Facts): string {
  const { holidayAddedDate, holidayRemovedDate } = facts;
  if (holidayAddedDate)
    return t('audit.details.holidayAdded', { date: format.date(String(holidayAddedDate)) });
  if (holidayRemovedDate)
    return t('audit.details.holidayRemoved', { date: format.date(String(holidayRemovedDate)) });
  if ('overtimeMultiplier' in facts) return t('audit.details.overtime', facts);
  if ('nightPercent' in facts) return t('audit.details.premiums', facts);
  return t('audit.details.currentTerms');
}

function describeSetting(context: TextContext, facts: Facts): string {
  const { t } = context;
  const setting = facts.setting as keyof AgencySettings;
  const label = t(`audit.settings.${setting}`);
  if (!('after' in facts)) return label;
  const formatValue = (value: string): string =>
    setting === 'tracking' ? t(`audit.tracking.${value as AgencySettings['tracking']}`) : value;
  return `${label}: ${describeChange(context, [facts.before, facts.after], formatValue)}`;
}

function describeFacts(
  { action, facts, batchSize }: AuditLogEntry,
  context: TextContext,
): string[] {
  const { t, format, currency } = context;
  const formatMoney = (amount: FactValue): string => format.money(String(amount), currency);
  switch (action) {
    case 'row_added':
      return [describeTimes(context, facts)];
    case 'row_corrected': {
      const { previousInAt: inAt, previousOutAt: outAt, previousBreakMin: breakMin } = facts;
      const before = describeTimes(context, { ...facts, inAt, outAt, breakMin });
      return [describeChange(context, [before, describeTimes(context, facts)])];
    }
    case 'roll_call_in':
    case 'roll_call_out': {
      const time = format.time(String(facts.recordedAt), String(facts.timeZone));
      return [t('audit.details.recordedTime', { time })];
    }
    case 'eligibility_waived': {
      const obstacles = String(facts.obstacles).split(',') as Obstacle[];
      return obstacles.map((obstacle) => t(`audit.obstacles.${obstacle}`));
    }
    case 'venue_moved': {
      const distance = format.distance(Number(facts.movedM));
      const radius = format.distance(Number(facts.radiusM));
      return [t('audit.details.venue', { distance, radius })];
    }
    case 'rate_changed':
    case 'charge_rate_changed':
      return describeRate(context, facts);
    case 'shift_rate_changed':
      // The shifts of a batch may have had different rates.
      return batchSize > 1
        ? []
        : [describeChange(context, [facts.before, facts.after], formatMoney)];
    case 'pay_rules_changed':
      return [describePayRules(context, facts)];
    case 'adjustment_added':
    case 'adjustment_removed':
      return [
        `${t(`payroll.kinds.${facts.type as AdjustmentKind}`)}: ${formatMoney(facts.amount)}`,
      ];
    case 'period_finalized': {
      const details = [
        t('audit.details.payslips', { ...facts, amount: formatMoney(facts.amount) }),
      ];
      if (facts.unapproved)
        details.push(t('audit.details.unapproved', { count: facts.unapproved }));
      return details;
    }
    case 'period_paid': {
      const date = format.date(String(facts.paidDate));
      return [t('audit.details.payment', { amount: formatMoney(facts.amount), date })];
    }
    case 'settings_changed':
      return [describeSetting(context, facts)];
    case 'role_changed':
      return [
        describeChange(context, [facts.from, facts.to], (role) =>
          t(`common.roles.${role as Role}`),
        ),
      ];
    case 'staff_imported':
      return [t('audit.details.imported', facts)];
    default:
      return [];
  }
}

/** Returns who did what as a sentence, and the values involved as lines of detail. */
export function describeEntry(
  entry: AuditLogEntry,
  context: TextContext,
): { sentence: string; details: string[] } {
  const { t, format } = context;
  const { action, batchSize, memberName, shift, period } = entry;
  const key = action === 'rate_changed' && memberName ? 'own_rate_changed' : action;
  const sentence = t(`audit.actions.${key}`, {
    ...entry.facts,
    actor: entry.actorName ?? BRAND.name,
    member: memberName ?? '',
    venue: entry.venueName ?? t('audit.deletedVenue'),
    count: batchSize,
  });

  const details = describeFacts(entry, context);
  if (period) details.unshift(format.dateRange(period));
  if (shift && batchSize === 1) {
    details.unshift([shift.eventName, shift.jobTitle, format.date(shift.date)].join(' · '));
  }
  return { sentence, details };
}
