import type { Regions } from '@salver/core/api/routes/agencies';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button, Card, FormSwitch, FormText, space, useSubmit } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useLanguage } from '@/contexts/LanguageContext';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { RegionFields } from './RegionFields';
import { useEnterAgency } from './useEnterAgency';

export function CreateAgencyForm({ regions }: { regions: Regions }): ReactNode {
  const t = useText();
  const send = useSend();
  const enterAgency = useEnterAgency();
  const { language } = useLanguage();
  const memberName = useAccount().me.data?.account.name ?? '';
  const sendsMail = useRead('GET /config').data?.sendsMail;
  const form = useForm({
    defaultValues: { name: '', memberName, mailNotices: false, ...regions.suggested },
  });
  const submit = useSubmit(form, async (values) => {
    const { agencyId } = await send('POST /agencies', { body: { ...values, language } });
    await enterAgency(agencyId);
  });

  return (
    <FormProvider {...form}>
      <Card gap={space.lg}>
        <FormText
          control={form.control}
          name="name"
          label={t('agency.name')}
          icon="briefcase"
          autoCapitalize="words"
          required
        />
        <FormText
          control={form.control}
          name="memberName"
          label={t('access.start.yourName')}
          icon="user"
          autoComplete="name"
          autoCapitalize="words"
          required
        />
        <RegionFields regions={regions} appliesCountryDefaults />
        {sendsMail && (
          <FormSwitch
            control={form.control}
            name="mailNotices"
            label={t('access.start.mailNotices')}
            hint={t('access.start.mailNoticesHint')}
          />
        )}
        <Button label={t('access.start.create')} onPress={submit.run} busy={submit.busy} />
      </Card>
    </FormProvider>
  );
}
