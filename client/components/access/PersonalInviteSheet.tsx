import type { ResponseOf } from '@salver/core/api/table';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { EmptyState, Loading, Sheet } from '@/components/ui';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { InviteSheet } from './InviteSheet';

interface PersonalInviteSheetProps {
  memberId: string;
  name: string;
  onClose(): void;
}

/** Shows the invite that attaches an account to `memberId`, creating it if none is open. */
export function PersonalInviteSheet({
  memberId,
  name,
  onClose,
}: PersonalInviteSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const getRefusalText = useRefusalText();
  const [response, setResponse] = useState<ResponseOf<'POST /members/:memberId/invite'>>();
  const [error, setError] = useState<unknown>();
  const title = t('access.invites.personalTitle', { name });

  const loadInvite = useCallback(() => {
    send('POST /members/:memberId/invite', { params: { memberId } }).then(setResponse, setError);
  }, [send, memberId]);
  useEffect(loadInvite, [loadInvite]);

  function retry(): void {
    setError(undefined);
    loadInvite();
  }

  if (response) {
    return (
      <InviteSheet
        title={title}
        invite={response.invite}
        initialEmail={response.invite.sentTo ?? response.email}
        replacesAccount={response.signedInBefore}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {error ? (
        <EmptyState
          icon="alert-circle"
          title={t('shell.couldNotLoad')}
          message={getRefusalText(error)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      ) : (
        <Loading />
      )}
    </Sheet>
  );
}
