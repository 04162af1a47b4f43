import { expect, it } from 'vitest';
import { buildDraw } from './support/drawFactory.ts';
import { startGamesServer } from './support/gamesServer.ts';
import { createQuestions } from './support/quizFactory.ts';

const getPoints = async (player) => (await player.getBody('/leaderboard')).items[0].points;

it('lists only the caller and accepted friends', async () => {
  const { rowan, maya, createPlayer } = await startGamesServer();
  await rowan.addFriend(maya);
  await maya.addFriend(createPlayer());
  await rowan.sendRequest(createPlayer());
  await createPlayer().sendRequest(rowan);

  const { items } = await rowan.getBody('/leaderboard');

  expect(items.map(({ displayName }) => displayName)).toEqual(['Maya', 'Rowan']);
});

it('gives equal points an equal rank', async () => {
  const { rowan, maya, createPlayer } = await startGamesServer();
  await rowan.addFriend(maya);
  await rowan.addFriend(createPlayer({ displayName: 'Ada' }));
  await rowan.syncDates('2027-01-08');
  await maya.syncDates('2027-01-08');

  expect((await rowan.getBody('/leaderboard')).items).toMatchObject([
    { displayName: 'Maya', points: 10, rank: 1 },
    { displayName: 'Rowan', points: 10, rank: 1 },
    { displayName: 'Ada', points: 0, rank: 3 },
  ]);
});

it('gives no points for a draw that arrives after its date', async () => {
  const { rowan } = await startGamesServer();

  await rowan.syncDates('2027-01-04', '2027-01-07');

  expect(await getPoints(rowan)).toBe(0);
});

it('keeps the points of a draw that is answered on a later date', async () => {
  const { context, rowan } = await startGamesServer();
  await rowan.syncDates('2027-01-08');
  context.setNow('2027-01-10T18:00:00Z');

  await rowan.syncDraws([buildDraw({ date: '2027-01-08', answer: 'Tea' })]);

  expect(await getPoints(rowan)).toBe(10);
});

it.each([
  ['prize', 'the best score', 70],
  ['photo', 'finishing, once', 5],
])('gives points in the %s quiz for %s', async (kind, _description, expectedPoints) => {
  const { context, rowan } = await startGamesServer();
  createQuestions(context, kind);

  for (const score of [7, 3]) await rowan.playQuiz(kind, score);

  expect(await getPoints(rowan)).toBe(expectedPoints);
});

it('reports what the caller earned from each rule', async () => {
  const { context, rowan, maya } = await startGamesServer();
  createQuestions(context, 'prize');
  await rowan.addFriend(maya);
  await maya.playQuiz('prize', 9);
  await rowan.playQuiz('prize', 4);
  await rowan.syncDates('2027-01-08');

  expect((await rowan.getBody('/leaderboard')).rules).toMatchObject([
    { activity: 'dailyDraw', earnedPoints: 10 },
    { activity: 'prizeQuizAnswer', earnedPoints: 40 },
    { activity: 'practiceQuiz', earnedPoints: 0 },
  ]);
});

it.each([
  ['2027-01-03T23:59:59Z', { weekKey: '2026-W53', points: 60 }],
  ['2027-01-04T00:00:00Z', { weekKey: '2027-W01', points: 0 }],
])('keeps the points of week 53 until it closes (%s)', async (now, expectedEntry) => {
  const { context, rowan } = await startGamesServer();
  createQuestions(context, 'prize');
  context.setNow('2026-12-31T12:00:00Z');
  await rowan.syncDates('2026-12-31');
  await rowan.playQuiz('prize', 5);

  context.setNow(now);

  expect((await rowan.getBody('/leaderboard')).items).toMatchObject([expectedEntry]);
});
