import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { PrizeDraw } from '@/api/generated/endpoints';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ReviewCard } from './ReviewCard';

interface AnswerReviewProps {
  questions: PrizeDraw['questions'];
  /** Undefined if the user did not play. */
  optionIndexes: number[] | undefined;
}

export function AnswerReview({ questions, optionIndexes }: AnswerReviewProps): ReactNode {
  return (
    <>
      <SectionHeader title="The answers" />
      {questions.map((question, index) =>
        question ? (
          <ReviewCard
            key={index}
            question={question}
            questionNumber={index + 1}
            selectedIndex={optionIndexes?.[index]}
          />
        ) : (
          <Notice
            key={index}
            tone="neutral"
            icon={Lock}
            message={`Question ${index + 1} is back in this week’s quiz, so its answer stays secret.`}
          />
        ),
      )}
    </>
  );
}
