import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import type { CrystalFilter } from '@/utils/crystalFilters';
import { FilterSheet } from './FilterSheet';

interface FilterButtonProps {
  filters: CrystalFilter[];
  resultCount: number;
  onChange: (filters: CrystalFilter[]) => void;
}

/** The button beside the search field, and the sheet that it opens. */
export function FilterButton({ filters, resultCount, onChange }: FilterButtonProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View>
      <IconButton
        icon={SlidersHorizontal}
        label={filters.length > 0 ? `Filters, ${filters.length} selected` : 'Filters'}
        variant="primary"
        badgeCount={filters.length}
        onPress={openSheet}
      />
      <FilterSheet
        isOpen={isSheetOpen}
        filters={filters}
        resultCount={resultCount}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
