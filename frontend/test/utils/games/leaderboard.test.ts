import { buildLeaderboardEntries } from '@/test/support/socialFactories';
import { describeOwnRank, formatSharedRank } from '@/utils/leaderboard';

it.each([
  [{ Rowan: 20, Maya: 10 }, 'You’re in the lead'],
  [{ Maya: 20, Rowan: 20 }, 'You share the lead'],
  [{ Maya: 50, Isla: 25, Rowan: 20 }, 'You’re 5 points behind Isla'],
  [{ Maya: 0, Rowan: 0 }, 'Draw a card or play a quiz to get started'],
])('describes Rowan’s rank in %j as "%s"', (pointsByName, expectedText) => {
  const entries = buildLeaderboardEntries(pointsByName);
  const ownEntry = entries.find(({ customerId }) => customerId === 'rowan');

  expect(describeOwnRank(ownEntry, entries)).toBe(expectedText);
});

it('labels a tied rank as joint', () => {
  const entries = buildLeaderboardEntries({ Maya: 20, Rowan: 20 });

  expect(formatSharedRank(entries[1], entries)).toBe('Joint 1st');
});
