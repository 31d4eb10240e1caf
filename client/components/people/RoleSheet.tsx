import type { TeamMember } from '@salver/core/api/routes/people';
import { ROLES, type Role } from '@salver/core/rules/permissions';
import { useState, type ReactNode } from 'react';
import {
  Banner,
  Button,
  ChoiceTiles,
  Sheet,
  useAction,
  useToast,
  type IconName,
} from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

const ROLE_ICONS: Record<Role, IconName> = {
  manager: 'key',
  coordinator: 'clipboard',
  worker: 'user',
};

export function RoleSheet({ member, onClose }: { member: TeamMember; onClose(): void }): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const isSelf = useMembership().member.id === member.id;
  const [role, setRole] = useState(member.role);
  const isChanged = role !== member.role;
  const save = useAction(async () => {
    await send('PUT /members/:memberId/role', { params: { memberId: member.id }, body: { role } });
    toast(t('people.roles.changed', { name: member.name }));
    onClose();
  });
  return (
    <Sheet
      title={t('people.roles.change')}
      subtitle={member.name}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          disabled={!isChanged}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      <ChoiceTiles
        label={t('people.fields.role')}
        hideLabel
        options={ROLES.map((value) => ({
          value,
          label: t(`common.roles.${value}`),
          hint: t(`people.roles.descriptions.${value}`),
          icon: ROLE_ICONS[value],
        }))}
        value={role}
        onChange={setRole}
      />
      {isSelf && isChanged && <Banner tone="amber" message={t('people.roles.selfDemotion')} />}
    </Sheet>
  );
}
