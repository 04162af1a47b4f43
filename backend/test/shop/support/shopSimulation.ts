import { createCustomer } from '../../support/customerFactory.ts';
import { adjustPoints } from '../../support/orderFactory.ts';
import { createProduct } from '../../support/productFactory.ts';
import { createTestContext } from '../../support/testServer.ts';

const INITIAL_POINTS = 500;

/**
 * Returns a small, contended shop, and a tally of what entered it from outside. The tally is kept
 * apart from the server's ledgers, so that conservation is checked against an independent total.
 */
export function createSimulation() {
  const context = createTestContext();
  const products = [1, 3, 8].map((stock) =>
    createProduct(context, { id: `product-${stock}`, stock, priceMinor: 300 }),
  );
  const customers = ['first', 'second'].map((id) => createCustomer(context, { id }));
  customers.forEach((customer) => adjustPoints(context, customer, INITIAL_POINTS));
  return {
    context,
    products,
    customers,
    suppliedStock: Object.fromEntries(products.map(({ id, stockOnHand }) => [id, stockOnHand])),
    grantedPoints: Object.fromEntries(customers.map(({ id }) => [id, INITIAL_POINTS])),
    /** Orders that reached `shipped`. Their units do not return with a cancellation. */
    shippedOrderIds: new Set(),
    /** Flagged orders whose shortfall staff collected. */
    collectedOrderIds: new Set(),
    /** Products of which the website sold a unit that was not available. */
    oversoldProductIds: new Set(),
    /** Customers from whom the website or staff took points. */
    debitedCustomerIds: new Set(),
  };
}

export function listRows(context, table) {
  return context.database.select().from(table).all();
}
