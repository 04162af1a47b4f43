import type { ReactNode } from 'react';
import type { ChallengeCrystalFilter, ShopWeek } from '@/api/generated/endpoints';
import { CrystalTileList } from '@/components/games/CrystalTileList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectGameActivity } from '@/store/games/activitySelectors';
import { selectCrystals } from '@/store/guide/catalogueSlice';
import { listSuggestedCrystals, listViewedCrystals } from '@/utils/challenge';

interface ChallengeCrystalsProps {
  filter: ChallengeCrystalFilter;
  week: ShopWeek;
}

/** The guide entries that count towards a reading goal: those still unread, then those read. */
export function ChallengeCrystals({ filter, week }: ChallengeCrystalsProps): ReactNode {
  const crystals = useAppSelector(selectCrystals);
  const viewedCrystals = listViewedCrystals(filter, week, useAppSelector(selectGameActivity));
  const unviewedCrystals = listSuggestedCrystals(crystals, filter, week.weekKey).filter(
    (crystal) => !viewedCrystals.includes(crystal),
  );

  return (
    <>
      {unviewedCrystals.length > 0 && (
        <>
          <SectionHeader title="Stones that count" />
          <CrystalTileList crystals={unviewedCrystals} />
        </>
      )}
      {viewedCrystals.length > 0 && (
        <>
          <SectionHeader title="Read this week" />
          <CrystalTileList crystals={viewedCrystals} />
        </>
      )}
    </>
  );
}
