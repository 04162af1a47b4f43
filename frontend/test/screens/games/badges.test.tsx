import { renderGames } from '@/test/support/renderGames';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectUnseenBadges } from '@/store/games/badgeSlice';
import { buildDraw, buildStreakDraws, TEST_TODAY } from '@/test/support/gamesFactory';
import { pressButton } from '@/test/support/pressButton';
import { openShareCard } from '@/test/support/shareCard';

it('opens the criteria of a badge from the list', async () => {
  await renderGames('/games/badges');

  fireEvent.press(await screen.findByRole('link', { name: /^Magpie/ }));

  expect(await screen.findByText('Have ten stones in your collection.')).toBeOnTheScreen();
});

it('shows progress and no share card until a badge is earned', async () => {
  await renderGames('/games/badges/streak-7', { guestDraws: buildStreakDraws(TEST_TODAY, 3) });

  expect(await screen.findByText('3 of 7')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share card' })).not.toBeOnTheScreen();
});

it('shows the date of an earned badge', async () => {
  await renderGames('/games/badges/first-draw', {
    guestDraws: [buildDraw({ date: '2026-12-25' })],
  });

  expect(await screen.findByText('Earned 25 December 2026')).toBeOnTheScreen();
});

it('offers a share card for an earned badge', async () => {
  await renderGames('/games/badges/first-draw', { guestDraws: [buildDraw()] });

  expect(await openShareCard()).toHaveTextContent(/I earned a badge.*First light/);
});

it('shows the list for an unknown badge', async () => {
  await renderGames('/games/badges/unknown');

  expect(await screen.findByText('0 of 21 earned')).toBeOnTheScreen();
});

describe('the celebration', () => {
  it('follows from the draw that earns a badge', async () => {
    await renderGames('/games/daily-card');
    await pressButton('Draw my card');

    await pressButton(/A new badge/);

    expect(await screen.findByRole('heading', { name: 'First light' })).toBeOnTheScreen();
  });

  it('presents several badges in turn', async () => {
    await renderGames('/games', { guestDraws: buildStreakDraws(TEST_TODAY, 7) });

    await pressButton('Next badge');

    expect(await screen.findByRole('heading', { name: 'Kindled' })).toBeOnTheScreen();
  });

  it('marks its badges as seen when it closes', async () => {
    const { store } = await renderGames('/games', { guestDraws: [buildDraw()] });

    await pressButton('Lovely');

    await waitFor(() => expect(selectUnseenBadges(store.getState())).toHaveLength(0));
  });
});
