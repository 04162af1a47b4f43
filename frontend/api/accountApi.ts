import { generatedApi } from './generated/endpoints';

/** Send the mutations through the thunks in `store/account`, which order them. */
export const accountApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Customer'],
  endpoints: {
    getCustomer: { providesTags: ['Customer'] },
    updateCustomer: { invalidatesTags: (customer) => (customer ? ['Customer'] : []) },
  },
});

export const { useGetCustomerQuery } = accountApi;
