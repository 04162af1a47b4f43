import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { EnamelLayers } from '@/components/games/artwork/EnamelLayers';
import { SparkleBurst } from '@/components/games/artwork/SparkleBurst';
import { StarField } from '@/components/games/artwork/StarField';
import { HeroCard } from '@/components/ui/HeroCard';
import type { Badge } from '@/types/badge';
import { createSunburstPath } from '@/utils/enamelShapes';
import { BadgeArtwork } from './BadgeArtwork';

const SUNBURST_LAYERS = [
  { d: createSunburstPath(72, 76, 98, 84, 90, 84), strokeWidth: 0.6, opacity: 0.6 },
];
const WINDOW_HEIGHT_RATIO = 0.25;
const ENTRANCE_DELAY_MS = 150;

interface BadgeShowcaseProps {
  badge: Badge;
}

/** Presents an earned badge with a spring entrance and sparkles. */
export function BadgeShowcase({ badge }: BadgeShowcaseProps): ReactNode {
  const badgeSize = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 0.4 + 0.6 * progress.get() },
      { rotate: `${(progress.get() - 1) * 30}deg` },
    ],
  }));

  useEffect(() => {
    progress.set(withDelay(ENTRANCE_DELAY_MS, withSpring(1, { duration: 700, dampingRatio: 0.5 })));
  }, [progress]);

  return (
    <HeroCard hasMotif={false} className="items-center">
      <StarField />
      <View className="absolute inset-3">
        <Svg aria-hidden width="100%" height="100%" viewBox="-100 -100 200 200">
          <EnamelLayers layers={SUNBURST_LAYERS} />
        </Svg>
      </View>
      <SparkleBurst />
      <Animated.View
        style={[
          { width: badgeSize, height: badgeSize, marginVertical: badgeSize / 6 },
          entranceStyle,
        ]}
      >
        <BadgeArtwork badge={badge} className="flex-1" />
      </Animated.View>
    </HeroCard>
  );
}
