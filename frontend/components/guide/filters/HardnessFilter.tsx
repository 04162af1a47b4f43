import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { MOHS_STEPS } from '@/constants/mohsScale';
import {
  FULL_HARDNESS_RANGE,
  getHardnessRange,
  setHardnessRange,
  type CrystalFilter,
} from '@/utils/crystalFilters';
import { FilterSection } from './FilterSection';
import { HardnessStepper } from './HardnessStepper';

interface HardnessFilterProps {
  filters: CrystalFilter[];
  onChange: (filters: CrystalFilter[]) => void;
}

export function HardnessFilter({ filters, onChange }: HardnessFilterProps): ReactNode {
  const { hardnessMin, hardnessMax } = getHardnessRange(filters);
  return (
    <FilterSection title="Hardness">
      <Text variant="caption" color="foregroundMuted">
        On the Mohs scale, a fingernail is 2.5, glass is 5.5 and diamond is 10.
      </Text>
      <View aria-hidden className="flex-row gap-1 py-2">
        {MOHS_STEPS.map((step) => (
          <View
            key={step}
            className={clsx(
              'h-1.5 flex-1 rounded-full',
              step >= hardnessMin && step <= hardnessMax ? 'bg-primary' : 'bg-border',
            )}
          />
        ))}
      </View>
      <View className="flex-row gap-3 pb-1">
        <HardnessStepper
          label="Softest"
          value={hardnessMin}
          minValue={FULL_HARDNESS_RANGE.hardnessMin}
          maxValue={hardnessMax}
          onChange={(value) =>
            onChange(setHardnessRange(filters, { hardnessMin: value, hardnessMax }))
          }
        />
        <HardnessStepper
          label="Hardest"
          value={hardnessMax}
          minValue={hardnessMin}
          maxValue={FULL_HARDNESS_RANGE.hardnessMax}
          onChange={(value) =>
            onChange(setHardnessRange(filters, { hardnessMin, hardnessMax: value }))
          }
        />
      </View>
    </FilterSection>
  );
}
