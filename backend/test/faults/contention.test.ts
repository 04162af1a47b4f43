import pMap from 'p-map';
import { expect, it } from 'vitest';
import { getStockLevel } from '../../src/services/stock/stock.service.ts';
import { createProduct } from '../support/productFactory.ts';
import {
  createDataDirectory,
  createDiskContext,
  createSignedInCustomer,
  LONG_TEST_OPTIONS,
  startServerProcess,
} from '../support/serverProcess.ts';

const CUSTOMER_COUNT = 500;
const PRODUCT_COUNT = 20;
// Below 128, the default listen backlog on macOS, so the kernel refuses no connection.
const CONNECTION_COUNT = 125;

function seedShop(context) {
  return {
    customers: Array.from({ length: CUSTOMER_COUNT }, () => createSignedInCustomer(context)),
    productIds: Array.from(
      { length: PRODUCT_COUNT },
      () => createProduct(context, { stock: 1, isOneOfAKind: true }).id,
    ),
  };
}

/** Resolves to the lines that the customer bought. Throws for any status but 200 and 409. */
async function checkOutAndPay(server, client) {
  const { status, body } = await client.post('/checkout');
  if (status === 409) return [];
  expect(status).toBe(200);
  await server.payOrder(body.orderId);
  const { body: order } = await client.get(`/orders/${body.orderId}`);
  expect(order).toMatchObject({ status: 'paid', isUnderReview: false });
  return order.lines;
}

it(
  'sells 20 one-off products once each to 500 competing customers',
  LONG_TEST_OPTIONS,
  async () => {
    const { dataDirectory, customers, productIds } = createDataDirectory(seedShop);
    const server = await startServerProcess(dataDirectory);
    const clients = customers.map(server.createCustomerClient);
    const mapClients = (task) => pMap(clients, task, { concurrency: CONNECTION_COUNT });
    await mapClients((client, index) => {
      const line = { productId: productIds[index % PRODUCT_COUNT], qty: 1 };
      return client.post('/basket/lines').send(line).expect(200);
    });

    const soldLines = (await mapClients((client) => checkOutAndPay(server, client))).flat();

    expect(soldLines.map((line) => line.productId).sort()).toEqual(productIds.toSorted());
    const context = createDiskContext(dataDirectory);
    for (const productId of productIds) {
      expect(getStockLevel(context, productId)).toEqual({ stockOnHand: 0, reservedStock: 0 });
    }
  },
);
