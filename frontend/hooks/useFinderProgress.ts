import { useEffect, useRef, useState } from 'react';
import type { FinderAnswer } from '@/types/crystalFinder';

/** Shows the selection before the next question, and stops a double tap from answering both. */
const ADVANCE_DELAY_MS = 280;

interface FinderProgress {
  /** Equals the number of questions once all are answered. */
  questionIndex: number;
  /** Indexed by question. Going back keeps them, so that each question shows its earlier answer. */
  answers: FinderAnswer[];
  selectAnswer: (answer: FinderAnswer) => void;
  showPreviousQuestion: () => void;
  resetAnswers: () => void;
}

export function useFinderProgress(): FinderProgress {
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<FinderAnswer[]>([]);
  const advanceTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(advanceTimeoutRef.current), []);

  function selectAnswer(answer: FinderAnswer): void {
    const nextAnswers = [...answers];
    nextAnswers[questionIndex] = answer;
    setAnswers(nextAnswers);
    clearTimeout(advanceTimeoutRef.current);
    advanceTimeoutRef.current = setTimeout(
      () => setQuestionIndex(questionIndex + 1),
      ADVANCE_DELAY_MS,
    );
  }

  function showPreviousQuestion(): void {
    clearTimeout(advanceTimeoutRef.current);
    setQuestionIndex(questionIndex - 1);
  }

  function resetAnswers(): void {
    setAnswers([]);
    setQuestionIndex(0);
  }

  return { questionIndex, answers, selectAnswer, showPreviousQuestion, resetAnswers };
}
