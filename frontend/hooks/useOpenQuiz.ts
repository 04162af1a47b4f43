import { useState } from 'react';
import type { Quiz, QuizList, ShopWeek } from '@/api/generated/endpoints';

interface OpenQuiz {
  quiz: Quiz;
  week: ShopWeek;
}

/** Keeps the first quiz of `kind` that loads, so that a new week cannot replace it mid-attempt. */
export function useOpenQuiz(quizList: QuizList | undefined, kind: string): OpenQuiz | undefined {
  const [openQuiz, setOpenQuiz] = useState<OpenQuiz>();
  const quiz = quizList?.items.find((item) => item.kind === kind);
  if (quizList && quiz && openQuiz?.quiz.kind !== kind) setOpenQuiz({ quiz, week: quizList.week });
  return openQuiz;
}
