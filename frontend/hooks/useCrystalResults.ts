import { useMemo } from 'react';
import { selectCrystals } from '@/store/guide/catalogueSlice';
import { createFilterPredicate, type CrystalFilter } from '@/utils/crystalFilters';
import { createCrystalMatcher, type CrystalSearchResult } from '@/utils/crystalSearch';
import { useAppSelector } from './useAppStore';

interface CrystalResults extends CrystalSearchResult {
  /** How many crystals match the query alone. */
  unfilteredCount: number;
}

/** Searches the catalogue for `query`, then applies `filters`. */
export function useCrystalResults(query: string, filters: CrystalFilter[]): CrystalResults {
  const crystals = useAppSelector(selectCrystals);
  const matchCrystals = useMemo(() => createCrystalMatcher(crystals), [crystals]);

  return useMemo(() => {
    const { matches, isApproximate } = matchCrystals(query);
    const passesFilters = createFilterPredicate(filters);
    return {
      matches: matches.filter(({ crystal }) => passesFilters(crystal)),
      isApproximate,
      unfilteredCount: matches.length,
    };
  }, [matchCrystals, query, filters]);
}
