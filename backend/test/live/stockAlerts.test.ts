import { describe, expect, it } from 'vitest';
import { applyOrderEvent } from '../../src/services/orders/orderEvent.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { createOrder } from '../support/orderFactory.ts';
import { createProduct, updateProduct } from '../support/productFactory.ts';
import { TEST_START_TIME } from '../support/testServer.ts';
import { changeStock, createDeviceClient, startServerWithDevice } from './support/deviceServer.ts';
import { advanceClock } from './support/liveJobs.ts';

const AMETHYST = { crystalId: 'amethyst', stock: 1 };

describe('cause', () => {
  it('alerts a guest when stock goes from 0 to above 0', async () => {
    const { context, device } = await startServerWithDevice();
    const product = createProduct(context, {
      ...AMETHYST,
      title: 'Geode',
      priceMinor: 4250,
      stock: 0,
    });

    changeStock(context, product, 2);

    expect(await device.fetchAlerts()).toEqual([
      {
        id: expect.any(String),
        kind: 'stockAlert',
        targetId: product.id,
        title: 'On your wishlist, now in stock',
        body: 'Geode, £42.50',
        createdAt: TEST_START_TIME,
      },
    ]);
  });

  it('alerts when a new product arrives in stock', async () => {
    const { context, device } = await startServerWithDevice();

    const product = createProduct(context, AMETHYST);

    expect(await device.fetchAlerts()).toMatchObject([{ targetId: product.id }]);
  });

  it('ignores another crystal', async () => {
    const { context, device } = await startServerWithDevice();

    createProduct(context, { crystalId: 'citrine' });

    expect(await device.fetchAlerts()).toEqual([]);
  });

  it('ignores more units of a product that was in stock before the subscription', async () => {
    const { context, device } = await startServerWithDevice();
    const product = createProduct(context, { crystalId: 'citrine', stock: 1 });
    advanceClock(context, { minutes: 1 });
    await device.registerCrystals(['citrine']);

    changeStock(context, product, 5);

    expect(await device.fetchAlerts()).toEqual([]);
  });

  it('ignores the unit that an abandoned checkout releases', async () => {
    const { context, device } = await startServerWithDevice();
    const product = createProduct(context, { crystalId: 'citrine', stock: 1 });
    const order = createOrder(context, createCustomer(context), product);
    advanceClock(context, { minutes: 1 });
    await device.registerCrystals(['citrine']);

    applyOrderEvent(context, order.id, 'expired');

    expect(await device.fetchAlerts()).toEqual([]);
  });

  it.each([
    ['has sold out', (context, product) => changeStock(context, product, -1)],
    [
      'is unpublished',
      (context, product) => updateProduct(context, product, { isPublished: false }),
    ],
    ['arrived over 14 days ago', (context) => advanceClock(context, { days: 15 })],
  ])('ignores a product that %s by the time of the fetch', async (_description, applyChange) => {
    const { context, device } = await startServerWithDevice();

    applyChange(context, createProduct(context, AMETHYST));

    expect(await device.fetchAlerts()).toEqual([]);
  });
});

describe('daily limit', () => {
  async function startServerWithAlert() {
    const server = await startServerWithDevice();
    const product = createProduct(server.context, AMETHYST);
    const [alert] = await server.device.fetchAlerts();
    advanceClock(server.context, { hours: 1 });
    return { ...server, product, alert };
  }

  it('returns the same alert to a repeated fetch', async () => {
    const { device, alert } = await startServerWithAlert();

    expect(await device.fetchAlerts()).toEqual([alert]);
  });

  it.each([0, 1])(
    'gives one alert for two restocks in a day, fetched %i days later',
    async (days) => {
      const { context, device, product, alert } = await startServerWithAlert();

      changeStock(context, product, -1, 1);
      advanceClock(context, { days });

      expect(await device.fetchAlerts()).toEqual([alert]);
    },
  );

  it('replaces the alert after a restock on the next day', async () => {
    const { context, device, product, alert } = await startServerWithAlert();

    advanceClock(context, { days: 1 });
    changeStock(context, product, -1, 1);

    expect(await device.fetchAlerts()).toEqual([expect.not.objectContaining({ id: alert.id })]);
  });

  it('gives one alert, for the newest product, after several days without a fetch', async () => {
    const { context, device } = await startServerWithDevice();
    createProduct(context, AMETHYST);
    advanceClock(context, { days: 2 });

    const newestProduct = createProduct(context, AMETHYST);

    expect(await device.fetchAlerts()).toMatchObject([{ targetId: newestProduct.id }]);
  });

  it('holds when the alert is turned off and on', async () => {
    const { context, device } = await startServerWithAlert();
    await device.registerCrystals([]);
    await device.registerCrystals(['amethyst']);

    createProduct(context, AMETHYST);

    expect(await device.fetchAlerts()).toEqual([]);
  });

  it('applies to each crystal separately', async () => {
    const { context, device } = await startServerWithAlert();
    await device.registerCrystals(['amethyst', 'citrine']);

    createProduct(context, { crystalId: 'citrine' });

    expect(await device.fetchAlerts()).toHaveLength(2);
  });

  it('applies to each device separately', async () => {
    const { context, guestClient } = await startServerWithAlert();
    const otherDevice = createDeviceClient(guestClient);
    await otherDevice.registerCrystals(['amethyst']);

    const product = createProduct(context, AMETHYST);

    expect(await otherDevice.fetchAlerts()).toMatchObject([{ targetId: product.id }]);
  });
});
