import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ProgressRing } from '@/components/games/artwork/ProgressRing';
import { ResultShareCard } from '@/components/games/share/ResultShareCard';
import { ShareCardButton } from '@/components/games/share/ShareCardButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import type { ChallengeProgress } from '@/hooks/useWeeklyChallenge';
import { isFolkloreGoal } from '@/utils/challenge';
import { GOAL_PRESENTATIONS, getGoalRingProps } from './challengeGoals';

interface ChallengeActionBarProps {
  progress: ChallengeProgress;
}

export function ChallengeActionBar({ progress }: ChallengeActionBarProps): ReactNode {
  const router = useRouter();
  const { challenge, isComplete, hasClosed } = progress;
  const { actionLabel, href, isTab } = GOAL_PRESENTATIONS[challenge.goal.type];

  if (isComplete) {
    return (
      <ActionBar>
        <ShareCardButton>
          <ResultShareCard
            artwork={<ProgressRing {...getGoalRingProps(progress)} />}
            overline="Weekly challenge complete"
            figure={challenge.title}
            caption={challenge.description}
            hasFolklore={isFolkloreGoal(challenge.goal)}
          />
        </ShareCardButton>
      </ActionBar>
    );
  }
  if (hasClosed) return null;

  return (
    <ActionBar>
      <Button
        label={actionLabel}
        onPress={() => (isTab ? router.dismissTo(href) : router.navigate(href))}
      />
    </ActionBar>
  );
}
