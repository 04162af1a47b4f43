import { useLocalSearchParams, useRouter } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useListQuizzesQuery } from '@/api/quizApi';
import { QuizPlayer } from '@/components/games/quiz/QuizPlayer';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useOpenQuiz } from '@/hooks/useOpenQuiz';

export default function QuizScreen(): ReactNode {
  const router = useRouter();
  const { kind } = useLocalSearchParams<{ kind: string }>();
  const { data: quizList, error, refetch } = useListQuizzesQuery();
  const openQuiz = useOpenQuiz(quizList, kind);

  function renderFallback(): ReactNode {
    if (error)
      return <ErrorState title="We couldn’t load the quiz" error={error} onRetry={refetch} />;
    if (!quizList) return <ListSkeleton rowCount={4} />;
    return (
      <EmptyState
        icon={Trophy}
        title="This quiz isn’t on"
        message="There are new quizzes every Monday."
      >
        <Button label="See all quizzes" onPress={() => router.dismissTo('/games/quizzes')} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <NavigationBar title={openQuiz?.quiz.title ?? 'Quiz'} />
      {openQuiz ? (
        <QuizPlayer key={openQuiz.quiz.id} {...openQuiz} />
      ) : (
        <ScrollContent>{renderFallback()}</ScrollContent>
      )}
    </Screen>
  );
}
