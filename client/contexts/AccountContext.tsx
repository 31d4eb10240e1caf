import type { ResponseOf } from '@salver/core/api/table';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useObservable } from '@/hooks/useObservable';
import { useRead, type Read } from '@/hooks/useRead';
import { useStoredState } from '@/hooks/useStoredState';
import { MembershipContext } from './MembershipContext';
import { requiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

interface AccountState {
  /** Undefined when nobody is signed in. */
  accountId: string | undefined;
  me: Read<ResponseOf<'GET /me'>>;
  /** Makes this the agency in view. Await `me.reload()` first if it has only just been joined. */
  switchAgency(agencyId: string): void;
}

const [AccountContext, useAccount] = requiredContext<AccountState>('AccountContext');
export { useAccount };

/** Provides the account, and its membership of the agency in view if it has one. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const { session, realtime } = useServices();
  const accountId = useObservable(session)?.accountId;
  const me = useRead('GET /me', {}, { skip: !accountId, keep: 'essential' });
  const [chosenId, switchAgency, choiceRead] = useStoredState(`agency.${accountId}`, '');

  const memberships = me.data?.memberships ?? [];
  const membership =
    memberships.find(({ agency }) => agency.id === chosenId) ??
    memberships.find(({ member }) => member.active) ??
    memberships[0] ??
    null;

  const liveAgencyId = membership?.member.active ? membership.agency.id : undefined;
  useEffect(
    () => (liveAgencyId ? realtime.open(liveAgencyId) : undefined),
    [realtime, liveAgencyId],
  );

  const account = useMemo(() => ({ accountId, me, switchAgency }), [accountId, me, switchAgency]);
  if (!choiceRead) return null;
  return (
    <AccountContext value={account}>
      <MembershipContext value={membership}>{children}</MembershipContext>
    </AccountContext>
  );
}
