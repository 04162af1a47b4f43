import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** Read by screen readers; not displayed. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'w-[52px] rounded-full border-2 p-0.5',
          isOn ? 'border-primary bg-primary' : 'border-foreground-muted bg-surface-muted',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View
            className={clsx(
              'rounded-full',
              isOn ? 'h-6 w-6 bg-on-primary' : 'm-1 h-4 w-4 bg-foreground-muted',
            )}
          />
        </Animated.View>
      </View>
    </Pressable>
  );
}
