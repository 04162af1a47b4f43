import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { RADII } from '@/constants/theme';
import { CardBack } from './CardBack';

interface FannedCardProps {
  /** -1 for left and 1 for right. */
  direction: number;
  flipProgress: SharedValue<number>;
}

/** A card behind the top one. It slides in and fades during the first half of the flip. */
export function FannedCard({ direction, flipProgress }: FannedCardProps): ReactNode {
  const fanStyle = useAnimatedStyle(() => {
    const spread = interpolate(flipProgress.get(), [0, 0.4], [1, 0], 'clamp');
    return {
      opacity: spread,
      transform: [
        { translateX: direction * spread * 28 },
        { translateY: 6 },
        { rotate: `${direction * spread * 7}deg` },
        { scale: 0.88 },
      ],
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fanStyle]}>
      <CardBack borderRadius={RADII.card} />
    </Animated.View>
  );
}
