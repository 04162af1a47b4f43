import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';

export function OnNowBadge(): ReactNode {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (!isMotionReduced) scale.set(withRepeat(withTiming(0.6, { duration: 900 }), -1, true));
  }, [isMotionReduced, scale]);

  return (
    <View className="flex-row items-center gap-2 rounded-full bg-danger-surface px-3 py-1">
      <Animated.View style={pulseStyle}>
        <View className="h-2.5 w-2.5 rounded-full bg-danger" />
      </Animated.View>
      <Text variant="captionStrong" color="danger">
        On now
      </Text>
    </View>
  );
}
