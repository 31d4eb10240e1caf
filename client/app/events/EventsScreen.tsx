import { EVENT_LISTS } from '@salver/core/rules/eventStatus';
import { SECOND } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import { EventCard } from '@/components/events/EventCard';
import { useListLimit } from '@/components/events/useListLimit';
import { ChipGroup, EmptyState, List, ReadView, Screen, SearchField } from '@/components/ui';
import { useDebounced } from '@/hooks/useDebounced';
import { useNavigate } from '@/hooks/useNavigate';
import { useParams, useSetParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

const INITIAL_LIMIT = 30;
const MAX_SEARCH_LENGTH = 200;

export default function EventsScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const params = useParams('Events');
  const setParams = useSetParams();
  const list = EVENT_LISTS.find((name) => name === params.list) ?? 'upcoming';
  const [searchText, setSearchText] = useState('');
  const search = useDebounced(searchText.trim().slice(0, MAX_SEARCH_LENGTH));
  const { limit, increaseLimit } = useListLimit(INITIAL_LIMIT, `${list} ${search}`);
  const read = useRead(
    'GET /events',
    { query: { list, limit, search: search || undefined } },
    { holdPrevious: true, keep: search ? 'never' : 'recent', throttleMs: SECOND },
  );
  const newEvent = { label: t('events.new'), onPress: () => navigate('NewEvent') };

  const toolbar = (
    <>
      <SearchField label={t('events.search')} value={searchText} onChange={setSearchText} />
      <ChipGroup
        label={t('common.status')}
        hideLabel
        scroll
        options={EVENT_LISTS.map((value) => ({ value, label: t(`events.lists.${value}`) }))}
        value={list}
        onChange={(value) => setParams({ list: value })}
      />
    </>
  );
  const emptyState = search ? (
    <EmptyState icon="search" title={t('common.noMatches')} message={t('events.noMatchesHint')} />
  ) : (
    <EmptyState icon="star" title={t(`events.empty.${list}`)} message={t('events.emptyHint')} />
  );
  return (
    <Screen fill read={read} fab={newEvent} toolbar={toolbar}>
      <ReadView read={read}>
        {({ events, more }) => (
          <List
            key={list}
            items={events}
            keyOf={(event) => event.id}
            columns={{ tablet: 2, wide: 3 }}
            renderItem={(event) => (
              <EventCard event={event} onPress={() => navigate('Event', { eventId: event.id })} />
            )}
            onEndReached={more && !read.fetching ? increaseLimit : undefined}
            empty={emptyState}
          />
        )}
      </ReadView>
    </Screen>
  );
}
