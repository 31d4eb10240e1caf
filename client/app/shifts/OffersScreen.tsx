import { useState, type ReactNode } from 'react';
import { OfferCard } from '@/components/shifts/OfferCard';
import { ChipGroup, EmptyState, List, ReadView, Screen } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

const FILTERS = ['all', 'offers', 'open'] as const;

export default function OffersScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const read = useRead('GET /offers');
  const [chosen, setChosen] = useState<(typeof FILTERS)[number]>('all');
  const { offers = [], open = [] } = read.data ?? {};
  const lists = { all: [...offers, ...open], offers, open };
  const hasBoth = offers.length > 0 && open.length > 0;

  return (
    <Screen
      fill
      read={read}
      toolbar={
        hasBoth && (
          <ChipGroup
            label={t('shifts.offers')}
            hideLabel
            scroll
            value={chosen}
            onChange={setChosen}
            options={FILTERS.map((value) => ({
              value,
              label: t(`shifts.filter.${value}`),
              count: lists[value].length,
            }))}
          />
        )
      }
    >
      <ReadView read={read}>
        {() => (
          <List
            items={lists[hasBoth ? chosen : 'all']}
            columns={{ tablet: 2, wide: 3 }}
            keyOf={(offer) => offer.shift.id}
            renderItem={(offer) => <OfferCard offer={offer} />}
            empty={
              <EmptyState
                icon="inbox"
                title={t('shifts.noOffers')}
                message={t('shifts.noOffersHint')}
                action={{
                  label: t('shifts.checkAvailability'),
                  onPress: () => navigate('Availability'),
                }}
              />
            }
          />
        )}
      </ReadView>
    </Screen>
  );
}
