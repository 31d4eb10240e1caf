import type { ShiftVenue } from '@salver/core/api/routes/shared';
import { distanceM } from '@salver/core/rules/geo';
import { isPositionStale } from '@salver/core/rules/tracking';
import type { ReactNode } from 'react';
import { VenueMap, type MapPin } from '@/components/map';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { getPresence, PRESENCE_TONES, type LiveEntry } from './liveRoster';
import { useGetPosition } from './PositionsContext';
import { usePositionText } from './usePositionText';

/** The map zooms out to include every pin only if all are within this many radii of the venue. */
const MAX_FIT_RADII = 3;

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
  const formatPosition = usePositionText();
  const { venue, selectedId } = mapProps;

  const pins = entries.flatMap((entry): MapPin[] => {
    const position = getPosition(entry);
    if (!position) return [];
    const { assignmentId: id, name: label } = entry;
    const isStale = isPositionStale(position, now);
    const tone = isStale ? 'neutral' : PRESENCE_TONES[getPresence(entry, now)];
    const detail = id === selectedId ? formatPosition(position) : undefined;
    return [{ id, label, lat: position.lat, lng: position.lng, tone, detail }];
  });
  const canFitAll = pins.every((pin) => distanceM(pin, venue) <= MAX_FIT_RADII * venue.radiusM);

  return (
    <VenueMap
      {...mapProps}
      label={t('attendance.map', { venue: venue.name })}
      pins={pins}
      fit={canFitAll ? 'all' : 'venue'}
    />
  );
}
