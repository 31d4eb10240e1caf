import { project, type Camera, type Size } from '@salver/core/rules/mapProjection';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, shadow, space, Text } from '@/components/ui';
import type { MapPin } from './mapProps';

const WIDTH = 200;
const MAX_HEIGHT = 84;
const PIN_GAP = 26;

/** The selected pin's label, above the pin or below it if it would not fit. */
export function PinCallout({
  pin,
  camera,
  size,
}: {
  pin: MapPin;
  camera: Camera;
  size: Size;
}): ReactNode {
  const styles = useStyles();
  const { x, y } = project(pin, camera);
  if (Math.abs(x) > size.width / 2 || Math.abs(y) > size.height / 2) return null;
  const left = Math.max(0, Math.min(size.width - WIDTH, size.width / 2 + x - WIDTH / 2));
  const pinTop = size.height / 2 + y;
  const verticalOffset =
    pinTop < MAX_HEIGHT + PIN_GAP
      ? { top: pinTop + PIN_GAP }
      : { bottom: size.height - pinTop + PIN_GAP };
  return (
    <View style={[styles.container, { left }, verticalOffset]}>
      <View style={styles.callout}>
        <Text weight="600" align="center" numberOfLines={1}>
          {pin.label}
        </Text>
        {pin.detail ? (
          <Text variant="caption" tone="muted" align="center">
            {pin.detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { position: 'absolute', width: WIDTH, alignItems: 'center', pointerEvents: 'none' },
  callout: {
    maxWidth: WIDTH,
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.inner,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
}));
