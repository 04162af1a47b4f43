import { addCalendarDays } from '@/utils/streak';

/** A Friday morning in TEST_WEEK. */
export const TEST_NOW = '2027-01-08T09:00:00.000Z';
export const TEST_TODAY = '2027-01-08';
export const TEST_YESTERDAY = '2027-01-07';
export const TEST_WEEK = {
  weekKey: '2027-W01',
  firstDate: '2027-01-04',
  lastDate: '2027-01-10',
  startsAt: '2027-01-04T00:00:00.000Z',
  closesAt: '2027-01-11T00:00:00.000Z',
};

/** Returns `dayCount` consecutive dates, oldest first. */
export function listDatesEndingOn(lastDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    addCalendarDays(lastDate, index + 1 - dayCount),
  );
}

export function buildDraw(overrides = {}) {
  return {
    date: TEST_TODAY,
    crystalId: 'amethyst',
    questionId: null,
    answer: '',
    answeredAt: null,
    ...overrides,
  };
}

export function buildChallenge(goal, overrides = {}) {
  return {
    week: TEST_WEEK,
    title: 'Going green',
    description: 'Meet the goal.',
    goal,
    ...overrides,
  };
}

export function buildGameActivity({ crystals = [], ...overrides } = {}) {
  return {
    crystalsById: new Map(crystals.map((crystal) => [crystal.id, crystal])),
    draws: [],
    crystalViews: [],
    quizResults: [],
    completedChallenges: [],
    collectionItems: [],
    wishlistItems: [],
    ...overrides,
  };
}

export function buildQuizResult(overrides = {}) {
  return {
    quizId: 'quiz-1',
    kind: 'photo',
    score: 5,
    total: 10,
    finishedAt: TEST_NOW,
    ...overrides,
  };
}

export function buildStreakDraws(lastDate, dayCount) {
  return listDatesEndingOn(lastDate, dayCount).map((date) => buildDraw({ date }));
}
