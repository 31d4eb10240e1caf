import type { FoundPlace, Place } from '@salver/core/api/routes/places';
import type { Point } from '@salver/core/rules/geo';
import { isLink, pastedPosition } from '@salver/core/rules/pastedPosition';
import type { ReactNode } from 'react';
import { Menu, MenuRow, Text, type IconName } from '@/components/ui';
import { useDebounced } from '@/hooks/useDebounced';
import { useRead } from '@/hooks/useRead';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useText } from '@/hooks/useText';

export interface Suggestion {
  key: string;
  title: string;
  hint?: string;
  icon: IconName;
  onPress(): void;
}

interface PlaceResultsProps {
  text: string;
  suggestions: Suggestion[];
  onPlace(place: Place): void;
  onPoint(point: Point): void;
}

const LONGEST_SEARCH = 120;
const ICONS: Record<FoundPlace['kind'], IconName> = {
  town: 'map',
  street: 'navigation',
  address: 'map-pin',
};

export function PlaceResults({
  text,
  suggestions,
  onPlace,
  onPoint,
}: PlaceResultsProps): ReactNode {
  const t = useText();
  const refusalText = useRefusalText();
  const point = pastedPosition(text);
  const searching = !point && !isLink(text);
  const settled = useDebounced(text);
  const read = useRead(
    'GET /places',
    { query: { text: settled.slice(0, LONGEST_SEARCH) } },
    { skip: !searching, keep: 'never', holdPrevious: true, throttleMs: Infinity },
  );

  const rows: Suggestion[] = point
    ? [
        {
          key: 'point',
          title: t('places.usePosition'),
          hint: `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`,
          icon: 'crosshair',
          onPress: () => onPoint(point),
        },
      ]
    : [
        ...suggestions,
        ...(read.data?.places ?? []).map((place) => ({
          key: `${place.label} ${place.lat} ${place.lng}`,
          title: place.label,
          hint: [t(`places.kinds.${place.kind}`), place.detail].filter(Boolean).join(' · '),
          icon: ICONS[place.kind],
          onPress: () => onPlace(place),
        })),
      ];
  if (rows.length > 0) {
    return (
      <Menu>
        {rows.map(({ key, ...row }) => (
          <MenuRow key={key} tone="blue" {...row} />
        ))}
      </Menu>
    );
  }
  if (read.refusal) return <Text tone="red">{refusalText(read.refusal)}</Text>;
  if (!searching) return <Text tone="muted">{t('places.linkWithoutPosition')}</Text>;
  return (
    <Text tone="muted">
      {t(read.fetching || settled !== text ? 'places.searching' : 'places.nothingFound')}
    </Text>
  );
}
