import { useId, type ReactNode } from 'react';
import Svg, { Defs, Path } from 'react-native-svg';
import { GradientDefinition } from '@/components/guide/illustration/GradientDefinition';
import { GOLD } from '@/constants/enamel/palette';
import type { EnamelArtwork } from '@/types/artwork';
import { createLinearGradient, createRadialGradient } from '@/utils/illustration/gradients';
import { createEllipsePath } from '@/utils/svgPaths';
import { EnamelLayers } from './EnamelLayers';

const CIRCLE_PATH = createEllipsePath(0, 0, 56);
const METAL_GRADIENT = createLinearGradient(
  55,
  [0, GOLD.light],
  [0.4, GOLD.shade],
  [0.62, GOLD.base],
  [1, GOLD.dark],
);

interface EnamelPinProps {
  artwork: EnamelArtwork;
  /** The outline, within 58 units of the origin. It defaults to a circle. */
  framePath?: string;
}

/** Fills its parent with `artwork` in a gold frame. */
export function EnamelPin({ artwork, framePath = CIRCLE_PATH }: EnamelPinProps): ReactNode {
  const metalId = useId();
  const enamelId = useId();
  const [lightColor, darkColor] = artwork.background;
  const enamelGradient = createRadialGradient([0.4, 0.3], 0.75, [0, lightColor], [1, darkColor]);

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-60 -60 120 120">
      <Defs>
        <GradientDefinition id={metalId} gradient={METAL_GRADIENT} />
        <GradientDefinition id={enamelId} gradient={enamelGradient} />
      </Defs>
      <Path d={framePath} fill={`url(#${metalId})`} stroke={GOLD.shade} strokeLinejoin="round" />
      <Path d={framePath} transform="scale(0.91)" fill={`url(#${enamelId})`} stroke={GOLD.dark} />
      <Path
        d={framePath}
        transform="scale(0.84)"
        fill="none"
        stroke={GOLD.base}
        strokeWidth={0.4}
      />
      <EnamelLayers layers={artwork.layers} />
    </Svg>
  );
}
