import { finishPrizeQuiz, renderQuizzes, selectOption } from '@/test/support/renderQuizzes';
import { screen } from '@testing-library/react-native';
import { buildPrize } from '@/test/support/shopFactories';
import { buildShopSettings } from '@/test/support/shopSettingsFactory';
import { submitSignInForm } from '@/test/support/signInForm';
import {
  buildAttemptResult,
  buildPrizeDraw,
  buildQuizList,
  buildSolvedQuestion,
  PRIZE_ATTEMPT_ROUTE,
} from '@/test/support/socialFactories';
import { FakeResponse } from '@/test/support/fakeApiServer';
import { TEST_NOW, TEST_WEEK } from '@/test/support/gamesFactory';
import { pressButton } from '@/test/support/pressButton';

function renderListWithEntry(remainingAttemptCount) {
  const entry = { quizId: 'prize-1', bestAttempt: buildAttemptResult(), remainingAttemptCount };
  return renderQuizzes('/games/quizzes', {
    isSignedIn: true,
    handlers: { 'GET /quiz-entries': { items: [entry] } },
  });
}

describe('the quiz list', () => {
  it('shows the best score and the remaining attempts', async () => {
    await renderListWithEntry(2);

    expect(await screen.findByLabelText('Your best: 1 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tries left: 2')).toBeOnTheScreen();
  });

  it('offers no attempt after the last one', async () => {
    await renderListWithEntry(0);

    await screen.findByText(/You’ve had all your tries/);

    expect(screen.queryByRole('button', { name: 'Have another try' })).not.toBeOnTheScreen();
  });

  it('does not offer the prize of a closed week', async () => {
    const quizList = buildQuizList({ week: { ...TEST_WEEK, closesAt: TEST_NOW } });
    await renderQuizzes('/games/quizzes', { handlers: { 'GET /quizzes': quizList } });

    await screen.findByText(/from an earlier week/);

    expect(screen.queryByRole('button', { name: 'Play for the prize' })).not.toBeOnTheScreen();
  });

  it('shows the new week’s attempts once the week closes', async () => {
    const closedLists = [buildQuizList({ week: { ...TEST_WEEK, closesAt: TEST_NOW } })];
    const closedEntries = [{ items: [] }];
    const entry = { quizId: 'prize-1', bestAttempt: null, remainingAttemptCount: 3 };

    await renderQuizzes('/games/quizzes', {
      isSignedIn: true,
      handlers: {
        'GET /quizzes': () => closedLists.pop() ?? buildQuizList(),
        'GET /quiz-entries': () => closedEntries.pop() ?? { items: [entry] },
      },
    });

    expect(await screen.findByLabelText('Tries left: 3')).toBeOnTheScreen();
  });
});

describe('the prize quiz', () => {
  it('lets an answer be changed', async () => {
    await renderQuizzes('/games/quizzes/prize');
    await selectOption('Jade');

    await selectOption('Amber');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Amber');
  });

  it('shows a customer the server’s score', async () => {
    await renderQuizzes('/games/quizzes/prize', { isSignedIn: true });

    await finishPrizeQuiz();

    expect(await screen.findByText(/best score, 1 of 2. You have 2 tries left/)).toBeOnTheScreen();
  });

  it('sends the same answers again after a failure', async () => {
    const failure = new FakeResponse(500, { code: 'INTERNAL_ERROR', message: 'Server failure' });
    const { fakeApi } = await renderQuizzes('/games/quizzes/prize', {
      isSignedIn: true,
      handlers: { [PRIZE_ATTEMPT_ROUTE]: failure },
    });
    await finishPrizeQuiz();
    await screen.findByText('Server failure');
    fakeApi.handlers[PRIZE_ATTEMPT_ROUTE] = buildAttemptResult();

    await pressButton('Send my answers');

    await screen.findByText('1 of 2');
    expect(fakeApi.getRequests(PRIZE_ATTEMPT_ROUTE)[1].body).toEqual({ optionIndexes: [0, 0] });
  });

  it('enters a guest’s answers once they sign in', async () => {
    await renderQuizzes('/games/quizzes/prize');
    await finishPrizeQuiz();

    await pressButton('Sign in to enter');
    await submitSignInForm();

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });
});

describe('last week’s result', () => {
  function renderWithDraw(location, overrides) {
    return renderQuizzes(location, {
      handlers: { 'GET /prize-draws/latest': { prizeDraw: buildPrizeDraw(overrides) } },
    });
  }

  it('tells the winner', async () => {
    await renderWithDraw('/games/quizzes/result', {
      bestAttempt: buildAttemptResult(),
      prize: buildPrize(),
    });

    expect(await screen.findByText(/You won!/)).toBeOnTheScreen();
  });

  it('scores the answers that a guest never entered', async () => {
    await renderWithDraw('/games/quizzes');
    await pressButton('Play for the prize');
    await finishPrizeQuiz();
    await pressButton('Back');

    await pressButton(/Last week’s result/);

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });

  it('explains a withheld question', async () => {
    await renderWithDraw('/games/quizzes/result', { questions: [buildSolvedQuestion(), null] });

    expect(await screen.findByText(/Question 2 is back/)).toBeOnTheScreen();
  });
});

it('states every required term in the rules', async () => {
  await renderQuizzes('/games/quizzes/rules', {
    handlers: { 'GET /shop-settings': buildShopSettings({ promoterDetails: 'Fernstone Ltd' }) },
  });

  expect(await screen.findByText('Fernstone Ltd')).toBeOnTheScreen();
  expect(await screen.findByText(/end of Sunday 10 January, UK time/)).toBeOnTheScreen();
  expect(screen.getByText(/post it at no cost/)).toBeOnTheScreen();
  expect(screen.getByText(/drawn at random/)).toBeOnTheScreen();
  expect(screen.getByText(/Apple and Google do not sponsor/)).toBeOnTheScreen();
});
