import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import type { ColorToken } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

const TRACK_ALPHA_HEX = '29';

interface ProgressBarProps {
  /** Read by screen readers; not displayed. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorToken;
}

export function ProgressBar({ label, progress, color = 'primary' }: ProgressBarProps): ReactNode {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        width={null}
        height={6}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors[color] + TRACK_ALPHA_HEX}
        animated={!isMotionReduced}
        useNativeDriver
      />
    </View>
  );
}
