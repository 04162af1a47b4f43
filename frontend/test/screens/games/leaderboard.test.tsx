import { renderGames } from '@/test/support/renderGames';
import { screen, within } from '@testing-library/react-native';
import { TEST_NOW, TEST_WEEK } from '@/test/support/gamesFactory';
import { restartOffline } from '@/test/support/renderApp';
import { openShareCard } from '@/test/support/shareCard';
import { buildLeaderboardEntries } from '@/test/support/socialFactories';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function renderLeaderboard(overrides = {}) {
  const leaderboard = {
    week: TEST_WEEK,
    items: buildLeaderboardEntries({ Maya: 50, Rowan: 30 }),
    rules: [
      { activity: 'dailyDraw', description: 'Draw a card', pointsEach: 10, earnedPoints: 30 },
    ],
    ...overrides,
  };
  return renderGames('/games/leaderboard', {
    isSignedIn: true,
    handlers: { 'GET /leaderboard': leaderboard },
  });
}

it('asks a guest to sign in', async () => {
  await renderGames('/games/leaderboard');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('explains its points', async () => {
  await renderLeaderboard();

  expect(await screen.findByText('Draw a card')).toBeOnTheScreen();
  expect(screen.getByText(/not loyalty points/)).toBeOnTheScreen();
});

it('offers an invitation to a customer with no friends', async () => {
  await renderLeaderboard({ items: buildLeaderboardEntries({ Rowan: 0 }) });

  expect(await screen.findByRole('button', { name: 'Invite a friend' })).toBeOnTheScreen();
});

it('dates a closed week', async () => {
  await renderLeaderboard({ week: { ...TEST_WEEK, closesAt: TEST_NOW } });

  expect(await screen.findByText('Ended Sunday 10 January')).toBeOnTheScreen();
});

it('shows the cached ranks after an offline restart', async () => {
  const app = await renderLeaderboard();
  await screen.findByText('This week');

  await restartOffline(app, '/games/leaderboard');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('2nd, You, 30 points')).toBeOnTheScreen();
});

it('shares the rank without naming a friend', async () => {
  await renderLeaderboard();

  const card = within(await openShareCard());

  expect(card.getByText('2nd', INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(card.queryByText(/Maya/, INCLUDE_HIDDEN)).not.toBeOnTheScreen();
});
