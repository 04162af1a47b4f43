import { describe, expect, it } from 'vitest';
import { setWeeklyPrize } from '../../src/services/games/weeklyPrize.service.ts';
import { createProduct } from '../support/productFactory.ts';
import { startGamesServer } from './support/gamesServer.ts';
import { buildAnswers, createQuestions, findCurrentQuiz } from './support/quizFactory.ts';

async function startQuizServer() {
  const server = await startGamesServer();
  createQuestions(server.context, 'prize');
  createQuestions(server.context, 'meanings');
  return server;
}

describe('listing', () => {
  it('gives a guest everything needed to score a practice quiz offline', async () => {
    const { guestClient } = await startQuizServer();

    const { items } = (await guestClient.get('/quizzes')).body;

    const [question] = items.find(({ kind }) => kind === 'meanings').questions;
    expect(question.options[question.correctOptionIndex]).toBe('Purple');
    expect(question.explanation).toBe('Iron turns it violet.');
  });

  it('sends only the prompt and options of a prize question', async () => {
    const { guestClient } = await startQuizServer();

    const { items } = (await guestClient.get('/quizzes')).body;

    expect(items.find(({ kind }) => kind === 'prize').questions).toEqual(
      Array(10).fill({ prompt: expect.any(String), options: expect.any(Array) }),
    );
  });

  it('shows the weekly prize', async () => {
    const { context, guestClient } = await startQuizServer();
    const product = createProduct(context, { title: 'Jet heart' });
    setWeeklyPrize(context, { weekKey: '2027-W01', productId: product.id });

    const { items } = (await guestClient.get('/quizzes')).body;

    expect(items[0].prizeProduct.title).toBe('Jet heart');
  });
});

describe('attempts', () => {
  it('returns the score without marking any answer', async () => {
    const { rowan } = await startQuizServer();

    expect((await rowan.playQuiz('prize', 7)).body).toEqual({
      id: expect.any(String),
      quizId: '2027-W01-prize',
      weekKey: '2027-W01',
      optionIndexes: expect.any(Array),
      score: 7,
      total: 10,
      finishedAt: '2027-01-08T12:00:00.000Z',
      bestScore: 7,
      remainingAttemptCount: 2,
    });
  });

  it('does not score a guest', async () => {
    const { context, guestClient } = await startQuizServer();
    const quiz = findCurrentQuiz(context, 'prize');

    const response = await guestClient
      .post(`/quizzes/${quiz.id}/attempts`)
      .send({ optionIndexes: buildAnswers(quiz, 10) });

    expect(response.status).toBe(401);
  });

  it('keeps the best score of the week', async () => {
    const { rowan } = await startQuizServer();
    for (const score of [4, 9, 6]) await rowan.playQuiz('prize', score);

    expect((await rowan.getBody('/quiz-entries')).items).toMatchObject([
      { quizId: '2027-W01-prize', bestAttempt: { score: 9 }, remainingAttemptCount: 0 },
      { quizId: '2027-W01-meanings', bestAttempt: null, remainingAttemptCount: null },
    ]);
  });

  it('refuses a fourth attempt at the prize quiz', async () => {
    const { rowan } = await startQuizServer();
    for (const score of [1, 2, 3]) await rowan.playQuiz('prize', score);

    expect((await rowan.playQuiz('prize', 10)).body.code).toBe('ATTEMPT_LIMIT_REACHED');
  });

  it('accepts a fourth attempt at a practice quiz', async () => {
    const { rowan } = await startQuizServer();
    for (const score of [1, 2, 3]) await rowan.playQuiz('meanings', score);

    expect((await rowan.playQuiz('meanings', 10)).body.bestScore).toBe(10);
  });

  it('returns the same result for a retry of the last attempt', async () => {
    const { rowan } = await startQuizServer();
    for (const score of [1, 2]) await rowan.playQuiz('prize', score);
    const response = await rowan.playQuiz('prize', 3).expect(200);

    expect((await rowan.playQuiz('prize', 3)).body).toEqual(response.body);
  });

  it('counts attempts in December and January of week 53 together', async () => {
    const { context, rowan } = await startQuizServer();
    context.setNow('2026-12-31T12:00:00Z');
    await rowan.playQuiz('prize', 8);
    context.setNow('2027-01-03T23:59:59Z');

    expect((await rowan.playQuiz('prize', 5)).body).toMatchObject({
      weekKey: '2026-W53',
      bestScore: 8,
      remainingAttemptCount: 1,
    });
  });

  it('starts again in a new week', async () => {
    const { context, rowan } = await startQuizServer();
    for (const score of [7, 8, 9]) await rowan.playQuiz('prize', score);
    context.setNow('2027-01-11T00:00:00Z');

    const response = await rowan.playQuiz('prize', 2);

    expect(response.body).toMatchObject({ bestScore: 2, remainingAttemptCount: 2 });
  });

  it('refuses an attempt once the week has closed', async () => {
    const { context, rowan } = await startQuizServer();
    const optionIndexes = buildAnswers(findCurrentQuiz(context, 'prize'), 10);
    context.setNow('2027-01-11T00:00:00Z');

    const response = await rowan.post('/quizzes/2027-W01-prize/attempts', { optionIndexes });

    expect(response.body.code).toBe('QUIZ_CLOSED');
  });

  it('refuses an attempt at the quiz of next week', async () => {
    const { rowan } = await startQuizServer();

    const response = await rowan.post('/quizzes/2027-W02-prize/attempts', { optionIndexes: [0] });

    expect(response.body.code).toBe('QUIZ_NOT_FOUND');
  });

  it('uses no attempt for an incomplete set of answers', async () => {
    const { context, rowan } = await startQuizServer();
    const quiz = findCurrentQuiz(context, 'prize');

    await rowan.post(`/quizzes/${quiz.id}/attempts`, { optionIndexes: [0] }).expect(400);

    expect((await rowan.getBody('/quiz-entries')).items[0].remainingAttemptCount).toBe(3);
  });
});
