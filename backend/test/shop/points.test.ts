import { describe, expect, it } from 'vitest';
import { applyOrderEvent } from '../../src/services/orders/orderEvent.service.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { adjustPoints } from '../support/orderFactory.ts';
import { createPrize } from '../support/prizeFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { startShopServer } from './support/shopServer.ts';

describe('redeeming points', () => {
  it('takes 500 points off a £20 subtotal', async () => {
    const { context, customer } = await startShopServer({ pointsBalance: 500 });
    await customer.addLine(createProduct(context, { priceMinor: 2000 }));

    const { body } = await customer.redeemPoints(9999);

    expect(body).toMatchObject({
      maxRedeemablePoints: 500,
      totalMinor: 1500,
      pointsBalanceAfterOrder: 0,
    });
  });

  it('caps the points at the subtotal', async () => {
    const { context, customer } = await startShopServer({ pointsBalance: 1000 });
    await customer.addLine(createProduct(context, { priceMinor: 300 }));

    const { body } = await customer.redeemPoints(1000);

    expect(body).toMatchObject({ pointsToRedeem: 300, totalMinor: 0 });
  });

  it('leaves a prize’s value out of the cap', async () => {
    const { context, customer } = await startShopServer({ pointsBalance: 1000 });
    await customer.addLine(createProduct(context, { priceMinor: 300 }));

    const { body } = await customer.addPrize(
      createPrize(context, customer, createProduct(context)),
    );

    expect(body.maxRedeemablePoints).toBe(300);
  });

  it.each([-1, 0.5, '10'])('refuses the request %j', async (pointsToRedeem) => {
    const { customer } = await startShopServer();

    expect((await customer.redeemPoints(pointsToRedeem)).status).toBe(400);
  });

  it('reduces the points for good when the basket shrinks', async () => {
    const { context, customer } = await startShopServer({ pointsBalance: 1000 });
    await customer.addLine(createProduct(context, { priceMinor: 300 }), 3);
    const [line] = (await customer.redeemPoints(900)).body.lines;

    expect((await customer.setLineQty(line, 1)).body.pointsToRedeem).toBe(300);
    expect((await customer.setLineQty(line, 3)).body.pointsToRedeem).toBe(300);
  });

  it('does not apply the points of an emptied basket to a new live reservation', async () => {
    const { context, customer } = await startShopServer({ pointsBalance: 500 });
    await customer.addLine(createProduct(context));
    const { body } = await customer.redeemPoints(500);
    await customer.removeLine(body.lines[0]);

    createLiveReservation(context, createProduct(context), { customerId: customer.id });

    expect((await customer.getBasket()).pointsToRedeem).toBe(0);
  });

  it('reduces the points for good when the balance shrinks', async () => {
    const { context, customer } = await startShopServer({ pointsBalance: 500 });
    await customer.addLine(createProduct(context));
    await customer.redeemPoints(500);

    adjustPoints(context, customer, -400);
    adjustPoints(context, customer, 400);

    expect((await customer.getBasket()).pointsToRedeem).toBe(100);
  });

  it('spends nothing from a negative balance', async () => {
    const { context, customer } = await startShopServer({ pointsBalance: -50 });
    await customer.addLine(createProduct(context, { priceMinor: 1000 }));

    const { body } = await customer.redeemPoints(10);

    expect(body).toMatchObject({ pointsBalance: -50, pointsToRedeem: 0, totalMinor: 1000 });
  });
});

describe('points history', () => {
  it('records a redemption and its refund, newest first', async () => {
    const { context, customer } = await startShopServer({ pointsBalance: 500 });
    await customer.addLine(createProduct(context));
    await customer.redeemPoints(200);
    const orderId = await customer.placeOrder();

    applyOrderEvent(context, orderId, 'paid');
    applyOrderEvent(context, orderId, 'cancelled');

    expect((await customer.getBody('/me/points')).items).toMatchObject([
      { kind: 'refund', pointsDelta: 200, orderId, reason: 'Returned from order FS-10001' },
      { kind: 'redemption', pointsDelta: -200, orderId, reason: 'Spent on order FS-10001' },
      { kind: 'websiteAdjustment', pointsDelta: 500 },
    ]);
  });

  it('pages through entries that share a timestamp', async () => {
    const { context, customer } = await startShopServer();
    for (let delta = 1; delta <= 32; delta++) adjustPoints(context, customer, delta);

    const { nextCursor } = await customer.getBody('/me/points');

    expect(await customer.getBody(`/me/points?cursor=${nextCursor}`)).toMatchObject({
      items: [{ pointsDelta: 2 }, { pointsDelta: 1 }],
      nextCursor: null,
    });
  });
});
