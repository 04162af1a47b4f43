import { renderQuizzes, selectOption } from '@/test/support/renderQuizzes';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { quizApi } from '@/api/quizApi';
import { FOLKLORE_DISCLAIMER } from '@/constants/copy';
import { buildCrystal, buildCrystalPhoto } from '@/test/support/crystalFactory';
import { pressButton } from '@/test/support/pressButton';
import { openShareCard } from '@/test/support/shareCard';
import { buildQuizList } from '@/test/support/socialFactories';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

describe('a practice question', () => {
  it('reveals and explains the right answer after a wrong one', async () => {
    await renderQuizzes('/games/quizzes/meanings');

    await selectOption('Citrine');

    expect(screen.getByRole('radio', { name: 'Amethyst, correct' })).toBeDisabled();
    expect(screen.getByText('Iron makes it violet.')).toBeOnTheScreen();
  });

  it('carries the disclaimer in the meanings quiz', async () => {
    await renderQuizzes('/games/quizzes/meanings');

    expect(await screen.findByText(FOLKLORE_DISCLAIMER)).toBeOnTheScreen();
  });

  it('asks before discarding an answer', async () => {
    await renderQuizzes('/games/quizzes/meanings');
    await selectOption('Citrine');

    await pressButton('Back');

    expect(await screen.findByText('Leave this quiz?')).toBeOnTheScreen();
  });

  it('stays on screen when another week’s quizzes arrive', async () => {
    const { store } = await renderQuizzes('/games/quizzes/meanings');
    await selectOption('Amethyst');

    await act(() =>
      store.dispatch(
        quizApi.util.upsertQueryData('listQuizzes', undefined, buildQuizList({ items: [] })),
      ),
    );

    expect(screen.getByText('That’s right')).toBeOnTheScreen();
  });
});

describe('a practice score', () => {
  async function finishQuizOffline() {
    const { fakeApi } = await renderQuizzes('/games/quizzes');
    await screen.findByText('The meanings quiz');
    fakeApi.isReachable = false;
    await pressButton(/The meanings quiz/);
    await selectOption('Amethyst');
    await pressButton('Finish quiz');
  }

  it('is shown to a guest who is offline', async () => {
    await finishQuizOffline();

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });

  it('becomes the best score in the list', async () => {
    await finishQuizOffline();

    await pressButton('Back');

    expect(await screen.findByText('Your best: 1 of 1')).toBeOnTheScreen();
  });

  it('is printed on the share card', async () => {
    await finishQuizOffline();

    const card = await openShareCard();

    expect(within(card).getByText('1 of 1', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });
});

describe('the photo quiz', () => {
  const photo = buildCrystalPhoto({ title: 'Amethyst geode', author: 'Ada', licence: 'CC0' });
  const handlers = { 'GET /crystals': { items: [buildCrystal({ photos: [photo] })] } };

  it('credits the photo without its title before the answer', async () => {
    await renderQuizzes('/games/quizzes/photo', { handlers });

    expect(await screen.findByText('Photo · Ada · CC0')).toBeOnTheScreen();
    expect(screen.queryByText(/Amethyst geode/)).not.toBeOnTheScreen();
  });

  it('adds the title after the answer', async () => {
    await renderQuizzes('/games/quizzes/photo', { handlers });

    await selectOption('Jet');

    expect(await screen.findByText('Amethyst geode · Ada · CC0')).toBeOnTheScreen();
  });

  it('shows the illustration when both sizes of the photo fail to load', async () => {
    await renderQuizzes('/games/quizzes/photo', { handlers });
    const image = await screen.findByTestId('question-photo', INCLUDE_HIDDEN);

    fireEvent(image, 'error', { nativeEvent: {} });
    fireEvent(image, 'error', { nativeEvent: {} });

    expect(screen.getByText('Illustration')).toBeOnTheScreen();
  });
});
