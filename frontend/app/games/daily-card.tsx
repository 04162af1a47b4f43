import type { ReactNode } from 'react';
import { DailyCardContent } from '@/components/games/daily/DailyCardContent';
import { DailyCardSkeleton } from '@/components/games/daily/DailyCardSkeleton';
import { StreakCounter } from '@/components/games/daily/StreakCounter';
import { CatalogueGate } from '@/components/guide/CatalogueGate';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { useDailyCard } from '@/hooks/useDailyCard';

export default function DailyCardScreen(): ReactNode {
  const { streak } = useDailyCard();

  return (
    <Screen>
      <NavigationBar title="Daily card" actions={<StreakCounter dayCount={streak.dayCount} />} />
      <CatalogueGate skeleton={<DailyCardSkeleton />}>
        <DailyCardContent />
      </CatalogueGate>
    </Screen>
  );
}
