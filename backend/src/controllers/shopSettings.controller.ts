import { getShopSettings } from '../services/shopSettings.service.ts';
import type { ShopSettings } from '../validators/shopSettings.validator.ts';
import type { ApiRequest } from './request.ts';

export function handleGetShopSettings({ context }: ApiRequest): ShopSettings {
  return getShopSettings(context);
}
