import { renderShop } from '@/test/support/renderShop';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { appBackgrounded, appForegrounded } from '@/store/lifecycleSlice';
import { FakeResponse } from '@/test/support/fakeApiServer';
import { UNAUTHENTICATED } from '@/test/support/fakeShopServer';
import { pressButton } from '@/test/support/pressButton';
import { buildBasket, buildOneLineBasket, buildOrder } from '@/test/support/shopFactories';
import { submitSignInForm } from '@/test/support/signInForm';

const GET_ORDER = 'GET /orders/order-1';
const RETURN_PATH = '/checkout-result?orderId=order-1';
const CHECKOUT = { orderId: 'order-1', checkoutUrl: 'https://shop.example/checkout/token' };

function buildPendingBasket({ matchesBasket }) {
  return buildBasket({ pendingOrder: { ...buildOrder(), matchesBasket } });
}

function renderCheckout(location, handlers) {
  return renderShop(location, {
    'GET /basket': buildBasket(),
    'POST /checkout': CHECKOUT,
    [GET_ORDER]: buildOrder({ status: 'pending' }),
    ...handlers,
  });
}

async function openPaymentPage() {
  const app = await renderCheckout('/basket');
  await pressButton(/^Checkout/);
  await screen.findByText('Payment still pending');
  return app;
}

/** The app is in the background, where it does not poll, when the server records the payment. */
async function payInBackground() {
  const app = await openPaymentPage();
  await act(async () => app.store.dispatch(appBackgrounded()));
  app.fakeApi.handlers[GET_ORDER] = buildOrder({ status: 'paid' });
  app.fakeApi.handlers['GET /basket'] = buildBasket({ lines: [] });
  return app;
}

describe('starting a checkout', () => {
  it('opens the website’s payment page', async () => {
    const { services } = await openPaymentPage();

    expect(services.checkoutBrowser.openedUrls).toEqual([CHECKOUT.checkoutUrl]);
  });

  it('sends the checksum of the prices on screen', async () => {
    const { fakeApi } = await openPaymentPage();

    const [{ body }] = fakeApi.getRequests('POST /checkout');
    expect(body).toEqual({ priceChecksum: buildBasket().priceChecksum });
  });

  it('shows the new total when the server refuses a changed basket', async () => {
    const { fakeApi } = await renderCheckout('/basket', {
      'POST /checkout': new FakeResponse(409, {
        code: 'BASKET_CHANGED',
        message: 'It has changed.',
      }),
    });
    await screen.findByText('Amethyst cluster');
    fakeApi.handlers['GET /basket'] = buildOneLineBasket({ unitPriceMinor: 2500 });

    await pressButton(/^Checkout/);

    expect(await screen.findByText('It has changed.')).toBeOnTheScreen();
    expect(await screen.findByText('Checkout · £25.00')).toBeOnTheScreen();
  });

  it('returns to the basket after an expired session signs in again', async () => {
    await renderCheckout('/basket', { 'POST /checkout': UNAUTHENTICATED });
    await pressButton(/^Checkout/);

    await submitSignInForm();

    expect(await screen.findByRole('button', { name: 'Checkout · £20.00' })).toBeEnabled();
  });

  it('says so when the browser cannot open', async () => {
    const { services } = await renderCheckout('/basket');
    services.checkoutBrowser.openPaymentPage = () => Promise.reject(new Error('no browser'));

    await pressButton(/^Checkout/);

    expect(await screen.findByText(/We couldn’t open the payment page/)).toBeOnTheScreen();
  });
});

describe('returning from the website', () => {
  it('checks the order when the browser closes', async () => {
    const { services } = await payInBackground();

    await act(async () => services.checkoutBrowser.close());

    expect(await screen.findByText('Paid. Thank you!')).toBeOnTheScreen();
  });

  it('checks the order when the app returns to the foreground', async () => {
    const { store } = await payInBackground();

    await act(async () => store.dispatch(appForegrounded()));

    expect(await screen.findByText('Paid. Thank you!')).toBeOnTheScreen();
  });

  it('notices a payment that the server records after the return', async () => {
    const { fakeApi } = await renderCheckout(RETURN_PATH);
    await screen.findByText('Payment still pending');

    fakeApi.handlers[GET_ORDER] = buildOrder({ status: 'paid' });

    expect(await screen.findByText('Paid. Thank you!')).toBeOnTheScreen();
  });

  it('goes back from the return link to the emptied basket in one step', async () => {
    const { store } = await payInBackground();
    await act(async () => store.dispatch(appForegrounded()));
    await act(async () => router.navigate(RETURN_PATH));

    await pressButton('Back');

    expect(await screen.findByText('Your basket is empty')).toBeOnTheScreen();
  });

  it('shows the server’s status, whatever the link claims', async () => {
    await renderCheckout(`${RETURN_PATH}&status=paid`, {
      [GET_ORDER]: buildOrder({ status: 'cancelled' }),
    });

    expect(await screen.findByText('Order cancelled')).toBeOnTheScreen();
  });

  it('opens the basket for a link without an order', async () => {
    await renderCheckout('/checkout-result');

    expect(await screen.findByRole('heading', { name: 'Your basket' })).toBeOnTheScreen();
  });
});

describe('a pending order', () => {
  it.each(['/basket', RETURN_PATH])('resumes from %s', async (location) => {
    const { services } = await renderCheckout(location, {
      'GET /basket': buildPendingBasket({ matchesBasket: true }),
    });

    await pressButton(/^Continue to payment/);

    await waitFor(() =>
      expect(services.checkoutBrowser.openedUrls).toEqual([CHECKOUT.checkoutUrl]),
    );
  });

  it('warns that checking out a changed basket replaces it', async () => {
    await renderCheckout('/basket', {
      'GET /basket': buildPendingBasket({ matchesBasket: false }),
    });

    expect(await screen.findByText(/replaces unpaid order FS-10001/)).toBeOnTheScreen();
  });
});
