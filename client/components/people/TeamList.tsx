import type { TeamMember } from '@salver/core/api/routes/people';
import type { ReactNode } from 'react';
import {
  Avatar,
  Card,
  InfoLine,
  joinParts,
  List,
  Row,
  space,
  Stack,
  Table,
  Text,
  useLayout,
  type Column,
} from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { MemberBadge } from './MemberBadge';
import { useSpokenLanguages } from './useSpokenLanguages';

interface TeamListProps {
  members: TeamMember[];
  header: ReactNode;
  footer: ReactNode;
  empty: ReactNode;
  onEndReached(): void;
}

/** Renders members as a table on wide screens and as cards otherwise. */
export function TeamList({ members, ...listProps }: TeamListProps): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const columns = useTeamColumns();
  const openPerson = ({ id }: TeamMember): void => navigate('Person', { memberId: id });

  if (useLayout() === 'wide') {
    return (
      <Table
        {...listProps}
        label={t('people.team.title')}
        items={members}
        keyOf={({ id }) => id}
        columns={columns}
        onRowPress={openPerson}
      />
    );
  }
  return (
    <List
      {...listProps}
      items={members}
      keyOf={({ id }) => id}
      columns={{ tablet: 2 }}
      renderItem={(member) => <MemberCard member={member} onPress={() => openPerson(member)} />}
    />
  );
}

function useTeamColumns(): Column<TeamMember>[] {
  const t = useText();
  const languages = useSpokenLanguages();
  return [
    {
      title: t('common.name'),
      flex: 3,
      render: (member) => (
        <Row gap={space.md}>
          <Avatar name={member.name} size={36} />
          <Stack gap={0} grow>
            <Text weight="600" numberOfLines={1}>
              {member.name}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`common.roles.${member.role}`)}
            </Text>
          </Stack>
        </Row>
      ),
    },
    {
      title: t('people.sections.contact'),
      flex: 3,
      render: (member) => (
        <Stack gap={0}>
          {member.phone !== '' && <Text tabular>{member.phone}</Text>}
          <Text variant="caption" tone={member.emailVerified ? 'muted' : 'amber'} numberOfLines={1}>
            {member.emailVerified ? member.email : t(getEmailWarningKey(member))}
          </Text>
        </Stack>
      ),
    },
    { title: t('people.fields.skills'), flex: 3, render: (member) => member.skills.join(', ') },
    {
      title: t('people.fields.languages'),
      flex: 2,
      render: (member) => languages.namesOf(member.languages),
    },
    { title: t('people.fields.town'), flex: 2, render: (member) => member.homeArea },
    {
      title: t('common.status'),
      width: 170,
      render: (member) => (
        <Row>
          <MemberBadge member={member} />
        </Row>
      ),
    },
  ];
}

const getEmailWarningKey = ({ email }: TeamMember) =>
  email ? 'people.team.unconfirmedEmail' : 'people.team.noEmail';

function MemberCard({ member, onPress }: { member: TeamMember; onPress(): void }): ReactNode {
  const t = useText();
  return (
    <Card onPress={onPress} grow>
      <Row gap={space.md} align="flex-start">
        <Avatar name={member.name} />
        <Stack gap={2} grow>
          <Row align="flex-start">
            <Text variant="title" numberOfLines={2} grow>
              {member.name}
            </Text>
            <MemberBadge member={member} />
          </Row>
          <Text tone="muted" numberOfLines={1}>
            {joinParts(t(`common.roles.${member.role}`), member.homeArea)}
          </Text>
          {member.skills.length > 0 && (
            <InfoLine icon="award" numberOfLines={1}>
              {member.skills.join(', ')}
            </InfoLine>
          )}
          {!member.emailVerified && (
            <InfoLine icon="mail" tone="amber">
              {t(getEmailWarningKey(member))}
            </InfoLine>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
