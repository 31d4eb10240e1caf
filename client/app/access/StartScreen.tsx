import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CreateAgencyForm } from '@/components/access/CreateAgencyForm';
import { InviteCodeForm } from '@/components/access/InviteCodeForm';
import { useRegions } from '@/components/access/useRegions';
import { ChoiceTiles, Menu, MenuRow, ReadView, Screen } from '@/components/ui';
import { MembershipContext } from '@/contexts/MembershipContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useParams, useSetParams } from '@/hooks/useParams';
import { useSignOut } from '@/hooks/useSignOut';
import { useText } from '@/hooks/useText';

export default function StartScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const signOut = useSignOut();
  const { mode } = useParams('Start');
  const setParams = useSetParams();
  const regionsRead = useRegions();
  const hasMembership = Boolean(use(MembershipContext));

  return (
    <Screen width="form" title={hasMembership ? t('access.agencies.add') : undefined}>
      <ChoiceTiles
        label={t('access.start.question')}
        columns={2}
        value={mode}
        onChange={(value) => setParams({ mode: value })}
        options={[
          {
            value: 'create',
            label: t('access.start.create'),
            hint: t('access.start.createHint'),
            icon: 'briefcase',
          },
          {
            value: 'join',
            label: t('access.start.join'),
            hint: t('access.start.joinHint'),
            icon: 'user-plus',
          },
        ]}
      />
      {/* Both forms stay mounted, so that switching between them keeps their values. */}
      <View style={mode !== 'create' && styles.hidden}>
        <ReadView read={regionsRead}>
          {(regions) => <CreateAgencyForm regions={regions} />}
        </ReadView>
      </View>
      <View style={mode !== 'join' && styles.hidden}>
        <InviteCodeForm />
      </View>
      {!hasMembership && (
        <Menu>
          <MenuRow
            title={t('access.account.title')}
            icon="key"
            onPress={() => navigate('Account')}
          />
          <MenuRow title={t('common.signOut')} icon="log-out" danger onPress={signOut} />
        </Menu>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
