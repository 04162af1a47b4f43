import { generatedApi } from './generated/endpoints';

/** Send attempts through `store/quiz/submissionThunks.ts`, which keeps them until they arrive. */
export const quizApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Quiz', 'Leaderboard'],
  endpoints: {
    listQuizEntries: { providesTags: ['Quiz'] },
    getLatestPrizeDraw: { providesTags: ['Quiz'] },
    submitQuizAttempt: { invalidatesTags: (result) => (result ? ['Quiz', 'Leaderboard'] : []) },
  },
});

export const { useListQuizzesQuery, useListQuizEntriesQuery, useGetLatestPrizeDrawQuery } = quizApi;
