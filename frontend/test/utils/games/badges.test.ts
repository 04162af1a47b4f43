import { BADGE_DEFINITIONS } from '@/constants/badges';
import { buildCrystal } from '@/test/support/crystalFactory';
import {
  buildDraw,
  buildGameActivity,
  buildQuizResult,
  buildStreakDraws,
  TEST_NOW,
  TEST_TODAY,
} from '@/test/support/gamesFactory';
import { readLaunchCrystals } from '@/test/support/launchCatalogue';
import { measureBadge } from '@/utils/badges';
import { findHealthClaim } from '../../../../backend/src/utils/healthClaims';

function measureBadges(activity) {
  return BADGE_DEFINITIONS.map((definition) =>
    measureBadge(definition, buildGameActivity(activity)),
  );
}

function getBadge(badgeId, activity) {
  return measureBadges(activity).find(({ id }) => id === badgeId);
}

describe('the definitions', () => {
  it('number at least 18', () => {
    expect(BADGE_DEFINITIONS.length).toBeGreaterThanOrEqual(18);
  });

  it.each(['id', 'name', 'criteria', 'artwork'])('each have their own %s', (property) => {
    expect(new Set(BADGE_DEFINITIONS.map((badge) => badge[property])).size).toBe(
      BADGE_DEFINITIONS.length,
    );
  });

  it('make no health claim', () => {
    expect(findHealthClaim(JSON.stringify(BADGE_DEFINITIONS))).toBeNull();
  });

  it('have no progress on a fresh install', () => {
    expect(measureBadges().filter(({ progressCount }) => progressCount > 0)).toEqual([]);
  });

  it('can all be earned with the launch catalogue', () => {
    const crystals = readLaunchCrystals();
    const items = crystals.map(({ id }) => ({
      crystalId: id,
      photoIds: ['photo'],
      createdAt: TEST_NOW,
      updatedAt: TEST_NOW,
    }));

    const badges = measureBadges({
      crystals,
      draws: buildStreakDraws(TEST_TODAY, 52).map((draw) => ({ ...draw, answer: 'Yes' })),
      crystalViews: crystals.map(({ id }) => ({ crystalId: id, viewedAt: TEST_NOW })),
      quizResults: ['prize', 'meanings', 'photo', 'realOrFake'].map((kind) =>
        buildQuizResult({ kind, score: 10 }),
      ),
      completedChallenges: Array(5).fill({ completedAt: TEST_NOW }),
      collectionItems: items,
      wishlistItems: items,
    });

    expect(badges.filter(({ earnedOn }) => earnedOn === null)).toEqual([]);
  });
});

it('dates a badge from the activity that met its target', () => {
  const draws = buildStreakDraws('2026-06-10', 10).reverse();

  expect(getBadge('streak-7', { draws }).earnedOn).toBe('2026-06-07');
});

it('dates a badge by the local day in summer time', () => {
  const quizResults = [buildQuizResult({ finishedAt: '2027-07-01T23:30:00.000Z' })];

  expect(getBadge('first-quiz', { quizResults }).earnedOn).toBe('2027-07-02');
});

it('measures a streak badge by the longest run, not the number of draws', () => {
  const draws = [...buildStreakDraws('2026-06-10', 5), ...buildStreakDraws(TEST_TODAY, 4)];

  expect(getBadge('streak-7', { draws })).toMatchObject({ progressCount: 5, earnedOn: null });
});

it.each([
  ['2027-01-21', 0],
  ['2027-01-22', 1],
])('counts a draw on %s as %i full moon draws', (date, expectedCount) => {
  expect(getBadge('full-moon-draw', { draws: [buildDraw({ date })] }).progressCount).toBe(
    expectedCount,
  );
});

it('counts only the main colour of collection items that link to the guide', () => {
  const crystals = [buildCrystal({ name: 'Fluorite', colours: ['purple', 'green', 'blue'] })];
  const collectionItems = ['fluorite', 'fluorite', null].map((crystalId) => ({
    crystalId,
    photoIds: [],
    createdAt: TEST_NOW,
  }));

  expect(getBadge('colours-6', { crystals, collectionItems }).progressCount).toBe(1);
});

it.each([
  ['perfect-score', { score: 9 }],
  ['perfect-score', { kind: 'prize', score: null }],
  ['real-or-fake-8', { kind: 'realOrFake', score: 7 }],
  ['real-or-fake-8', { kind: 'photo', score: 10 }],
])('does not award %s for %j', (badgeId, result) => {
  expect(getBadge(badgeId, { quizResults: [buildQuizResult(result)] }).earnedOn).toBeNull();
});
