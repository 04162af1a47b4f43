import { useGetCurrentChallengeQuery } from '@/api/gamesApi';
import type { Challenge } from '@/api/generated/endpoints';
import { selectGameActivity } from '@/store/games/activitySelectors';
import { selectIsChallengeCompleted } from '@/store/games/activitySlice';
import { measureChallenge } from '@/utils/challenge';
import { formatDaysLeft } from '@/utils/shopWeek';
import { useAppSelector } from './useAppStore';
import { useToday } from './useToday';
import { useWeekExpiry } from './useWeekExpiry';

export interface ChallengeProgress {
  challenge: Challenge;
  /** At most the goal's `targetCount`. */
  count: number;
  isComplete: boolean;
  /** True for a cached challenge whose week is over. */
  hasClosed: boolean;
  deadlineLabel: string;
}

interface WeeklyChallenge {
  /** Undefined until a challenge has been downloaded. */
  progress?: ChallengeProgress;
  error: unknown;
  refetch: () => unknown;
}

export function useWeeklyChallenge(): WeeklyChallenge {
  const today = useToday();
  const { data: challenge, error, refetch } = useGetCurrentChallengeQuery();
  const activity = useAppSelector(selectGameActivity);
  const hasClosed = useWeekExpiry(challenge?.week, refetch);
  const isComplete = useAppSelector(
    (state) => challenge !== undefined && selectIsChallengeCompleted(state, challenge.week.weekKey),
  );

  if (!challenge) return { error, refetch };
  const count = isComplete ? challenge.goal.targetCount : measureChallenge(challenge, activity);
  const deadlineLabel = hasClosed ? 'Ended' : formatDaysLeft(challenge.week, today);
  return { progress: { challenge, count, isComplete, hasClosed, deadlineLabel }, error, refetch };
}
