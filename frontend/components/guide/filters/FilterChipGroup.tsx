import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ColourSwatch } from '@/components/guide/ColourSwatch';
import { Chip } from '@/components/ui/Chip';
import {
  getFilterKey,
  getFilterLabel,
  hasFilter,
  toggleFilter,
  type CareRequirement,
  type CrystalFilter,
} from '@/utils/crystalFilters';
import { FilterSection } from './FilterSection';

const CARE_ICONS: Record<CareRequirement, LucideIcon> = {
  waterSafe: Droplets,
  sunSafe: Sun,
  hazardFree: ShieldCheck,
};

interface FilterChipGroupProps {
  title: string;
  options: CrystalFilter[];
  filters: CrystalFilter[];
  onChange: (filters: CrystalFilter[]) => void;
}

export function FilterChipGroup({
  title,
  options,
  filters,
  onChange,
}: FilterChipGroupProps): ReactNode {
  return (
    <FilterSection title={title}>
      <View className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={getFilterKey(option)}
            label={getFilterLabel(option)}
            leading={option.type === 'colour' && <ColourSwatch colour={option.value} />}
            icon={option.type === 'care' ? CARE_ICONS[option.value] : undefined}
            isSelected={hasFilter(filters, option)}
            onPress={() => onChange(toggleFilter(filters, option))}
          />
        ))}
      </View>
    </FilterSection>
  );
}
