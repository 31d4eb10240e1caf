import type { LiveEvent } from '@salver/core/api/routes/live';
import { groupBy } from '@salver/core/collections';
import { PRESENCES, type Presence } from '@salver/core/rules/presence';
import { matchesSearch } from '@salver/core/search';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ApproximateVenueBanner } from '@/components/events/ApproximateVenueBanner';
import {
  ChipGroup,
  EmptyState,
  makeStyles,
  radius,
  SearchField,
  space,
  Stack,
  useLayout,
} from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { CrewList, type CrewListItem } from './CrewList';
import { CrewMemberSheet } from './CrewMemberSheet';
import { LiveMap } from './LiveMap';
import { getPresence, type LiveEntry } from './liveRoster';

/** The fraction of the window's height that the map takes on a phone. */
const PHONE_MAP_FRACTION = 0.31;
const MIN_MAP_HEIGHT = 180;

interface LiveEventViewProps {
  event: LiveEvent;
  /** The entries of all of the day's events. */
  roster: readonly LiveEntry[];
}

/** One event's map and crew list. The search and the presence filter apply to both. */
export function LiveEventView({ event, roster }: LiveEventViewProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const layout = useLayout();
  const windowHeight = useWindowDimensions().height;
  const now = useNow();
  const listRef = useRef<FlashListRef<CrewListItem>>(null);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Presence | 'all'>('all');
  const [selectedId, setSelectedId] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPhone = layout === 'phone';

  const crew = roster.filter((entry) => entry.event.id === event.id);
  const matches = search
    ? crew.filter(({ name, shift }) => matchesSearch(`${name} ${shift.jobTitle}`, search))
    : crew;
  const groups = groupBy(matches, (entry) => getPresence(entry, now));
  const visibleGroups = new Map([...groups].filter(([key]) => filter === 'all' || key === filter));
  const selectedEntry = crew.find(({ assignmentId }) => assignmentId === selectedId);

  const openSheet = useCallback((assignmentId: string) => {
    setSelectedId(assignmentId);
    setIsSheetOpen(true);
  }, []);

  function showOnMap(): void {
    setIsSheetOpen(false);
    if (!isPhone) return;
    setSearch('');
    listRef.current?.scrollToOffset({ offset: 0, skipFirstItemOffset: true });
  }

  const searchField = <SearchField label={t('live.search')} value={search} onChange={setSearch} />;
  const venueBanner = event.venue.approximate && (
    <ApproximateVenueBanner venueId={event.venue.id} />
  );
  const filterChips = (
    <ChipGroup
      label={t('common.status')}
      hideLabel
      scroll
      value={filter}
      onChange={setFilter}
      options={[
        { value: 'all', label: t('common.all'), count: matches.length },
        ...PRESENCES.filter((value) => groups.has(value) || value === filter).map((value) => ({
          value,
          label: t(`live.presence.${value}`),
          count: groups.get(value)?.length ?? 0,
        })),
      ]}
    />
  );
  const map = (
    <LiveMap
      venue={event.venue}
      entries={[...visibleGroups.values()].flat()}
      selectedId={selectedId}
      onPinPress={(id) => (id === selectedId ? openSheet(id) : setSelectedId(id))}
      height={isPhone ? Math.max(MIN_MAP_HEIGHT, windowHeight * PHONE_MAP_FRACTION) : undefined}
    />
  );
  // During a search the keyboard leaves no space for the map.
  const phoneHeader = (
    <>
      {!search && venueBanner}
      {!search && map}
      {filterChips}
    </>
  );

  return (
    <View style={styles.columns}>
      {!isPhone && (
        <Stack grow style={styles.mapColumn}>
          {venueBanner}
          {filterChips}
          <View style={styles.map}>{map}</View>
        </Stack>
      )}
      <View style={styles[layout]}>
        <View style={styles.search}>{searchField}</View>
        <CrewList
          ref={listRef}
          groups={visibleGroups}
          selectedId={selectedId}
          onPress={openSheet}
          header={isPhone && phoneHeader}
          empty={
            <EmptyState
              icon="users"
              title={t(crew.length > 0 ? 'common.noMatches' : 'live.noCrew')}
            />
          }
        />
      </View>
      {isSheetOpen && selectedEntry && (
        <CrewMemberSheet
          entry={selectedEntry}
          roster={roster}
          onShowOnMap={showOnMap}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  mapColumn: { paddingTop: space.sm, paddingLeft: space.gutter, paddingBottom: space.gutter },
  map: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  phone: { flex: 1 },
  tablet: { width: 320 + 2 * space.gutter },
  wide: { width: 360 + 2 * space.gutter },
  search: { paddingVertical: space.xs, paddingHorizontal: space.gutter },
}));
