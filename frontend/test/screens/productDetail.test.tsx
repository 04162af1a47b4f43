import { renderShop } from '@/test/support/renderShop';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildBasket, buildOneLineBasket, buildProduct } from '@/test/support/shopFactories';
import { pressButton } from '@/test/support/pressButton';

function renderProduct(fields) {
  const product = buildProduct(fields);
  return renderShop(`/products/${product.id}`, { [`GET /products/${product.id}`]: product });
}

it('shows the product’s own photos', async () => {
  await renderProduct({
    imageUrls: ['https://shop.example/1.webp', 'https://shop.example/2.webp'],
  });

  expect(await screen.findByLabelText('Amethyst cluster, photo 1 of 2')).toBeOnTheScreen();
});

it('labels the drawing of a product without photos', async () => {
  await renderProduct({ imageUrls: [] });

  expect(await screen.findByText('Illustration')).toBeOnTheScreen();
});

it('links to the guide entry', async () => {
  await renderProduct({ crystalId: 'amethyst' });

  fireEvent.press(await screen.findByRole('link', { name: /In the guide/ }));

  expect(await screen.findByRole('heading', { name: 'Caring for it' })).toBeOnTheScreen();
});

it('does not offer a sold-out product', async () => {
  await renderProduct({ stock: 0 });

  await screen.findByText('Sold out');

  expect(screen.queryByRole('button', { name: 'Add to basket' })).not.toBeOnTheScreen();
});

it('replaces a listed product that the server has withdrawn', async () => {
  await renderShop('/shop');

  fireEvent.press(await screen.findByText('Amethyst cluster'));

  expect(await screen.findByText('This piece isn’t available')).toBeOnTheScreen();
});

it('says that an unlisted product is held for the customer who reserved it', async () => {
  await renderShop('/basket', {
    'GET /basket': buildOneLineBasket({ liveReservationId: 'reservation-1' }),
  });

  fireEvent.press(await screen.findByRole('link', { name: 'View Amethyst cluster' }));

  expect(await screen.findByText(/^We’re holding this for you/)).toBeOnTheScreen();
});

it('adds the product with the live session that featured it', async () => {
  const { fakeApi } = await renderShop('/products/amethyst-cluster?liveSessionId=session-1', {
    'GET /products/amethyst-cluster': buildProduct(),
    'POST /basket/lines': buildBasket(),
  });

  await pressButton('Add to basket');

  await screen.findByText('1 in basket');
  const [{ body }] = fakeApi.getRequests('POST /basket/lines');
  expect(body).toEqual({ productId: 'amethyst-cluster', qty: 1, liveSessionId: 'session-1' });
});
