import { useConfirm } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useText } from './useText';

/** Asks, and then signs out on this device whether or not the server can be told. */
export function useSignOut(): () => Promise<void> {
  const { api, session } = useServices();
  const confirm = useConfirm();
  const t = useText();
  return async () => {
    if (!(await confirm({ title: t('shell.signOutQuestion'), action: t('common.signOut') })))
      return;
    await api.call('POST /auth/sign-out').catch(() => undefined);
    await session.clear();
  };
}
