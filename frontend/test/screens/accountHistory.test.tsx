import { renderAccount } from '@/test/support/renderAccount';
import { screen, waitFor } from '@testing-library/react-native';
import { setDeviceTime } from '@/test/support/deviceClock';
import { SERVER_FAILURE } from '@/test/support/fakeShopServer';
import { pressButton } from '@/test/support/pressButton';
import { buildCustomer } from '@/test/support/session';
import { buildBasket, buildOrder, buildPage, buildPrize } from '@/test/support/shopFactories';

describe('points', () => {
  function buildEntry(reason) {
    const createdAt = '2020-01-10T09:00:00.000Z';
    return {
      id: reason,
      kind: 'websiteAdjustment',
      pointsDelta: 100,
      reason,
      orderId: null,
      createdAt,
    };
  }

  function renderTwoPages(secondPage) {
    return renderAccount('/points', {
      'GET /me/points': ({ query }) =>
        query.cursor ? secondPage : buildPage([buildEntry('Birthday bonus')], 'page-2'),
    });
  }

  it('loads the next page at the end of the list', async () => {
    await renderTwoPages(buildPage([buildEntry('Welcome bonus')]));

    expect(await screen.findByText('Welcome bonus')).toBeOnTheScreen();
  });

  it('keeps the first page when the next one fails', async () => {
    await renderTwoPages(SERVER_FAILURE);

    await screen.findByText('We couldn’t load any more.');
    expect(screen.getByText('Birthday bonus')).toBeOnTheScreen();
  });

  it('gives a negative balance no money value', async () => {
    await renderAccount('/points', { 'GET /me': buildCustomer({ pointsBalance: -50 }) });

    expect(await screen.findByText('Nothing to spend for now')).toBeOnTheScreen();
  });
});

describe('orders', () => {
  function renderPendingOrder({ matchesBasket }) {
    return renderAccount('/orders/order-1', {
      'GET /orders/order-1': buildOrder(),
      'GET /basket': buildBasket({ pendingOrder: { ...buildOrder(), matchesBasket } }),
      'POST /checkout': { orderId: 'order-1', checkoutUrl: 'https://shop.example/pay' },
    });
  }

  it('asks a guest to sign in', async () => {
    await renderAccount('/orders', {}, { isSignedIn: false });

    expect(await screen.findByText('Sign in to see your orders')).toBeOnTheScreen();
  });

  it('prefills a collection item from a paid line', async () => {
    const order = buildOrder({ status: 'paid' });
    await renderAccount('/orders', {
      'GET /orders': buildPage([order]),
      'GET /orders/order-1': order,
    });

    await pressButton(/FS-10001/);
    await pressButton(/^Add to my collection/);

    expect(await screen.findByDisplayValue('Amethyst cluster')).toBeOnTheScreen();
  });

  it('does not offer an unpaid line for the collection', async () => {
    await renderPendingOrder({ matchesBasket: true });

    await screen.findByText('Amethyst cluster');
    expect(screen.queryByText('Add to my collection')).not.toBeOnTheScreen();
  });

  it('resumes the checkout of a pending order', async () => {
    const { services } = await renderPendingOrder({ matchesBasket: true });

    await pressButton(/^Continue to payment/);

    await waitFor(() =>
      expect(services.checkoutBrowser.openedUrls).toEqual(['https://shop.example/pay']),
    );
  });

  it('explains that a changed basket replaces the pending order', async () => {
    await renderPendingOrder({ matchesBasket: false });

    expect(await screen.findByText(/^Your basket has changed/)).toBeOnTheScreen();
  });

  it('does not offer the basket for an unpaid website order', async () => {
    await renderAccount('/orders/order-1', {
      'GET /orders/order-1': buildOrder({ origin: 'website', lines: [], expiresAt: null }),
    });

    await screen.findByText('You can finish paying for it on our website.');
    expect(screen.queryByRole('button', { name: 'View basket' })).not.toBeOnTheScreen();
  });

  it('promises no saved basket for a cancelled website order', async () => {
    await renderAccount('/orders/order-1', {
      'GET /orders/order-1': buildOrder({ origin: 'website', status: 'cancelled', lines: [] }),
    });

    expect(await screen.findByText('It was cancelled on our website.')).toBeOnTheScreen();
  });

  it('updates the list when an open order is paid', async () => {
    const order = buildOrder();
    await renderAccount('/orders', {
      'GET /orders': buildPage([order]),
      'GET /orders/order-1': order,
    });
    await pressButton(/Awaiting payment/);
    await screen.findByText('Payment still pending');

    order.status = 'paid';
    await screen.findByText('Being wrapped');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Paid/ })).toBeOnTheScreen();
  });

  it('reports an order that the account does not have', async () => {
    await renderAccount('/orders/unknown');

    expect(await screen.findByText('We can’t find that order')).toBeOnTheScreen();
  });
});

describe('prizes', () => {
  beforeEach(() => setDeviceTime('2020-02-01T12:00:00Z'));

  it('adds an awarded prize to the basket', async () => {
    const prize = buildPrize();
    await renderAccount('/prizes', {
      'GET /prizes': buildPage([prize]),
      'POST /basket/prizes/prize-1': () => {
        prize.status = 'inBasket';
        return buildBasket();
      },
    });

    await pressButton('Add to basket');

    expect(await screen.findByText('In your basket')).toBeOnTheScreen();
  });

  it.each([
    ['Expired on 31 January 2020', { expiresAt: '2020-01-31T12:00:00.000Z' }],
    ['We’re choosing your piece', { productId: null, product: null, expiresAt: null }],
    [
      'Posted to you on 20 January 2020',
      { status: 'redeemed', shippedAt: '2020-01-20T12:00:00.000Z' },
    ],
  ])('shows "%s" instead of Add to basket', async (expectedText, overrides) => {
    await renderAccount('/prizes', { 'GET /prizes': buildPage([buildPrize(overrides)]) });

    await screen.findByText(expectedText);
    expect(screen.queryByText('Add to basket')).not.toBeOnTheScreen();
  });
});
