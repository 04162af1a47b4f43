import { renderGames } from '@/test/support/renderGames';
import { fireEvent, screen } from '@testing-library/react-native';
import { insertJournalAccount } from '@/database/journalAccountRepository';
import { buildStreakDraws, TEST_TODAY, TEST_YESTERDAY } from '@/test/support/gamesFactory';
import { pressButton } from '@/test/support/pressButton';
import { buildOneLineBasket, buildPage, buildPrize } from '@/test/support/shopFactories';
import { submitSignInForm } from '@/test/support/signInForm';

const SIX_DRAWS = buildStreakDraws(TEST_YESTERDAY, 6);

/** Lists a prize once the server holds seven of Rowan's draws. */
async function renderDailyCard(options) {
  const { fakeApi } = await renderGames('/games/daily-card', options);
  fakeApi.handlers['GET /prizes'] = () =>
    buildPage(fakeApi.drawsByCustomerId.rowan.length >= 7 ? [buildPrize()] : []);
  return fakeApi;
}

function renderPrizes(prizes, handlers) {
  return renderGames('/games/daily-card', {
    isSignedIn: true,
    handlers: { 'GET /prizes': buildPage(prizes), ...handlers },
  });
}

it('offers the prize after the seventh draw', async () => {
  await renderDailyCard({ isSignedIn: true, rowanDraws: SIX_DRAWS });
  await screen.findByText('6 days in a row');

  await pressButton('Draw my card');

  expect(await screen.findByText('Rose quartz tumble')).toBeOnTheScreen();
});

it('adds the prize to the basket', async () => {
  await renderPrizes([buildPrize()], {
    'POST /basket/prizes/prize-1': buildOneLineBasket({ prizeId: 'prize-1' }),
  });

  await pressButton('Add to basket');

  expect(await screen.findByRole('button', { name: 'View basket' })).toBeOnTheScreen();
});

it('lets a guest sign in to claim the prize', async () => {
  await renderDailyCard({ guestDraws: SIX_DRAWS });
  await pressButton('Draw my card');

  await pressButton('Sign in to claim');
  await submitSignInForm();

  expect(await screen.findByRole('button', { name: 'Add to basket' })).toBeOnTheScreen();
});

it('asks before it claims a guest’s streak on a shared phone', async () => {
  const { services } = await renderGames('/games/daily-card', {
    guestDraws: buildStreakDraws(TEST_TODAY, 7),
  });
  await insertJournalAccount(await services.openSqlConnection(), 'customer:isla');
  await pressButton('Sign in to claim');
  await submitSignInForm();

  await pressButton('Add to my journal');

  expect(await screen.findByText('7 days in a row')).toBeOnTheScreen();
});

it('does not prompt a guest before the seventh draw', async () => {
  await renderDailyCard({ guestDraws: SIX_DRAWS });

  await screen.findByText('1 more card for a free gift');

  expect(screen.queryByRole('button', { name: 'Sign in to claim' })).not.toBeOnTheScreen();
});

it('still prompts a guest on the ninth day', async () => {
  await renderDailyCard({ guestDraws: buildStreakDraws(TEST_TODAY, 9) });

  expect(await screen.findByRole('button', { name: 'Sign in to claim' })).toBeOnTheScreen();
});

it('promises the prize when the seventh draw is made offline', async () => {
  const fakeApi = await renderDailyCard({ isSignedIn: true, rowanDraws: SIX_DRAWS });
  await screen.findByText('6 days in a row');
  fakeApi.isReachable = false;

  await pressButton('Draw my card');

  expect(await screen.findByText('Nearly yours')).toBeOnTheScreen();
});

it('promises no second prize when the seventh draw is answered offline', async () => {
  const fakeApi = await renderDailyCard({
    isSignedIn: true,
    rowanDraws: buildStreakDraws(TEST_TODAY, 7),
  });
  await pressButton('Write your answer');
  fakeApi.isReachable = false;

  fireEvent.changeText(await screen.findByLabelText('What is on your mind today?'), 'Tea');
  await pressButton('Save');
  await screen.findByText('Tea');
  await screen.findByText("You're offline");

  expect(screen.queryByText('Nearly yours')).not.toBeOnTheScreen();
});

it('says when a deferred prize will arrive', async () => {
  await renderDailyCard({
    isSignedIn: true,
    prizeOutcome: { deferredPrizeCount: 1, deferredUntil: '2027-01-14T09:00:00.000Z' },
  });

  expect(await screen.findByText(/arrives on Thursday 14 January/)).toBeOnTheScreen();
});

it('explains a prize that has no product yet', async () => {
  await renderPrizes([buildPrize({ productId: null, product: null, expiresAt: null })]);

  expect(await screen.findByText('We’re choosing it now')).toBeOnTheScreen();
});

it('leaves out quiz prizes and redeemed prizes', async () => {
  await renderPrizes([
    buildPrize(),
    buildPrize({ id: 'prize-2', kind: 'quiz' }),
    buildPrize({ id: 'prize-3', status: 'redeemed' }),
  ]);

  expect(await screen.findAllByText('Your streak gift')).toHaveLength(1);
});
