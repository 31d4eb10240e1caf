import { useDispatch } from 'react-redux';
import { useToast } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useText } from '@/hooks/useText';
import type { SignInResult } from '@/services/signIn/pendingSignIn';
import { dataChanged } from '@/store/revision';

/** Returns a function that saves the new session, or reports the added method. */
export function useApplySignInResult(): (result: SignInResult) => Promise<void> {
  const t = useText();
  const toast = useToast();
  const dispatch = useDispatch();
  const { session } = useServices();
  return async (result) => {
    if (result.type === 'signedIn') await session.save(result.tokens);
    if (result.type === 'methodAdded') {
      dispatch(dataChanged());
      toast(t('access.account.methodAdded'));
    }
  };
}
