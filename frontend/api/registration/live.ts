export const persistedEndpoints = {} as const;
