import type { PersonRef } from '@salver/core/api/routes/shared';
import type { ReactNode } from 'react';
import { Button, ButtonBar, Text, useAction, useConfirm, useToast } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { DeletionRequestCard } from './DeletionRequestCard';
import { useMemberDataExport } from './useMemberDataExport';

/** A member's pending deletion request, with the manager's actions. */
export function MemberDeletionCard({ member }: { member: PersonRef }): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const toast = useToast();
  const params = { memberId: member.id };
  const request = useRead('GET /members/:memberId/deletion-request', { params }).data?.request;
  const exportData = useMemberDataExport(member.id);

  const erase = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('privacy.deletion.confirmQuestion', { name: member.name }),
      message: t('privacy.deletion.confirmMessage'),
      action: t('privacy.deletion.erase'),
      danger: true,
    });
    if (isConfirmed) await send('POST /members/:memberId/deletion-request/confirm', { params });
  });

  const cancel = useAction(async () => {
    await send('DELETE /members/:memberId/deletion-request', { params });
    toast(t('privacy.deletion.cancelled'));
  });

  if (!request) return null;
  const isWaitingForWages = request.due && request.wagesOwed;
  return (
    <DeletionRequestCard request={request}>
      <Text tone="soft">{t('privacy.deletion.exportFirst')}</Text>
      <ButtonBar>
        <Button
          label={t('privacy.export.downloadMember')}
          icon="download"
          variant="tinted"
          compact
          busy={exportData.busy}
          onPress={exportData.run}
        />
        {!request.ownRequest && (
          <Button
            label={t('privacy.deletion.cancel')}
            variant="secondary"
            compact
            busy={cancel.busy}
            onPress={cancel.run}
          />
        )}
        {!isWaitingForWages && (
          <Button
            label={t('privacy.deletion.confirm')}
            variant="danger"
            compact
            busy={erase.busy}
            onPress={erase.run}
          />
        )}
      </ButtonBar>
    </DeletionRequestCard>
  );
}
