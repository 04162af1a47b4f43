import type { ReactNode } from 'react';
import type { Quiz, QuizEntry, QuizList } from '@/api/generated/endpoints';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PracticeQuizCard } from './PracticeQuizCard';
import { PrizeQuizHero } from './PrizeQuizHero';

interface WeekQuizzesProps {
  quizList: QuizList;
  entries: QuizEntry[];
  hasClosed: boolean;
}

export function WeekQuizzes({ quizList, entries, hasClosed }: WeekQuizzesProps): ReactNode {
  const prizeQuiz = quizList.items.find((quiz) => quiz.kind === 'prize');
  const practiceQuizzes = quizList.items.filter((quiz) => quiz.kind !== 'prize');
  const findEntry = ({ id }: Quiz): QuizEntry | undefined =>
    entries.find(({ quizId }) => quizId === id);

  return (
    <>
      <OfflineBanner detail="You can still play." />
      {hasClosed && (
        <Notice message="These are from an earlier week. The new prize quiz will appear once we can reach the shop." />
      )}
      {!hasClosed && !prizeQuiz && (
        <Notice message="There’s no prize quiz this week. Look again on Monday." />
      )}
      {!hasClosed && prizeQuiz && (
        <PrizeQuizHero quiz={prizeQuiz} week={quizList.week} entry={findEntry(prizeQuiz)} />
      )}
      {practiceQuizzes.length > 0 && <SectionHeader title="Just for fun" />}
      {practiceQuizzes.map((quiz) => (
        <PracticeQuizCard key={quiz.id} quiz={quiz} entry={findEntry(quiz)} />
      ))}
    </>
  );
}
