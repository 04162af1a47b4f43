import { expect, it } from 'vitest';
import { getShopSettings, updateShopSettings } from '../../src/services/shopSettings.service.ts';
import { createTestContext, startTestServer } from '../support/testServer.ts';

it('serves changed settings together with the defaults', async () => {
  const { context, guestClient } = await startTestServer();
  updateShopSettings(context, { deliveryNote: 'Free delivery' });

  const { body } = await guestClient.get('/shop-settings');

  expect(body).toMatchObject({ deliveryNote: 'Free delivery', liveReservationHours: 24 });
});

it('keeps an unchanged link in step with WEBSITE_URL', () => {
  const context = createTestContext();
  updateShopSettings(context, getShopSettings(context));

  context.environment.WEBSITE_URL = 'https://new.example';

  expect(getShopSettings(context).contactUrl).toBe('https://new.example/contact');
});
