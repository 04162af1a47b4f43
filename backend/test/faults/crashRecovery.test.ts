import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { getStockLevel } from '../../src/services/stock/stock.service.ts';
import { buildItem } from '../backup/support/backupFactory.ts';
import { buildJpeg } from '../support/imageFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import {
  createDataDirectory,
  createDiskContext,
  createSignedInCustomer,
  LONG_TEST_OPTIONS,
  startServerProcess,
} from '../support/serverProcess.ts';

const CUSTOMER_COUNT = 8;
const INITIAL_STOCK = 1000;
/** For each crash, the number of tasks that complete before it. */
const TASK_COUNTS = [13, 29];

function seedShop(context) {
  return {
    customers: Array.from({ length: CUSTOMER_COUNT }, () => createSignedInCustomer(context)),
    product: createProduct(context, { stock: INITIAL_STOCK }),
  };
}

/** Each customer repeats `task`. SIGKILL follows the `taskCount`th, with the others in flight. */
async function runUntilKilled(server, customers, taskCount, task) {
  let completedCount = 0;
  const repeatTask = async (customer) => {
    try {
      while (!server.child.killed) {
        await task(server, customer);
        if (++completedCount === taskCount) server.child.kill('SIGKILL');
      }
    } catch (error) {
      if (!server.child.killed) throw error;
    }
  };
  await Promise.all(customers.map(repeatTask));
  expect((await server.exitStatus).signal).toBe('SIGKILL');
}

/** Crashes the server under load once for each of `TASK_COUNTS`. Resolves to the restarted server. */
async function crashAndRestart({ dataDirectory, customers }, task) {
  for (const taskCount of TASK_COUNTS) {
    await runUntilKilled(await startServerProcess(dataDirectory), customers, taskCount, task);
  }
  return startServerProcess(dataDirectory);
}

async function listAllItems(client, path, cursor) {
  const { items, nextCursor } = (await client.get(path).query({ cursor }).expect(200)).body;
  return nextCursor ? [...items, ...(await listAllItems(client, path, nextCursor))] : items;
}

describe('after SIGKILL and a restart, the server has', LONG_TEST_OPTIONS, () => {
  it('every acknowledged checkout and payment, with stock to match', async () => {
    const shop = createDataDirectory(seedShop);
    const placedOrderIds = [];
    const paidOrderIds = [];

    const restartedServer = await crashAndRestart(shop, async (server, customer) => {
      const client = server.createCustomerClient(customer);
      await client.post('/basket/lines').send({ productId: shop.product.id, qty: 1 }).expect(200);
      const { orderId } = (await client.post('/checkout').expect(200)).body;
      placedOrderIds.push(orderId);
      await server.payOrder(orderId);
      paidOrderIds.push(orderId);
    });

    const clients = shop.customers.map(restartedServer.createCustomerClient);
    const orderLists = await Promise.all(clients.map((client) => listAllItems(client, '/orders')));
    const orders = orderLists.flat();
    const filterOrders = (status) => orders.filter((order) => order.status === status);
    const sumQty = (status) =>
      filterOrders(status).reduce((qty, { lines }) => qty + lines[0].qty, 0);
    expect(orders.map(({ id }) => id)).toEqual(expect.arrayContaining(placedOrderIds));
    expect(filterOrders('paid').map(({ id }) => id)).toEqual(expect.arrayContaining(paidOrderIds));
    expect(getStockLevel(createDiskContext(shop.dataDirectory), shop.product.id)).toEqual({
      stockOnHand: INITIAL_STOCK - sumQty('paid'),
      reservedStock: sumQty('pending'),
    });
  });

  it('every acknowledged backup item and photo', async () => {
    const savedPhotos = [];
    const savedItems = [];
    let nextWidth = 100;

    const shop = createDataDirectory(seedShop);
    const { createCustomerClient } = await crashAndRestart(shop, async (server, customer) => {
      const client = server.createCustomerClient(customer);
      const width = nextWidth++;
      const content = await buildJpeg({ width });
      const upload = client.post('/backup/photos').attach('photo', content, 'photo.jpg');
      const { id: photoId } = (await upload.expect(200)).body;
      savedPhotos.push({ customer, photoId, width });
      const changes = { items: [buildItem({ photoIds: [photoId] })], wishlist: [] };
      const { items } = (await client.put('/backup/collection').send(changes).expect(200)).body;
      savedItems.push({ customer, item: items[0] });
    });

    for (const { customer, item } of savedItems) {
      expect(await listAllItems(createCustomerClient(customer), '/backup')).toContainEqual(item);
    }
    for (const { customer, photoId, width } of savedPhotos) {
      const { body } = await createCustomerClient(customer).get(`/backup/photos/${photoId}`);
      const { info } = await sharp(body).raw().toBuffer({ resolveWithObject: true });
      expect(info.width).toBe(width);
    }
  });
});
