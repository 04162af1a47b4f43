import { renderGames } from '@/test/support/renderGames';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { FOLKLORE_DISCLAIMER } from '@/constants/copy';
import { selectDailyQuestions, selectDraws } from '@/store/games/journalSlice';
import { setDeviceTime } from '@/test/support/deviceClock';
import { FakeResponse } from '@/test/support/fakeApiServer';
import { buildDraw, buildStreakDraws, TEST_YESTERDAY } from '@/test/support/gamesFactory';
import { pressButton } from '@/test/support/pressButton';
import { openShareCard } from '@/test/support/shareCard';
import { failDatabaseWrites } from '@/test/support/sqlConnection';

const SERVER_ERROR = new FakeResponse(503, { code: 'UNAVAILABLE', message: 'Back in a moment.' });

const renderDailyCard = (options) => renderGames('/games/daily-card', options);

function emitAppState(appState) {
  const handlers = jest.mocked(AppState.addEventListener).mock.calls.map(([, handler]) => handler);
  return act(async () => handlers.forEach((handler) => handler(appState)));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('drawing', () => {
  it('reveals the crystal and the question', async () => {
    const { store } = await renderDailyCard();
    await waitFor(() => expect(selectDailyQuestions(store.getState())).toHaveLength(1));

    await pressButton('Turn the card over');

    expect(await screen.findByRole('link', { name: /Amethyst/ })).toBeOnTheScreen();
    expect(screen.getByText('What made you smile?')).toBeOnTheScreen();
  });

  it('extends the streak offline', async () => {
    const { fakeApi } = await renderDailyCard({ guestDraws: buildStreakDraws(TEST_YESTERDAY, 2) });
    await screen.findByText('2 days in a row');
    fakeApi.isReachable = false;

    await pressButton('Draw my card');

    expect(await screen.findByText('3 days in a row')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 of 7 days towards a free gift')).toBeOnTheScreen();
  });

  it('asks a built-in question if none was ever downloaded', async () => {
    await renderDailyCard({ handlers: { 'GET /daily-questions': SERVER_ERROR } });

    await pressButton('Draw my card');

    expect(await screen.findByText('What is on your mind today?')).toBeOnTheScreen();
  });

  it('leaves the card face down if it cannot be saved', async () => {
    const { services } = await renderDailyCard();
    await failDatabaseWrites(services, 'daily_draws');

    await pressButton('Draw my card');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Turn the card over' })).toBeOnTheScreen();
  });

  it('offers a new card when the app returns the next day', async () => {
    await renderDailyCard({ guestDraws: [buildDraw()] });
    await screen.findByText('Amethyst');

    setDeviceTime('2027-01-09T07:00:00Z');
    await emitAppState('active');

    expect(await screen.findByRole('button', { name: 'Draw my card' })).toBeOnTheScreen();
  });
});

describe('answering', () => {
  async function typeAnswer(answer) {
    const result = await renderDailyCard({ guestDraws: [buildDraw({ questionId: 'question-1' })] });
    await pressButton('Write your answer');
    fireEvent.changeText(await screen.findByLabelText('What made you smile?'), answer);
    return result;
  }

  it('shows the saved answer', async () => {
    await typeAnswer('The first snowdrops');

    await pressButton('Save');

    expect(await screen.findByText('The first snowdrops')).toBeOnTheScreen();
  });

  it.each([
    ['the sheet is dismissed', () => pressButton('Close')],
    ['the app is left', () => emitAppState('background')],
    ['the screen closes', () => screen.unmountAsync()],
  ])('saves typed text when %s', async (_name, interruptEdit) => {
    const { store } = await typeAnswer('Half a thought');

    await interruptEdit();

    await waitFor(() => expect(selectDraws(store.getState())[0].answer).toBe('Half a thought'));
  });

  it('keeps typed text that could not be saved', async () => {
    const { services } = await typeAnswer('Worth keeping');
    await failDatabaseWrites(services, 'daily_draws');
    await pressButton('Save');
    await screen.findByText(/storage is full/);

    await pressButton('Write your answer');

    expect(await screen.findByDisplayValue('Worth keeping')).toBeOnTheScreen();
  });
});

it('shows the folklore disclaimer', async () => {
  await renderDailyCard();

  expect(await screen.findByText(FOLKLORE_DISCLAIMER)).toBeOnTheScreen();
});

it('leaves the answer off the share card', async () => {
  await renderDailyCard({ guestDraws: [buildDraw({ answer: 'My secret' })] });

  const shareCard = await openShareCard();

  expect(shareCard).toHaveTextContent(/Friday 8 January.*Amethyst/);
  expect(shareCard).not.toHaveTextContent(/My secret/);
});

describe('the journal', () => {
  it('invites a first draw when it is empty', async () => {
    await renderGames('/games/journal');

    await pressButton('Draw today’s card');

    expect(await screen.findByRole('button', { name: 'Draw my card' })).toBeOnTheScreen();
  });

  it('opens a past draw from the account', async () => {
    const rowanDraws = [buildDraw({ date: '2026-12-25', answer: 'Mince pies' })];
    await renderGames('/games/journal', { isSignedIn: true, rowanDraws });

    await pressButton(/Mince pies/);

    expect(await screen.findByText('Friday 25 December')).toBeOnTheScreen();
  });

  it('keeps the answer of a crystal that has left the guide', async () => {
    await renderGames('/games/journal/2027-01-08', {
      guestDraws: [buildDraw({ crystalId: 'removed', answer: 'Still here' })],
    });

    expect(await screen.findByText('Still here')).toBeOnTheScreen();
  });

  it('shows an error instead of an empty state when the download fails', async () => {
    await renderGames('/games/journal', {
      isSignedIn: true,
      handlers: { 'GET /daily-draws': SERVER_ERROR },
    });

    expect(await screen.findByText('We couldn’t load your journal')).toBeOnTheScreen();
  });
});
