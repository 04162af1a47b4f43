import { buildCrystal } from '@/test/support/crystalFactory';
import {
  buildChallenge,
  buildDraw,
  buildGameActivity,
  buildQuizResult,
  buildStreakDraws,
  TEST_NOW,
  TEST_WEEK,
  TEST_YESTERDAY,
} from '@/test/support/gamesFactory';
import { listSuggestedCrystals, measureChallenge } from '@/utils/challenge';

const GREEN_FILTER = { attribute: 'colours', value: 'green' };
const PREVIOUS_WEEK_TIME = '2027-01-03T23:59:59.999Z';
const crystals = [
  buildCrystal({ name: 'Fluorite', colours: ['purple', 'green'] }),
  buildCrystal({ name: 'Jade', colours: ['green'] }),
  buildCrystal({ name: 'Ruby', colours: ['red'] }),
];

function measureGoal(goal, activity, week = TEST_WEEK) {
  return measureChallenge(
    buildChallenge(goal, { week }),
    buildGameActivity({ crystals, ...activity }),
  );
}

it('counts only the viewed crystals that match the filter', () => {
  const crystalViews = ['fluorite', 'jade', 'ruby', 'unknown'].map((crystalId) => ({
    crystalId,
    viewedAt: TEST_NOW,
  }));

  expect(measureGoal({ type: 'viewCrystals', filter: GREEN_FILTER }, { crystalViews })).toBe(2);
});

it.each([
  [PREVIOUS_WEEK_TIME, 0],
  [TEST_WEEK.startsAt, 1],
  [TEST_WEEK.closesAt, 0],
])('counts a view at %s as %i', (viewedAt, expectedCount) => {
  const crystalViews = [{ crystalId: 'jade', viewedAt }];

  expect(measureGoal({ type: 'viewCrystals', filter: GREEN_FILTER }, { crystalViews })).toBe(
    expectedCount,
  );
});

it('counts the draws of week 53, which spans two years', () => {
  const week = { ...TEST_WEEK, firstDate: '2026-12-28', lastDate: '2027-01-03' };

  expect(
    measureGoal({ type: 'drawCards' }, { draws: buildStreakDraws('2027-01-05', 12) }, week),
  ).toBe(7);
});

it('counts only the draws that have an answer', () => {
  const draws = [buildDraw({ answer: 'Sunshine' }), buildDraw({ date: TEST_YESTERDAY })];

  expect(measureGoal({ type: 'answerDailyQuestions' }, { draws })).toBe(1);
});

it.each([
  ['addCollectionItems', 'collectionItems'],
  ['addWishlistItems', 'wishlistItems'],
])('%s counts the items added during the week', (type, listName) => {
  const items = [{ createdAt: TEST_NOW }, { createdAt: PREVIOUS_WEEK_TIME }];

  expect(measureGoal({ type }, { [listName]: items })).toBe(1);
});

it('counts each kind of quiz once, scored or not', () => {
  const quizResults = [{ kind: 'photo' }, { kind: 'photo' }, { kind: 'prize', score: null }].map(
    buildQuizResult,
  );

  expect(measureGoal({ type: 'finishQuizzes' }, { quizResults })).toBe(2);
});

it('takes the best score of the week in the named quiz', () => {
  const quizResults = [
    { kind: 'photo', score: 7 },
    { kind: 'photo', score: 4 },
    { kind: 'photo', score: 9, finishedAt: PREVIOUS_WEEK_TIME },
    { kind: 'meanings', score: 10 },
  ].map(buildQuizResult);

  expect(measureGoal({ type: 'scoreQuiz', quizKind: 'photo' }, { quizResults })).toBe(7);
});

it('suggests crystals whose main colour matches first', () => {
  const suggestions = listSuggestedCrystals(crystals, GREEN_FILTER, TEST_WEEK.weekKey);

  expect(suggestions.map(({ name }) => name)).toEqual(['Jade', 'Fluorite']);
});
