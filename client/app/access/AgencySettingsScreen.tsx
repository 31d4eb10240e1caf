import type { AgencyDetail, Regions } from '@salver/core/api/routes/agencies';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { RegionFields } from '@/components/access/RegionFields';
import { useRegions } from '@/components/access/useRegions';
import {
  Button,
  Card,
  FormText,
  ReadView,
  Screen,
  Section,
  space,
  useConfirm,
  useSubmit,
  useToast,
} from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

type FormValues = Pick<AgencyDetail, 'name' | 'legalName' | 'address' | 'taxNumber'> &
  Regions['suggested'];

function toFormValues(agency: AgencyDetail): FormValues {
  const { name, country, currency, timeZone, legalName, address, taxNumber } = agency;
  return { name, country, currency, timeZone, legalName, address, taxNumber };
}

export default function AgencySettingsScreen(): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const toast = useToast();
  const read = useRead('GET /agency');
  const regionsRead = useRegions();
  const form = useForm<FormValues>({
    values: read.data && toFormValues(read.data),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control } = form;

  const submit = useSubmit(form, async (body) => {
    if (body.currency !== read.data?.currency) {
      const isConfirmed = await confirm({
        title: t('agency.currencyQuestion', { currency: body.currency }),
        message: t('agency.currencyMessage'),
        action: t('common.confirm'),
      });
      if (!isConfirmed) return false;
    }
    await send('PATCH /agency', { body });
    toast(t('common.saved'));
  });

  return (
    <Screen
      width="form"
      dirty={submit.dirty}
      footer={
        read.data && <Button label={t('common.save')} onPress={submit.run} busy={submit.busy} />
      }
    >
      <ReadView read={read}>
        {({ currencyFixed }) => (
          <FormProvider {...form}>
            <Section title={t('agency.general')}>
              <Card gap={space.lg}>
                <FormText
                  control={control}
                  name="name"
                  label={t('agency.name')}
                  icon="briefcase"
                  required
                />
                <ReadView read={regionsRead}>
                  {(regions) => <RegionFields regions={regions} isCurrencyFixed={currencyFixed} />}
                </ReadView>
              </Card>
            </Section>
            <Section title={t('agency.legal')} hint={t('agency.legalHint')}>
              <Card gap={space.lg}>
                <FormText control={control} name="legalName" label={t('agency.legalName')} />
                <FormText control={control} name="address" label={t('agency.address')} multiline />
                <FormText
                  control={control}
                  name="taxNumber"
                  label={t('agency.taxNumber')}
                  autoCapitalize="characters"
                  autoCorrect={false}
                />
              </Card>
            </Section>
          </FormProvider>
        )}
      </ReadView>
    </Screen>
  );
}
