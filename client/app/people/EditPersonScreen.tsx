import type { Person } from '@salver/core/api/routes/people';
import type { ReactNode } from 'react';
import { UnavailableDatesField } from '@/components/availability/UnavailableDatesField';
import { FormSection } from '@/components/people/FormSection';
import { PendingScreen } from '@/components/people/PendingScreen';
import { PersonFields, toPersonDetails, type PersonValues } from '@/components/people/PersonFields';
import { Button, Screen, useSubmit, useToast } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { getChangedValues, useSyncedForm } from '@/hooks/useSyncedForm';
import { useText } from '@/hooks/useText';

export default function EditPersonScreen(): ReactNode {
  const { memberId } = useParams('EditPerson');
  const read = useRead('GET /members/:memberId', { params: { memberId } });
  return read.data ? <EditPersonForm person={read.data} /> : <PendingScreen read={read} />;
}

const toFormValues = (person: Person): PersonValues => ({
  name: person.name,
  phone: person.phone,
  email: person.email ?? '',
  skills: person.skills,
  languages: person.languages,
  home: null,
  maxTravelKm: person.maxTravelKm,
  availability: person.availability,
  unavailableDates: person.unavailableDates,
  payrollNumber: person.payrollNumber ?? '',
  weeklyHoursCap: String(person.weeklyHoursCap ?? ''),
});

function EditPersonForm({ person }: { person: Person }): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const navigate = useNavigate();
  const isWorker = person.role === 'worker';
  const form = useSyncedForm(toFormValues(person));
  const save = useSubmit(form, async () => {
    const params = { memberId: person.id };
    await send('PATCH /members/:memberId', {
      params,
      body: toPersonDetails(getChangedValues(form)),
    });
    toast(t('common.saved'));
    navigate.backTo('Person', params);
  });
  return (
    <Screen
      width="form"
      subtitle={person.name}
      dirty={save.dirty}
      footer={<Button label={t('common.save')} busy={save.busy} onPress={save.run} />}
    >
      <PersonFields control={form.control} isWorker={isWorker} storedHomeArea={person.homeArea} />
      {isWorker && (
        <FormSection title={t('people.availability.daysOff')}>
          <UnavailableDatesField control={form.control} name="unavailableDates" />
        </FormSection>
      )}
    </Screen>
  );
}
