import { renderCollection } from '@/test/support/collection/renderCollection';
import { fireEvent, screen } from '@testing-library/react-native';
import { addToWishlist, setStockAlert } from '@/store/collection/wishlistThunks';
import { pressButton } from '@/test/support/pressButton';
import { buildPage, buildProduct } from '@/test/support/shopFactories';

const location = '/collection?tab=wishlist';
const SWITCH_NAME = 'Tell me when Amethyst comes in';

const addAmethystItem = (device) => device.addItem({ crystalId: 'amethyst' });
const addAmethystToWishlist = (device) => device.store.dispatch(addToWishlist('amethyst'));

function listAmethystProducts({ query }) {
  const products = [buildProduct({ title: 'Small point', priceMinor: 450 }), buildProduct()];
  return buildPage(query.crystalId === 'amethyst' ? products : []);
}

function renderWishlist(options) {
  return renderCollection({ location, prepareDevice: addAmethystToWishlist, ...options });
}

describe('adding and removing', () => {
  it('keeps a crystal whose heart was pressed', async () => {
    const { restartApp } = await renderCollection({ location: '/crystal/amethyst' });
    await pressButton('Add to wishlist');
    await screen.findByRole('button', { name: 'Remove from wishlist' });

    await restartApp(location);

    expect(await screen.findByRole('switch', { name: SWITCH_NAME })).toBeOnTheScreen();
  });

  it('adds a crystal from the empty wishlist', async () => {
    await renderCollection({ location });

    await pressButton('Choose a crystal');
    await pressButton(/^Amethyst/);

    expect(await screen.findByRole('tab', { name: 'Wishlist · 1' })).toBeOnTheScreen();
  });

  it('removes a crystal', async () => {
    await renderWishlist();

    await pressButton('Remove Amethyst from wishlist');

    expect(await screen.findByText('Make a wishlist')).toBeOnTheScreen();
  });
});

describe('stock', () => {
  const handlers = { 'GET /products': listAmethystProducts };

  it('links to the pieces that are in stock now', async () => {
    await renderWishlist({ handlers });

    fireEvent.press(await screen.findByRole('link', { name: '2 in stock now, from £4.50' }));

    expect(await screen.findByText('Small point')).toBeOnTheScreen();
  });

  it('says when the shop has none', async () => {
    await renderWishlist({ handlers: { 'GET /products': buildPage([]) } });

    expect(await screen.findByText('None in stock right now')).toBeOnTheScreen();
  });

  it('opens a crystal’s pieces from its guide entry', async () => {
    await renderCollection({ location: '/crystal/amethyst', handlers });

    await pressButton('Shop this crystal');

    expect(await screen.findByText('Small point')).toBeOnTheScreen();
  });
});

describe('stock alert', () => {
  it('asks for notification permission when the switch is first turned on', async () => {
    const { services } = await renderWishlist();
    const alertSwitch = await screen.findByRole('switch', { name: SWITCH_NAME });
    expect(services.pushGateway.isPermissionGranted).toBe(false);

    fireEvent.press(alertSwitch);

    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
    expect(services.pushGateway.isPermissionGranted).toBe(true);
  });

  it('stays off and offers Settings when permission is refused', async () => {
    const { services } = await renderWishlist();
    services.pushGateway.isPromptAccepted = false;
    const alertSwitch = await screen.findByRole('switch', { name: SWITCH_NAME });

    fireEvent.press(alertSwitch);

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(alertSwitch).not.toBeChecked();
  });

  it('warns when an alert is on without permission, as after a restore', async () => {
    await renderWishlist({
      prepareDevice: (device) => device.store.dispatch(setStockAlert('amethyst', true)),
    });

    expect(await screen.findByText('Your alerts need notifications.')).toBeOnTheScreen();
  });
});

it.each([
  ['Owned', addAmethystItem],
  ['On your wishlist', addAmethystToWishlist],
  [
    'Owned · Wishlist',
    (device) => Promise.all([addAmethystItem(device), addAmethystToWishlist(device)]),
  ],
])('marks a guide row as "%s"', async (expectedLabel, prepareDevice) => {
  await renderCollection({ location: '/', prepareDevice });

  expect(await screen.findByRole('link', { name: /^Amethyst/ })).toHaveTextContent(expectedLabel, {
    exact: false,
  });
});
