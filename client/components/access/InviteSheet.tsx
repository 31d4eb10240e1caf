import type { Invite } from '@salver/core/api/routes/invites';
import { writeInviteCode } from '@salver/core/rules/invites';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  Banner,
  Button,
  FormText,
  IconButton,
  QrCode,
  ShareLink,
  Sheet,
  space,
  Stack,
  Text,
  useAction,
  useConfirm,
  useSubmit,
  useToast,
} from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { EMAIL_INPUT_PROPS } from './emailInputProps';

interface InviteSheetProps {
  title: string;
  invite: Invite;
  initialEmail?: string | null;
  /** Whether accepting the invite detaches the member's current account. */
  replacesAccount?: boolean;
  onClose(): void;
}

/** Shares an invite by QR code, link or e-mail, or revokes it. */
export function InviteSheet({
  title,
  invite,
  initialEmail = invite.sentTo,
  replacesAccount,
  onClose,
}: InviteSheetProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const send = useSend();
  const confirm = useConfirm();
  const toast = useToast();
  const { agency } = useMembership();
  const sendsMail = useRead('GET /config').data?.sendsMail;

  const revoke = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('access.invites.revokeQuestion'),
      message: t('access.invites.revokeMessage'),
      action: t('access.invites.revoke'),
      danger: true,
    });
    if (!isConfirmed) return;
    await send('DELETE /invites/:inviteId', { params: { inviteId: invite.id } });
    onClose();
    toast(t('access.invites.revoked'));
  });

  return (
    <Sheet
      title={title}
      subtitle={t('access.invites.expires', {
        date: format.dateTime(invite.expiresAt, agency.timeZone),
      })}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('access.invites.revoke')}
            variant="tinted"
            tone="red"
            onPress={revoke.run}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      {invite.memberName !== null && (
        <Banner
          tone={replacesAccount ? 'amber' : 'blue'}
          message={t(
            replacesAccount ? 'access.invites.replacesSignIn' : 'access.invites.personalNote',
            { name: invite.memberName },
          )}
        />
      )}
      <Stack gap={space.xs}>
        <QrCode value={invite.url} label={t('access.invites.qrCode')} size={148} />
        <Text variant="figure" align="center" selectable>
          {writeInviteCode(invite.code)}
        </Text>
        <Text tone="muted" align="center">
          {t('access.invites.scanHint')}
        </Text>
      </Stack>
      <ShareLink
        url={invite.url}
        message={t('access.invites.shareMessage', { agency: agency.name })}
      />
      {sendsMail && <InviteMailField inviteId={invite.id} initialEmail={initialEmail ?? ''} />}
    </Sheet>
  );
}

function InviteMailField({
  inviteId,
  initialEmail,
}: {
  inviteId: string;
  initialEmail: string;
}): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const form = useForm({ defaultValues: { email: initialEmail } });
  const submit = useSubmit(form, async (body) => {
    await send('POST /invites/:inviteId/mail', { params: { inviteId }, body });
    toast(t('access.invites.sentTo', body));
  });
  return (
    <FormText
      {...EMAIL_INPUT_PROPS}
      control={form.control}
      name="email"
      label={t('access.invites.sendByEmail')}
      enterKeyHint="send"
      required
      onSubmitEditing={() => submit.run()}
      trailing={
        <IconButton
          icon="send"
          label={t('access.invites.send')}
          variant="plain"
          tone="primary"
          disabled={submit.busy}
          onPress={submit.run}
        />
      }
    />
  );
}
