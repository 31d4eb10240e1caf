import type { SignedInDevice } from '@salver/core/api/routes/auth';
import type { ReactNode } from 'react';
import { Button, IconButton, Menu, MenuRow, Section, useAction, useConfirm } from '@/components/ui';
import { useAgo } from '@/hooks/useAgo';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

const MOBILE_SYSTEM = /iPhone|iPad|iOS|Android/;

export function DevicesSection({ devices }: { devices: SignedInDevice[] }): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const formatAgo = useAgo();

  const confirmSignOut = (title: string): Promise<boolean> =>
    confirm({
      title,
      message: t('access.account.signOutMessage'),
      action: t('common.signOut'),
      danger: true,
    });
  const signOutDevice = useAction(async (sessionId: string, name: string) => {
    if (!(await confirmSignOut(t('access.account.signOutDeviceQuestion', { name })))) return;
    await send('DELETE /account/sessions/:sessionId', { params: { sessionId } });
  });
  const signOutOthers = useAction(async () => {
    if (!(await confirmSignOut(t('access.account.signOutOthersQuestion')))) return;
    await send('DELETE /account/sessions');
  });

  function renderDevice({ id, device, current, refreshedAt }: SignedInDevice): ReactNode {
    const name = device || t('access.account.unknownDevice');
    return (
      <MenuRow
        key={id}
        title={name}
        hint={
          current
            ? t('access.account.thisDevice')
            : t('access.account.lastActive', { ago: formatAgo(refreshedAt) })
        }
        icon={MOBILE_SYSTEM.test(device) ? 'smartphone' : 'monitor'}
        tone={current ? 'green' : 'neutral'}
        trailing={
          !current && (
            <IconButton
              icon="log-out"
              label={t('access.account.signOutDevice', { name })}
              variant="plain"
              onPress={() => signOutDevice.run(id, name)}
            />
          )
        }
      />
    );
  }

  return (
    <Section title={t('access.account.devices')}>
      <Menu>{devices.map(renderDevice)}</Menu>
      {devices.length > 1 && (
        <Button
          label={t('access.account.signOutOthers')}
          variant="secondary"
          onPress={signOutOthers.run}
        />
      )}
    </Section>
  );
}
