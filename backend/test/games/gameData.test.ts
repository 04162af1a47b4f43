import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { customers } from '../../src/models/customer.model.ts';
import { deleteCustomerGameData } from '../../src/services/games/gameData.service.ts';
import { runDuePrizeDraws } from '../../src/services/games/prizeDraw.service.ts';
import { startGamesServer } from './support/gamesServer.ts';
import { createQuestions } from './support/quizFactory.ts';

async function startServerWithHistory() {
  const server = await startGamesServer();
  const { context, rowan, maya } = server;
  createQuestions(context, 'prize');
  createQuestions(context, 'photo');
  await rowan.addFriend(maya);
  await rowan.syncDates('2027-01-02', '2027-01-08');
  await rowan.playQuiz('prize', 10);
  await rowan.playQuiz('photo', 10);
  await maya.syncDates('2027-01-08');
  await maya.playQuiz('prize', 5);
  return server;
}

it('erases draws, scores and friends', async () => {
  const { context, rowan } = await startServerWithHistory();

  deleteCustomerGameData(context, rowan.id);

  expect((await rowan.getBody('/daily-draws')).items).toEqual([]);
  expect((await rowan.getBody('/quiz-entries')).items).toMatchObject([
    { bestAttempt: null },
    { bestAttempt: null },
  ]);
  expect((await rowan.getBody('/leaderboard')).items).toMatchObject([{ points: 0 }]);
});

it('leaves the points of a former friend', async () => {
  const { context, rowan, maya } = await startServerWithHistory();

  deleteCustomerGameData(context, rowan.id);

  expect((await maya.getBody('/leaderboard')).items).toMatchObject([{ points: 60 }]);
});

it.each([
  ['2027-01-01', '2027-01-07'],
  ['2027-01-02', '2027-01-08'],
  ['2027-01-03', '2027-01-09'],
])('earns no second prize from uploading %s to %s again', async (firstDate, lastDate) => {
  const { context, rowan } = await startServerWithHistory();

  deleteCustomerGameData(context, rowan.id);

  expect(await rowan.syncDates(firstDate, lastDate)).toMatchObject({
    streakDayCount: 7,
    awardedPrize: null,
    deferredPrizeCount: 0,
  });
});

it('awards a prize for a new streak that starts on the date of the last one', async () => {
  const { context, rowan } = await startServerWithHistory();
  deleteCustomerGameData(context, rowan.id);
  context.setNow('2027-01-14T23:00:00Z');

  const { awardedPrize } = await rowan.syncDates('2027-01-08', '2027-01-14');

  expect(awardedPrize).toMatchObject({ kind: 'streak7' });
});

it('does not reset the attempt limit', async () => {
  const { context, rowan } = await startServerWithHistory();

  deleteCustomerGameData(context, rowan.id);

  expect((await rowan.playQuiz('prize', 3)).body.remainingAttemptCount).toBe(1);
});

it('does not lift a block', async () => {
  const { context, rowan, maya } = await startServerWithHistory();
  await maya.post(`/friends/${rowan.id}/block`);

  deleteCustomerGameData(context, rowan.id);

  expect((await rowan.sendRequest(maya)).status).toBe(404);
});

it('withdraws the entry from the prize draw', async () => {
  const { context, rowan, maya } = await startServerWithHistory();
  deleteCustomerGameData(context, rowan.id);
  context.setNow('2027-01-11T00:00:00Z');

  runDuePrizeDraws(context);

  const { prizeDraw } = await maya.getBody('/prize-draws/latest');
  expect(prizeDraw).toMatchObject({ entrantCount: 1, prize: { kind: 'quiz' } });
});

it('does not draw again after the account of the winner is deleted', async () => {
  const { context, rowan, maya } = await startServerWithHistory();
  context.setNow('2027-01-11T00:00:00Z');
  runDuePrizeDraws(context);
  context.database.delete(customers).where(eq(customers.id, rowan.id)).run();

  runDuePrizeDraws(context);

  expect((await maya.getBody('/prizes')).items).toEqual([]);
});
