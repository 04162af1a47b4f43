export const persistedEndpoints = { getCustomer: 'account' } as const;
