import { describe, expect, it, vi } from 'vitest';
import { addPrizeToBasket } from '../../src/services/basketUpdate.service.ts';
import { applyOrderEvent } from '../../src/services/orderEvent.service.ts';
import { listProducts } from '../../src/services/productList.service.ts';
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
    [{ newOnly: true, priceBelowMinor: 2000 }, 'products_list'],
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
