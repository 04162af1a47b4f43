import { describe, expect, it } from 'vitest';
import { linkChatHandle } from '../../src/services/live/liveReservationAssignment.service.ts';
import { getAvailableStock } from '../../src/services/stock/stock.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { createLiveSession } from '../support/liveSessionFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { listAuditDescriptions, startAdminServer } from './support/adminServer.ts';

async function openDesk() {
  const server = await startAdminServer();
  const { context, browser } = server;
  const customer = createCustomer(context, {
    displayName: 'Zoë O’Neill',
    email: 'zo@post.example',
  });
  const product = createProduct(context, { title: 'Amethyst cluster', priceMinor: 2000, stock: 5 });
  const customerClient = server.createCustomerClient(customer);
  const deskPath = `/admin/live/${createLiveSession(context).id}`;
  return {
    ...server,
    customer,
    customerClient,
    product,
    /** Without a script, a first submission returns the form with the best matches selected. */
    findMatches: async (buyerSearch, productSearch = 'ameth') =>
      (await browser.open(deskPath)).submit('Record claim', { buyerSearch, productSearch }),
    listBasketLines: async () => (await customerClient.get('/basket')).body.lines,
  };
}

function getSelectedOptionText(page, name) {
  return page.$(`[name=${name}]:checked`).parent().text();
}

describe('finding a customer at the live desk', () => {
  it.each(['zoe', 'ONEILL', "o'neill zoë", 'zo@post', 'moonchild', '@Moon.Child'])(
    'selects the customer for "%s"',
    async (search) => {
      const { context, customer, findMatches } = await openDesk();
      linkChatHandle(context, customer.id, 'moon.child');
      createCustomer(context, { displayName: 'Another' });

      expect(getSelectedOptionText(await findMatches(search), 'buyer')).toContain('Zoë O’Neill');
    },
  );

  it('selects a new handle, not a similar name, for text that starts with @', async () => {
    const { findMatches } = await openDesk();

    expect(getSelectedOptionText(await findMatches('@zoe'), 'buyer')).toContain('New handle');
  });

  it('offers a handle that has reservations but no customer', async () => {
    const { context, product, findMatches } = await openDesk();
    createLiveReservation(context, product, { chatHandle: 'moss.and.moon' });

    expect(getSelectedOptionText(await findMatches('moss'), 'buyer')).toContain('@moss.and.moon');
  });

  it('records nothing until staff have seen the match', async () => {
    const { findMatches, listBasketLines } = await openDesk();

    const page = await findMatches('zoe');

    expect(page.getFieldError('buyerSearch')).toBe('Choose who claimed it');
    expect(await listBasketLines()).toEqual([]);
  });
});

describe('recording a live reservation', () => {
  it('refuses a health claim in the title of a new product', async () => {
    const { findMatches } = await openDesk();
    const matchesPage = await findMatches('zoe', 'Healing wand');

    const page = await matchesPage.submit('Record claim', { unitPriceMinor: '12' });

    expect(page.getFieldError('productSearch')).toContain('“Healing” reads as a health claim');
  });

  it('adds the product to the basket at its shop price', async () => {
    const { findMatches, listBasketLines } = await openDesk();

    const page = await (await findMatches('zoe')).submit('Record claim');

    expect(page.message).toContain('Zoë O’Neill claimed Amethyst cluster for £20.00');
    expect(await listBasketLines()).toMatchObject([
      { source: 'live', qty: 1, unitPriceMinor: 2000 },
    ]);
  });

  it('uses a typed price and quantity', async () => {
    const { findMatches, listBasketLines } = await openDesk();

    await (await findMatches('zoe')).submit('Record claim', { unitPriceMinor: '£17.5', qty: '2' });

    expect(await listBasketLines()).toMatchObject([{ qty: 2, unitPriceMinor: 1750 }]);
  });

  it('creates a product from a new title and price', async () => {
    const { findMatches, listBasketLines } = await openDesk();

    await (
      await findMatches('zoe', 'Geode & stand')
    ).submit('Record claim', { unitPriceMinor: '35' });

    expect(await listBasketLines()).toMatchObject([
      { title: 'Geode & stand', unitPriceMinor: 3500 },
    ]);
  });

  it('asks for the price of a new product and keeps its title', async () => {
    const { findMatches } = await openDesk();

    const page = await (await findMatches('zoe', 'Geode')).submit('Record claim');

    expect(page.getFieldError('unitPriceMinor')).toBe('Enter the price called on air');
    expect(page.getFieldValue('productSearch')).toBe('Geode');
  });

  it('shows a code that the owner of a new handle can redeem', async () => {
    const { findMatches, customerClient, listBasketLines } = await openDesk();
    const page = await (await findMatches('@fern.fan')).submit('Record claim');

    const code = page.$('[role=status] code').text();
    await customerClient.post('/live/codes').send({ code });

    expect(await listBasketLines()).toMatchObject([{ title: 'Amethyst cluster' }]);
  });

  it('says who has a product that was taken after it was selected', async () => {
    const { context, findMatches } = await openDesk();
    const product = createProduct(context, { title: 'Azurite rosette', stock: 1 });
    const formPage = await findMatches('zoe', 'azurite');
    const customerId = createCustomer(context, { displayName: 'Morgan' }).id;
    createLiveReservation(context, product, { customerId });

    const page = await formPage.submit('Record claim');

    expect(page.getFieldError('productSearch')).toBe(
      'Azurite rosette is taken. Claimed by Morgan.',
    );
  });

  it('names the holder of a taken product among the suggestions', async () => {
    const { context, browser } = await openDesk();
    const product = createProduct(context, { title: 'Azurite rosette', stock: 1 });
    createLiveReservation(context, product, { chatHandle: 'moss' });

    const { html } = await browser.open('/admin/live/suggestions/product?search=azur');

    expect(html).toContain('Claimed by @moss.');
  });

  it('records a double submission once, and confirms both', async () => {
    const { context, product, findMatches } = await openDesk();
    const formPage = await findMatches('zoe');

    const firstPage = await formPage.submit('Record claim');
    const secondPage = await formPage.submit('Record claim');

    expect(secondPage.message).toBe(firstPage.message);
    expect(getAvailableStock(context, product.id)).toBe(4);
    expect(listAuditDescriptions(context)).toEqual([
      'Recorded a claim of Amethyst cluster for £20.00',
    ]);
  });

  it('records the same reservation again from a fresh form', async () => {
    const { findMatches } = await openDesk();
    await (await findMatches('zoe')).submit('Record claim');

    const page = await (await findMatches('zoe')).submit('Record claim');

    expect(page.text).toContain('2 claims held or paid, worth £40.00');
  });
});
