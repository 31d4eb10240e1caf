import { SECOND } from '@salver/core/rules/time';
import { useConfirm } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { deleteChatKeys } from '@/services/chat/storedKeys';
import { useUnsent } from './useQueue';
import { useText } from './useText';

const SIGN_OUT_TIMEOUT = 3 * SECOND;

/** Asks for confirmation, then clears the local session whether or not the server is reachable. */
export function useSignOut(): () => Promise<void> {
  const services = useServices();
  const { api, session } = services;
  const memberIds = (useAccount().me.data?.memberships ?? []).map(({ member }) => member.id);
  const confirm = useConfirm();
  const t = useText();
  const count = useUnsent().length;
  return async () => {
    let shouldDeleteChatKeys = false;
    const chatKeyCheckbox = {
      label: t('chat.devices.removeKey'),
      hint: t('chat.devices.removeKeyHint'),
      onChange(isChecked: boolean): void {
        shouldDeleteChatKeys = isChecked;
      },
    };
    const isConfirmed = await confirm({
      title: t('shell.signOutQuestion'),
      message: count > 0 ? t('attendance.unsent.signOutWarning', { count }) : undefined,
      action: t('common.signOut'),
      danger: count > 0,
      checkbox: memberIds.length > 0 ? chatKeyCheckbox : undefined,
    });
    if (!isConfirmed) return;
    await api
      .call('POST /auth/sign-out', {}, { timeoutMs: SIGN_OUT_TIMEOUT })
      .catch(() => undefined);
    await session.clear();
    if (shouldDeleteChatKeys) await deleteChatKeys(services, memberIds);
  };
}
