import { createLiveReservation } from '../../support/liveReservationFactory.ts';
import { createProduct } from '../../support/productFactory.ts';
import { startShopServer } from './shopServer.ts';

/** Rowan has reserved the only unit of a £50 product for £42, in a session that ends now. */
export async function startWithLiveReservation() {
  const server = await startShopServer({ displayName: 'Rowan' });
  const { context, customer } = server;
  const product = createProduct(context, { title: 'Fluorite cube', stock: 1, priceMinor: 5000 });
  const reservation = createLiveReservation(context, product, {
    customerId: customer.id,
    unitPriceMinor: 4200,
  });
  const [line] = (await customer.getBasket()).lines;
  return { ...server, product, reservation, line };
}
