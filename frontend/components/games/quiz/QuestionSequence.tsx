import { useState, type ReactNode } from 'react';
import type { Quiz } from '@/api/generated/endpoints';
import { QuestionProgress } from '@/components/games/QuestionProgress';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { QuestionPage } from './QuestionPage';

interface QuestionSequenceProps {
  quiz: Quiz;
  initialOptionIndexes: number[];
  onFinish: (optionIndexes: number[]) => void;
}

export function QuestionSequence({
  quiz,
  initialOptionIndexes,
  onFinish,
}: QuestionSequenceProps): ReactNode {
  const [questionIndex, setQuestionIndex] = useState(0);
  const [editedIndexes, setEditedIndexes] = useState<number[]>();
  const guard = useUnsavedChangesGuard(editedIndexes !== undefined);
  const question = quiz.questions[questionIndex];
  if (!question) return null;

  const optionIndexes = editedIndexes ?? initialOptionIndexes;
  const isPrizeQuiz = quiz.kind === 'prize';
  const isLastQuestion = questionIndex === quiz.questions.length - 1;

  function selectOption(optionIndex: number): void {
    const nextIndexes = [...optionIndexes];
    nextIndexes[questionIndex] = optionIndex;
    setEditedIndexes(nextIndexes);
  }

  return (
    <>
      <QuestionProgress questionIndex={questionIndex} questionCount={quiz.questions.length} />
      <QuestionPage
        key={questionIndex}
        kind={quiz.kind}
        question={question}
        selectedIndex={optionIndexes[questionIndex]}
        onSelect={selectOption}
      />
      <ActionBar className="flex-row">
        {isPrizeQuiz && (
          <Button
            label="Previous"
            variant="secondary"
            isDisabled={questionIndex === 0}
            onPress={() => setQuestionIndex(questionIndex - 1)}
          />
        )}
        <Button
          label={isLastQuestion ? 'Finish quiz' : 'Next question'}
          isDisabled={optionIndexes[questionIndex] === undefined}
          onPress={() =>
            isLastQuestion ? onFinish(optionIndexes) : setQuestionIndex(questionIndex + 1)
          }
          className="flex-1"
        />
      </ActionBar>
      <ConfirmSheet
        isOpen={guard.isConfirmationOpen}
        title="Leave this quiz?"
        message={`The answers you’ve just chosen won’t be kept.${isPrizeQuiz ? ' It won’t use up a try.' : ''}`}
        confirmLabel="Leave quiz"
        cancelLabel="Keep playing"
        isDestructive
        onConfirm={guard.discardChanges}
        onClose={guard.closeConfirmation}
      />
    </>
  );
}
