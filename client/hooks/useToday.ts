import { localDate, MINUTE, type LocalDate } from '@salver/core/rules/time';
import { useMembership } from '@/contexts/MembershipContext';
import { useNow } from './useNow';

/** Today's date in the agency's time zone. */
export const useToday = (): LocalDate =>
  localDate(useNow(15 * MINUTE), useMembership().agency.timeZone);
