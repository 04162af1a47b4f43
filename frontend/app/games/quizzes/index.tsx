import type { ReactNode } from 'react';
import { HeroListSkeleton } from '@/components/games/HeroListSkeleton';
import { QuizLinks } from '@/components/games/quiz/QuizLinks';
import { WeekQuizzes } from '@/components/games/quiz/WeekQuizzes';
import { ErrorState } from '@/components/ui/ErrorState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useQuizOverview } from '@/hooks/useQuizOverview';

export default function QuizzesScreen(): ReactNode {
  const { quizList, hasClosed, entries, latestDraw, error, refreshOverview } = useQuizOverview();

  function renderQuizzes(): ReactNode {
    if (quizList)
      return <WeekQuizzes quizList={quizList} entries={entries} hasClosed={hasClosed} />;
    if (!error) return <HeroListSkeleton />;
    return (
      <ErrorState title="We couldn’t load the quizzes" error={error} onRetry={refreshOverview} />
    );
  }

  return (
    <Screen>
      <NavigationBar title="Quizzes" />
      <ScrollContent onRefresh={refreshOverview}>
        {renderQuizzes()}
        <QuizLinks latestDraw={latestDraw} />
      </ScrollContent>
    </Screen>
  );
}
