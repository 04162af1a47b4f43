import type { ReactNode } from 'react';
import { BadgeCelebration } from '@/components/games/badges/BadgeCelebration';
import { BadgesTile } from '@/components/games/overview/BadgesTile';
import { ChallengeTile } from '@/components/games/overview/ChallengeTile';
import { DailyCardHero } from '@/components/games/overview/DailyCardHero';
import { DiscoveryTiles } from '@/components/games/overview/DiscoveryTiles';
import { WeeklyTiles } from '@/components/games/overview/WeeklyTiles';
import { FolkloreDisclaimer } from '@/components/ui/FolkloreDisclaimer';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppDispatch } from '@/hooks/useAppStore';
import { refreshGames } from '@/store/games/refreshThunks';

export default function GamesScreen(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <NavigationBar title="A little fun" />
      <ScrollContent onRefresh={() => dispatch(refreshGames())}>
        <OfflineBanner detail="You can still play." />
        <DailyCardHero />
        <SectionHeader title="This week" />
        <ChallengeTile />
        <WeeklyTiles />
        <SectionHeader title="Just for you" />
        <DiscoveryTiles />
        <BadgesTile />
        <FolkloreDisclaimer />
      </ScrollContent>
      <BadgeCelebration />
    </Screen>
  );
}
