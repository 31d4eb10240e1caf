import type { FoundPlace, Place } from '@salver/core/api/routes/places';
import type { Venue } from '@salver/core/api/routes/venues';
import type { Point } from '@salver/core/rules/geo';
import { isLink, pastedPosition } from '@salver/core/rules/pastedPosition';
import type { ReactNode } from 'react';
import { joinParts, Menu, MenuRow, space, Stack, Text, type IconName } from '@/components/ui';
import { useDebounced } from '@/hooks/useDebounced';
import { useRead, type ReadOptions } from '@/hooks/useRead';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useText } from '@/hooks/useText';

interface SearchResultsProps {
  text: string;
  onSelectVenue?(venue: Venue): void;
  onSelectPlace(place: Place): void;
}

const MAX_QUERY_LENGTH = 120;
const MAX_VENUE_RESULTS = 5;
const SEARCH_OPTIONS: ReadOptions = { keep: 'never', holdPrevious: true, throttleMs: Infinity };
const ICONS: Record<FoundPlace['kind'], IconName> = {
  town: 'map',
  street: 'navigation',
  address: 'map-pin',
};

/** The matches for `text`: the coordinates that it contains, or else the search results. */
export function PlaceResults({
  onSelectPoint,
  ...searchProps
}: SearchResultsProps & { onSelectPoint(point: Point): void }): ReactNode {
  const t = useText();
  const point = pastedPosition(searchProps.text);
  if (point) {
    return (
      <Menu>
        <MenuRow
          title={t('places.usePosition')}
          hint={`${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`}
          icon="crosshair"
          tone="blue"
          onPress={() => onSelectPoint(point)}
        />
      </Menu>
    );
  }
  if (isLink(searchProps.text)) return <Text tone="muted">{t('places.linkWithoutPosition')}</Text>;
  return <SearchResults {...searchProps} />;
}

function SearchResults({ text, onSelectVenue, onSelectPlace }: SearchResultsProps): ReactNode {
  const t = useText();
  const getRefusalText = useRefusalText();
  const debouncedText = useDebounced(text);
  const search = debouncedText.slice(0, MAX_QUERY_LENGTH);
  const placesRead = useRead('GET /places', { query: { text: search } }, SEARCH_OPTIONS);
  const venuesRead = useRead(
    'GET /venues',
    { query: { search } },
    { ...SEARCH_OPTIONS, skip: !onSelectVenue },
  );
  const places = placesRead.data?.places ?? [];
  const venues = venuesRead.data?.venues.slice(0, MAX_VENUE_RESULTS) ?? [];

  if (places.length + venues.length === 0) {
    if (placesRead.refusal) return <Text tone="red">{getRefusalText(placesRead.refusal)}</Text>;
    const isPending = placesRead.fetching || venuesRead.fetching || debouncedText !== text;
    return <Text tone="muted">{t(isPending ? 'places.searching' : 'places.nothingFound')}</Text>;
  }
  return (
    <Stack gap={space.xs}>
      <Menu>
        {venues.map((venue) => (
          <MenuRow
            key={venue.id}
            title={venue.name}
            hint={joinParts(t('places.kinds.venue'), venue.address, venue.clientName)}
            icon="bookmark"
            tone="green"
            onPress={() => onSelectVenue?.(venue)}
          />
        ))}
        {places.map((place) => (
          <MenuRow
            key={`${place.label} ${place.lat} ${place.lng}`}
            title={place.label}
            hint={joinParts(t(`places.kinds.${place.kind}`), place.detail)}
            icon={ICONS[place.kind]}
            tone="blue"
            onPress={() => onSelectPlace(place)}
          />
        ))}
      </Menu>
      <Text variant="caption" tone="muted">
        {t('places.credits')}
      </Text>
    </Stack>
  );
}
