import type { Place } from '@salver/core/api/routes/places';
import type { Venue } from '@salver/core/api/routes/venues';
import type { Point } from '@salver/core/rules/geo';
import { pastedPosition } from '@salver/core/rules/pastedPosition';
import { useState, type ReactNode } from 'react';
import { VenueMap } from '@/components/map';
import {
  Banner,
  Button,
  InfoLine,
  Row,
  SearchField,
  Stack,
  Text,
  useAction,
} from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { PlaceResults } from './PlaceResults';
import { useOwnPosition } from './useOwnPosition';

interface PlacePickerProps {
  /** A venue anchors check-in, so it needs an exact pin. For a home, the town is enough. */
  purpose: 'venue' | 'home';
  value: (Point & Pick<Place, 'label'> & Partial<Place>) | null;
  /** `pin` is any way of giving a bare position, whose `label` is only the nearest town. */
  onChange(place: Place, source: 'search' | 'pin'): void;
  radiusM?: number;
  /** If set, the search also lists saved venues. */
  onSelectVenue?(venue: Venue): void;
  error?: string;
  /** Rendered while there is neither a search nor a value. */
  children?: ReactNode;
}

/** Sets a position by search, by pasted coordinates or link, from the device, or with a pin. */
export function PlacePicker({
  purpose,
  value,
  onChange,
  radiusM,
  onSelectVenue,
  error,
  children,
}: PlacePickerProps): ReactNode {
  const t = useText();
  const send = useSend();
  const [text, setText] = useState('');
  const hasStreets = useRead('GET /places/coverage', {}, { throttleMs: Infinity }).data?.hasStreets;
  const lacksStreetData = purpose === 'venue' && hasStreets === false;
  const isSearching = text.trim().length > 1;

  const dropPin = useAction(async ({ lat, lng }: Point) => {
    onChange(await send('POST /places/describe', { body: { lat, lng } }, { quiet: true }), 'pin');
    setText('');
  });
  const locate = useOwnPosition(t(`places.${purpose}.whyPosition`), dropPin.run);
  const selectPlace = (place: Place): void => {
    onChange(place, 'search');
    setText('');
  };
  const handleTextChange = (next: string): void => {
    setText(next);
    // Half-typed coordinates are a position too, so only a paste is taken at once.
    const pasted = next.length > text.length + 1 && pastedPosition(next);
    if (pasted) void dropPin.run(pasted);
  };

  function getPlaceholder(): string {
    if (onSelectVenue) return t(lacksStreetData ? 'places.savedOrTown' : 'places.savedOrAddress');
    return t(lacksStreetData ? 'places.pasteOrTown' : `places.${purpose}.search`);
  }

  return (
    <Stack>
      {lacksStreetData && !value && (
        <Banner icon="info" tone="blue" message={t('places.noStreets')} />
      )}
      <SearchField
        label={t(`places.${purpose}.search`)}
        placeholder={getPlaceholder()}
        value={text}
        onChange={handleTextChange}
        error={error}
      />
      {isSearching && (
        <PlaceResults
          text={text}
          onSelectVenue={onSelectVenue}
          onSelectPlace={selectPlace}
          onSelectPoint={dropPin.run}
        />
      )}
      {value && (
        <VenueMap
          label={t('places.map')}
          venue={{ lat: value.lat, lng: value.lng, name: value.label, radiusM }}
          onDrop={dropPin.run}
          height={240}
        />
      )}
      <Row wrap justify="space-between">
        {value && (
          <InfoLine icon="map-pin">
            {value.label || `${value.lat.toFixed(5)}, ${value.lng.toFixed(5)}`}
          </InfoLine>
        )}
        <Button
          label={t('places.useMyPosition')}
          icon="crosshair"
          variant="secondary"
          compact
          busy={locate.busy || dropPin.busy}
          onPress={locate.run}
        />
      </Row>
      {value && purpose === 'venue' && value.approximate ? (
        <Banner icon="alert-triangle" tone="amber" message={t('places.approximate')} />
      ) : (
        value && (
          <Text variant="caption" tone="muted">
            {t('places.pressToMove')}
          </Text>
        )
      )}
      {!value && !isSearching && children}
    </Stack>
  );
}
