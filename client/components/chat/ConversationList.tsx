import { matchesSearch } from '@salver/core/search';
import { useEffect, useState, type ReactNode } from 'react';
import { EmptyState, List, ReadView, Screen, SearchField } from '@/components/ui';
import { useChat } from '@/contexts/ChatContext';
import { useCan } from '@/contexts/MembershipContext';
import { useDebounced } from '@/hooks/useDebounced';
import { useObservable } from '@/hooks/useObservable';
import { useText } from '@/hooks/useText';
import type { InboxEntry } from '@/services/chat/inbox';
import { ConversationRow } from './ConversationRow';
import { NewChatSheet } from './NewChatSheet';
import { useMessageTime } from './useMessageTime';

/** Filters `entries` at once, also offline, and appends the server's other matches when they arrive. */
function useSearchResults(entries: InboxEntry[], search: string): InboxEntry[] {
  const { inbox } = useChat();
  const query = useDebounced(search.trim());
  const [serverResults, setServerResults] = useState<InboxEntry[]>([]);

  useEffect(() => {
    if (!query) return;
    let isCurrent = true;
    void inbox
      .search(query)
      .catch(() => [])
      .then((results) => {
        if (isCurrent) setServerResults(results);
      });
    return () => {
      isCurrent = false;
    };
  }, [inbox, query]);

  if (!search.trim()) return entries;
  const listedIds = new Set(entries.map(({ id }) => id));
  const unlisted = serverResults.filter(({ id }) => !listedIds.has(id));
  return [...entries, ...unlisted].filter(({ name }) => matchesSearch(name, search));
}

interface ConversationListProps {
  selectedId: string | undefined;
  onOpen(conversationId: string): void;
}

export function ConversationList({ selectedId, onOpen }: ConversationListProps): ReactNode {
  const t = useText();
  const time = useMessageTime();
  const isOrganiser = useCan('organise');
  const { inbox } = useChat();
  const read = useObservable(inbox);
  const [search, setSearch] = useState('');
  const [isNewChatOpen, setIsNewChatOpen] = useState(false);
  const entries = useSearchResults(read.data?.entries ?? [], search);

  const emptyState = search.trim() ? (
    <EmptyState icon="search" title={t('common.noMatches')} message={t('chat.noMatchesHint')} />
  ) : (
    <EmptyState
      icon="message-square"
      title={t('chat.emptyTitle')}
      message={t(isOrganiser ? 'chat.emptyOrganiser' : 'chat.emptyWorker')}
    />
  );

  return (
    <Screen
      fill
      read={read}
      fab={{ label: t('chat.newChat'), icon: 'edit', onPress: () => setIsNewChatOpen(true) }}
      toolbar={
        <SearchField label={t('chat.search')} value={search} onChange={setSearch} maxLength={100} />
      }
    >
      <ReadView read={read}>
        {() => (
          <List
            divided
            items={entries}
            keyOf={(entry) => entry.id}
            renderItem={(entry) => (
              <ConversationRow
                entry={entry}
                time={time}
                isSelected={entry.id === selectedId}
                onPress={() => onOpen(entry.id)}
              />
            )}
            onEndReached={search ? undefined : inbox.loadMore}
            empty={emptyState}
          />
        )}
      </ReadView>
      {isNewChatOpen && <NewChatSheet onOpen={onOpen} onClose={() => setIsNewChatOpen(false)} />}
    </Screen>
  );
}
