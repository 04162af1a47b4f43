import { handleGetShopSettings } from '../controllers/shopSettings.controller.ts';
import { shopSettingsSchema } from '../validators/shopSettings.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const shopSettingsRoutes = [
  defineRoute({
    method: 'get',
    path: '/shop-settings',
    operationId: 'getShopSettings',
    summary: 'Returns the links, delivery note, promoter details and streak prize.',
    access: 'public',
    response: shopSettingsSchema,
    controller: handleGetShopSettings,
  }),
];
