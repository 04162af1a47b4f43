import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { createShadowPath, MARIA_PATH, MOON_COLORS } from '@/utils/moonArtwork';

interface MoonIconProps {
  /** 0 at new moon and 0.5 at full moon. */
  phaseFraction: number;
  size: number;
}

/** A small, flat drawing of a phase. Its outline keeps a full moon visible on a light surface. */
export function MoonIcon({ phaseFraction, size }: MoonIconProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-4 -4 108 108">
      <Circle cx={50} cy={50} r={50} fill={MOON_COLORS.surface} />
      <Path d={MARIA_PATH} fill={MOON_COLORS.mare} fillOpacity={0.22} />
      <Path d={createShadowPath(phaseFraction)} fill={MOON_COLORS.iconShadow} />
      <Circle cx={50} cy={50} r={51} fill="none" stroke={MOON_COLORS.iconShadow} strokeWidth={4} />
    </Svg>
  );
}
