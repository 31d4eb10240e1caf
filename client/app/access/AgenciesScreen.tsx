import { use, type ReactNode } from 'react';
import { useEnterAgency } from '@/components/access/useEnterAgency';
import { Avatar, Badge, Menu, MenuRow, Screen } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { MembershipContext } from '@/contexts/MembershipContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

export default function AgenciesScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const enterAgency = useEnterAgency();
  const { me } = useAccount();
  const currentAgencyId = use(MembershipContext)?.agency.id;
  const unreadCounts = useRead('GET /account/unread').data?.counts;
  return (
    <Screen width="form" read={me}>
      <Menu title={t('access.agencies.yours')}>
        {me.data?.memberships.map(({ agency, member }) => (
          <MenuRow
            key={agency.id}
            title={agency.name}
            hint={t(member.active ? `common.roles.${member.role}` : 'access.agencies.inactive')}
            leading={<Avatar name={agency.name} />}
            trailing={
              agency.id === currentAgencyId && (
                <Badge label={t('access.agencies.current')} tone="blue" />
              )
            }
            count={unreadCounts?.[agency.id]}
            onPress={() => enterAgency(agency.id)}
          />
        ))}
      </Menu>
      <Menu title={t('access.agencies.add')}>
        <MenuRow
          title={t('access.start.join')}
          icon="user-plus"
          tone="green"
          onPress={() => navigate('Start', { mode: 'join' })}
        />
        <MenuRow
          title={t('access.start.create')}
          icon="briefcase"
          onPress={() => navigate('Start', { mode: 'create' })}
        />
      </Menu>
    </Screen>
  );
}
