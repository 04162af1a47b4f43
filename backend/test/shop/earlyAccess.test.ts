import { describe, expect, it } from 'vitest';
import { formatCursor } from '../../src/validators/cursor.validator.ts';
import {
  createEarlyAccessProduct,
  createProduct,
  updateProduct,
} from '../support/productFactory.ts';
import { TEST_START_TIME } from '../support/testServer.ts';
import { startShopServer } from './support/shopServer.ts';
import { getTimeAfter } from './support/shopState.ts';

const PRODUCT = {
  id: 'secret',
  title: 'Larimar slice',
  crystalId: 'larimar',
  deliveryName: 'Caribbean',
};
const PRODUCT_PATHS = [
  '/products',
  '/products?crystalId=larimar',
  '/products?search=larimar',
  '/products?deliveryName=Caribbean',
  `/products?cursor=${formatCursor('2999-01-01T00:00:00.000Z', 'z')}`,
  '/products/secret',
  '/deliveries/latest',
];

describe.each(PRODUCT_PATHS)('GET %s', (path) => {
  it('shows an early-access product to a customer but not to a guest', async () => {
    const { context, customer, guestClient } = await startShopServer();
    createEarlyAccessProduct(context, PRODUCT);

    expect((await customer.sendRequest('get', path)).text).toContain(PRODUCT.title);
    expect((await guestClient.get(path)).text).not.toContain(PRODUCT.title);
  });

  it('hides a product from a customer before its early access', async () => {
    const { context, customer } = await startShopServer();
    const earlyAccessFrom = getTimeAfter(context, { seconds: 1 });
    createEarlyAccessProduct(context, { ...PRODUCT, earlyAccessFrom });

    expect((await customer.sendRequest('get', path)).text).not.toContain(PRODUCT.title);
  });

  it('hides an unpublished product', async () => {
    const { context, customer } = await startShopServer();
    createProduct(context, { ...PRODUCT, isPublished: false });

    expect((await customer.sendRequest('get', path)).text).not.toContain(PRODUCT.title);
  });
});

describe('early access', () => {
  it('starts at exactly earlyAccessFrom', async () => {
    const { context, customer } = await startShopServer();
    createEarlyAccessProduct(context, { earlyAccessFrom: TEST_START_TIME });

    expect((await customer.getBody('/products')).items).toMatchObject([{ isEarlyAccess: true }]);
  });

  it('ends at exactly publicFrom', async () => {
    const { context, guestClient } = await startShopServer();

    context.setNow(createEarlyAccessProduct(context).publicFrom);

    const { body } = await guestClient.get('/products');
    expect(body.items).toMatchObject([{ isEarlyAccess: false }]);
  });

  it('never starts after the product is public', async () => {
    const { context, customer } = await startShopServer();
    createProduct(context, { earlyAccessFrom: getTimeAfter(context, { days: 1 }) });

    expect((await customer.getBody('/products')).items).toHaveLength(1);
  });

  it('lets a customer buy', async () => {
    const { context, customer } = await startShopServer();
    await customer.addLine(createEarlyAccessProduct(context));

    expect((await customer.startCheckout()).status).toBe(200);
  });

  it('answers a basket request for a future product as for an unknown one', async () => {
    const { context, customer } = await startShopServer();
    const earlyAccessFrom = getTimeAfter(context, { hours: 1 });
    const product = createEarlyAccessProduct(context, { earlyAccessFrom });

    const response = await customer.addLine(product).expect(404);

    expect(response.body).toEqual((await customer.addLine({ id: 'unknown' })).body);
  });

  it('blocks the checkout of a product whose early access was postponed', async () => {
    const { context, customer } = await startShopServer();
    const product = createEarlyAccessProduct(context);
    await customer.addLine(product);

    updateProduct(context, product, { earlyAccessFrom: getTimeAfter(context, { hours: 1 }) });

    expect((await customer.startCheckout()).status).toBe(409);
  });
});
