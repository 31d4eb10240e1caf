import { localDate, toInstant } from '@salver/core/rules/time';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';

/** Returns a function that formats an ISO instant as a date in the agency's time zone. */
export function useAgencyDate(): (iso: string) => string {
  const format = useFormat();
  const { timeZone } = useMembership().agency;
  return (iso) => format.date(localDate(toInstant(iso), timeZone));
}
