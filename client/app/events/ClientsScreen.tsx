import { useState, type ReactNode } from 'react';
import { ClientList } from '@/components/clients/ClientList';
import { ClientSheet } from '@/components/clients/ClientSheet';
import { VenueList } from '@/components/clients/VenueList';
import { VenueSheet } from '@/components/events/VenueSheet';
import { ReadView, Screen, SearchField, Segments } from '@/components/ui';
import { useParams, useSetParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

const TABS = ['client', 'venue'] as const;

export default function ClientsScreen(): ReactNode {
  const t = useText();
  const setParams = useSetParams();
  const tab = useParams('Clients').tab === 'venue' ? 'venue' : 'client';
  const [search, setSearch] = useState('');
  const [isAdding, setAdding] = useState(false);
  const clientsRead = useRead('GET /clients', {}, { skip: tab !== 'client' });
  const venuesRead = useRead('GET /venues', { query: {} }, { skip: tab !== 'venue' });
  const AddSheet = tab === 'client' ? ClientSheet : VenueSheet;

  const toolbar = (
    <>
      <Segments
        label={t('calendar.view')}
        options={TABS.map((value) => ({ value, label: t(`events.${value}.title`) }))}
        value={tab}
        onChange={(value) => setParams({ tab: value })}
      />
      <SearchField label={t(`events.${tab}.search`)} value={search} onChange={setSearch} />
    </>
  );
  return (
    <Screen
      fill
      read={tab === 'client' ? clientsRead : venuesRead}
      fab={{ label: t(`events.${tab}.add`), onPress: () => setAdding(true) }}
      toolbar={toolbar}
    >
      {tab === 'client' ? (
        <ReadView read={clientsRead}>
          {({ clients }) => <ClientList clients={clients} search={search} />}
        </ReadView>
      ) : (
        <ReadView read={venuesRead}>
          {({ venues }) => <VenueList venues={venues} search={search} />}
        </ReadView>
      )}
      {isAdding && <AddSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
