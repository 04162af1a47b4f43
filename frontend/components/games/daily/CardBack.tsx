import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { EnamelLayers } from '@/components/games/artwork/EnamelLayers';
import { HeroGradient } from '@/components/ui/HeroGradient';
import { CARD_BACK_LAYERS, CARD_BACK_VIEW_BOX } from '@/constants/enamel/cardBackArtwork';

interface CardBackProps {
  borderRadius: number;
}

/** Fills its parent with the reverse of a daily card. */
export function CardBack({ borderRadius }: CardBackProps): ReactNode {
  return (
    <View
      aria-hidden
      className="absolute inset-0 overflow-hidden border border-accent"
      style={{ borderRadius }}
    >
      <HeroGradient />
      <View className="flex-1">
        <Svg width="100%" height="100%" viewBox={CARD_BACK_VIEW_BOX}>
          <EnamelLayers layers={CARD_BACK_LAYERS} />
        </Svg>
      </View>
    </View>
  );
}
