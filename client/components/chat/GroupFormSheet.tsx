import type { ConversationDetail } from '@salver/core/api/routes/chatSchemas';
import { MAX_GROUP_NAME_LENGTH } from '@salver/core/rules/chat';
import { matchesSearch } from '@salver/core/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useForm } from 'react-hook-form';
import {
  Button,
  Checkbox,
  EmptyState,
  FormText,
  joinParts,
  List,
  ReadView,
  SearchField,
  Sheet,
  space,
  toggled,
  useFormField,
  useLayout,
  useSubmit,
} from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

interface GroupValues {
  name: string;
  memberIds: string[];
}

interface GroupFormSheetProps {
  /** The group to edit. Without it, the form creates a group. */
  group?: ConversationDetail;
  onSaved(conversationId: string): void;
  onClose(): void;
}

export function GroupFormSheet({ group, onSaved, onClose }: GroupFormSheetProps): ReactNode {
  const t = useText();
  const isPhone = useLayout() === 'phone';
  const send = useSend();
  const { member } = useMembership();
  const read = useRead('GET /chat/contacts');
  const [search, setSearch] = useState('');
  const currentIds = (group?.members ?? []).map(({ id }) => id).filter((id) => id !== member.id);
  const [initialIds] = useState(() => new Set(currentIds));
  const form = useForm<GroupValues>({
    defaultValues: { name: group?.name ?? '', memberIds: currentIds },
  });
  const selection = useFormField<string[], GroupValues>({
    control: form.control,
    name: 'memberIds',
    required: true,
  });
  const selectedIds = selection.value;

  async function saveGroup({ name, memberIds }: GroupValues): Promise<string> {
    if (!group) {
      const { id } = await send('POST /conversations', { body: { name, memberIds } });
      return id;
    }
    // Only this form's changes are sent, which preserves another organiser's concurrent edit.
    const add = memberIds.filter((id) => !initialIds.has(id));
    const remove = currentIds.filter((id) => initialIds.has(id) && !memberIds.includes(id));
    await send('PATCH /conversations/:conversationId', {
      params: { conversationId: group.id },
      body: { name, add, remove },
    });
    return group.id;
  }
  const save = useSubmit(form, async (values) => onSaved(await saveGroup(values)));

  function handleSavePress(): void {
    setSearch('');
    void save.run();
  }

  // With a phone's keyboard open, the search results need the space.
  const isNameHidden = isPhone && search !== '';
  const toolbar = (
    <>
      <View style={isNameHidden && styles.hidden}>
        <FormText
          control={form.control}
          name="name"
          label={t('chat.groupName')}
          maxLength={MAX_GROUP_NAME_LENGTH}
          required
        />
      </View>
      <SearchField
        label={t('chat.searchPeople')}
        value={search}
        onChange={setSearch}
        error={selection.error && t('chat.choosePeople')}
      />
    </>
  );

  return (
    <Sheet
      fill
      title={t(group ? 'chat.editGroup' : 'chat.newGroup')}
      subtitle={t('chat.selectedCount', { count: selectedIds.length })}
      dirty={save.dirty}
      toolbar={toolbar}
      footer={
        <Button
          label={t(group ? 'common.save' : 'chat.createGroup')}
          onPress={handleSavePress}
          busy={save.busy}
        />
      }
      onClose={onClose}
    >
      <ReadView read={read}>
        {({ contacts }) => (
          <List
            gap={space.xs}
            items={[
              ...contacts.filter(({ id }) => initialIds.has(id)),
              ...contacts.filter(({ id }) => !initialIds.has(id)),
            ].filter(({ name }) => matchesSearch(name, search))}
            keyOf={(contact) => contact.id}
            renderItem={({ id, name, role, homeArea }) => (
              <Checkbox
                label={name}
                hint={joinParts(t(`common.roles.${role}`), homeArea)}
                value={selectedIds.includes(id)}
                onChange={() => selection.onChange(toggled(selectedIds, id))}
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
    </Sheet>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
