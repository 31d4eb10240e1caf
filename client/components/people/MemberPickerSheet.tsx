import type { TeamFilter, TeamMember } from '@salver/core/api/routes/people';
import { useState, type ReactNode } from 'react';
import {
  Avatar,
  EmptyState,
  List,
  MenuRow,
  ReadView,
  SearchField,
  Sheet,
  useLayout,
} from '@/components/ui';
import { useText } from '@/hooks/useText';
import { MemberBadge } from './MemberBadge';
import { useTeam } from './useTeam';

interface MemberPickerSheetProps extends Partial<Pick<TeamFilter, 'role' | 'state'>> {
  title: string;
  excludeIds?: readonly string[];
  /** The sheet stays open until the caller closes it. */
  onPick(member: TeamMember): void;
  onClose(): void;
}

/** Lets an organiser search the team for one person. */
export function MemberPickerSheet({
  title,
  role,
  state,
  excludeIds = [],
  onPick,
  onClose,
}: MemberPickerSheetProps): ReactNode {
  const t = useText();
  const phone = useLayout() === 'phone';
  const [search, setSearch] = useState('');
  const { read, loadMore } = useTeam({ search, role, state });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      fill
      toolbar={<SearchField value={search} onChange={setSearch} autoFocus={!phone} />}
    >
      <ReadView read={read}>
        {({ members }) => (
          <List
            divided
            items={members.filter(({ id }) => !excludeIds.includes(id))}
            keyOf={(member) => member.id}
            onEndReached={loadMore}
            renderItem={(member) => (
              <MenuRow
                leading={<Avatar name={member.name} />}
                title={member.name}
                hint={[member.homeArea, ...member.skills.slice(0, 3)].filter(Boolean).join(' · ')}
                trailing={member.state !== 'active' && <MemberBadge member={member} />}
                onPress={() => onPick(member)}
              />
            )}
            empty={<EmptyState icon="users" title={t('common.noMatches')} />}
          />
        )}
      </ReadView>
    </Sheet>
  );
}
