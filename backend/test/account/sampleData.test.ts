import { addHours } from 'date-fns/addHours';
import { describe, expect, it } from 'vitest';
import { seedSampleData } from '../../dev/sampleData/seedSampleData.ts';
import { TEST_CUSTOMERS, TEST_LIVE_RESERVATION_CODE, TEST_PASSWORD } from '../../dev/testLogins.ts';
import { products } from '../../src/models/product.model.ts';
import { releaseExpiredReservations } from '../../src/services/stock/reservationRelease.service.ts';
import { listFlaggedOrders } from '../shop/support/shopState.ts';
import { createTestContext } from '../support/testServer.ts';
import { startSampleServer } from './support/sampleServer.ts';

describe('sample data', () => {
  it.each([
    ['rowan', 500],
    ['morgan', 1000],
    ['isla', 0],
  ])('lets %s sign in with %i points', async (name, expectedBalance) => {
    const { guestClient } = await startSampleServer();
    const credentials = { email: TEST_CUSTOMERS[name].email, password: TEST_PASSWORD };

    const response = await guestClient.post('/auth/login').send(credentials);

    expect(response.body.customer.pointsBalance).toBe(expectedBalance);
  });

  it('links every product to a crystal in the guide', async () => {
    const { context, guestClient } = await startSampleServer();
    const crystalIds = (await guestClient.get('/crystals')).body.items.map(({ id }) => id);

    const rows = context.database.select().from(products).all();

    expect(rows.filter(({ crystalId }) => !crystalIds.includes(crystalId))).toEqual([]);
  });

  it('puts the newest delivery in early access', async () => {
    const { rowanClient } = await startSampleServer();

    expect((await rowanClient.get('/products')).body.items[0].isEarlyAccess).toBe(true);
  });

  it('schedules the next live session two hours ahead', async () => {
    const { context, guestClient } = await startSampleServer();

    const [nextSession] = (await guestClient.get('/live/upcoming')).body.items;

    expect(nextSession.startsAt).toBe(addHours(context.getNow(), 2).toISOString());
  });

  it.each(['2027-01-08T00:01:00Z', '2027-07-08T22:59:00Z'])(
    'gives Rowan an unexpired live reservation when seeded at %s',
    async (seedTime) => {
      const context = createTestContext();
      context.setNow(seedTime);
      const { rowanClient } = await startSampleServer(context);

      releaseExpiredReservations(context);

      expect((await rowanClient.get('/live/baskets')).body.items).toHaveLength(1);
    },
  );

  it('has a live reservation that the test code redeems', async () => {
    const { createCustomerClient } = await startSampleServer();
    const client = createCustomerClient(TEST_CUSTOMERS.isla);

    await client.post('/live/codes').send({ code: TEST_LIVE_RESERVATION_CODE });

    expect((await client.get('/basket')).body.lines).toMatchObject([{ source: 'live' }]);
  });

  it('gives staff a flagged order to resolve', async () => {
    const { context } = await startSampleServer();

    expect(listFlaggedOrders(context)).toHaveLength(1);
  });

  it('adds nothing on a second start', async () => {
    const { context, rowanClient } = await startSampleServer();

    seedSampleData(context);

    expect((await rowanClient.get('/orders')).body.items).toHaveLength(3);
  });
});
