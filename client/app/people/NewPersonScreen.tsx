import { AVAILABILITY_PRESETS, DEFAULT_TRAVEL_KM } from '@salver/core/rules/profile';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { PersonFields, toPersonDetails, type PersonValues } from '@/components/people/PersonFields';
import { Banner, Button, Screen, useSubmit, useToast } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

const DEFAULT_VALUES: PersonValues = {
  name: '',
  phone: '',
  email: '',
  skills: [],
  languages: [],
  home: null,
  maxTravelKm: DEFAULT_TRAVEL_KM,
  availability: AVAILABILITY_PRESETS.anyTime,
  unavailableDates: [],
  payrollNumber: '',
  weeklyHoursCap: '',
};

export default function NewPersonScreen(): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const navigate = useNavigate();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const save = useSubmit(form, async (values) => {
    const body = { ...toPersonDetails(values), name: values.name };
    const { id, name } = await send('POST /members', { body });
    toast(t('people.person.added', { name }));
    navigate.replace('Person', { memberId: id });
  });
  return (
    <Screen
      width="form"
      dirty={save.dirty}
      footer={<Button label={t('common.save')} busy={save.busy} onPress={save.run} />}
    >
      <Banner message={t('people.person.addHint')} />
      <PersonFields control={form.control} isWorker />
    </Screen>
  );
}
