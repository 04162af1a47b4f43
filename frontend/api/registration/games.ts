export const persistedEndpoints = {
  listDailyQuestions: 'public',
  getCurrentChallenge: 'public',
} as const;
