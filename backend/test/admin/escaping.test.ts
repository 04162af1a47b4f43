import { describe, expect, it } from 'vitest';
import { createCustomer } from '../support/customerFactory.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { createEndedLiveSession, createLiveSession } from '../support/liveSessionFactory.ts';
import { adjustPoints } from '../support/orderFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { createStaff, MARKUP_TEXT, startAdminServer } from './support/adminServer.ts';
import { createFlaggedOrder } from './support/flaggedOrderFactory.ts';

function expectMarkupShownAsText(page) {
  expect(page.$('#injected').length, page.path).toBe(0);
  expect(page.$('body').text(), page.path).toContain(MARKUP_TEXT);
}

/** Returns the paths of the pages that show the records. */
async function createRecordsWithMarkup(context) {
  const title = MARKUP_TEXT;
  const customer = createCustomer(context, { id: MARKUP_TEXT, displayName: MARKUP_TEXT });
  const order = createFlaggedOrder(context, customer, createProduct(context, { title }));
  const product = createProduct(context, { id: MARKUP_TEXT, title });
  const session = createEndedLiveSession(context, { title, featuredProductIds: [product.id] });
  const reservation = createLiveReservation(context, product, {
    liveSessionId: session.id,
    customerId: customer.id,
    chatHandle: MARKUP_TEXT,
  });
  createLiveSession(context, { title });
  adjustPoints(context, customer, 10, MARKUP_TEXT);
  await createStaff(context, { email: 'ash@example.com', name: MARKUP_TEXT });
  return [
    '/admin',
    '/admin/live',
    '/admin/live/claims',
    `/admin/live/claims/${reservation.id}`,
    `/admin/live/${session.id}`,
    `/admin/live/${session.id}/details`,
    `/admin/live/${session.id}/featured`,
    '/admin/live/suggestions/buyer?search=injected',
    '/admin/live/suggestions/product?search=injected',
    '/admin/customers',
    `/admin/customers/${encodeURIComponent(customer.id)}`,
    '/admin/orders',
    `/admin/orders/${order.id}`,
    '/admin/settings/staff',
  ];
}

describe('markup stays text', () => {
  it('in stored names, titles, handles and ids', async () => {
    const { browser, context } = await startAdminServer();

    for (const path of await createRecordsWithMarkup(context)) {
      expectMarkupShownAsText(await browser.open(path));
    }
  });

  it('in a search and other query parameters', async () => {
    const { browser } = await startAdminServer();
    const query = new URLSearchParams({ search: MARKUP_TEXT, [MARKUP_TEXT]: MARKUP_TEXT });

    expectMarkupShownAsText(await browser.open(`/admin/activity?${query}`));
  });

  it('in a refused form', async () => {
    const { browser } = await startAdminServer();
    const settingsPage = await browser.open('/admin/settings');

    const page = await settingsPage.submit('Save settings', {
      contactUrl: MARKUP_TEXT,
      promoterDetails: MARKUP_TEXT,
    });

    expectMarkupShownAsText(page);
    expect(page.getFieldValue('contactUrl')).toBe(MARKUP_TEXT);
  });

  it('in a flash message and its audit entry', async () => {
    const { browser } = await startAdminServer();
    const formPage = await browser.open('/admin/live/new');

    const page = await formPage.submit('Schedule sale', {
      title: MARKUP_TEXT,
      startsAt: '2027-02-01T19:00',
    });

    expect(page.message).toContain(MARKUP_TEXT);
    expectMarkupShownAsText(await browser.open('/admin/activity'));
  });
});
