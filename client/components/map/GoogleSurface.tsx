import type { Point } from '@salver/core/rules/geo';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { useTheme } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { useText } from '@/hooks/useText';
import { hasGoogleMaps } from '@/services/installation';
import type { SurfaceProps } from './mapProps';

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });

export function GoogleSurface({
  fallback,
  ...surface
}: SurfaceProps & { fallback: ReactNode }): ReactNode {
  return useOnline() && hasGoogleMaps() ? <GoogleMap {...surface} /> : fallback;
}

function GoogleMap({
  label,
  venue,
  pins,
  selectedId,
  ownPosition,
  camera,
  inset,
  onCamera,
  onPinPress,
  onDrop,
}: SurfaceProps): ReactNode {
  const { colors, tones, dark } = useTheme();
  const t = useText();
  const map = useRef<MapView>(null);
  const { lat, lng, zoom } = camera;
  useEffect(() => {
    map.current?.animateCamera({ center: toLatLng({ lat, lng }), zoom }, { duration: 200 });
  }, [lat, lng, zoom]);

  const reportCamera = async (): Promise<void> => {
    const moved = await map.current?.getCamera();
    if (moved) onCamera({ ...toPoint(moved.center), zoom: moved.zoom ?? zoom });
  };
  // Even padding keeps Google's logo clear of the overlays without moving the camera's middle.
  const padding = { top: inset.bottom, bottom: inset.bottom, left: 0, right: 0 };

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialCamera={{ center: toLatLng(camera), zoom, heading: 0, pitch: 0 }}
      mapPadding={padding}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(_region, { isGesture }) => isGesture && reportCamera()}
      onPress={({ nativeEvent }) => onDrop?.(toPoint(nativeEvent.coordinate))}
      onPoiClick={({ nativeEvent }) => onDrop?.(toPoint(nativeEvent.coordinate))}
    >
      {venue?.radiusM ? (
        <Circle
          center={toLatLng(venue)}
          radius={venue.radiusM}
          strokeWidth={2}
          strokeColor={colors.primary}
          fillColor={`${tones.blue.bright}22`}
        />
      ) : null}
      {venue && (
        <Marker
          coordinate={toLatLng(venue)}
          accessibilityLabel={venue.name || t('shell.map.pin')}
          pinColor={colors.primary}
          draggable={Boolean(onDrop)}
          onDragEnd={({ nativeEvent }) => onDrop?.(toPoint(nativeEvent.coordinate))}
        />
      )}
      {pins.map((pin) => (
        // Android does not recolour a marker, so a new tone makes a new one.
        <Marker
          key={`${pin.id} ${pin.tone}`}
          coordinate={toLatLng(pin)}
          accessibilityLabel={pin.label}
          pinColor={tones[pin.tone].ink}
          zIndex={pin.id === selectedId ? 2 : 1}
          tracksViewChanges={false}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
      {ownPosition && (
        <Marker
          coordinate={toLatLng(ownPosition)}
          title={t('shell.map.you')}
          pinColor={colors.indigoEnd}
        />
      )}
    </MapView>
  );
}
