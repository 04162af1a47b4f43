import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import type { PrizeQuiz, ShopWeek } from '@/api/generated/endpoints';
import { NewBadgeLink } from '@/components/games/badges/NewBadgeLink';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSubmissionOutcome } from '@/store/quiz/submissionSlice';
import { describePrizeAttempt, formatClosingTime, getScoreHeadline } from '@/utils/quiz';
import { RulesRow } from './RulesRow';
import { ScoreActionBar } from './ScoreActionBar';
import { ScoreHero } from './ScoreHero';
import { UnscoredPrizeResult } from './UnscoredPrizeResult';

interface PrizeResultProps {
  quiz: PrizeQuiz;
  week: ShopWeek;
  onRestart: () => void;
}

export function PrizeResult({ quiz, week, onRestart }: PrizeResultProps): ReactNode {
  const router = useRouter();
  const outcome = useAppSelector((state) => selectSubmissionOutcome(state, quiz.id));
  if (outcome?.status !== 'scored') {
    return <UnscoredPrizeResult quizId={quiz.id} week={week} outcome={outcome} />;
  }

  const { result } = outcome;
  const canImprove = result.remainingAttemptCount !== 0 && result.bestScore < result.total;

  return (
    <>
      <ScrollContent>
        <ScoreHero
          kind="prize"
          result={result}
          title={getScoreHeadline(result)}
          message={describePrizeAttempt(result)}
        />
        <Notice icon={Lock} message={`The answers stay secret until ${formatClosingTime(week)}.`} />
        <NewBadgeLink />
        <ListGroup>
          <ListRow
            icon={UsersRound}
            title="Leaderboard"
            subtitle="See how your friends are doing"
            onPress={() => router.navigate('/games/leaderboard')}
          />
          <RulesRow />
        </ListGroup>
      </ScrollContent>
      <ScoreActionBar quiz={quiz} result={result} onRestart={canImprove ? onRestart : undefined} />
    </>
  );
}
