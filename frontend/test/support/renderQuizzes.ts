import { renderGames } from './renderGames';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildAttemptResult, buildQuizList, PRIZE_ATTEMPT_ROUTE } from './socialFactories';
import { pressButton } from './pressButton';

/** Accepts renderGames's options. */
export function renderQuizzes(location, { handlers, ...options } = {}) {
  return renderGames(location, {
    ...options,
    handlers: {
      'GET /quizzes': buildQuizList(),
      'GET /quiz-entries': { items: [] },
      'GET /prize-draws/latest': { prizeDraw: null },
      [PRIZE_ATTEMPT_ROUTE]: buildAttemptResult(),
      ...handlers,
    },
  });
}

export async function selectOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Answers with the option indexes [0, 0]. */
export async function finishPrizeQuiz() {
  await selectOption('Amber');
  await pressButton('Next question');
  await selectOption('Garnet');
  await pressButton('Finish quiz');
}
