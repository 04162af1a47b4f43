import { describe, expect, it } from 'vitest';
import { requireCustomer } from '../../src/services/account/customerLookup.service.ts';
import {
  findChatHandleOwnerId,
  linkChatHandle,
} from '../../src/services/live/liveReservationAssignment.service.ts';
import { listCustomerNotifications } from '../../src/services/notifications/notification.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { adjustPoints } from '../support/orderFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { listAuditDescriptions, startAdminServer } from './support/adminServer.ts';

/** The customer has 100 points. */
async function openCustomer() {
  const server = await startAdminServer();
  const customer = createCustomer(server.context, { id: 'gid://shop/7?a', displayName: 'Rowan' });
  adjustPoints(server.context, customer, 100);
  return {
    ...server,
    customer,
    customerPage: await (await server.browser.open('/admin/customers')).followLink('Rowan'),
    getPointsBalance: () => requireCustomer(server.context, customer.id).pointsBalance,
  };
}

describe('the customer list', () => {
  it('keeps its search on the next page', async () => {
    const { browser, context } = await openCustomer();
    for (let number = 10; number < 36; number += 1) {
      createCustomer(context, { displayName: `Collector ${number}` });
    }

    const page = await (await browser.open('/admin/customers?search=collector')).followLink('Next');

    expect(page.getRows('Customers')).toEqual([expect.stringContaining('Collector 35')]);
    expect(page.text).toContain('26–26 of 26');
  });

  it.each(['page=99', 'page=-1', 'page=abc', 'search=a&search=b'])(
    'tolerates ?%s',
    async (query) => {
      const { browser } = await openCustomer();

      expect((await browser.open(`/admin/customers?${query}`)).getRows('Customers')).toHaveLength(
        1,
      );
    },
  );

  it('does not read % as a wildcard', async () => {
    const { browser } = await openCustomer();

    expect((await browser.open('/admin/customers?search=%25')).text).toContain('Nothing matches');
  });
});

describe('adjusting points', () => {
  it.each([
    ['add', 140],
    ['subtract', 60],
  ])('can %s them with a reason', async (direction, expectedBalance) => {
    const { customerPage, getPointsBalance } = await openCustomer();

    const page = await customerPage.submit('Adjust points', {
      direction,
      pointCount: '40',
      reason: 'Late parcel',
    });

    expect(getPointsBalance()).toBe(expectedBalance);
    expect(page.getRows('Points history')[0]).toContain('Late parcel');
  });

  it('requires a reason, and keeps the amount', async () => {
    const { customerPage } = await openCustomer();

    const page = await customerPage.submit('Adjust points', { pointCount: '40' });

    expect(page.getFieldError('reason')).toBe('Fill this in');
    expect(page.getFieldValue('pointCount')).toBe('40');
  });

  it('cannot take more than the balance', async () => {
    const { customerPage } = await openCustomer();

    const page = await customerPage.submit('Adjust points', {
      direction: 'subtract',
      pointCount: '101',
      reason: 'Mistake',
    });

    expect(page.getFieldError('pointCount')).toBe('You can take away 100 at most.');
  });

  it('applies two simultaneous submissions of one form once', async () => {
    const { customerPage, getPointsBalance } = await openCustomer();
    const submitPoints = () =>
      customerPage.submit('Adjust points', { pointCount: '40', reason: 'Gift' });

    await Promise.all([submitPoints(), submitPoints()]);

    expect(getPointsBalance()).toBe(140);
  });

  it('applies a form that was edited after its first submission', async () => {
    const { customerPage, getPointsBalance } = await openCustomer();

    await customerPage.submit('Adjust points', { pointCount: '40', reason: 'Gift' });
    await customerPage.submit('Adjust points', { pointCount: '5', reason: 'Gift' });

    expect(getPointsBalance()).toBe(145);
  });
});

describe('a customer’s chat handle', () => {
  it('brings its waiting reservations when it is linked', async () => {
    const { context, customerPage } = await openCustomer();
    createLiveReservation(context, createProduct(context), { chatHandle: 'moss' });

    const page = await customerPage.submit('Link handle', { chatHandle: '@Moss' });

    expect(page.message).toBe('Linked @moss and moved 1 claim to their basket.');
    expect(page.getRows('Claims held')).toHaveLength(1);
  });

  it('notifies the customer of each reservation that it brings', async () => {
    const { context, customer, customerPage } = await openCustomer();
    const product = createProduct(context, { title: 'Geode' });
    createLiveReservation(context, product, { chatHandle: 'moss' });

    await customerPage.submit('Link handle', { chatHandle: 'moss' });

    expect(listCustomerNotifications(context, customer.id)).toMatchObject([
      { title: 'You claimed Geode' },
    ]);
  });

  it('is audited with the number of reservations that it brings', async () => {
    const { context, customerPage } = await openCustomer();
    createLiveReservation(context, createProduct(context), { chatHandle: 'moss' });

    await customerPage.submit('Link handle', { chatHandle: 'moss' });

    expect(listAuditDescriptions(context)).toEqual([
      'Linked a chat handle and moved 1 claim to their basket',
    ]);
  });

  it('cannot be taken from another customer', async () => {
    const { context, customerPage } = await openCustomer();
    linkChatHandle(context, createCustomer(context, { displayName: 'Morgan' }).id, 'moss');

    const page = await customerPage.submit('Link handle', { chatHandle: 'moss' });

    expect(page.getFieldError('chatHandle')).toContain('belongs to Morgan');
  });

  it('can be unlinked', async () => {
    const { context, customerPage } = await openCustomer();
    const linkedPage = await customerPage.submit('Link handle', { chatHandle: 'moss' });

    await linkedPage.submit('Unlink @moss');

    expect(findChatHandleOwnerId(context, 'moss')).toBeNull();
  });
});
