import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { FolkloreDisclaimer } from '@/components/ui/FolkloreDisclaimer';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { formatCount } from '@/utils/counts';
import type { CrystalFilter } from '@/utils/crystalFilters';
import { FilterChipGroup } from './FilterChipGroup';
import { FILTER_OPTIONS } from './filterOptions';
import { HardnessFilter } from './HardnessFilter';

interface FilterSheetProps {
  isOpen: boolean;
  filters: CrystalFilter[];
  resultCount: number;
  /** Called on every choice, so dismissing the sheet discards nothing. */
  onChange: (filters: CrystalFilter[]) => void;
  onClose: () => void;
}

export function FilterSheet({
  isOpen,
  filters,
  resultCount,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const selectionProps = { filters, onChange };
  return (
    <Sheet
      title="Filters"
      isOpen={isOpen}
      onClose={onClose}
      headerAction={
        <TextButton
          label="Clear filters"
          isDisabled={filters.length === 0}
          onPress={() => onChange([])}
        />
      }
      footer={
        <Button
          label={
            resultCount > 0
              ? `Show ${formatCount(resultCount, 'crystal')}`
              : 'No matches. Back to the guide'
          }
          variant={resultCount > 0 ? 'primary' : 'secondary'}
          onPress={onClose}
        />
      }
    >
      <FilterChipGroup title="Colour" options={FILTER_OPTIONS.colour} {...selectionProps} />
      <FilterChipGroup title="Chakra" options={FILTER_OPTIONS.chakra} {...selectionProps} />
      <FilterChipGroup title="Care" options={FILTER_OPTIONS.care} {...selectionProps} />
      <FilterChipGroup title="Star sign" options={FILTER_OPTIONS.zodiac} {...selectionProps} />
      <HardnessFilter {...selectionProps} />
      <FilterChipGroup title="Crystal system" options={FILTER_OPTIONS.system} {...selectionProps} />
      <FilterChipGroup
        title="Folklore theme"
        options={FILTER_OPTIONS.folkloreTheme}
        {...selectionProps}
      />
      <FolkloreDisclaimer />
    </Sheet>
  );
}
