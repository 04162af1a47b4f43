import { describe, expect, it } from 'vitest';
import { createProduct, updateProduct } from '../support/productFactory.ts';
import { startTestServer } from '../support/testServer.ts';
import { getTimeAfter } from './support/shopState.ts';

async function listIds(client, query = {}) {
  const response = await client.get('/products').query(query).expect(200);
  return response.body.items.map((product) => product.id);
}

function createProductDaysAgo(context, dayCount, overrides) {
  const arrivalTime = getTimeAfter(context, { days: -dayCount });
  return createProduct(context, {
    earlyAccessFrom: arrivalTime,
    publicFrom: arrivalTime,
    ...overrides,
  });
}

describe('product list', () => {
  it('lists the newest delivery first', async () => {
    const { context, guestClient } = await startTestServer();
    createProductDaysAgo(context, 5, { id: 'middle' });
    createProductDaysAgo(context, 1, { id: 'newest' });
    createProductDaysAgo(context, 9, { id: 'oldest' });

    expect(await listIds(guestClient)).toEqual(['newest', 'middle', 'oldest']);
  });

  it.each([{}, { search: 'amethyst' }])('pages through each product once for %j', async (query) => {
    const { context, guestClient } = await startTestServer();
    const productIds = Array.from({ length: 48 }, () => createProduct(context).id);

    const { body: firstPage } = await guestClient.get('/products').query(query);
    const { body: lastPage } = await guestClient
      .get('/products')
      .query({ ...query, cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.items, ...lastPage.items].map((product) => product.id);
    expect(listedIds.sort()).toEqual(productIds.sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each([{ cursor: 'nonsense' }, { priceBelowMinor: '-1' }, { inStockOnly: 'perhaps' }])(
    'refuses the query %j, naming the parameter',
    async (query) => {
      const { guestClient } = await startTestServer();

      const response = await guestClient.get('/products').query(query).expect(400);

      expect(response.body.message).toContain(`query.${Object.keys(query)[0]}`);
    },
  );

  it.each([
    [{ newOnly: true }, ['new']],
    [{ newOnly: false }, ['new', 'cheap', 'sold-out']],
    [{ priceBelowMinor: 2000 }, ['cheap', 'sold-out']],
    [{ inStockOnly: true }, ['new', 'cheap']],
    [{ crystalId: 'pyrite' }, ['cheap']],
    [{ crystalId: 'citrine,amethyst' }, ['new', 'sold-out']],
    [{ crystalId: '' }, []],
    [{ deliveryName: 'Brazil' }, ['new']],
    [{ priceBelowMinor: 2000, inStockOnly: true, search: 'cluster' }, ['cheap']],
  ])('filters by %j', async (query, expectedIds) => {
    const { context, guestClient } = await startTestServer();
    createProductDaysAgo(context, 14, {
      id: 'new',
      priceMinor: 2000,
      crystalId: 'amethyst',
      deliveryName: 'Brazil',
    });
    createProductDaysAgo(context, 15, { id: 'cheap', priceMinor: 1999, crystalId: 'pyrite' });
    createProductDaysAgo(context, 16, { id: 'sold-out', stock: 0, crystalId: 'citrine' });

    expect(await listIds(guestClient, query)).toEqual(expectedIds);
  });
});

describe('product search', () => {
  it.each([
    ['TIGER’S EYE', ['tiger']],
    ["tiger's", ['tiger']],
    ['tigerseye', ['tiger']],
    ['  heart   rose ', ['rose']],
    ['ros qua', ['rose']],
    ['hearts', ['rose']],
    ['geode', ['geode']],
    ['agate', ['geode']],
    ['madagascar', ['moon']],
    ['moon stone', ['moon']],
    ['moonstone', ['moon']],
    ['art', []],
    ['rose tower', []],
    ["'; drop table products; --", []],
    ['%', ['tiger', 'rose', 'moon', 'geode']],
  ])('answers %j with %j', async (search, expectedIds) => {
    const { context, guestClient } = await startTestServer();
    createProduct(context, { id: 'tiger', title: 'Tiger’s eye tower' });
    createProduct(context, { id: 'rose', title: 'Rose quartz heart' });
    createProduct(context, { id: 'moon', title: 'Moonstone', deliveryName: 'Madagascar' });
    createProduct(context, { id: 'geode', title: 'Géode half', crystalId: 'blue-lace-agate' });

    expect(await listIds(guestClient, { search })).toEqual(expectedIds);
  });

  it('follows a change of title', async () => {
    const { context, guestClient } = await startTestServer();
    const product = createProduct(context, { title: 'Citrine point' });

    updateProduct(context, product, { title: 'Ametrine point' });

    expect(await listIds(guestClient, { search: 'ametrine' })).toEqual([product.id]);
    expect(await listIds(guestClient, { search: 'citrine' })).toEqual([]);
  });
});

describe('latest delivery', () => {
  it('is the newest one that has a name', async () => {
    const { context, guestClient } = await startTestServer();
    createProductDaysAgo(context, 3, { deliveryName: 'Brazil' });
    createProductDaysAgo(context, 2, { deliveryName: 'Madagascar' });
    createProductDaysAgo(context, 1);

    expect((await guestClient.get('/deliveries/latest')).body.delivery.name).toBe('Madagascar');
  });

  it('is null in an empty shop', async () => {
    const { guestClient } = await startTestServer();

    expect((await guestClient.get('/deliveries/latest')).body).toEqual({ delivery: null });
  });
});
