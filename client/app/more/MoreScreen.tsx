import type { ReactNode } from 'react';
import {
  Avatar,
  Badge,
  Banner,
  Card,
  Menu,
  MenuRow,
  Row,
  Screen,
  space,
  Stack,
  Text,
} from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useSignOut } from '@/hooks/useSignOut';
import { useText } from '@/hooks/useText';
import { MORE_GROUPS } from '../navigation/menus';
import { ScreenMenus } from './ScreenMenus';

export default function MoreScreen(): ReactNode {
  const t = useText();
  const { member, agency } = useMembership();
  const signOut = useSignOut();
  return (
    <Screen>
      <Card>
        <Row gap={space.lg}>
          <Avatar name={member.name} size={56} />
          <Stack gap={2} grow>
            <Text variant="section">{member.name}</Text>
            <Text tone="muted">{agency.name}</Text>
          </Stack>
          <Badge
            label={t(`common.roles.${member.role}`)}
            tone={member.active ? 'blue' : 'neutral'}
          />
        </Row>
        {!member.active && <Banner tone="amber" message={t('shell.deactivated')} />}
      </Card>
      <ScreenMenus groups={MORE_GROUPS} />
      <Menu>
        <MenuRow title={t('common.signOut')} icon="log-out" danger onPress={signOut} />
      </Menu>
    </Screen>
  );
}
