import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { IconButton, useAction } from '@/components/ui';
import { useText } from '@/hooks/useText';

export function CallButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const t = useText();
  const call = useAction(() => Linking.openURL(`tel:${phone}`));
  if (!phone) return null;
  return (
    <IconButton icon="phone" tone="blue" label={t('live.call', { name })} onPress={call.run} />
  );
}
