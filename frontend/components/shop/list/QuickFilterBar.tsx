import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { QUICK_FILTERS, type QuickFilterId } from '@/utils/productFilters';

interface QuickFilterBarProps {
  selectedIds: QuickFilterId[];
  onChange: (selectedIds: QuickFilterId[]) => void;
}

/** Extends through its parent's side padding to the edges of the screen. */
export function QuickFilterBar({ selectedIds, onChange }: QuickFilterBarProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter"
      contentContainerClassName="gap-2 px-gutter"
    >
      {QUICK_FILTERS.map(({ id, label }) => {
        const isSelected = selectedIds.includes(id);
        const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
        return (
          <Chip
            key={id}
            label={label}
            icon={isSelected ? Check : undefined}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? otherIds : [...otherIds, id])}
          />
        );
      })}
    </ScrollView>
  );
}
