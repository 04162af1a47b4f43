import type { ReactNode } from 'react';
import type { Quiz } from '@/api/generated/endpoints';
import { ProgressRing } from '@/components/games/artwork/ProgressRing';
import { ResultShareCard } from '@/components/games/share/ResultShareCard';
import { ShareCardButton } from '@/components/games/share/ShareCardButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import type { QuizScore } from '@/types/quiz';
import { formatScore, getScoreHeadline } from '@/utils/quiz';
import { ARTWORK_BY_QUIZ_KIND } from './quizArtwork';

interface ScoreActionBarProps {
  quiz: Pick<Quiz, 'kind' | 'title'>;
  result: QuizScore;
  /** Omitted if the quiz cannot be played again. */
  onRestart?: () => void;
}

export function ScoreActionBar({ quiz, result, onRestart }: ScoreActionBarProps): ReactNode {
  const { score, total } = result;
  const invitation = score === total ? 'Can you match it?' : 'Can you beat it?';

  return (
    <ActionBar className="flex-row">
      {onRestart && (
        <Button label="Play again" variant="secondary" onPress={onRestart} className="flex-auto" />
      )}
      <ShareCardButton className="flex-auto">
        <ResultShareCard
          artwork={
            <ProgressRing
              artwork={ARTWORK_BY_QUIZ_KIND[quiz.kind]}
              count={score}
              targetCount={total}
            />
          }
          overline={quiz.title}
          figure={formatScore(result)}
          caption={`${getScoreHeadline(result)}. ${invitation}`}
          hasFolklore={quiz.kind === 'meanings'}
        />
      </ShareCardButton>
    </ActionBar>
  );
}
