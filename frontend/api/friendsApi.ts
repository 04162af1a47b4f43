import { generatedApi } from './generated/endpoints';

const FRIENDSHIP_TAGS = ['Friend', 'Leaderboard'] as const;

export const friendsApi = generatedApi.enhanceEndpoints({
  addTagTypes: FRIENDSHIP_TAGS,
  endpoints: {
    listFriends: { providesTags: ['Friend'] },
    getLeaderboard: { providesTags: ['Leaderboard'] },
  },
});

export const { useListFriendsQuery, useGetLeaderboardQuery } = friendsApi;
