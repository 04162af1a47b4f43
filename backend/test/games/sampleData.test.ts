import { expect, it } from 'vitest';
import { seedGames } from '../../dev/sampleData/games.ts';
import { TEST_CUSTOMERS } from '../../dev/testLogins.ts';
import { listWeeklyPrizes } from '../../src/services/games/weeklyPrize.service.ts';
import { createProduct } from '../support/productFactory.ts';
import { startGamesServer } from './support/gamesServer.ts';
import { createQuestions } from './support/quizFactory.ts';

/** Starts at 00:30 on Monday 2027-06-07 in London, which is still Sunday in UTC. */
async function startSampleServer() {
  const { context, createPlayer } = await startGamesServer();
  context.setNow('2027-06-06T23:30:00Z');
  createQuestions(context, 'prize');
  return { context, rowan: createPlayer(TEST_CUSTOMERS.rowan) };
}

it('leaves the test customer one draw short of a prize', async () => {
  const { context, rowan } = await startSampleServer();

  seedGames(context);

  expect(await rowan.syncDates('2027-06-07')).toMatchObject({
    streakDayCount: 7,
    awardedPrize: { kind: 'streak7' },
  });
});

it('gives the friends points even at the start of a week', async () => {
  const { context, rowan } = await startSampleServer();

  seedGames(context);

  const { items } = await rowan.getBody('/leaderboard');
  expect(items.map(({ points }) => points)).toEqual([90, 60, 20, 0]);
});

it('leaves one request that the test customer can accept', async () => {
  const { context, rowan } = await startSampleServer();

  seedGames(context);

  const { items } = await rowan.getBody('/friends');
  expect(items.filter(({ status }) => status === 'incoming')).toHaveLength(1);
});

it('offers a product with stock as the weekly prize', async () => {
  const { context } = await startSampleServer();
  createProduct(context, { stock: 0 });
  const productId = createProduct(context, { stock: 2 }).id;

  seedGames(context);

  expect(listWeeklyPrizes(context)).toEqual([{ weekKey: '2027-W23', productId }]);
});
