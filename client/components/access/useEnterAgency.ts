import { use } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { MembershipContext } from '@/contexts/MembershipContext';
import { useNavigate } from '@/hooks/useNavigate';

/** Returns a function that opens the first screen of one of the account's agencies. */
export function useEnterAgency(): (agencyId: string) => Promise<void> {
  const { me, switchAgency } = useAccount();
  const currentAgencyId = use(MembershipContext)?.agency.id;
  const navigate = useNavigate();
  return async (agencyId) => {
    if (agencyId === currentAgencyId) {
      return navigate.canOpen('Calendar') ? navigate('Calendar') : navigate.back();
    }
    const isLoaded = me.data?.memberships.some(({ agency }) => agency.id === agencyId);
    if (!isLoaded) await me.reload();
    switchAgency(agencyId);
  };
}
