import { project, type Camera, type Size } from '@salver/core/rules/mapProjection';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, shadow, space, Text } from '@/components/ui';
import type { MapPin } from './mapProps';

const WIDTH = 200;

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
  return (
    <View
      style={[
        styles.place,
        { left: size.width / 2 + x - WIDTH / 2, bottom: size.height / 2 - y + 26 },
      ]}
    >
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
  place: { position: 'absolute', width: WIDTH, alignItems: 'center', pointerEvents: 'none' },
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
