import type { Offer } from '@salver/core/api/routes/offers';
import type { ResponseOf } from '@salver/core/api/table';
import { groupBy } from '@salver/core/collections';
import { distanceM } from '@salver/core/rules/geo';
import { estimatePay } from '@salver/core/rules/pay';
import type { RateBook } from '@salver/core/rules/rates';
import { SUPPORTED_DATES, toIso } from '@salver/core/rules/time';
import type { MemberScope } from '../../platform/scope';
import { loadRateBook } from '../jobTitles/rateBook';
import { openShiftsFor } from './openShifts';
import { isOffer, loadPlaces } from './places';
import { loadWorkers, type RosterWorker } from './roster';
import type { Vacancy } from './vacancies';

export function payOf(rates: RateBook, shift: Vacancy, memberId: string): Offer['pay'] {
  const { hourlyRate, gross } = estimatePay(rates, shift, memberId);
  return { hourlyRate, total: gross };
}

/** The offer of a shift, and of any others that the same answer settles. */
export function describeOffer(
  rates: RateBook,
  worker: RosterWorker,
  shift: Vacancy,
  others: readonly { shift: Vacancy }[] = [],
): Offer {
  const place = shift.places.get(worker.id);
  return {
    shift,
    expiresAt: place && isOffer(place) ? place.expiresAt : null,
    dates: [shift.date, ...others.map((other) => other.shift.date)].sort(),
    distanceM: worker.home && distanceM(worker.home, shift.venue),
    pay: payOf(rates, shift, worker.id),
  };
}

export async function myOffers(scope: MemberScope): Promise<ResponseOf<'GET /offers'>> {
  const rows = await scope.db
    .selectFrom('assignments')
    .select(['id', 'shiftId'])
    .where('memberId', '=', scope.member.id)
    .where('state', '=', 'offered')
    .where('expiresAt', '>', toIso(scope.now))
    .execute();
  const places = await loadPlaces(scope, rows);
  const open = await openShiftsFor(scope, SUPPORTED_DATES);
  const [worker] =
    places.length + open.length > 0 ? await loadWorkers(scope, [scope.member.id]) : [];
  if (!worker) return { offers: [], open: [] };

  const rates = await loadRateBook(scope);
  const answers = groupBy(
    places,
    ({ id, withSeries, shift }) => (withSeries && shift.seriesId) || id,
  );
  return {
    offers: [...answers.values()].flatMap(([first, ...others]) =>
      first ? describeOffer(rates, worker, first.shift, others) : [],
    ),
    open: open.map((shift) => describeOffer(rates, worker, shift)),
  };
}
