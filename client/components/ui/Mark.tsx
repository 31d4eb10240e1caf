import { BRAND, MARK } from '@salver/core/brand';
import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

export function Mark({ size = 40 }: { size?: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`} aria-hidden>
      <Rect width={MARK.size} height={MARK.size} rx={MARK.radius} fill={BRAND.blue} />
      <Path d={MARK.path} fill={BRAND.white} fillRule="evenodd" />
    </Svg>
  );
}
