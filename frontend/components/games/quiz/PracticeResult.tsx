import type { ReactNode } from 'react';
import type { PracticeQuiz } from '@/api/generated/endpoints';
import { NewBadgeLink } from '@/components/games/badges/NewBadgeLink';
import { FolkloreDisclaimer } from '@/components/ui/FolkloreDisclaimer';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { getScoreHeadline, scoreAnswers } from '@/utils/quiz';
import { AnswerReview } from './AnswerReview';
import { ScoreActionBar } from './ScoreActionBar';
import { ScoreHero } from './ScoreHero';

interface PracticeResultProps {
  quiz: PracticeQuiz;
  optionIndexes: number[];
  onRestart: () => void;
}

export function PracticeResult({ quiz, optionIndexes, onRestart }: PracticeResultProps): ReactNode {
  const result = scoreAnswers(quiz.questions, optionIndexes);

  return (
    <>
      <ScrollContent>
        <ScoreHero
          kind={quiz.kind}
          result={result}
          title={getScoreHeadline(result)}
          message="New questions arrive every Monday."
        />
        <NewBadgeLink />
        <AnswerReview questions={quiz.questions} optionIndexes={optionIndexes} />
        {quiz.kind === 'meanings' && <FolkloreDisclaimer />}
      </ScrollContent>
      <ScoreActionBar quiz={quiz} result={result} onRestart={onRestart} />
    </>
  );
}
