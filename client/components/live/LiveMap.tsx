import type { ShiftVenue } from '@salver/core/api/routes/shared';
import { distanceM } from '@salver/core/rules/geo';
import type { ReactNode } from 'react';
import { VenueMap, type MapPin } from '@/components/map';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { getPresence, PRESENCE_TONES, type LiveEntry } from './liveRoster';
import { useGetPosition } from './PositionsContext';
import { useIsPositionStale } from './useIsPositionStale';
import { usePositionText } from './usePositionText';

interface LiveMapProps {
  venue: ShiftVenue;
  entries: readonly LiveEntry[];
  selectedId: string | undefined;
  onPinPress(assignmentId: string): void;
  height?: number;
}

export function LiveMap({ entries, ...mapProps }: LiveMapProps): ReactNode {
  const t = useText();
  const now = useNow();
  const getPosition = useGetPosition();
  const isPositionStale = useIsPositionStale();
  const formatPosition = usePositionText();
  const { venue, selectedId } = mapProps;

  const pins = entries.flatMap((entry): MapPin[] => {
    const position = getPosition(entry);
    if (!position) return [];
    const { assignmentId: id, name: label } = entry;
    const isStale = isPositionStale(position);
    const tone = isStale ? 'neutral' : PRESENCE_TONES[getPresence(entry, now)];
    const detail = id === selectedId ? formatPosition(position) : undefined;
    return [{ id, label, lat: position.lat, lng: position.lng, tone, detail }];
  });
  // One distant worker must not shrink the venue, so the map zooms out only if all are outside.
  const hasPinInside = pins.some((pin) => distanceM(pin, venue) <= venue.radiusM);

  return (
    <VenueMap
      {...mapProps}
      label={t('attendance.map', { venue: venue.name })}
      pins={pins}
      fit={hasPinInside ? 'venue' : 'all'}
    />
  );
}
