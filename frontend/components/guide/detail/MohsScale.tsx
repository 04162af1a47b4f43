import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatHardnessRange, type HardnessRange } from '@/utils/crystalFormatting';

const STEPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const MAX_FONT_SCALE = 1.4;

// The widths centre the first two labels on hardness 2.5 and 5.5.
const REFERENCE_MATERIALS = [
  { label: 'Fingernail', className: 'w-2/5 text-center' },
  { label: 'Glass', className: 'w-1/5 text-center' },
  { label: 'Diamond', className: 'w-2/5 text-right' },
];

/** Returns the position of `hardness` on a track where each step is centred in a tenth of it. */
function getPositionPercent(hardness: number): number {
  return (hardness - 0.5) * 10;
}

interface MohsScaleProps {
  range: HardnessRange;
}

export function MohsScale({ range }: MohsScaleProps): ReactNode {
  const startPercent = getPositionPercent(range.hardnessMin);
  const endPercent = getPositionPercent(range.hardnessMax);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatHardnessRange(range)} out of 10 on the Mohs scale`}
    >
      <View className="h-4 justify-center">
        <View className="h-1.5 overflow-hidden rounded-full bg-border">
          <View className="h-full bg-accent opacity-70" style={{ width: `${startPercent}%` }} />
        </View>
        <View
          className="absolute -mx-2 h-4 rounded-full border-2 border-surface bg-primary"
          style={{ left: `${startPercent}%`, right: `${100 - endPercent}%` }}
        />
      </View>
      <View className="mt-1 flex-row">
        {STEPS.map((step) => (
          <Text
            key={step}
            variant="label"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="flex-1 text-center"
          >
            {step}
          </Text>
        ))}
      </View>
      <View className="flex-row">
        {REFERENCE_MATERIALS.map(({ label, className }) => (
          <Text
            key={label}
            variant="label"
            color="foregroundMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className={className}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
