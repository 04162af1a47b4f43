import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useGetLatestPrizeDrawQuery } from '@/api/quizApi';
import { HeroListSkeleton } from '@/components/games/HeroListSkeleton';
import { PrizeDrawResult } from '@/components/games/quiz/PrizeDrawResult';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function PrizeDrawScreen(): ReactNode {
  const { currentData, error, refetch } = useGetLatestPrizeDrawQuery();

  function renderFallback(): ReactNode {
    if (error)
      return <ErrorState title="We couldn’t load the result" error={error} onRetry={refetch} />;
    if (!currentData) return <HeroListSkeleton />;
    return (
      <EmptyState
        icon={Trophy}
        title="No draw yet"
        message="Come back on Monday for the first result and its answers."
      />
    );
  }

  return (
    <Screen>
      <NavigationBar title="Last week’s result" />
      {currentData?.prizeDraw ? (
        <PrizeDrawResult draw={currentData.prizeDraw} onRefresh={refetch} />
      ) : (
        <ScrollContent onRefresh={refetch}>{renderFallback()}</ScrollContent>
      )}
    </Screen>
  );
}
