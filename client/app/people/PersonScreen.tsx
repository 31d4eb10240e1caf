import type { Person } from '@salver/core/api/routes/people';
import { availableDays } from '@salver/core/rules/profile';
import type { ReactNode } from 'react';
import { MemberRatesCard } from '@/components/payroll/MemberRatesCard';
import { PersonActionsMenu } from '@/components/people/PersonActionsMenu';
import { PersonHeader } from '@/components/people/PersonHeader';
import { PersonProfile } from '@/components/people/PersonProfile';
import { PersonWork } from '@/components/people/PersonWork';
import { MemberDeletionCard } from '@/components/privacy/MemberDeletionCard';
import {
  Banner,
  EmptyState,
  Grid,
  IconButton,
  ReadView,
  Screen,
  space,
  Stack,
} from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

export default function PersonScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { memberId } = useParams('Person');
  const read = useRead('GET /members/:memberId', { params: { memberId } });
  const canEdit = useCan('manage') && read.data?.erased === false;
  return (
    <Screen
      read={read}
      actions={
        canEdit && (
          <IconButton
            icon="edit-2"
            label={t('common.edit')}
            onPress={() => navigate('EditPerson', { memberId })}
          />
        )
      }
    >
      <ReadView read={read}>{(person) => <PersonDetails person={person} />}</ReadView>
    </Screen>
  );
}

function PersonDetails({ person }: { person: Person }): ReactNode {
  const t = useText();
  const isManager = useCan('manage');
  if (person.erased)
    return <EmptyState icon="user-x" title={person.name} message={t('people.person.erased')} />;

  const isWorker = person.role === 'worker';
  const isAssignable = person.hasHome && availableDays(person.availability).length > 0;
  return (
    <>
      {isManager && person.state === 'leaving' && <MemberDeletionCard member={person} />}
      {isWorker && person.state === 'active' && !isAssignable && (
        <Banner tone="amber" message={t('people.person.incompleteProfile')} />
      )}
      <Grid columns={{ wide: 2 }} gap={space.section}>
        <Stack gap={space.section}>
          <PersonHeader person={person} />
          {isWorker && <PersonWork memberId={person.id} />}
        </Stack>
        <Stack gap={space.section}>
          {isWorker && <PersonProfile person={person} />}
          {isWorker && <MemberRatesCard memberId={person.id} />}
          {isManager && <PersonActionsMenu person={person} />}
        </Stack>
      </Grid>
    </>
  );
}
