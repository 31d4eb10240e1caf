import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useApplySignInResult } from '@/components/access/useApplySignInResult';
import { Loading, Screen, useToast } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useObservable } from '@/hooks/useObservable';
import { useRefusalText } from '@/hooks/useRefusalText';
import type { WritableObservable } from '@/services/observable';
import { completeSignIn, takePendingSignIn } from '@/services/signIn/pendingSignIn';
import { addressOf, HOME_PATH } from '../navigation/links';

interface SignInRedirectProps {
  /** The path at which the navigator starts. */
  destination: WritableObservable<string>;
  children: ReactNode;
}

/** Completes a sign-in before rendering `children`, if the provider's redirect launched the app. */
export function SignInRedirect({ destination, children }: SignInRedirectProps): ReactNode {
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
