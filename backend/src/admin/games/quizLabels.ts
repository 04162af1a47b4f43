import type { QuizKind } from '../../validators/quizQuestion.validator.ts';

export const PRACTICE_QUIZ_LABELS = {
  meanings: 'Crystal meanings',
  photo: 'Name that crystal',
  realOrFake: 'Real or fake',
};

export const QUIZ_LABELS: Record<QuizKind, string> = {
  prize: 'Prize quiz',
  ...PRACTICE_QUIZ_LABELS,
};
