import { generatedApi } from './generated/endpoints';

export const { useGetBackupSummaryQuery } = generatedApi;
