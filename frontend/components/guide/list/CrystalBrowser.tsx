import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActiveFilterBar } from '@/components/guide/filters/ActiveFilterBar';
import { FilterButton } from '@/components/guide/filters/FilterButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { SearchField } from '@/components/ui/SearchField';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCrystalResults } from '@/hooks/useCrystalResults';
import { refreshCatalogueManually } from '@/store/guide/catalogueThunks';
import { trackUsageEvent } from '@/store/usageEvents';
import type { CrystalFilter } from '@/utils/crystalFilters';
import { CrystalList } from './CrystalList';
import { NoMatchesState } from './NoMatchesState';
import { ResultCount } from './ResultCount';

interface CrystalBrowserProps {
  /** Shown above the search field, until a query or filter needs the space. */
  banner: ReactNode;
}

/** The search field, the filters and the list that they narrow. */
export function CrystalBrowser({ banner }: CrystalBrowserProps): ReactNode {
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<CrystalFilter[]>([]);
  const { matches, isApproximate, unfilteredCount } = useCrystalResults(query, filters);

  function changeFilters(nextFilters: CrystalFilter[]): void {
    const isFirstFilter = filters.length === 0;
    if (isFirstFilter) dispatch(trackUsageEvent('guide_filtered'));
    setFilters(nextFilters);
  }

  function restoreResults(): void {
    setFilters([]);
    // Keep a query that has matches of its own.
    if (unfilteredCount === 0) setQuery('');
  }

  return (
    <>
      {query === '' && filters.length === 0 && banner}
      <View className="flex-row items-center gap-2 px-gutter pb-2">
        <SearchField
          label="Search crystals"
          value={query}
          onChangeText={setQuery}
          className="flex-1"
        />
        <FilterButton filters={filters} resultCount={matches.length} onChange={changeFilters} />
      </View>
      <ActiveFilterBar
        filters={filters}
        onChange={changeFilters}
        hasClearButton={matches.length > 0}
      />
      <CrystalList
        matches={matches}
        isAlphabetical={query.trim() === ''}
        scrollResetKey={JSON.stringify([query, filters])}
        header={
          <View className="gap-2 px-gutter pt-1">
            <OfflineBanner detail="The guide still works." />
            <ResultCount count={matches.length} isApproximate={isApproximate} />
          </View>
        }
        emptyState={<NoMatchesState unfilteredCount={unfilteredCount} onClear={restoreResults} />}
        onRefresh={() => dispatch(refreshCatalogueManually())}
      />
    </>
  );
}
