import { generatedApi } from './generated/endpoints';

export const { useGetShopSettingsQuery } = generatedApi;
