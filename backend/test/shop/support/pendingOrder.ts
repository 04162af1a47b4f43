import { createPrize } from '../../support/prizeFactory.ts';
import { createProduct } from '../../support/productFactory.ts';
import { startShopServer } from './shopServer.ts';

/** The order has the only unit of `product`, a prize, and 300 of the customer's 500 points. */
export async function startWithPendingOrder() {
  const server = await startShopServer({ pointsBalance: 500 });
  const { context, customer } = server;
  const product = createProduct(context, { stock: 1, priceMinor: 1000 });
  const prize = createPrize(context, customer, createProduct(context, { stock: 1 }));
  await customer.addLine(product);
  await customer.addPrize(prize);
  await customer.redeemPoints(300);
  return { ...server, product, prize, orderId: await customer.placeOrder() };
}
