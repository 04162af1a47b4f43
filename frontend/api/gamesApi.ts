import { generatedApi } from './generated/endpoints';

/** Send draws through `store/games/syncThunks.ts`, which keeps each account's journal apart. */
export const gamesApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Prize', 'Leaderboard'],
  endpoints: {
    syncDailyDraws: {
      // A retry after a lost response has no `awardedPrize`, although the prize was awarded.
      invalidatesTags: (result) =>
        result?.awardedPrize || result?.draws.length ? ['Prize', 'Leaderboard'] : [],
    },
  },
});

export const { useGetCurrentChallengeQuery, useListDailyQuestionsQuery } = gamesApi;
