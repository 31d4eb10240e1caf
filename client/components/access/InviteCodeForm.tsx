import { invalidField, Refusal } from '@salver/core/api/refusal';
import { readInviteCode } from '@salver/core/rules/invites';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Card, FormText, space, useSubmit } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

/** Takes an invite code or link, and opens the Join screen if the invite is usable. */
export function InviteCodeForm(): ReactNode {
  const t = useText();
  const send = useSend();
  const navigate = useNavigate();
  const getRefusalText = useRefusalText();
  const form = useForm({ defaultValues: { code: '' } });
  const submit = useSubmit(form, async (values) => {
    const code = readInviteCode(values.code);
    if (!code) throw invalidField('code', 'bad_invite_code');
    try {
      await send('GET /join/:code', { params: { code } }, { quiet: true });
    } catch (error) {
      if (!(error instanceof Refusal) || error.passing) throw error;
      form.setError('code', { message: getRefusalText(error) });
      return false;
    }
    navigate('Join', { code });
  });

  return (
    <Card gap={space.lg}>
      <FormText
        control={form.control}
        name="code"
        label={t('access.invites.code')}
        hint={t('access.start.codeHint')}
        icon="hash"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        required
        onSubmitEditing={() => submit.run()}
      />
      <Button label={t('common.continue')} onPress={submit.run} busy={submit.busy} />
    </Card>
  );
}
