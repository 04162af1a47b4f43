import { describe, expect, it } from 'vitest';
import { gamesJobs } from '../../src/jobs/games.jobs.ts';
import { prizes } from '../../src/models/prize.model.ts';
import { setWeeklyPrize } from '../../src/services/games/weeklyPrize.service.ts';
import { addCalendarDays } from '../../src/utils/calendarDate.ts';
import { createProduct } from '../support/productFactory.ts';
import { startGamesServer } from './support/gamesServer.ts';
import { createQuestions } from './support/quizFactory.ts';

const CLOSING_TIME = '2027-01-11T00:00:00Z';

async function startDrawServer(questionCount = 20) {
  const server = await startGamesServer();
  const { context } = server;
  createQuestions(context, 'prize', questionCount);
  return {
    ...server,
    runJobsAt(time) {
      context.setNow(time);
      for (const job of gamesJobs) job.run(context);
    },
    listWinnerIds: () =>
      context.database
        .select()
        .from(prizes)
        .all()
        .map((prize) => prize.customerId),
  };
}

describe('drawing', () => {
  it('draws nobody while the week is open', async () => {
    const { rowan, runJobsAt, listWinnerIds } = await startDrawServer();
    await rowan.playQuiz('prize', 10);

    runJobsAt('2027-01-10T23:59:59Z');

    expect(listWinnerIds()).toEqual([]);
  });

  it('draws the customer with the highest best score', async () => {
    const { rowan, maya, runJobsAt, listWinnerIds } = await startDrawServer();
    await rowan.playQuiz('prize', 8);
    for (const score of [9, 1]) await maya.playQuiz('prize', score);

    runJobsAt(CLOSING_TIME);

    expect(listWinnerIds()).toEqual([maya.id]);
  });

  it('draws one of the tied customers at random', async () => {
    const { rowan, maya, runJobsAt, listWinnerIds } = await startDrawServer();

    for (let weekCount = 1; weekCount <= 30; weekCount++) {
      await rowan.playQuiz('prize', 10);
      await maya.playQuiz('prize', 10);
      runJobsAt(addCalendarDays('2027-01-08', weekCount * 7));
    }

    expect(listWinnerIds()).toHaveLength(30);
    expect(new Set(listWinnerIds())).toEqual(new Set([rowan.id, maya.id]));
  });

  it('draws week 53 exactly once after weeks of downtime', async () => {
    const { context, rowan, runJobsAt, listWinnerIds } = await startDrawServer();
    context.setNow('2027-01-01T12:00:00Z');
    await rowan.playQuiz('prize', 8);

    for (const time of ['2027-01-27T09:00Z', '2027-01-27T09:01Z', '2027-02-01']) runJobsAt(time);

    expect(listWinnerIds()).toEqual([rowan.id]);
  });

  it('notifies the winner once', async () => {
    const { rowan, runJobsAt } = await startDrawServer();
    await rowan.playQuiz('prize', 8);

    runJobsAt(CLOSING_TIME);
    runJobsAt(CLOSING_TIME);

    expect((await rowan.getBody('/me/notifications')).items).toMatchObject([{ kind: 'prize' }]);
  });

  it('awards nothing if the draw cannot be recorded', async () => {
    const { context, rowan, runJobsAt, listWinnerIds } = await startDrawServer();
    await rowan.playQuiz('prize', 8);
    context.database.$client.exec(`
      CREATE TRIGGER fail_insert BEFORE INSERT ON prize_draws
      BEGIN SELECT RAISE(ABORT, 'write failed'); END
    `);

    expect(() => runJobsAt(CLOSING_TIME)).toThrow('write failed');
    expect(listWinnerIds()).toEqual([]);
  });
});

describe('the prize', () => {
  it('is the product of the week that closed', async () => {
    const { context, rowan, runJobsAt } = await startDrawServer();
    const productId = createProduct(context).id;
    setWeeklyPrize(context, { weekKey: '2027-W01', productId });
    setWeeklyPrize(context, { weekKey: '2027-W02', productId: createProduct(context).id });
    await rowan.playQuiz('prize', 8);

    runJobsAt(CLOSING_TIME);

    expect((await rowan.getBody('/prizes')).items).toMatchObject([{ kind: 'quiz', productId }]);
  });

  it('has no product if staff set none', async () => {
    const { rowan, runJobsAt } = await startDrawServer();
    await rowan.playQuiz('prize', 8);

    runJobsAt(CLOSING_TIME);

    expect((await rowan.getBody('/prizes')).items).toMatchObject([{ productId: null }]);
  });

  it('cannot change after its week has closed', async () => {
    const { context } = await startDrawServer();

    expect(() => setWeeklyPrize(context, { weekKey: '2026-W53', productId: null })).toThrow(
      'is over',
    );
  });
});

describe('the result', () => {
  it('is withheld while the week is open', async () => {
    const { rowan, runJobsAt } = await startDrawServer();
    runJobsAt('2027-01-10T23:59:59Z');

    expect(await rowan.getBody('/prize-draws/latest')).toEqual({ prizeDraw: null });
  });

  it('gives a guest the answers after the draw', async () => {
    const { rowan, guestClient, runJobsAt } = await startDrawServer();
    const { optionIndexes } = (await rowan.playQuiz('prize', 10)).body;
    runJobsAt(CLOSING_TIME);

    const { questions } = (await guestClient.get('/prize-draws/latest')).body.prizeDraw;

    expect(questions.map((question) => question.correctOptionIndex)).toEqual(optionIndexes);
  });

  it('shows the prize only to the winner', async () => {
    const { rowan, maya, runJobsAt } = await startDrawServer();
    await rowan.playQuiz('prize', 9);
    await maya.playQuiz('prize', 4);

    runJobsAt(CLOSING_TIME);

    expect((await rowan.getBody('/prize-draws/latest')).prizeDraw.prize.kind).toBe('quiz');
    expect((await maya.getBody('/prize-draws/latest')).prizeDraw).toMatchObject({
      entrantCount: 2,
      topScore: 9,
      bestAttempt: { score: 4 },
      prize: null,
    });
  });

  it('withholds the answers that the open quiz asks for again', async () => {
    const { rowan, runJobsAt } = await startDrawServer(17);
    await rowan.playQuiz('prize', 9);
    runJobsAt(CLOSING_TIME);

    const { questions } = (await rowan.getBody('/prize-draws/latest')).prizeDraw;

    expect(questions.filter((question) => question === null)).toHaveLength(3);
  });
});
