import { ZOOM, zoomed, type Size } from '@salver/core/rules/mapProjection';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, makeStyles, radius, space, Stack } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { GoogleSurface } from './GoogleSurface';
import type { MapPin, VenueMapProps } from './mapProps';
import { PinCallout } from './PinCallout';
import { SitePlan } from './SitePlan';
import { useCamera } from './useCamera';

const NO_PINS: readonly MapPin[] = [];
const CONTROLS_HEIGHT = 160;

/** The one map: Google's where there is a key and a connection, and otherwise the site plan. */
export function VenueMap(props: VenueMapProps): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Size>();
  const { height } = props;
  return (
    <View
      // A covered screen measures nothing, and should keep its map for when it returns.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={height === undefined ? styles.filling : [styles.box, { height }]}
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function MeasuredMap({
  pins = NO_PINS,
  inset: { top = 0, bottom = 0 } = {},
  ...rest
}: VenueMapProps & { size: Size }): ReactNode {
  const styles = useStyles();
  const t = useText();
  const map = { ...rest, pins, inset: { top, bottom } };
  const { recentre, ...control } = useCamera(map);
  const { camera, onCamera } = control;
  const surface = { ...map, ...control };
  const selected = pins.find(({ id }) => id === map.selectedId);
  const hasSpaceForControls = map.size.height - top - bottom >= CONTROLS_HEIGHT;
  return (
    <>
      <GoogleSurface {...surface} fallback={<SitePlan {...surface} />} />
      {selected && <PinCallout pin={selected} camera={camera} size={map.size} />}
      {hasSpaceForControls && (
        <Stack gap={space.sm} style={[styles.controls, { top: top + space.md }]}>
          <IconButton
            variant="raised"
            icon="plus"
            label={t('shell.map.zoomIn')}
            disabled={camera.zoom >= ZOOM.max}
            onPress={() => onCamera(zoomed(camera, 1))}
          />
          <IconButton
            variant="raised"
            icon="minus"
            label={t('shell.map.zoomOut')}
            disabled={camera.zoom <= ZOOM.min}
            onPress={() => onCamera(zoomed(camera, -1))}
          />
          <IconButton
            variant="raised"
            icon="maximize"
            label={t('shell.map.recentre')}
            onPress={recentre}
          />
        </Stack>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  filling: { flex: 1, overflow: 'hidden' },
  box: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  controls: { position: 'absolute', right: space.md },
}));
