import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { TextButton } from '@/components/ui/TextButton';
import {
  getFilterKey,
  getFilterLabel,
  toggleFilter,
  type CrystalFilter,
} from '@/utils/crystalFilters';

interface ActiveFilterBarProps {
  filters: CrystalFilter[];
  onChange: (filters: CrystalFilter[]) => void;
  hasClearButton: boolean;
}

/** One removable chip for each filter. Renders nothing without filters. */
export function ActiveFilterBar({
  filters,
  onChange,
  hasClearButton,
}: ActiveFilterBarProps): ReactNode {
  if (filters.length === 0) return null;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-gutter"
      >
        {filters.map((filter) => (
          <Chip
            key={getFilterKey(filter)}
            role="button"
            icon={X}
            label={getFilterLabel(filter)}
            accessibilityLabel={`Remove ${getFilterLabel(filter)} filter`}
            isSelected
            onPress={() => onChange(toggleFilter(filters, filter))}
          />
        ))}
        {hasClearButton && (
          <TextButton label="Clear filters" className="pl-1" onPress={() => onChange([])} />
        )}
      </ScrollView>
    </View>
  );
}
