import { sumOf } from '@salver/core/collections';
import { use } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { MembershipContext } from '@/contexts/MembershipContext';
import { useRead } from '@/hooks/useRead';

/** Returns the number of unread notices in the account's agencies other than the current one. */
export function useOtherAgenciesUnreadCount(): number {
  const currentAgencyId = use(MembershipContext)?.agency.id;
  const memberships = useAccount().me.data?.memberships ?? [];
  const otherMemberships = memberships.filter(({ agency }) => agency.id !== currentAgencyId);
  const { data } = useRead('GET /account/unread', {}, { skip: otherMemberships.length === 0 });
  return sumOf(otherMemberships, ({ agency }) => data?.counts[agency.id] ?? 0);
}
