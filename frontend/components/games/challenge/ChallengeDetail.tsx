import type { ReactNode } from 'react';
import { FolkloreDisclaimer } from '@/components/ui/FolkloreDisclaimer';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import type { ChallengeProgress } from '@/hooks/useWeeklyChallenge';
import { isFolkloreGoal } from '@/utils/challenge';
import { ChallengeCrystals } from './ChallengeCrystals';
import { ChallengeHero } from './ChallengeHero';
import { ChallengeRewards } from './ChallengeRewards';

interface ChallengeDetailProps {
  progress: ChallengeProgress;
}

export function ChallengeDetail({ progress }: ChallengeDetailProps): ReactNode {
  const { goal, week } = progress.challenge;
  return (
    <>
      <OfflineBanner detail="Your progress still counts." />
      {progress.hasClosed && (
        <Notice message="This challenge has ended. The new one will appear when we can reach the shop." />
      )}
      <ChallengeHero progress={progress} />
      {goal.type === 'viewCrystals' && !progress.hasClosed && (
        <ChallengeCrystals filter={goal.filter} week={week} />
      )}
      <ChallengeRewards />
      {isFolkloreGoal(goal) && <FolkloreDisclaimer />}
    </>
  );
}
