import { loadQuizQuestions } from '../../../src/services/games/quizQuestion.service.ts';
import { ensureCurrentQuizzes } from '../../../src/services/games/quizRotation.service.ts';

export function buildQuestion(overrides = {}) {
  return {
    id: 'question',
    crystalId: 'amethyst',
    prompt: 'What colour is amethyst?',
    correctOption: 'Purple',
    incorrectOptions: ['Green', 'Red', 'Yellow'],
    explanation: 'Iron turns it violet.',
    isActive: true,
    ...overrides,
  };
}

/** Loads launch questions with the ids `<kind>-0`, `<kind>-1` and so on. */
export function createQuestions(context, kind, questionCount = 20) {
  const questions = Array.from({ length: questionCount }, (_, index) =>
    buildQuestion({ id: `${kind}-${index}`, prompt: `Question ${index}?` }),
  );
  loadQuizQuestions(context, kind, questions);
  return questions;
}

export function findCurrentQuiz(context, kind) {
  return ensureCurrentQuizzes(context).find((quiz) => quiz.kind === kind);
}

/** Returns option indexes of which the first `score` are correct. */
export function buildAnswers(quiz, score) {
  return quiz.questions.map(({ options }, index) =>
    options.indexOf(index < score ? 'Purple' : 'Red'),
  );
}
