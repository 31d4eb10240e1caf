import { Refusal } from '@salver/core/api/refusal';
import type { ReactNode } from 'react';
import { useConfirm } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useLanguage } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useText } from '@/hooks/useText';
import { EmailCodeSheet } from './EmailCodeSheet';
import { useApplySignInResult } from './useApplySignInResult';

interface EmailSignInSheetProps {
  /** Receives the message that names the provider with which the address signs in. */
  onOtherMethod(message: string): void;
  onClose(): void;
}

/** Signs in with an e-mailed code. With a session, it adds that method to the account. */
export function EmailSignInSheet({ onOtherMethod, onClose }: EmailSignInSheetProps): ReactNode {
  const t = useText();
  const { api } = useServices();
  const { accountId } = useAccount();
  const { language } = useLanguage();
  const confirm = useConfirm();
  const getRefusalText = useRefusalText();
  const applyResult = useApplySignInResult();

  async function requestCode(email: string): Promise<{ codeSent: boolean }> {
    await api.call('POST /auth/email/code', { body: { email, language } });
    return { codeSent: true };
  }

  async function addMethod(email: string, code: string): Promise<void> {
    await api.call('POST /account/methods/email', { body: { email, code } });
    await applyResult({ type: 'methodAdded' });
  }

  async function signIn(email: string, code: string, separate: boolean = false): Promise<void> {
    try {
      const tokens = await api.call('POST /auth/email', { body: { email, code, separate } });
      await applyResult({ type: 'signedIn', tokens });
    } catch (error) {
      const key = error instanceof Refusal ? error.key : undefined;
      if (key === 'use_other_method') return onOtherMethod(getRefusalText(error));
      if (key !== 'maybe_other_method') throw error;
      const isSeparate = await confirm({
        title: t('access.signIn.otherMethodTitle'),
        message: getRefusalText(error),
        action: t('access.signIn.separateAccount'),
        dismiss: t('common.back'),
      });
      if (isSeparate) await signIn(email, code, true);
    }
  }

  return (
    <EmailCodeSheet
      title={t('access.signIn.withEmail')}
      addressHint={t('access.emailCode.addressHint')}
      requestCode={requestCode}
      verifyCode={accountId ? addMethod : signIn}
      onClose={onClose}
    />
  );
}
