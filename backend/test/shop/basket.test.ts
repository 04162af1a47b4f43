import { describe, expect, it } from 'vitest';
import { addBasketLine } from '../../src/services/basket/basketUpdate.service.ts';
import { getAvailableStock } from '../../src/services/stock/stock.service.ts';
import { createEndedLiveSession } from '../support/liveSessionFactory.ts';
import { createProduct, updateProduct } from '../support/productFactory.ts';
import { startShopServer } from './support/shopServer.ts';
import { adjustWebsiteStock } from './support/shopState.ts';

describe('basket lines', () => {
  it('totals the lines in pence', async () => {
    const { context, customer } = await startShopServer();
    await customer.addLine(createProduct(context, { priceMinor: 1999 }), 3);

    const { body } = await customer.addLine(createProduct(context, { priceMinor: 10 }));

    expect(body).toMatchObject({ subtotalMinor: 6007, totalMinor: 6007, checkoutBlocker: null });
  });

  it('describes a line’s product', async () => {
    const { context, customer } = await startShopServer();
    const thumbnailUrl = 'https://example.com/pyrite.jpg';
    const fields = { title: 'Pyrite cube', crystalId: 'pyrite' };
    const product = createProduct(context, { ...fields, stock: 4, imageUrls: [thumbnailUrl] });

    const { body } = await customer.addLine(product);

    expect(body.lines).toMatchObject([{ ...fields, thumbnailUrl, maxQty: 4, source: 'app' }]);
  });

  it('ignores a price or source that the client sends', async () => {
    const { context, customer } = await startShopServer();
    const productId = createProduct(context, { priceMinor: 500 }).id;
    const line = { productId, qty: 1, unitPriceMinor: 1, source: 'prize' };

    const { body } = await customer.sendRequest('post', '/basket/lines', line);

    expect(body.lines).toMatchObject([{ unitPriceMinor: 500, source: 'app' }]);
  });

  it('merges a repeated product into one line', async () => {
    const { context, customer } = await startShopServer();
    const product = createProduct(context);
    await customer.addLine(product, 2);

    expect((await customer.addLine(product, 3)).body.lines).toMatchObject([{ qty: 5 }]);
  });

  it('gives a featured product the source live', async () => {
    const { context, customer } = await startShopServer();
    const liveSessionId = createEndedLiveSession(context).id;
    const line = { productId: createProduct(context).id, qty: 1, liveSessionId };

    const { body } = await customer.sendRequest('post', '/basket/lines', line);

    expect(body.lines).toMatchObject([{ source: 'live', liveSessionId, liveReservationId: null }]);
  });

  it('reserves no stock', async () => {
    const { context, customer } = await startShopServer();
    const product = createProduct(context, { stock: 1 });

    await customer.addLine(product).expect(200);

    expect(getAvailableStock(context, product.id)).toBe(1);
  });

  it('changes a quantity', async () => {
    const { context, customer } = await startShopServer();
    const [line] = (await customer.addLine(createProduct(context))).body.lines;

    expect((await customer.setLineQty(line, 4)).body.lines).toMatchObject([{ qty: 4 }]);
  });

  it('removes a line', async () => {
    const { context, customer } = await startShopServer();
    const [line] = (await customer.addLine(createProduct(context))).body.lines;

    expect((await customer.removeLine(line)).body.lines).toEqual([]);
  });
});

describe('basket limits', () => {
  it.each([0, -1, 1.5, 100, '2', null])('refuses the quantity %j', async (qty) => {
    const { context, customer } = await startShopServer();

    expect((await customer.addLine(createProduct(context), qty)).status).toBe(400);
  });

  it.each([
    [1, 1, 'The last one is already in your basket.'],
    [3, 2, 'Only 3 left.'],
    [500, 60, 'You can buy up to 99 of each piece.'],
  ])('with %i in stock, refuses to add %i twice', async (stock, qty, expectedMessage) => {
    const { context, customer } = await startShopServer();
    const product = createProduct(context, { stock });
    await customer.addLine(product, qty);

    const response = await customer.addLine(product, qty).expect(409);

    expect(response.body.message).toBe(expectedMessage);
  });

  it('refuses to raise a quantity above the stock', async () => {
    const { context, customer } = await startShopServer();
    const [line] = (await customer.addLine(createProduct(context, { stock: 2 }))).body.lines;

    expect((await customer.setLineQty(line, 3)).body.message).toBe('Only 2 left.');
  });

  it('lowers a quantity that is still above the stock', async () => {
    const { context, customer } = await startShopServer();
    const product = createProduct(context, { stock: 5 });
    const [line] = (await customer.addLine(product, 5)).body.lines;
    adjustWebsiteStock(context, product, -3);

    expect((await customer.setLineQty(line, 4)).body.lines).toMatchObject([{ qty: 4, maxQty: 2 }]);
  });

  it('refuses a 101st line', async () => {
    const { context, customer } = await startShopServer();
    for (let index = 0; index < 100; index++) {
      addBasketLine(context, customer.id, { productId: createProduct(context).id, qty: 1 });
    }

    expect((await customer.addLine(createProduct(context))).body.code).toBe('BASKET_FULL');
  });
});

describe('basket notices', () => {
  it('says that a line has sold out', async () => {
    const { context, customer } = await startShopServer();
    const product = createProduct(context, { title: 'Larimar slice', stock: 1 });
    await customer.addLine(product);

    adjustWebsiteStock(context, product, -1);

    expect(await customer.getBasket()).toMatchObject({
      lines: [{ isSoldOut: true }],
      checkoutBlocker: { message: 'Larimar slice has sold out. Remove it to check out.' },
    });
  });

  it('shows a changed price beside the previous one', async () => {
    const { context, customer } = await startShopServer();
    const product = createProduct(context, { priceMinor: 1000 });
    await customer.addLine(product);

    updateProduct(context, product, { priceMinor: 1200 });

    expect(await customer.getBasket()).toMatchObject({
      lines: [{ unitPriceMinor: 1200, previousUnitPriceMinor: 1000 }],
      totalMinor: 1200,
    });
  });
});
