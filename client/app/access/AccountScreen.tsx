import { use, type ReactNode } from 'react';
import { DevicesSection } from '@/components/access/DevicesSection';
import { SignInMethodsSection } from '@/components/access/SignInMethodsSection';
import { Menu, MenuRow, ReadView, Screen, useAction, useConfirm } from '@/components/ui';
import { MembershipContext } from '@/contexts/MembershipContext';
import { useServices } from '@/contexts/ServicesContext';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

export default function AccountScreen(): ReactNode {
  const t = useText();
  const { api, session } = useServices();
  const confirm = useConfirm();
  const read = useRead('GET /account');
  // A member requests deletion on the MyData screen, and erasure then deletes the account.
  const canDeleteAccount = !use(MembershipContext);

  const deleteAccount = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('access.account.deleteQuestion'),
      message: t('access.account.deleteMessage'),
      action: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;
    await api.call('DELETE /account');
    await session.clear();
  });

  return (
    <Screen width="form" read={read}>
      <ReadView read={read}>
        {({ methods, devices }) => (
          <>
            <SignInMethodsSection methods={methods} />
            <DevicesSection devices={devices} />
            {canDeleteAccount && (
              <Menu>
                <MenuRow
                  title={t('access.account.delete')}
                  icon="trash-2"
                  danger
                  onPress={deleteAccount.run}
                />
              </Menu>
            )}
          </>
        )}
      </ReadView>
    </Screen>
  );
}
