import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { MOHS_STEPS } from '@/constants/mohsScale';
import { formatHardnessRange, type HardnessRange } from '@/utils/crystalFormatting';
import { MohsBar } from './MohsBar';

const MAX_FONT_SCALE = 1.4;

// The widths centre the first two labels on hardness 2.5 and 5.5.
const REFERENCE_MATERIALS = [
  { label: 'Fingernail', className: 'w-2/5 text-center' },
  { label: 'Glass', className: 'w-1/5 text-center' },
  { label: 'Diamond', className: 'w-2/5 text-right' },
];

interface MohsScaleProps {
  range: HardnessRange;
}

export function MohsScale({ range }: MohsScaleProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatHardnessRange(range)} out of 10 on the Mohs scale`}
    >
      <View className="flex-row items-end gap-[3px]">
        {MOHS_STEPS.map((step) => (
          <View key={step} className="flex-1 gap-1">
            <MohsBar step={step} range={range} />
            <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center">
              {step}
            </Text>
          </View>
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
