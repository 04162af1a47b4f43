export const persistedEndpoints = {
  listQuizzes: 'public',
  listQuizEntries: 'account',
  getLatestPrizeDraw: 'account',
  listFriends: 'account',
  getLeaderboard: 'account',
} as const;
