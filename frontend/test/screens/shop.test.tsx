import { renderShop } from '@/test/support/renderShop';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/store/account/sessionThunks';
import { createDeferredHandler } from '@/test/support/deferredHandler';
import { SERVER_FAILURE } from '@/test/support/fakeShopServer';
import { pressButton } from '@/test/support/pressButton';
import { restartOffline } from '@/test/support/renderApp';
import { buildBasket, buildPage, buildProduct } from '@/test/support/shopFactories';

const CLUSTER = buildProduct({ title: 'Amethyst cluster' });
const TOWER = buildProduct({ title: 'Citrine tower' });

/** Lists TOWER for a request whose query has `name` set to `value`, and CLUSTER otherwise. */
function createFilterHandler(name, value) {
  return ({ query }) => buildPage([query[name] === value ? TOWER : CLUSTER]);
}

function searchShop(text) {
  fireEvent.changeText(screen.getByLabelText('Search the shop'), text);
}

describe('the product list', () => {
  it.each([
    ['Sold out', { stock: 0 }],
    ['One of a kind', { stock: 1, isOneOfAKind: true }],
    ['Early access', { isEarlyAccess: true }],
    ['Only 2 left', { stock: 2 }],
  ])('tags a product as %s', async (expectedTag, fields) => {
    await renderShop('/shop', { 'GET /products': buildPage([buildProduct(fields)]) });

    expect(await screen.findByText(expectedTag)).toBeOnTheScreen();
  });

  it('searches on the server', async () => {
    await renderShop('/shop', { 'GET /products': createFilterHandler('search', 'tower') });
    await screen.findByText(CLUSTER.title);

    searchShop('tower');

    expect(await screen.findByText(TOWER.title)).toBeOnTheScreen();
  });

  it('applies a quick filter', async () => {
    await renderShop('/shop', { 'GET /products': createFilterHandler('priceBelowMinor', '2000') });

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Under £20' }));

    expect(await screen.findByText(TOWER.title)).toBeOnTheScreen();
  });

  it('restores every product after a filter matches none', async () => {
    await renderShop('/shop');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'On my wishlist' }));

    await pressButton('Show all pieces');

    expect(await screen.findByText(CLUSTER.title)).toBeOnTheScreen();
  });

  it('opens the products of the latest delivery', async () => {
    await renderShop('/shop', {
      'GET /deliveries/latest': { delivery: { name: 'Finds from Brazil', product: TOWER } },
      'GET /products': createFilterHandler('deliveryName', 'Finds from Brazil'),
    });

    fireEvent.press(await screen.findByText('Finds from Brazil'));

    expect(await screen.findByText(TOWER.title)).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    const { fakeApi } = await renderShop('/shop', { 'GET /products': SERVER_FAILURE });
    await screen.findByText('We couldn’t load the shop');
    fakeApi.handlers['GET /products'] = buildPage([TOWER]);

    await pressButton('Try again');

    expect(await screen.findByText(TOWER.title)).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await renderShop('/shop', {
      'GET /products': ({ query }) =>
        query.cursor ? buildPage([TOWER]) : buildPage([CLUSTER], 'page-2'),
    });

    expect(await screen.findByText(TOWER.title)).toBeOnTheScreen();
  });

  it('waits for the user after the next page fails', async () => {
    const { fakeApi } = await renderShop('/shop', {
      'GET /products': ({ query }) =>
        query.cursor ? SERVER_FAILURE : buildPage([CLUSTER], 'page-2'),
    });

    await screen.findByText('We couldn’t load more pieces.');

    expect(fakeApi.getRequests('GET /products')).toHaveLength(2);
  });
});

describe('Shop this crystal', () => {
  it('requests the crystal’s products that are in stock', async () => {
    const { fakeApi } = await renderShop('/products?crystalId=amethyst&inStock=true');

    await screen.findByText(CLUSTER.title);

    const [{ query }] = fakeApi.getRequests('GET /products');
    expect(query).toEqual({ crystalId: 'amethyst', inStockOnly: 'true' });
  });

  it('offers the wishlist when the shop has none', async () => {
    await renderShop('/products?crystalId=amethyst', { 'GET /products': buildPage([]) });

    await pressButton('Add to wishlist');

    expect(await screen.findByText(/It’s on your wishlist/)).toBeOnTheScreen();
  });

  it('offers the wishlist after the last product', async () => {
    await renderShop('/products?crystalId=amethyst');
    await screen.findByText(CLUSTER.title);

    expect(await screen.findByRole('button', { name: 'Add to wishlist' })).toBeOnTheScreen();
  });
});

describe('offline after a restart', () => {
  async function restartWithSavedProducts(location) {
    const app = await renderShop('/shop', { 'GET /products': buildPage([CLUSTER, TOWER]) });
    await screen.findByText(TOWER.title);
    await restartOffline(app, location);
    await screen.findByText("You're offline");
  }

  it('lists the saved products', async () => {
    await restartWithSavedProducts('/shop');

    expect(await screen.findByText(TOWER.title)).toBeOnTheScreen();
  });

  it('searches the saved products', async () => {
    await restartWithSavedProducts('/shop');

    searchShop('tower');

    await waitFor(() => expect(screen.queryByText(CLUSTER.title)).not.toBeOnTheScreen());
    expect(screen.getByText(TOWER.title)).toBeOnTheScreen();
  });

  it('opens a saved product that was never opened online', async () => {
    await restartWithSavedProducts(`/products/${TOWER.id}`);

    expect(screen.getByRole('heading', { name: TOWER.title })).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function signOutAfterEarlyAccess() {
    const app = await renderShop('/shop', {
      'GET /products': buildPage([{ ...TOWER, isEarlyAccess: true }]),
      'GET /basket': buildBasket(),
    });
    await screen.findByText(TOWER.title);
    await screen.findByRole('button', { name: 'Basket, 1 piece' });
    app.fakeApi.handlers['GET /products'] = createDeferredHandler();
    await act(() => app.store.dispatch(signOut()));
    return app;
  }

  it('removes early stock and the basket before the server answers', async () => {
    await signOutAfterEarlyAccess();

    expect(screen.queryByText(TOWER.title)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Basket' })).toBeOnTheScreen();
  });

  it('leaves no early stock or basket for an offline restart', async () => {
    await restartOffline(await signOutAfterEarlyAccess(), '/shop');

    expect(await screen.findByText('We couldn’t load the shop')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Basket' })).toBeOnTheScreen();
  });
});
