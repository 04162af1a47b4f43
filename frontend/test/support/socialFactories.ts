import { TEST_NOW, TEST_WEEK } from './gamesFactory';

export const PRIZE_ATTEMPT_ROUTE = 'POST /quizzes/prize-1/attempts';

export function buildSolvedQuestion(overrides = {}) {
  return {
    id: 'question-1',
    crystalId: 'amethyst',
    prompt: 'Which crystal is purple?',
    options: ['Amethyst', 'Citrine', 'Jet', 'Pyrite'],
    correctOptionIndex: 0,
    explanation: 'Iron makes it violet.',
    ...overrides,
  };
}

export function buildPracticeQuiz(kind = 'meanings') {
  return {
    id: `${kind}-1`,
    kind,
    title: `The ${kind} quiz`,
    description: 'Just for fun.',
    questions: [buildSolvedQuestion()],
  };
}

export function buildPrizeQuiz(overrides = {}) {
  return {
    id: 'prize-1',
    kind: 'prize',
    title: 'Weekly prize quiz',
    description: 'The top scores go into the draw.',
    maxAttemptCount: 3,
    prizeProduct: null,
    questions: [
      { prompt: 'Which is a resin?', options: ['Amber', 'Jade', 'Opal', 'Ruby'] },
      { prompt: 'Which is a glass?', options: ['Garnet', 'Obsidian', 'Pearl', 'Topaz'] },
    ],
    ...overrides,
  };
}

export function buildQuizList(overrides = {}) {
  return {
    week: TEST_WEEK,
    items: [buildPrizeQuiz(), buildPracticeQuiz('meanings'), buildPracticeQuiz('photo')],
    ...overrides,
  };
}

export function buildAttemptResult(overrides = {}) {
  return {
    id: 'attempt-1',
    quizId: 'prize-1',
    weekKey: TEST_WEEK.weekKey,
    optionIndexes: [0, 0],
    score: 1,
    total: 2,
    finishedAt: TEST_NOW,
    bestScore: 1,
    remainingAttemptCount: 2,
    ...overrides,
  };
}

export function buildPrizeDraw(overrides = {}) {
  return {
    quizId: 'prize-1',
    weekKey: TEST_WEEK.weekKey,
    drawnAt: TEST_WEEK.closesAt,
    entrantCount: 12,
    topScore: 2,
    questions: [buildSolvedQuestion(), buildSolvedQuestion({ correctOptionIndex: 1 })],
    bestAttempt: null,
    prize: null,
    ...overrides,
  };
}

export function buildFriend(displayName, status = 'accepted') {
  return { customerId: displayName.toLowerCase(), displayName, status };
}

/** `pointsByName` must be in descending order of points. */
export function buildLeaderboardEntries(pointsByName) {
  return Object.entries(pointsByName).map(([displayName, points]) => ({
    customerId: displayName.toLowerCase(),
    displayName,
    weekKey: TEST_WEEK.weekKey,
    points,
    rank: Object.values(pointsByName).indexOf(points) + 1,
  }));
}
