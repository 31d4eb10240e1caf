import type { DeletionRequest } from '@salver/core/api/routes/privacy';
import type { ResponseOf } from '@salver/core/api/table';
import { DELETION_GRACE_DAYS } from '@salver/core/rules/deletion';
import { MINUTE } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { Button, ButtonBar, Card, Text, useAction, useConfirm, useToast } from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { DeletionRequestCard } from './DeletionRequestCard';

/** Closing erases every member within one request. */
const CLOSURE_TIMEOUT = 5 * MINUTE;

const TEXT_KEYS = {
  member: {
    message: 'privacy.deletion.message',
    question: 'privacy.deletion.requestQuestion',
    warning: 'privacy.deletion.requestWarning',
    action: 'privacy.deletion.request',
  },
  agency: {
    message: 'privacy.closure.message',
    question: 'privacy.closure.question',
    warning: 'privacy.closure.warning',
    action: 'privacy.closure.title',
  },
} as const;

export function OwnDeletionCard({
  request,
  effect,
}: ResponseOf<'GET /me/deletion-request'>): ReactNode {
  if (request) return <PendingRequest request={request} />;
  if (effect === 'blocked') return <HandoverRequired />;
  return <NewRequest effect={effect} />;
}

function HandoverRequired(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  return (
    <Card>
      <Text tone="soft">{t('refusals.last_manager')}</Text>
      <Button
        label={t('privacy.deletion.openRoles')}
        icon="key"
        variant="secondary"
        onPress={() => navigate('Roles')}
      />
    </Card>
  );
}

function NewRequest({ effect }: { effect: keyof typeof TEXT_KEYS }): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const toast = useToast();
  const keys = TEXT_KEYS[effect];
  const values = { agency: useMembership().agency.name, days: DELETION_GRACE_DAYS };
  const submit = useAction(async () => {
    const isConfirmed = await confirm({
      title: t(keys.question, values),
      message: t(keys.warning),
      action: t(keys.action),
      danger: true,
    });
    if (!isConfirmed) return;
    await send('POST /me/deletion-request', { body: { closeAgency: effect === 'agency' } });
    toast(t('privacy.deletion.requested'));
  });
  return (
    <Card>
      <Text tone="soft">{t(keys.message, values)}</Text>
      <Text tone="soft">{t('privacy.deletion.retained')}</Text>
      <Button
        label={t(keys.action)}
        icon="trash-2"
        variant="tinted"
        tone="red"
        busy={submit.busy}
        onPress={submit.run}
      />
    </Card>
  );
}

function PendingRequest({ request }: { request: DeletionRequest }): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const toast = useToast();
  const { agency } = useMembership();

  const cancel = useAction(async () => {
    await send('DELETE /me/deletion-request');
    toast(t('privacy.deletion.cancelled'));
  });

  const closeAgency = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('privacy.closure.question', { agency: agency.name }),
      message: t('privacy.closure.warning'),
      action: t('privacy.deletion.erase'),
      danger: true,
    });
    if (isConfirmed)
      await send('POST /me/deletion-request/confirm', {}, { timeoutMs: CLOSURE_TIMEOUT });
  });

  return (
    <DeletionRequestCard request={request}>
      <ButtonBar>
        <Button
          label={t('privacy.deletion.cancel')}
          variant="secondary"
          busy={cancel.busy}
          onPress={cancel.run}
        />
        {request.closesAgency && (
          <Button
            label={t('privacy.closure.closeNow')}
            variant="danger"
            busy={closeAgency.busy}
            onPress={closeAgency.run}
          />
        )}
      </ButtonBar>
    </DeletionRequestCard>
  );
}
