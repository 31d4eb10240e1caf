import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useApplySignInResult } from '@/components/access/useApplySignInResult';
import { Loading, Screen, useToast } from '@/components/ui';
import { useDestination } from '@/contexts/DestinationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { useRefusalText } from '@/hooks/useRefusalText';
import { completeSignIn, takePendingSignIn } from '@/services/signIn/pendingSignIn';
import { addressOf, HOME_PATH } from '../navigation/links';

/** Completes a sign-in before rendering `children`, if the provider's redirect launched the app. */
export function SignInRedirect({ children }: { children: ReactNode }): ReactNode {
  const destination = useDestination();
  const services = useServices();
  const toast = useToast();
  const getRefusalText = useRefusalText();
  const applyResult = useApplySignInResult();
  const { name, params = {} } = addressOf(useObservable(destination)) ?? {};
  const isRedirect = name === 'SignIn' && Boolean(params.code ?? params.error);

  const handleRedirect = useEffectEvent(async () => {
    const pending = await takePendingSignIn(services.storage);
    const returnPath = pending?.returnPath ?? HOME_PATH;
    try {
      const result = await completeSignIn(services, pending, params);
      // Saving a session remounts this component, so `destination` must change first.
      destination.set(returnPath);
      await applyResult(result);
    } catch (error) {
      destination.set(returnPath);
      toast(getRefusalText(error), { tone: 'red' });
    }
  });
  useEffect(() => {
    if (isRedirect) void handleRedirect();
  }, [isRedirect]);

  if (!isRedirect) return children;
  return (
    <Screen bare>
      <Loading />
    </Screen>
  );
}
