import {
  metresPerPixel,
  pointAt,
  project,
  scaleBar,
  type Area,
  type Offset,
} from '@salver/core/rules/mapProjection';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { makeStyles, size as sizes, useTheme } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { MOST_LETTERED_PINS, named, VENUE_PIN_PATH, type SurfaceProps } from './mapProps';
import { PlanLegend } from './PlanLegend';
import { PlanPin } from './PlanPin';
import { usePlanGestures } from './usePlanGestures';

/** Grid lines `step` apart that pass through `anchor`. */
function gridPath(anchor: Offset, step: number, { width, height }: SurfaceProps['size']): string {
  let path = '';
  for (let x = anchor.x % step; x < width; x += step) path += `M${x.toFixed(1)} 0V${height}`;
  for (let y = anchor.y % step; y < height; y += step) path += `M0 ${y.toFixed(1)}H${width}`;
  return path;
}

/** A map with no tiles: everything in its true place on a grid whose squares are the scale bar. */
export function SitePlan(props: SurfaceProps): ReactNode {
  const { label, venue, pins, selectedId, ownPosition, camera, size, inset, onPinPress, onDrop } =
    props;
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const t = useText();

  const press = (at: Offset): void => {
    const gaps = pins
      .map((pin) => project(pin, camera))
      .map(({ x, y }) => Math.hypot(x - at.x, y - at.y));
    const nearest = pins[gaps.indexOf(Math.min(sizes.touch / 2, ...gaps))];
    if (nearest && onPinPress) onPinPress(nearest.id);
    else onDrop?.(pointAt(at, camera));
  };
  const { handlers, aiming } = usePlanGestures(props, press);

  // Marks are laid out around a fixed origin, so a pan moves one group and redraws none of them.
  const { lat, lng } = venue ?? { lat: Math.round(camera.lat), lng: Math.round(camera.lng) };
  const origin = { lat, lng, zoom: camera.zoom };
  const shift = project(origin, camera);
  const anchor = { x: size.width / 2 + shift.x, y: size.height / 2 + shift.y };
  const scale = scaleBar(camera, 110);
  const circleOf = (area: Area): { cx: number; cy: number; r: number } => {
    const { x, y } = project(area, origin);
    return {
      cx: x,
      cy: y,
      r: (area.radiusM ?? 0) / metresPerPixel({ lat: area.lat, zoom: camera.zoom }),
    };
  };
  const onTop = [...pins].sort((a, b) => Number(a.id === selectedId) - Number(b.id === selectedId));

  return (
    <>
      <View role="application" aria-label={label} {...handlers} style={styles.ground}>
        <Svg width={size.width} height={size.height}>
          <Path
            d={gridPath(anchor, scale.pixels / 5, size)}
            stroke={colors.fieldEdge}
            strokeOpacity={0.08}
          />
          <Path
            d={gridPath(anchor, scale.pixels, size)}
            stroke={colors.fieldEdge}
            strokeOpacity={0.18}
          />
          <G transform={`translate(${anchor.x.toFixed(1)} ${anchor.y.toFixed(1)})`}>
            {venue && (
              <Circle
                {...circleOf(venue)}
                fill={tones.blue.bright}
                fillOpacity={0.12}
                stroke={colors.primary}
                strokeWidth={2}
              />
            )}
            {ownPosition && (
              <Circle
                {...circleOf({ ...ownPosition, radiusM: ownPosition.accuracyM })}
                fill={colors.indigo}
                fillOpacity={0.18}
              />
            )}
            {venue && (
              <G {...named(venue.name || t('shell.map.pin'))}>
                <Path
                  d={VENUE_PIN_PATH}
                  fill={colors.primary}
                  stroke={colors.card}
                  strokeWidth={2}
                />
                <Circle cy={-26} r={5} fill={colors.card} />
              </G>
            )}
            {onTop.map((pin) => (
              <PlanPin
                key={pin.id}
                {...project(pin, origin)}
                label={pin.label}
                tone={pin.tone}
                lettered={pins.length <= MOST_LETTERED_PINS}
                selected={pin.id === selectedId}
              />
            ))}
            {ownPosition && (
              <G {...named(t('shell.map.you'))}>
                <Circle
                  {...circleOf(ownPosition)}
                  r={9}
                  fill={colors.indigo}
                  stroke={colors.white}
                  strokeWidth={3}
                />
              </G>
            )}
          </G>
          {aiming && (
            <Path
              d={`M${size.width / 2 - 10} ${size.height / 2}h20m-10 -10v20`}
              stroke={colors.text}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
      <PlanLegend scale={scale} bottom={inset.bottom} />
    </>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  ground: {
    position: 'absolute',
    inset: 0,
    backgroundColor: dark ? colors.page : colors.well,
    // A phone reports a touch relative to whichever child it lands on, so none may take one.
    ...Platform.select<object>({
      web: { touchAction: 'none', userSelect: 'none', cursor: 'grab', outlineOffset: -3 },
      default: { pointerEvents: 'box-only' },
    }),
  },
}));
