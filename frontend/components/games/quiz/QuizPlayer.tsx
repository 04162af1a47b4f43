import { useState, type ReactNode } from 'react';
import type { Quiz, ShopWeek } from '@/api/generated/endpoints';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { finishQuiz } from '@/store/quiz/quizThunks';
import { selectSubmission } from '@/store/quiz/submissionSlice';
import { PracticeResult } from './PracticeResult';
import { PrizeResult } from './PrizeResult';
import { QuestionSequence } from './QuestionSequence';

interface QuizPlayerProps {
  quiz: Quiz;
  week: ShopWeek;
}

/** Shows the questions of `quiz`, then its result. */
export function QuizPlayer({ quiz, week }: QuizPlayerProps): ReactNode {
  const dispatch = useAppDispatch();
  const submission = useAppSelector((state) => selectSubmission(state, quiz.id));
  const [finalOptionIndexes, setFinalOptionIndexes] = useState<number[] | null>(null);
  const restartQuiz = (): void => setFinalOptionIndexes(null);

  function handleFinish(optionIndexes: number[]): void {
    void dispatch(finishQuiz(quiz, week, optionIndexes));
    setFinalOptionIndexes(optionIndexes);
  }

  if (!finalOptionIndexes) {
    const storedIndexes = submission?.kind === 'prize' ? submission.optionIndexes : [];
    return (
      <QuestionSequence quiz={quiz} initialOptionIndexes={storedIndexes} onFinish={handleFinish} />
    );
  }
  if (quiz.kind === 'prize') return <PrizeResult quiz={quiz} week={week} onRestart={restartQuiz} />;
  return <PracticeResult quiz={quiz} optionIndexes={finalOptionIndexes} onRestart={restartQuiz} />;
}
