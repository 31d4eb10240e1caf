import { hide as hideSplash } from 'expo-splash-screen';
import { Fragment, use, useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { Button, ReadView, Screen } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useDestination } from '@/contexts/DestinationContext';
import { useLanguage } from '@/contexts/LanguageContext';
import { MembershipContext } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { useOnline } from '@/hooks/useOnline';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { addressOf } from './links';
import { Navigator } from './Navigator';
import { areaProviders, registry } from './registry';
import { SiteMapContext, siteMapOf } from './SiteMap';

/** Has e-mails and documents follow the app's language. */
function useLanguageOnServer(): void {
  const { language } = useLanguage();
  const member = use(MembershipContext)?.member;
  const online = useOnline();
  const send = useSend();
  // Not run when the member's language changes, or two devices would overrule each other for ever.
  const update = useEffectEvent(() => {
    if (!member || member.language === language) return;
    send('PUT /me/language', { body: { language } }).catch(() => undefined);
  });
  useEffect(() => {
    if (online) update();
  }, [language, member?.id, online]);
}

/** Starts a new navigator whenever the gate, the agency or the role changes. */
export function Gate(): ReactNode {
  const t = useText();
  const destination = useDestination();
  const { session } = useServices();
  const { accountId, me, switchAgency } = useAccount();
  const membership = use(MembershipContext);
  const signedIn = accountId !== undefined;
  const site = useMemo(() => siteMapOf(registry, signedIn, membership), [signedIn, membership]);
  useLanguageOnServer();
  useEffect(() => hideSplash(), []);

  const otherAgencyOf = (path: string): string | undefined => {
    const id = addressOf(path)?.params.agency;
    const isMine = me.data?.memberships.some(({ agency }) => agency.id === id);
    return isMine && id !== membership?.agency.id ? id : undefined;
  };
  const linkedAgency = otherAgencyOf(useObservable(destination));
  useEffect(() => {
    if (linkedAgency) switchAgency(linkedAgency);
  }, [linkedAgency, switchAgency]);

  if (linkedAgency) return null;
  if (signedIn && !me.data) {
    return (
      <Screen bare width="narrow">
        <ReadView read={me}>{() => null}</ReadView>
        {me.refusal && (
          <Button label={t('common.signOut')} variant="text" onPress={session.clear} />
        )}
      </Screen>
    );
  }

  const navigator = (
    <Navigator
      key={[site.gate, membership?.member.role, membership?.member.active].join()}
      isForOtherAgency={(path) => otherAgencyOf(path) !== undefined}
    />
  );
  return (
    <SiteMapContext value={site}>
      <Fragment key={membership?.agency.id}>
        {membership
          ? areaProviders.reduceRight((inner, Provider) => <Provider>{inner}</Provider>, navigator)
          : navigator}
      </Fragment>
    </SiteMapContext>
  );
}
