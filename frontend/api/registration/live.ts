export const persistedEndpoints = {
  getNextLiveSession: 'public',
  listUpcomingLiveSessions: 'public',
  getLastLiveSession: 'account',
  listReplays: 'account',
} as const;
