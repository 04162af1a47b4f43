import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { describe, expect, it } from 'vitest';
import { registerDevice } from '../../src/services/notifications/device.service.ts';
import { extendLiveReservation } from '../../src/services/live/liveReservationStaff.service.ts';
import { createCrystal } from '../support/crystalFactory.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { createLiveSession } from '../support/liveSessionFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { startAdminServer } from './support/adminServer.ts';
import { createFlaggedOrder } from './support/flaggedOrderFactory.ts';

describe('the home page', () => {
  it('offers to schedule a session in an empty shop', async () => {
    const { browser } = await startAdminServer();

    const page = await (await browser.open('/admin')).followLink('Schedule a sale');

    expect(page.heading).toBe('Schedule a sale');
  });

  it.each([
    ['2027-01-08T11:30:00.000Z', 'On now'],
    ['2027-01-08T14:00:00.000Z', 'in 2 hours'],
    ['2027-01-09T19:00:00.000Z', 'tomorrow'],
  ])('describes a session at %s as "%s"', async (startsAt, expectedText) => {
    const { browser, context } = await startAdminServer();
    createLiveSession(context, { title: 'Agate night', startsAt });

    expect((await browser.open('/admin')).text).toContain(`${expectedText} Agate night`);
  });

  it('lists flagged orders', async () => {
    const { browser, context } = await startAdminServer();
    const order = createFlaggedOrder(context, createCustomer(context), createProduct(context));

    const page = await browser.open('/admin');

    expect(page.getRows('Flagged orders')).toEqual([expect.stringContaining(order.number)]);
  });

  it('lists only the reservations that expire within a day', async () => {
    const { browser, context } = await startAdminServer();
    const product = createProduct(context);
    createLiveReservation(context, product, { chatHandle: 'soon' });
    const { id } = createLiveReservation(context, product, { chatHandle: 'later' });
    extendLiveReservation(context, id, addHours(context.getNow(), 48).toISOString());

    const page = await browser.open('/admin');

    expect(page.getRows('Claims about to expire')).toEqual([expect.stringContaining('@soon')]);
  });

  it('ranks the wished-for crystals that have nothing for sale', async () => {
    const { browser, context } = await startAdminServer();
    for (const id of ['agate', 'beryl', 'citrine']) createCrystal(context, { id, name: id });
    createProduct(context, { crystalId: 'agate', stock: 0 });
    createProduct(context, { crystalId: 'beryl', isPublished: false });
    createProduct(context, { crystalId: 'citrine' });
    registerDevice(context, randomUUID(), null, ['agate', 'beryl', 'citrine']);
    registerDevice(context, randomUUID(), null, ['beryl']);

    const page = await browser.open('/admin');

    expect(page.getRows('Most wished')).toEqual(['beryl 2 waiting', 'agate 1 waiting']);
  });

  it('plots the chosen usage count for each day', async () => {
    const { browser, guestClient } = await startAdminServer();
    for (const name of ['card_shared', 'card_shared', 'app_opened']) {
      await guestClient.post('/events').send({ name });
    }

    const page = await browser.open('/admin?usage=card_shared');

    expect(page.getRows('Daily counts').slice(-2)).toEqual(['7 January: 0', '8 January: 2']);
  });
});
