import { describe, expect, it } from 'vitest';
import { startCheckout } from '../../src/services/basket/checkout.service.ts';
import { getAvailableStock } from '../../src/services/stock/stock.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { listAuditDescriptions, startAdminServer } from './support/adminServer.ts';

/** The reservation expires at noon on 9 January 2027. */
async function openReservation() {
  const server = await startAdminServer();
  const customer = createCustomer(server.context, { displayName: 'Rowan' });
  const product = createProduct(server.context, { title: 'Azurite rosette', stock: 1 });
  const { id } = createLiveReservation(server.context, product, { customerId: customer.id });
  const reservationPage = await server.browser.open(`/admin/live/claims/${id}`);
  return { ...server, customer, product, reservationPage };
}

describe('undoing a live reservation', () => {
  it('releases the product', async () => {
    const { context, product, reservationPage } = await openReservation();

    await reservationPage.submit('Undo');

    expect(getAvailableStock(context, product.id)).toBe(1);
    expect(listAuditDescriptions(context)).toEqual(['Undid the claim of Azurite rosette']);
  });

  it('is refused while the customer is paying', async () => {
    const { context, customer, reservationPage } = await openReservation();
    startCheckout(context, customer.id);

    const page = await reservationPage.submit('Undo');

    expect(page.message).toContain('The customer is checking out');
    expect(listAuditDescriptions(context)).toEqual([]);
  });
});

describe('extending a live reservation', () => {
  it('adds a day unless staff choose another time', async () => {
    const { customer, createCustomerClient, reservationPage } = await openReservation();

    await reservationPage.submit('Extend claim');

    const { body } = await createCustomerClient(customer).get('/live/baskets');
    expect(body.items[0].expiresAt).toBe('2027-01-10T12:00:00.000Z');
  });

  it('marks a time before the current deadline', async () => {
    const { reservationPage } = await openReservation();

    const page = await reservationPage.submit('Extend claim', { expiresAt: '2027-01-09T09:00' });

    expect(page.getFieldError('expiresAt')).toBe('Choose a time after the current deadline.');
  });

  it('says that it was undone in the meantime', async () => {
    const { reservationPage } = await openReservation();
    await reservationPage.submit('Undo');

    const page = await reservationPage.submit('Extend claim');

    expect(page.message).toBe('This claim is already cancelled.');
  });
});

describe('the list of live reservations', () => {
  it('finds one by its code', async () => {
    const { browser, context } = await openReservation();
    const { code } = createLiveReservation(context, createProduct(context), { chatHandle: 'moss' });

    const page = await browser.open(`/admin/live/claims?search=${code.toLowerCase()}`);

    expect(page.getRows('Claims')).toEqual([expect.stringContaining('@moss')]);
  });

  it('filters to those without a customer', async () => {
    const { browser, context } = await openReservation();
    createLiveReservation(context, createProduct(context), { chatHandle: 'moss' });

    const page = await (await browser.open('/admin/live/claims')).followLink('Code not used');

    expect(page.getRows('Claims')).toEqual([expect.stringContaining('@moss')]);
  });
});
