import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { GOLD } from '@/constants/enamel/palette';
import type { ArtworkLayer } from '@/types/artwork';

interface EnamelLayersProps {
  layers: ArtworkLayer[];
}

/** Draws `layers` inside an Svg, with a gold outline by default. */
export function EnamelLayers({ layers }: EnamelLayersProps): ReactNode {
  return (
    <G
      fill="none"
      stroke={GOLD.base}
      strokeWidth={1.1}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {layers.map((layer, index) => (
        <Path key={index} {...layer} />
      ))}
    </G>
  );
}
