import { remembered } from '../remembered';
import { roundedHours } from './hours';
import type { Decimal } from './money';
import {
  DAY,
  localSpan,
  overlaps,
  toIso,
  weekdayOf,
  type LocalDate,
  type LocalTime,
  type Span,
} from './time';

/** Of two premiums with the same percentage, the earlier in this list names the line. */
export const PREMIUM_KINDS = ['holiday', 'sunday', 'night'] as const;
export type PremiumKind = (typeof PREMIUM_KINDS)[number];

export interface PremiumRules extends Record<`${PremiumKind}Percent`, Decimal> {
  nightFrom: LocalTime;
  nightTo: LocalTime;
}

export const NO_PREMIUMS: PremiumRules = {
  nightPercent: '0',
  nightFrom: '22:00',
  nightTo: '06:00',
  sundayPercent: '0',
  holidayPercent: '0',
};

export interface PremiumHours {
  kind: PremiumKind;
  percent: Decimal;
  hours: number;
}

/** The premiums that time worked in a zone earns, highest first, within its paid hours. */
export type PremiumMeter = (worked: Span, zone: string, paidHours: number) => PremiumHours[];

const lengthOf = (spans: Span[]): number =>
  spans.reduce((sum, { start, end }) => sum + end - start, 0);

const without = (spans: Span[], cut: Span): Span[] =>
  spans
    .flatMap(({ start, end }) => [
      { start, end: Math.min(end, cut.start) },
      { start: Math.max(start, cut.end), end },
    ])
    .filter(({ start, end }) => start < end);

export function premiumMeter(
  rules: PremiumRules,
  isHoliday: (date: LocalDate) => boolean,
): PremiumMeter {
  const ranked = PREMIUM_KINDS.map((kind) => ({ kind, percent: rules[`${kind}Percent`] }))
    .filter(({ percent }) => Number(percent) > 0)
    .sort((a, b) => Number(b.percent) - Number(a.percent));

  const windowsIn = remembered((zone) =>
    remembered((day: number): Record<PremiumKind, Span | false> => {
      const date = toIso(day * DAY).slice(0, 10);
      const wholeDay = localSpan(date, '00:00', '24:00', zone);
      return {
        holiday: isHoliday(date) && wholeDay,
        sunday: weekdayOf(date) === 0 && wholeDay,
        night: localSpan(date, rules.nightFrom, rules.nightTo, zone),
      };
    }),
  );

  return (worked, zone, paidHours) => {
    const earned: PremiumHours[] = [];
    let unclaimed = [{ start: worked.start, end: worked.end }];
    let hoursLeft = paidHours;
    for (const { kind, percent } of ranked) {
      const before = lengthOf(unclaimed);
      // A local date is within a day of the UTC one, and a night may have begun the day before.
      for (let day = Math.floor(worked.start / DAY) - 2; day <= worked.end / DAY + 1; day++) {
        const window = windowsIn(zone)(day)[kind];
        if (window && overlaps(window, worked)) unclaimed = without(unclaimed, window);
      }
      const hours = Math.min(hoursLeft, roundedHours(before - lengthOf(unclaimed)));
      if (hours > 0) earned.push({ kind, percent, hours });
      hoursLeft -= hours;
    }
    return earned;
  };
}
