import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { useOfferCount } from './useOfferCount';

export function OffersButton(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const count = useOfferCount();
  return (
    <IconButton
      icon="inbox"
      label={t('shifts.offers')}
      count={count}
      onPress={() => navigate('Offers')}
    />
  );
}
