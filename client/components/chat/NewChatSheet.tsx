import { matchesSearch } from '@salver/core/search';
import { useState, type ReactNode } from 'react';
import {
  Button,
  EmptyState,
  joinParts,
  List,
  MenuRow,
  ReadView,
  SearchField,
  Sheet,
  useLayout,
} from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { MemberAvatar } from './ChatAvatar';
import { GroupFormSheet } from './GroupFormSheet';
import { useOpenChat } from './useOpenChat';

interface NewChatSheetProps {
  onOpen(conversationId: string): void;
  onClose(): void;
}

export function NewChatSheet({ onOpen, onClose }: NewChatSheetProps): ReactNode {
  const t = useText();
  const isWide = useLayout() === 'wide';
  const isOrganiser = useCan('organise');
  const read = useRead('GET /chat/contacts');
  const [search, setSearch] = useState('');
  const [isGroupFormOpen, setIsGroupFormOpen] = useState(false);

  function closeAndOpen(conversationId: string): void {
    onClose();
    onOpen(conversationId);
  }
  const { openDirect } = useOpenChat(closeAndOpen);

  const toolbar = (
    <>
      <SearchField
        label={t('chat.searchPeople')}
        value={search}
        onChange={setSearch}
        autoFocus={isWide}
      />
      {isOrganiser && (
        <Button
          label={t('chat.newGroup')}
          icon="users"
          variant="tinted"
          compact
          onPress={() => setIsGroupFormOpen(true)}
        />
      )}
    </>
  );

  return (
    <Sheet
      fill
      title={t('chat.newChat')}
      subtitle={isOrganiser ? undefined : t('chat.workerContactsHint')}
      toolbar={toolbar}
      onClose={onClose}
    >
      <ReadView read={read}>
        {({ contacts }) => (
          <List
            divided
            items={contacts.filter(({ name }) => matchesSearch(name, search))}
            keyOf={(contact) => contact.id}
            renderItem={({ id, name, role, homeArea }) => (
              <MenuRow
                leading={<MemberAvatar memberId={id} name={name} />}
                title={name}
                hint={joinParts(t(`common.roles.${role}`), homeArea)}
                onPress={() => openDirect(id)}
              />
            )}
            empty={
              <EmptyState
                icon="users"
                title={t('common.noMatches')}
                message={t('chat.noContactsHint')}
              />
            }
          />
        )}
      </ReadView>
      {isGroupFormOpen && (
        <GroupFormSheet onSaved={closeAndOpen} onClose={() => setIsGroupFormOpen(false)} />
      )}
    </Sheet>
  );
}
