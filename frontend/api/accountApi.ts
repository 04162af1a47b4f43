import { generatedApi } from './generated/endpoints';

/** Send the mutations through the thunks in `store/account`, which order them. */
export const accountApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Customer', 'Friend', 'Leaderboard', 'Quiz'],
  endpoints: {
    getCustomer: { providesTags: ['Customer'] },
    updateCustomer: { invalidatesTags: (customer) => (customer ? ['Customer'] : []) },
    deleteCustomerData: { invalidatesTags: ['Customer', 'Friend', 'Leaderboard', 'Quiz'] },
  },
});

export const { useGetCustomerQuery } = accountApi;
