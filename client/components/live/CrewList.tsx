import { PRESENCES, type Presence } from '@salver/core/rules/presence';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Dot, List, Row, space, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { CrewRow } from './CrewRow';
import { PRESENCE_TONES, type LiveEntry } from './liveRoster';

/** A worker's row, or without `entry` the heading of a section. */
export interface CrewListItem {
  presence: Presence;
  entry?: LiveEntry;
}

interface CrewListProps {
  groups: ReadonlyMap<Presence, LiveEntry[]>;
  selectedId: string | undefined;
  onPress(assignmentId: string): void;
  header?: ReactNode;
  empty: ReactNode;
  ref: Ref<FlashListRef<CrewListItem>>;
}

export function CrewList({ groups, selectedId, onPress, ...listProps }: CrewListProps): ReactNode {
  const t = useText();
  const items = PRESENCES.flatMap((presence): CrewListItem[] => {
    const entries = groups.get(presence);
    return entries ? [{ presence }, ...entries.map((entry) => ({ presence, entry }))] : [];
  });

  function renderItem({ presence, entry }: CrewListItem): ReactNode {
    const tone = PRESENCE_TONES[presence];
    if (entry) {
      const selected = entry.assignmentId === selectedId;
      return <CrewRow entry={entry} tone={tone} selected={selected} onPress={onPress} />;
    }
    return (
      <Row style={styles.heading}>
        <Dot tone={tone} />
        <Text weight="600" tone="soft" heading={2}>
          {`${t(`live.presence.${presence}`)} · ${groups.get(presence)?.length}`}
        </Text>
      </Row>
    );
  }

  return (
    <List
      {...listProps}
      items={items}
      gap={space.sm}
      keyOf={({ presence, entry }) => entry?.assignmentId ?? presence}
      typeOf={({ entry }) => (entry ? 'row' : 'heading')}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.xs } });
