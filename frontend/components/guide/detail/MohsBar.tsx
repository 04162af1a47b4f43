import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import type { HardnessRange } from '@/utils/crystalFormatting';

const HEIGHT_PER_STEP = 2.4;

interface MohsBarProps {
  step: number;
  range: HardnessRange;
}

/** One step of the Mohs scale. A range that ends between two steps highlights part of the bar. */
export function MohsBar({ step, range }: MohsBarProps): ReactNode {
  const fractionBelowRange = clamp(range.hardnessMin - step, 0, 1);
  const fractionAboveRange = clamp(step - range.hardnessMax, 0, 1);
  return (
    <View
      className="flex-row overflow-hidden rounded"
      style={{ height: (step + 1) * HEIGHT_PER_STEP }}
    >
      <View className="bg-accent opacity-60" style={{ flexGrow: fractionBelowRange }} />
      <View
        className="bg-foreground"
        style={{ flexGrow: 1 - fractionBelowRange - fractionAboveRange }}
      />
      <View className="bg-surface-muted" style={{ flexGrow: fractionAboveRange }} />
    </View>
  );
}
