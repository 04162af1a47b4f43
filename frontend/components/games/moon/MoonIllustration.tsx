import { useId, type ReactNode } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { GradientDefinition } from '@/components/guide/illustration/GradientDefinition';
import { createRadialGradient } from '@/utils/illustration/gradients';
import {
  CRATER_RAYS_PATH,
  CRATERS_PATH,
  createShadowPath,
  MARIA_LAYER_PATHS,
  MOON_COLORS,
} from '@/utils/moonArtwork';
import { getIlluminatedFraction } from '@/utils/moonPhase';
import { createSequence } from '@/utils/sequence';

const { highlight, surface, limb, mare, shadow } = MOON_COLORS;

const GRADIENTS = {
  halo: createRadialGradient(
    [0.5, 0.5],
    0.5,
    [0.74, surface, 0.4],
    [0.85, surface, 0.11],
    [1, surface, 0],
  ),
  disc: createRadialGradient([0.52, 0.52], 0.52, [0, highlight], [0.75, surface], [1, limb]),
};

// Stacked translucent shadows soften the terminator without a blur filter.
const SHADOW_INSETS = createSequence(16, (fraction) => fraction * 11 - 4);
const SHADOW_LAYER_OPACITY = 0.12;

interface MoonIllustrationProps {
  /** 0 at new moon and 0.5 at full moon. */
  phaseFraction: number;
}

/** Fills its parent with a detailed drawing of a phase, for a green background. */
export function MoonIllustration({ phaseFraction }: MoonIllustrationProps): ReactNode {
  const idPrefix = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-16 -16 132 132">
      <Defs>
        {Object.entries(GRADIENTS).map(([name, gradient]) => (
          <GradientDefinition key={name} id={idPrefix + name} gradient={gradient} />
        ))}
        <ClipPath id={`${idPrefix}clip`}>
          <Circle cx={50} cy={50} r={49.7} />
        </ClipPath>
      </Defs>
      <Circle
        cx={50}
        cy={50}
        r={66}
        fill={`url(#${idPrefix}halo)`}
        opacity={0.3 + 0.7 * getIlluminatedFraction(phaseFraction)}
      />
      <Circle cx={50} cy={50} r={49.9} fill={`url(#${idPrefix}disc)`} />
      <G clipPath={`url(#${idPrefix}clip)`}>
        {MARIA_LAYER_PATHS.map((path, index) => (
          <Path key={index} d={path} fill={mare} fillOpacity={0.062} />
        ))}
        <Path d={CRATER_RAYS_PATH} fill={highlight} fillOpacity={0.3} />
        <Path d={CRATERS_PATH} fill={highlight} fillOpacity={0.4} transform="translate(0.3 0.3)" />
        <Path d={CRATERS_PATH} fill={mare} fillOpacity={0.24} />
      </G>
      {SHADOW_INSETS.map((inset) => (
        <Path
          key={inset}
          d={createShadowPath(phaseFraction, inset)}
          fill={shadow}
          fillOpacity={SHADOW_LAYER_OPACITY}
        />
      ))}
    </Svg>
  );
}
