import type { Profile } from '@salver/core/api/routes/people';
import type { Control } from 'react-hook-form';
import { useSubmit, useToast, type Submit } from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { getChangedValues, useSyncedForm } from '@/hooks/useSyncedForm';
import { useText } from '@/hooks/useText';
import type { ProfileValues } from './OwnProfileFields';

/** A form for the signed-in member's profile that saves the edited fields only. */
export function useProfileForm({ id, email, emailVerified, ...values }: Profile): {
  control: Control<ProfileValues>;
  save: Submit;
} {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const form = useSyncedForm<ProfileValues>(values);
  const save = useSubmit(form, async () => {
    await send('PATCH /me/profile', { body: getChangedValues(form) });
    toast(t('common.saved'));
  });
  return { control: form.control, save };
}
