import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { SparkleBurst } from '@/components/games/artwork/SparkleBurst';
import { FLOATING_SHADOW, RADII } from '@/constants/theme';
import { useDailyCardSize } from '@/hooks/useDailyCardSize';
import { CardBack } from './CardBack';
import { FannedCard } from './FannedCard';

const FLIP_TIMING = { duration: 900, easing: Easing.inOut(Easing.cubic) };
const SHADOW_STYLE = { borderRadius: RADII.card, boxShadow: FLOATING_SHADOW };

/** A side is hidden past 90 degrees, and shrinks as it turns so that its near edge stays in view. */
function getSideStyle(angle: number): Pick<ViewStyle, 'opacity' | 'transform'> {
  'worklet';
  const scale = 1 - 0.03 * Math.abs(Math.sin((angle * Math.PI) / 180));
  return {
    opacity: Math.abs(angle) < 90 ? 1 : 0,
    transform: [{ perspective: 2000 }, { rotateY: `${angle}deg` }, { scale }],
  };
}

interface FlipCardProps {
  /** The card turns over when this stops being null. */
  face: ReactNode;
  onBackPress: () => void;
}

export function FlipCard({ face, onBackPress }: FlipCardProps): ReactNode {
  const cardSize = useDailyCardSize();
  const isFaceUp = face !== null;
  const [wasFaceUpAtMount] = useState(isFaceUp);
  const hasBack = !(isFaceUp && wasFaceUpAtMount);
  const progress = useSharedValue(Number(isFaceUp));
  const backStyle = useAnimatedStyle(() => getSideStyle(progress.get() * 180));
  const faceStyle = useAnimatedStyle(() => getSideStyle((progress.get() - 1) * 180));

  useEffect(() => {
    progress.set(isFaceUp ? withTiming(1, FLIP_TIMING) : 0);
  }, [isFaceUp, progress]);

  return (
    <View className="-mx-gutter items-center overflow-hidden pb-6 pt-4">
      <View style={cardSize}>
        {hasBack && (
          <>
            <FannedCard direction={-1} flipProgress={progress} />
            <FannedCard direction={1} flipProgress={progress} />
          </>
        )}
        {/* iOS sorts sibling views by depth, so without this parent the fan hides the far half. */}
        <View collapsable={false} style={cardSize}>
          {hasBack && (
            <Animated.View style={[StyleSheet.absoluteFill, SHADOW_STYLE, backStyle]}>
              <CardBack borderRadius={RADII.card} />
            </Animated.View>
          )}
          <Animated.View style={[SHADOW_STYLE, faceStyle]}>{face}</Animated.View>
        </View>
        {!isFaceUp && (
          <Pressable
            role="button"
            aria-label="Turn the card over"
            onPress={() => onBackPress()}
            className="absolute inset-0 rounded-card active:bg-white/10"
          />
        )}
      </View>
      {isFaceUp && !wasFaceUpAtMount && <SparkleBurst />}
    </View>
  );
}
