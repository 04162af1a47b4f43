import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CrystalIllustration } from '@/components/guide/illustration/CrystalIllustration';
import type { CrystalTriple } from '@/constants/collectionArtwork';
import { FLOATING_SHADOW } from '@/constants/theme';

const MAX_TILE_SIZE = 148;
const TILE_HEIGHT_RATIO = 0.16;
const SIDE_TILE_SCALE = 0.76;
const SIDE_TILE_ROTATION_DEGREES = 10;

interface EmptyStateArtworkProps {
  crystals: CrystalTriple;
}

/** Three overlapping illustrations, the middle one in front. */
export function EmptyStateArtwork({ crystals }: EmptyStateArtworkProps): ReactNode {
  const size = Math.min(MAX_TILE_SIZE, useWindowDimensions().height * TILE_HEIGHT_RATIO);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {crystals.map((crystal, index) => {
        const direction = index - 1;
        const transform = [
          { translateX: direction * size * SIDE_TILE_SCALE },
          { rotate: `${direction * SIDE_TILE_ROTATION_DEGREES}deg` },
          { scale: direction === 0 ? 1 : SIDE_TILE_SCALE },
        ];
        return (
          <View
            key={crystal.id}
            className="absolute inset-0 overflow-hidden rounded-hero"
            style={{ transform, zIndex: direction === 0 ? 1 : 0, boxShadow: FLOATING_SHADOW }}
          >
            <CrystalIllustration crystal={crystal} />
          </View>
        );
      })}
    </View>
  );
}
