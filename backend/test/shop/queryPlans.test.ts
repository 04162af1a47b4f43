import { describe, expect, it, vi } from 'vitest';
import { addPrizeToBasket } from '../../src/services/basket/basketUpdate.service.ts';
import { applyOrderEvent } from '../../src/services/orders/orderEvent.service.ts';
import { listProducts } from '../../src/services/products/productList.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { adjustPoints, createOrder } from '../support/orderFactory.ts';
import { createPrize } from '../support/prizeFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { createTestContext } from '../support/testServer.ts';

/** Returns the steps of SQLite's plan for every statement that `action` prepares. */
function listPlanSteps(context, action) {
  const client = context.database.$client;
  const prepareSpy = vi.spyOn(client, 'prepare');
  action();
  const statements = prepareSpy.mock.calls.map(([statement]) => statement);
  return statements.flatMap((statement) => {
    const parameters = (statement.match(/\?/g) ?? []).map(() => null);
    const steps = client.prepare(`explain query plan ${statement}`).all(parameters);
    return steps.map((step) => step.detail);
  });
}

function isTableScan(step) {
  return step.startsWith('SCAN') && !step.includes('json_each');
}

describe('query plans', () => {
  it.each([
    [{}, 'products_list'],
    [{ newOnly: true }, 'products_list'],
    [{ inStockOnly: true }, 'products_in_stock_list'],
    [{ crystalId: ['amethyst', 'pyrite'] }, 'products_crystal_list'],
    [{ crystalId: ['amethyst'], inStockOnly: true }, 'products_crystal_list'],
    [{ deliveryName: 'Brazil' }, 'products_delivery_list'],
    [{ search: 'rose quartz' }, '(prefix=? AND early_access_from>?'],
  ])('list products by %j through %s', (query, expectedIndex) => {
    const context = createTestContext();

    const steps = listPlanSteps(context, () => listProducts(context, null, query));

    expect(steps).toContainEqual(expect.stringContaining(expectedIndex));
  });

  it.each([
    ['none', 1000, 'INTEGER PRIMARY KEY'],
    ['all', 1001, 'products_list'],
  ])(
    'list products when %s of 201 cost below %i through %s',
    (_share, priceBelowMinor, expectedIndex) => {
      const context = createTestContext();
      for (let index = 0; index < 201; index++) createProduct(context, { priceMinor: 1000 });

      const steps = listPlanSteps(context, () => listProducts(context, null, { priceBelowMinor }));

      expect(steps).toContainEqual(expect.stringContaining(expectedIndex));
    },
  );

  it.each(['product_id', 'live_session_id'])('find basket lines by %s without a scan', (column) => {
    const context = createTestContext();
    const statement = `select * from basket_lines where ${column} = 'id'`;

    const steps = listPlanSteps(context, () => context.database.$client.prepare(statement));

    expect(steps).toEqual([expect.stringContaining('USING INDEX')]);
  });

  it('scan no table from basket to refund', () => {
    const context = createTestContext();
    const customer = createCustomer(context);

    const steps = listPlanSteps(context, () => {
      const product = createProduct(context);
      adjustPoints(context, customer, 100);
      addPrizeToBasket(context, customer.id, createPrize(context, customer, product).id);
      const order = createOrder(context, customer, product);
      applyOrderEvent(context, order.id, 'paid');
      applyOrderEvent(context, order.id, 'cancelled');
    });

    expect(steps).toContainEqual(expect.stringContaining('orders_pending_customer'));
    expect(steps.filter(isTableScan)).toEqual([]);
  });
});
