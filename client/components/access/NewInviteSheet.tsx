import type { Invite } from '@salver/core/api/routes/invites';
import { INVITE_DAYS } from '@salver/core/rules/invites';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button, FormInteger, FormTiles, InfoLine, Sheet, useSubmit } from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { AUDIENCE_ICONS, INVITE_AUDIENCES, type InviteAudience } from './inviteAudience';

const DEFAULT_TEAM_SIZE = 50;

interface NewInviteSheetProps {
  onCreated(invite: Invite): void;
  onClose(): void;
}

export function NewInviteSheet({ onCreated, onClose }: NewInviteSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const form = useForm<{ audience: InviteAudience; maxUses: number }>({
    defaultValues: { audience: 'worker', maxUses: DEFAULT_TEAM_SIZE },
  });
  const isTeam = useWatch({ control: form.control, name: 'audience' }) === 'team';
  const submit = useSubmit(form, async ({ audience, maxUses }) => {
    const role = audience === 'coordinator' ? 'coordinator' : 'worker';
    onCreated(await send('POST /invites', { body: { role, maxUses: isTeam ? maxUses : 1 } }));
    onClose();
  });
  return (
    <Sheet
      title={t('access.invites.new')}
      onClose={onClose}
      footer={<Button label={t('access.invites.create')} onPress={submit.run} busy={submit.busy} />}
    >
      <FormTiles
        control={form.control}
        name="audience"
        label={t('access.invites.audience')}
        options={INVITE_AUDIENCES.map((value) => ({
          value,
          label: t(`access.invites.audiences.${value}`),
          hint: t(`access.invites.audienceHints.${value}`),
          icon: AUDIENCE_ICONS[value],
        }))}
      />
      {isTeam && (
        <FormInteger
          control={form.control}
          name="maxUses"
          label={t('access.invites.maxUses')}
          icon="users"
          required
        />
      )}
      <InfoLine icon="clock">{t('access.invites.lifetime', { days: INVITE_DAYS })}</InfoLine>
    </Sheet>
  );
}
