import { formatLeaderboardStatus, formatMoonStatus, formatQuizStatus } from '@/utils/gameStatus';

const quizList = {
  items: [
    { id: 'prize-1', kind: 'prize' },
    { id: 'photo-1', kind: 'photo' },
  ],
};
const friendEntry = { customerId: 'maya', rank: 1, points: 90 };

it.each([
  [['photo-1', 'earlier-prize'], 'Prize closes Sunday'],
  [['prize-1', 'prize-1'], '1 of 2 played'],
])('labels the quizzes after playing %j "%s"', (quizIds, expectedStatus) => {
  expect(
    formatQuizStatus(
      quizList,
      quizIds.map((quizId) => ({ quizId })),
    ),
  ).toBe(expectedStatus);
});

it.each([
  ['Invite a friend', [{ customerId: 'rowan', rank: 1, points: 10 }]],
  ['No points yet', [friendEntry, { customerId: 'rowan', rank: 2, points: 0 }]],
  ['2nd among friends', [friendEntry, { customerId: 'rowan', rank: 2, points: 10 }]],
])('labels the leaderboard "%s"', (expectedStatus, items) => {
  expect(formatLeaderboardStatus({ items }, 'rowan')).toBe(expectedStatus);
});

it.each([
  ['2027-01-22', 'Full moon today'],
  ['2027-01-23', 'Full on 20 February'],
])('labels the moon on %s "%s"', (today, expectedStatus) => {
  expect(formatMoonStatus(today)).toBe(expectedStatus);
});
