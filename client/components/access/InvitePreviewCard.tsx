import type { InvitePreview } from '@salver/core/api/routes/invites';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  Avatar,
  Badge,
  Banner,
  Button,
  Card,
  FormText,
  space,
  Stack,
  Text,
  useSubmit,
} from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useLanguage } from '@/contexts/LanguageContext';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { useEnterAgency } from './useEnterAgency';

/** Shows the agency and role of an invite, and accepts it. */
export function InvitePreviewCard({
  code,
  preview,
}: {
  code: string;
  preview: InvitePreview;
}): ReactNode {
  const t = useText();
  const send = useSend();
  const enterAgency = useEnterAgency();
  const { language } = useLanguage();
  const accountName = useAccount().me.data?.account.name ?? '';
  const { agencyName, role, memberName, joinedAgencyId } = preview;
  const form = useForm({ defaultValues: { memberName: memberName ?? accountName } });
  const submit = useSubmit(form, async (values) => {
    const { agencyId } = await send(
      'POST /join',
      { body: { ...values, code, language } },
      { quiet: true },
    );
    await enterAgency(agencyId);
  });

  return (
    <Card gap={space.lg} padding={space.section}>
      <Stack align="center" gap={space.sm}>
        <Avatar name={agencyName} size={72} />
        <Text variant="header" align="center" heading={2}>
          {agencyName}
        </Text>
        {!joinedAgencyId && <Badge label={t(`common.roles.${role}`)} tone="blue" />}
      </Stack>
      {joinedAgencyId ? (
        <>
          <Banner tone="green" message={t('access.join.alreadyMember')} />
          <Button label={t('common.open')} onPress={() => enterAgency(joinedAgencyId)} />
        </>
      ) : (
        <>
          <Text tone="soft" align="center">
            {t(role === 'worker' ? 'access.join.worker' : 'access.join.coordinator')}
          </Text>
          {memberName ? (
            <Banner message={t('access.join.personal', { name: memberName })} />
          ) : (
            <FormText
              control={form.control}
              name="memberName"
              label={t('access.start.yourName')}
              icon="user"
              autoComplete="name"
              autoCapitalize="words"
              required
            />
          )}
          <Button label={t('access.join.accept')} onPress={submit.run} busy={submit.busy} />
        </>
      )}
    </Card>
  );
}
