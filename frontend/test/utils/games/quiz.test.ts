import { buildQuizResult } from '@/test/support/gamesFactory';
import {
  buildAttemptResult,
  buildPrizeDraw,
  buildSolvedQuestion,
} from '@/test/support/socialFactories';
import { describePrizeAttempt, describePrizeDraw, getBestScore, scoreAnswers } from '@/utils/quiz';

it('leaves a withheld question out of the score', () => {
  const questions = [null, buildSolvedQuestion({ correctOptionIndex: 2 })];

  expect(scoreAnswers(questions, [0, 2])).toEqual({ score: 1, total: 1 });
});

describe('getBestScore', () => {
  it('counts a score of zero', () => {
    expect(getBestScore('quiz-1', [buildQuizResult({ score: 0 })], undefined)).toBe(0);
  });

  it('ignores other quizzes', () => {
    expect(getBestScore('quiz-2', [buildQuizResult({ quizId: 'quiz-1' })], undefined)).toBeNull();
  });

  it('includes a higher score from the server', () => {
    const entry = { bestAttempt: { score: 9 } };

    expect(getBestScore('quiz-1', [buildQuizResult({ score: 5 })], entry)).toBe(9);
  });
});

it.each([
  [{ remainingAttemptCount: 1 }, 'You have 1 try left'],
  [{ remainingAttemptCount: 0 }, 'your last try'],
  [{ bestScore: 2, total: 2 }, 'Full marks'],
])('describes the attempt %j with "%s"', (overrides, expectedText) => {
  expect(describePrizeAttempt(buildAttemptResult(overrides))).toContain(expectedText);
});

it.each([
  [{ topScore: 9, bestAttempt: { score: 9 } }, 'You matched the top score'],
  [{ topScore: 9, bestAttempt: { score: 8 } }, 'Not this time'],
  [{ entrantCount: 0 }, 'Nobody entered'],
])('describes the draw %j with "%s"', (overrides, expectedText) => {
  expect(describePrizeDraw(buildPrizeDraw(overrides), false)).toContain(expectedText);
});
