import { useRead } from '@/hooks/useRead';

/** The number of live offers and open shifts of the signed-in worker. */
export function useOfferCount(): number {
  const { data } = useRead('GET /offers');
  return data ? data.offers.length + data.open.length : 0;
}
