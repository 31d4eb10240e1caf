import type { Person } from '@salver/core/api/routes/people';
import { DELETION_GRACE_DAYS } from '@salver/core/rules/deletion';
import { useState, type ReactNode } from 'react';
import { PersonalInviteSheet } from '@/components/access/PersonalInviteSheet';
import { useMemberDataExport } from '@/components/privacy/useMemberDataExport';
import { Menu, MenuRow, useAction, useConfirm, useToast } from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { RoleSheet } from './RoleSheet';

/** The manager's actions on a member. */
export function PersonActionsMenu({ person }: { person: Person }): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const toast = useToast();
  const [openSheet, setOpenSheet] = useState<'role' | 'invite'>();
  const { id: memberId, name } = person;
  const request = { params: { memberId } };
  const isSelf = useMembership().member.id === memberId;
  const isActive = person.state === 'active';
  const exportData = useMemberDataExport(memberId);

  const deactivate = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('people.person.deactivateQuestion', { name }),
      message: t('people.person.deactivateMessage'),
      action: t('people.person.deactivate'),
      danger: true,
    });
    if (!isConfirmed) return;
    await send('POST /members/:memberId/deactivate', request);
    toast(t('people.person.deactivated', { name }));
  });

  const reactivate = useAction(async () => {
    await send('POST /members/:memberId/reactivate', request);
    toast(t('people.person.reactivated', { name }));
  });

  const requestDeletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('privacy.deletion.recordQuestion', { name }),
      message: t('privacy.deletion.recordMessage', { days: DELETION_GRACE_DAYS }),
      action: t('privacy.deletion.request'),
      danger: true,
    });
    if (!isConfirmed) return;
    await send('POST /members/:memberId/deletion-request', request);
    toast(t('privacy.deletion.recorded'));
  });

  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <Menu title={t('people.person.manage')}>
        {isActive && (
          <MenuRow
            title={t('people.roles.change')}
            hint={t(`common.roles.${person.role}`)}
            icon="key"
            tone="amber"
            onPress={() => setOpenSheet('role')}
          />
        )}
        {isActive && person.signedIn && person.role !== 'manager' && (
          <MenuRow
            title={t('people.person.newSignIn')}
            hint={t('people.person.newSignInHint')}
            icon="log-in"
            tone="violet"
            onPress={() => setOpenSheet('invite')}
          />
        )}
        <MenuRow
          title={t('privacy.export.downloadMember')}
          hint={t(exportData.busy ? 'common.loading' : 'privacy.export.downloadMemberHint')}
          icon="download"
          tone="blue"
          onPress={exportData.run}
        />
        {person.state === 'inactive' && (
          <MenuRow
            title={t('people.person.reactivate')}
            icon="user-check"
            tone="green"
            onPress={reactivate.run}
          />
        )}
        {isActive && !isSelf && (
          <MenuRow
            title={t('people.person.deactivate')}
            icon="user-x"
            danger
            onPress={deactivate.run}
          />
        )}
        {person.state !== 'leaving' && !isSelf && (
          <MenuRow
            title={t('privacy.deletion.record')}
            icon="trash-2"
            danger
            onPress={requestDeletion.run}
          />
        )}
      </Menu>
      {openSheet === 'role' && <RoleSheet member={person} onClose={closeSheet} />}
      {openSheet === 'invite' && (
        <PersonalInviteSheet memberId={memberId} name={name} onClose={closeSheet} />
      )}
    </>
  );
}
