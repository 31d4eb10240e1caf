import { distanceM, type Point } from '@salver/core/rules/geo';
import {
  cameraToFit,
  panned,
  project,
  type Camera,
  type Size,
} from '@salver/core/rules/mapProjection';
import { useState } from 'react';
import type { SurfaceProps, VenueMapProps } from './mapProps';

const WORLD: Camera = { lat: 30, lng: 0, zoom: 2 };
const MARGIN = 32;

type Framed = VenueMapProps & Pick<SurfaceProps, 'pins' | 'size' | 'inset'>;

const clearSize = ({ size, inset }: Framed): Size => ({
  width: Math.max(MARGIN, size.width - 2 * MARGIN),
  height: Math.max(MARGIN, size.height - inset.top - inset.bottom - 2 * MARGIN),
});

function fitted(map: Framed): Camera {
  const { venue, pins, ownPosition, near, fit } = map;
  const all: VenueMapProps['near'][] =
    fit === 'venue' && venue ? [venue] : [venue, ownPosition, ...pins];
  const [first = near, ...others] = all.filter((area) => !!area);
  if (!first) return WORLD;
  const closest = first.radiusM ? 19 : 16;
  return cameraToFit([first, ...others], clearSize(map), {
    closest,
    onFirst: Boolean(venue) && pins.length > 0,
  });
}

const isSamePlace = (a: Point | null | undefined, b: Point | null | undefined): boolean =>
  a && b ? distanceM(a, b) < 2 : !a && !b;

interface CameraControl extends Pick<SurfaceProps, 'camera' | 'onCamera' | 'onDrop'> {
  recentre(): void;
}

/** Fits what the map shows until the person moves it, and again when it is given another venue. */
export function useCamera(map: Framed): CameraControl {
  const { venue, pins, selectedId, inset, onDrop } = map;
  const [held, hold] = useState<{ camera: Camera; venues: (typeof venue)[] }>();
  const offCentre = { x: 0, y: (inset.top - inset.bottom) / 2 };
  const camera = held?.venues.some((place) => isSamePlace(place, venue))
    ? held.camera
    : panned(fitted(map), offCentre);
  const onCamera = (next: Camera): void => hold({ camera: next, venues: [venue] });

  const [shownId, setShownId] = useState(selectedId);
  if (shownId !== selectedId) {
    setShownId(selectedId);
    const pin = pins.find(({ id }) => id === selectedId);
    const { x, y } = pin ? project(pin, camera) : offCentre;
    const { width, height } = clearSize(map);
    if (pin && (Math.abs(x) > width / 2 || Math.abs(y - offCentre.y) > height / 2)) {
      onCamera(panned({ lat: pin.lat, lng: pin.lng, zoom: camera.zoom }, offCentre));
    }
  }

  const drop = ({ lat, lng }: Point): void => {
    const point = { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
    hold({ camera, venues: [venue, point] });
    onDrop?.(point);
  };
  return { camera, onCamera, onDrop: onDrop && drop, recentre: () => hold(undefined) };
}
