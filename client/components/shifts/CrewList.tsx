import type { CrewMember, ShiftDetail } from '@salver/core/api/routes/offers';
import { isOnCrew } from '@salver/core/rules/offers';
import { MINUTE } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, EmptyState, Menu, space, Tap } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { CrewMemberSheet } from './CrewMemberSheet';
import { CrewRow } from './CrewRow';

const PAGE_SIZE = 30;

interface CrewListProps {
  shift: ShiftDetail['shift'];
  crew: CrewMember[];
}

function CrewGroup({
  title,
  shift,
  crew,
  onPress,
}: CrewListProps & { title: string; onPress(id: string): void }): ReactNode {
  const t = useText();
  const now = useNow(MINUTE);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Menu title={`${title} · ${crew.length}`}>
      {crew.slice(0, visibleCount).map((person) => (
        <Tap
          key={person.assignmentId}
          onPress={() => onPress(person.assignmentId)}
          style={styles.row}
        >
          <CrewRow shift={shift} person={person} now={now} />
        </Tap>
      ))}
      {crew.length > visibleCount && (
        <Button
          label={t('common.showMore')}
          variant="text"
          onPress={() => setVisibleCount(visibleCount * 3)}
        />
      )}
    </Menu>
  );
}

/** The assignments of a shift, grouped by state. */
export function CrewList({ shift, crew }: CrewListProps): ReactNode {
  const t = useText();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedMember = crew.find((person) => person.assignmentId === selectedId);
  const groups = {
    booked: crew.filter(({ state }) => state === 'accepted'),
    offered: crew.filter(({ state }) => state === 'offered'),
    unbooked: crew.filter((person) => !isOnCrew(person) && person.checkedIn),
    notComing: crew.filter((person) => !isOnCrew(person) && !person.checkedIn),
  };

  if (crew.length === 0) {
    return (
      <Card>
        <EmptyState icon="users" title={t('shifts.nobodyAsked')} />
      </Card>
    );
  }
  return (
    <>
      {(['booked', 'offered', 'unbooked', 'notComing'] as const).map((group) => (
        <CrewGroup
          key={group}
          title={t(`shifts.group.${group}`)}
          shift={shift}
          crew={groups[group]}
          onPress={setSelectedId}
        />
      ))}
      {selectedMember && (
        <CrewMemberSheet
          shift={shift}
          person={selectedMember}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md, outlineOffset: -3 },
});
