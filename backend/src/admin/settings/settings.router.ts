import { Router } from 'express';
import { getShopSettings, updateShopSettings } from '../../services/shopSettings.service.ts';
import { shopSettingsSchema } from '../../validators/shopSettings.validator.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { createEditForm } from '../forms/editForm.ts';
import { createIntegerField, createOptionalField } from '../forms/fields.ts';
import { submitForm } from '../forms/submitForm.ts';

const SETTINGS_PATH = '/admin/settings';

const settingsFormSchema = shopSettingsSchema.omit({ streakPrizeProductId: true }).extend({
  messagingUrl: createOptionalField(shopSettingsSchema.shape.messagingUrl),
  liveReservationHours: createIntegerField(shopSettingsSchema.shape.liveReservationHours),
});

function handleShowSettings(_request: AdminRequest, response: AdminResponse): void {
  const form = createEditForm(getShopSettings(response.locals.context));
  response.render('settings/shop', { form });
}

function handleEditSettings(request: AdminRequest, response: AdminResponse): Promise<void> {
  const { context } = response.locals;
  return submitForm(response, {
    schema: settingsFormSchema,
    storedValues: getShopSettings(context),
    save: (settings) => {
      updateShopSettings(context, settings);
      const description = 'Changed the shop settings';
      return {
        redirectPath: SETTINGS_PATH,
        message: 'Settings saved.',
        audit: { category: 'settings', description, targetPath: SETTINGS_PATH },
      };
    },
    renderRefusal: (form) => response.render('settings/shop', { form }),
  });
}

export const settingsRouter = Router()
  .get('/settings', handleShowSettings)
  .post('/settings', handleEditSettings);
