import type { ReactNode } from 'react';
import { Banner, useAction, useConfirm, useToast } from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

/** Offers to e-mail a personal invite to the `count` members who have an address and no account. */
export function UninvitedBanner({ count }: { count: number }): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const toast = useToast();
  const inviteAll = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('access.invites.inviteAllQuestion', { count }),
      message: t('access.invites.inviteAllMessage'),
      action: t('access.invites.inviteAll'),
    });
    if (!isConfirmed) return;
    const { sent } = await send('POST /invites/everyone');
    toast(t('access.invites.sentCount', { count: sent }));
  });
  return (
    <Banner
      icon="mail"
      message={t('access.invites.uninvited', { count })}
      action={{
        label: t('access.invites.inviteAll'),
        onPress: inviteAll.run,
        busy: inviteAll.busy,
      }}
    />
  );
}
