import { describe, expect, it } from 'vitest';
import { getShopSettings, updateShopSettings } from '../../src/services/shopSettings.service.ts';
import { listAuditDescriptions, startAdminServer } from './support/adminServer.ts';

async function saveSettings(browser, changes) {
  const page = await browser.open('/admin/settings');
  return page.submit('Save settings', changes);
}

describe('shop settings', () => {
  it('publishes saved settings to the app', async () => {
    const { browser, guestClient } = await startAdminServer();

    const page = await saveSettings(browser, {
      messagingUrl: ' https://chat.example/fernstone ',
      deliveryNote: 'Free delivery',
      liveReservationHours: '48',
    });

    expect(page.message).toBe('Settings saved.');
    expect((await guestClient.get('/shop-settings')).body).toMatchObject({
      messagingUrl: 'https://chat.example/fernstone',
      deliveryNote: 'Free delivery',
      liveReservationHours: 48,
    });
  });

  it('removes the messaging link when its field is emptied', async () => {
    const { browser, context } = await startAdminServer();
    updateShopSettings(context, { messagingUrl: 'https://chat.example/fernstone' });

    await saveSettings(browser, { messagingUrl: '' });

    expect(getShopSettings(context).messagingUrl).toBeNull();
  });

  it('keeps the streak prize, which another page sets', async () => {
    const { browser, context } = await startAdminServer();
    updateShopSettings(context, { streakPrizeProductId: 'tumble' });

    await saveSettings(browser, { deliveryNote: 'Free delivery' });

    expect(getShopSettings(context).streakPrizeProductId).toBe('tumble');
  });

  it.each([
    ['messagingUrl', 'javascript:alert(1)', 'Enter a full link that starts with https://'],
    ['deliveryNote', ' ', 'Fill this in'],
    ['liveReservationHours', '400', 'Enter 336 or less'],
  ])('marks %s when it is "%s"', async (name, value, expectedError) => {
    const { browser } = await startAdminServer();

    const page = await saveSettings(browser, { [name]: value });

    expect(page.status).toBe(400);
    expect(page.getFieldError(name)).toBe(expectedError);
  });

  it('keeps what was typed in a refused form and saves none of it', async () => {
    const { browser, context } = await startAdminServer();

    const page = await saveSettings(browser, { deliveryNote: 'Free', contactUrl: 'our site' });

    expect(page.getFieldValue('deliveryNote')).toBe('Free');
    expect(page.getFieldValue('contactUrl')).toBe('our site');
    expect(getShopSettings(context).deliveryNote).not.toBe('Free');
    expect(listAuditDescriptions(context)).toEqual([]);
  });
});
