import { project } from '@salver/core/rules/mapProjection';
import { APIProvider, Circle, Map, Marker, useApiIsLoaded } from '@vis.gl/react-google-maps';
import { useEffect, type ReactNode } from 'react';
import { useTheme } from '@/components/ui';
import { initialsOf } from '@/components/ui/Avatar';
import { useText } from '@/hooks/useText';
import { MOST_LETTERED_PINS, VENUE_PIN_PATH, type SurfaceProps } from './mapProps';

const UNIT_CIRCLE = 'M-1 0a1 1 0 1 0 2 0a1 1 0 1 0-2 0z';

type Props = SurfaceProps & { fallback: ReactNode };

export default function GoogleWebMap({
  apiKey,
  onFail,
  ...surface
}: Props & { apiKey: string; onFail(): void }): ReactNode {
  // Google calls this global when it refuses the key.
  useEffect(() => void Object.assign(window, { gm_authFailure: onFail }), [onFail]);
  return (
    <APIProvider apiKey={apiKey} onError={onFail} authReferrerPolicy="origin">
      <LoadedMap {...surface} />
    </APIProvider>
  );
}

function LoadedMap({
  label,
  venue,
  pins,
  selectedId,
  ownPosition,
  camera,
  fallback,
  onCamera,
  onPinPress,
  onDrop,
}: Props): ReactNode {
  const { colors, tones, dark } = useTheme();
  const t = useText();
  if (!useApiIsLoaded()) return fallback;
  const outline = { fillOpacity: 1, strokeColor: colors.card, strokeWeight: 2 };
  return (
    <div role="application" aria-label={label} style={{ position: 'absolute', inset: 0 }}>
      <Map
        center={{ lat: camera.lat, lng: camera.lng }}
        zoom={camera.zoom}
        colorScheme={dark ? 'DARK' : 'LIGHT'}
        gestureHandling="greedy"
        isFractionalZoomEnabled
        disableDefaultUI
        clickableIcons={false}
        onClick={({ detail }) => detail.latLng && onDrop?.(detail.latLng)}
        onCameraChanged={({ detail: { center, zoom } }) => {
          // Google also reports the moves that it was told to make.
          const { x, y } = project(center, camera);
          if (Math.hypot(x, y) > 0.5 || Math.abs(zoom - camera.zoom) > 0.001)
            onCamera({ ...center, zoom });
        }}
      >
        {venue?.radiusM ? (
          <Circle
            center={{ lat: venue.lat, lng: venue.lng }}
            radius={venue.radiusM}
            clickable={false}
            strokeColor={colors.primary}
            strokeWeight={2}
            fillColor={tones.blue.bright}
            fillOpacity={0.12}
          />
        ) : null}
        {venue && (
          <Marker
            position={{ lat: venue.lat, lng: venue.lng }}
            title={venue.name || t('shell.map.pin')}
            icon={{ ...outline, path: VENUE_PIN_PATH, fillColor: colors.primary }}
            draggable={Boolean(onDrop)}
            onDragEnd={({ latLng }) => latLng && onDrop?.(latLng.toJSON())}
          />
        )}
        {pins.map(({ id, lat, lng, label: name, tone }) => {
          const large = pins.length <= MOST_LETTERED_PINS || id === selectedId;
          return (
            <Marker
              key={id}
              position={{ lat, lng }}
              title={name}
              zIndex={id === selectedId ? 2 : 1}
              icon={{
                ...outline,
                path: UNIT_CIRCLE,
                scale: large ? 15 : 6,
                fillColor: tones[tone].ink,
              }}
              label={
                large
                  ? {
                      text: initialsOf(name),
                      color: colors.onPrimary,
                      fontSize: '11px',
                      fontWeight: '700',
                    }
                  : null
              }
              onClick={() => onPinPress?.(id)}
            />
          );
        })}
        {ownPosition && (
          <Marker
            position={{ lat: ownPosition.lat, lng: ownPosition.lng }}
            title={t('shell.map.you')}
            icon={{
              ...outline,
              path: UNIT_CIRCLE,
              scale: 9,
              fillColor: colors.indigo,
              strokeColor: colors.white,
            }}
          />
        )}
      </Map>
    </div>
  );
}
