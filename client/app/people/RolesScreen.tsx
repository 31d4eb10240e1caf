import type { TeamMember } from '@salver/core/api/routes/people';
import { TEAM_PAGE } from '@salver/core/rules/profile';
import { useState, type ReactNode } from 'react';
import { MemberPickerSheet } from '@/components/people/MemberPickerSheet';
import { RoleSheet } from '@/components/people/RoleSheet';
import {
  Avatar,
  Badge,
  Card,
  Menu,
  MenuRow,
  ReadView,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

const ORGANISER_ROLES = ['manager', 'coordinator'] as const;

export default function RolesScreen(): ReactNode {
  const t = useText();
  const read = useRead('GET /members', { query: { role: 'organiser', limit: TEAM_PAGE.most } });
  const [isPicking, setIsPicking] = useState(false);
  const [editedMember, setEditedMember] = useState<TeamMember>();

  function editRole(member: TeamMember): void {
    setIsPicking(false);
    setEditedMember(member);
  }

  return (
    <Screen
      width="form"
      read={read}
      fab={{ label: t('people.roles.assign'), onPress: () => setIsPicking(true) }}
    >
      <ReadView read={read}>
        {({ members }) =>
          ORGANISER_ROLES.map((role) => (
            <Section
              key={role}
              title={t(`people.roles.groups.${role}`)}
              hint={t(`people.roles.descriptions.${role}`)}
            >
              <RoleMembers
                members={members.filter((member) => member.role === role)}
                onPress={editRole}
              />
            </Section>
          ))
        }
      </ReadView>
      {isPicking && (
        <MemberPickerSheet
          title={t('people.roles.assign')}
          onPick={editRole}
          onClose={() => setIsPicking(false)}
        />
      )}
      {editedMember && (
        <RoleSheet member={editedMember} onClose={() => setEditedMember(undefined)} />
      )}
    </Screen>
  );
}

function RoleMembers({
  members,
  onPress,
}: {
  members: TeamMember[];
  onPress(member: TeamMember): void;
}): ReactNode {
  const t = useText();
  const ownId = useMembership().member.id;
  if (members.length === 0)
    return (
      <Card>
        <Text tone="muted">{t('people.roles.empty')}</Text>
      </Card>
    );
  return (
    <Menu>
      {members.map((member) => (
        <MenuRow
          key={member.id}
          leading={<Avatar name={member.name} />}
          title={member.name}
          hint={member.email ?? member.phone}
          trailing={member.id === ownId && <Badge label={t('people.roles.you')} tone="blue" />}
          onPress={() => onPress(member)}
        />
      ))}
    </Menu>
  );
}
