import { useId, type ReactNode } from 'react';
import Svg, { Defs, Path, Rect } from 'react-native-svg';
import { GradientDefinition } from '@/components/guide/illustration/GradientDefinition';
import type { LayeredArtwork } from '@/types/artwork';
import { createLinearGradient } from '@/utils/illustration/gradients';

interface LayeredArtworkSvgProps {
  artwork: LayeredArtwork;
}

/** Covers its parent with `artwork`, cropping the edges to fit. */
export function LayeredArtworkSvg({ artwork }: LayeredArtworkSvgProps): ReactNode {
  const gradientId = useId();
  const [topColor, bottomColor] = artwork.background;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 120" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <GradientDefinition
          id={gradientId}
          gradient={createLinearGradient(90, [0, topColor], [1, bottomColor])}
        />
      </Defs>
      <Rect width={160} height={120} fill={`url(#${gradientId})`} />
      {artwork.layers.map((layer, index) => (
        <Path key={index} fill="none" strokeLinecap="round" strokeLinejoin="round" {...layer} />
      ))}
    </Svg>
  );
}
