export const persistedEndpoints = { getBackupSummary: 'account' } as const;
