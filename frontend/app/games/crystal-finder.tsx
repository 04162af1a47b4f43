import type { ReactNode } from 'react';
import { FinderNavigationBar } from '@/components/games/finder/FinderNavigationBar';
import { FinderResults } from '@/components/games/finder/FinderResults';
import { FinderSkeleton } from '@/components/games/finder/FinderSkeleton';
import { QuestionProgress } from '@/components/games/QuestionProgress';
import { QuestionStep } from '@/components/games/finder/QuestionStep';
import { CatalogueGate } from '@/components/guide/CatalogueGate';
import { Screen } from '@/components/ui/Screen';
import { FINDER_QUESTIONS } from '@/constants/finder/questions';
import { useFinderProgress } from '@/hooks/useFinderProgress';

export default function CrystalFinderScreen(): ReactNode {
  const { questionIndex, answers, selectAnswer, showPreviousQuestion, resetAnswers } =
    useFinderProgress();
  const question = FINDER_QUESTIONS[questionIndex];

  return (
    <Screen>
      <FinderNavigationBar
        onPreviousQuestion={questionIndex > 0 ? showPreviousQuestion : undefined}
      />
      <CatalogueGate skeleton={<FinderSkeleton />}>
        {question ? (
          <>
            <QuestionProgress
              questionIndex={questionIndex}
              questionCount={FINDER_QUESTIONS.length}
            />
            <QuestionStep
              key={questionIndex}
              question={question}
              selectedAnswer={answers[questionIndex]}
              onSelect={selectAnswer}
            />
          </>
        ) : (
          <FinderResults answers={answers} onRestart={resetAnswers} />
        )}
      </CatalogueGate>
    </Screen>
  );
}
