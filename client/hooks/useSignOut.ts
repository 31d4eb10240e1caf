import { useConfirm } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useUnsent } from './useQueue';
import { useText } from './useText';

/** Asks for confirmation, then clears the local session whether or not the server is reachable. */
export function useSignOut(): () => Promise<void> {
  const { api, session } = useServices();
  const confirm = useConfirm();
  const t = useText();
  const count = useUnsent().length;
  return async () => {
    const isConfirmed = await confirm({
      title: t('shell.signOutQuestion'),
      message: count > 0 ? t('attendance.unsent.signOutWarning', { count }) : undefined,
      action: t('common.signOut'),
      danger: count > 0,
    });
    if (!isConfirmed) return;
    await api.call('POST /auth/sign-out').catch(() => undefined);
    await session.clear();
  };
}
