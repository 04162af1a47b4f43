import { renderGames } from '@/test/support/renderGames';
import { screen } from '@testing-library/react-native';
import { buildCrystal } from '@/test/support/crystalFactory';
import { buildChallenge, buildDraw, TEST_WEEK } from '@/test/support/gamesFactory';
import { pressButton } from '@/test/support/pressButton';

describe('the Guide', () => {
  it('opens the hub from its header', async () => {
    await renderGames('/');

    await pressButton('Fun');

    expect(await screen.findByRole('heading', { name: 'A little fun' })).toBeOnTheScreen();
  });

  it('opens the daily card from its prompt', async () => {
    await renderGames('/');

    await pressButton(/Today’s card is waiting/);

    expect(await screen.findByRole('button', { name: 'Draw my card' })).toBeOnTheScreen();
  });

  it('has no prompt once today’s card is drawn', async () => {
    await renderGames('/', { guestDraws: [buildDraw()] });

    await screen.findByRole('searchbox');

    expect(screen.queryByText('Today’s card is waiting')).not.toBeOnTheScreen();
  });

  it('marks the Fun button while a new badge is unseen', async () => {
    await renderGames('/', { guestDraws: [buildDraw()] });

    expect(await screen.findByRole('button', { name: 'Fun, new badge' })).toBeOnTheScreen();
  });
});

describe('the hub', () => {
  it.each([
    ['Moon calendar. Full on 22 January', 'Moon calendar'],
    ['Badges. 0 of 21 earned', 'Badges'],
    ['Journal. No cards yet', 'Journal'],
  ])('has a tile "%s" that opens its screen', async (tileName, expectedHeading) => {
    await renderGames('/games');

    await pressButton(tileName);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('shows the progress of the challenge', async () => {
    const challenge = buildChallenge({ type: 'drawCards', targetCount: 5 });

    await renderGames('/games', { handlers: { 'GET /challenges/current': challenge } });

    expect(await screen.findByText('0 of 5 drawn · 3 days left')).toBeOnTheScreen();
  });

  it('shows the sign and birthstone of a saved birth date', async () => {
    await renderGames('/games', {
      settings: { birthDate: '1990-02-10' },
      handlers: { 'GET /crystals': { items: [buildCrystal({ birthMonths: [2] })] } },
    });

    expect(await screen.findByText('Aquarius · Amethyst')).toBeOnTheScreen();
  });

  it('shows a customer’s rank', async () => {
    const items = ['maya', 'rowan'].map((customerId, index) => ({
      customerId,
      displayName: customerId,
      weekKey: TEST_WEEK.weekKey,
      points: 20 - index,
      rank: index + 1,
    }));

    await renderGames('/games', {
      isSignedIn: true,
      handlers: { 'GET /leaderboard': { week: TEST_WEEK, items, rules: [] } },
    });

    expect(await screen.findByText('2nd among friends')).toBeOnTheScreen();
  });
});
