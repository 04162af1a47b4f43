import { baseApi } from './baseApi';
import { CURSOR_PAGING, type Cursor } from './cursorPaging';
import { generatedApi, type ListBlockedCustomersApiResponse } from './generated/endpoints';

const FRIENDSHIP_TAGS = ['Friend', 'Leaderboard'] as const;

export interface BlockedCustomer {
  id: string;
  displayName: string;
}

interface BlockedCustomerPage {
  items: BlockedCustomer[];
  nextCursor: Cursor;
}

export const friendsApi = generatedApi.enhanceEndpoints({
  addTagTypes: FRIENDSHIP_TAGS,
  endpoints: {
    listFriends: { providesTags: ['Friend'] },
    getLeaderboard: { providesTags: ['Leaderboard'] },
    sendFriendRequest: { invalidatesTags: FRIENDSHIP_TAGS },
    acceptFriendRequest: { invalidatesTags: FRIENDSHIP_TAGS },
    removeFriend: { invalidatesTags: FRIENDSHIP_TAGS },
    blockCustomer: { invalidatesTags: FRIENDSHIP_TAGS },
    unblockCustomer: { invalidatesTags: ['Friend'] },
  },
});

// Injected into baseApi, because generatedApi's type has this name with another result type.
const pagedFriendsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Friend'] }).injectEndpoints({
  overrideExisting: true,
  endpoints: (build) => ({
    listBlockedCustomers: build.infiniteQuery<BlockedCustomerPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/friends/blocked', params: { cursor: pageParam } }),
      transformResponse: ({ items, nextCursor }: ListBlockedCustomersApiResponse) => ({
        items: items.map(({ customerId, displayName }) => ({ id: customerId, displayName })),
        nextCursor,
      }),
      providesTags: ['Friend'],
    }),
  }),
});

export const {
  useListFriendsQuery,
  useGetLeaderboardQuery,
  useAcceptFriendRequestMutation,
  useRemoveFriendMutation,
  useUnblockCustomerMutation,
} = friendsApi;
export const { useListBlockedCustomersInfiniteQuery } = pagedFriendsApi;
