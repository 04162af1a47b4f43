import type { ReactNode } from 'react';
import { ChallengeActionBar } from '@/components/games/challenge/ChallengeActionBar';
import { ChallengeDetail } from '@/components/games/challenge/ChallengeDetail';
import { HeroListSkeleton } from '@/components/games/HeroListSkeleton';
import { ErrorState } from '@/components/ui/ErrorState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useWeeklyChallenge } from '@/hooks/useWeeklyChallenge';

export default function ChallengeScreen(): ReactNode {
  const { progress, error, refetch } = useWeeklyChallenge();

  function renderContent(): ReactNode {
    if (progress) return <ChallengeDetail progress={progress} />;
    if (!error) return <HeroListSkeleton />;
    return <ErrorState title="We couldn’t load the challenge" error={error} onRetry={refetch} />;
  }

  return (
    <Screen>
      <NavigationBar title="Weekly challenge" />
      <ScrollContent onRefresh={refetch}>{renderContent()}</ScrollContent>
      {progress && <ChallengeActionBar progress={progress} />}
    </Screen>
  );
}
