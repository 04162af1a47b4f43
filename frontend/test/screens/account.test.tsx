import { renderAccount } from '@/test/support/renderAccount';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FOLKLORE_DISCLAIMER } from '@/constants/copy';
import { createDeferredHandler } from '@/test/support/deferredHandler';
import { setDeviceTime } from '@/test/support/deviceClock';
import { FakeResponse } from '@/test/support/fakeApiServer';
import { SERVER_FAILURE } from '@/test/support/fakeShopServer';
import { buildLiveBasket, createTimestamp } from '@/test/support/liveFactories';
import { pressButton } from '@/test/support/pressButton';
import { restartOffline } from '@/test/support/renderApp';
import { buildCustomer } from '@/test/support/session';
import { buildBasket } from '@/test/support/shopFactories';
import { submitSignInForm } from '@/test/support/signInForm';

const GUEST = { isSignedIn: false };
const LIVE_BASKETS = { items: [buildLiveBasket({ expiresAt: createTimestamp('21:00') })] };

beforeEach(() => setDeviceTime(createTimestamp('12:00')));

describe('for a guest', () => {
  it('shows the folklore disclaimer', async () => {
    await renderAccount('/me', {}, GUEST);

    expect(await screen.findByText(FOLKLORE_DISCLAIMER)).toBeOnTheScreen();
  });

  it.each([
    ['Contact us', 'https://shop.example/contact'],
    ['Returns', 'https://shop.example/returns'],
    ['Privacy policy', 'https://shop.example/privacy'],
  ])('opens %s on the website', async (name, expectedUrl) => {
    const { services } = await renderAccount('/me', {}, GUEST);

    await pressButton(name);

    await waitFor(() => expect(services.linkOpener.openWebPage).toHaveBeenCalledWith(expectedUrl));
  });

  it('shows the profile after sign-in', async () => {
    await renderAccount('/me', {}, GUEST);

    await pressButton('Sign in');
    await submitSignInForm();

    expect(await screen.findByText('worth £5.00 in your basket')).toBeOnTheScreen();
  });
});

describe('for a customer', () => {
  it('shows the saved profile offline', async () => {
    const app = await renderAccount('/me');
    await screen.findByText('Rowan');

    await restartOffline(app, '/me');

    await screen.findByText("You're offline");
    expect(screen.getByText('Rowan')).toBeOnTheScreen();
  });

  it('retries a failed load', async () => {
    const { fakeApi } = await renderAccount('/me', { 'GET /me': SERVER_FAILURE });
    await screen.findByText('We couldn’t load your account.');
    fakeApi.handlers['GET /me'] = buildCustomer();

    await pressButton('Try again');

    expect(await screen.findByText('Rowan')).toBeOnTheScreen();
  });

  it('removes the account’s details at sign-out', async () => {
    await renderAccount('/me', { 'GET /live/baskets': LIVE_BASKETS });
    await screen.findByText('Your live-sale basket');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.queryByText(/Rowan|Your live-sale basket/)).not.toBeOnTheScreen();
  });

  it('counts only incoming friend requests', async () => {
    const items = ['incoming', 'outgoing', 'accepted'].map((status) => ({
      customerId: status,
      displayName: 'Isla',
      status,
    }));

    await renderAccount('/me', { 'GET /friends': { items } });

    expect(await screen.findByText('1 request')).toBeOnTheScreen();
  });

  it('shows the deadline of a live basket', async () => {
    await renderAccount('/me', { 'GET /live/baskets': LIVE_BASKETS });

    expect(await screen.findByText('Held until today, 9 pm')).toBeOnTheScreen();
  });

  it('fetches a new live basket when the tab regains focus', async () => {
    const { fakeApi } = await renderAccount('/me');
    await screen.findByText('Rowan');
    await pressButton('Orders');
    await screen.findByText('No orders yet');
    fakeApi.handlers['GET /live/baskets'] = LIVE_BASKETS;

    await pressButton('Back');

    expect(await screen.findByText('Your live-sale basket')).toBeOnTheScreen();
  });

  it('updates the basket count when the tab regains focus', async () => {
    const { fakeApi } = await renderAccount('/me');
    await screen.findByText('Rowan');
    await pressButton('Orders');
    await screen.findByText('No orders yet');
    fakeApi.handlers['GET /basket'] = buildBasket();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Basket, 1 piece' })).toBeOnTheScreen();
  });

  it('removes a live basket at its deadline', async () => {
    await renderAccount('/me', { 'GET /live/baskets': LIVE_BASKETS });
    await screen.findByText('9 h left');

    setDeviceTime(createTimestamp('21:00'));

    await waitFor(() => expect(screen.queryByText('Your live-sale basket')).not.toBeOnTheScreen());
  });
});

describe('entering a claim code', () => {
  async function submitCode(code) {
    await pressButton('Enter a claim code');
    fireEvent.changeText(await screen.findByLabelText('Claim code'), code);
    await pressButton('Add my claim');
  }

  it('opens the basket with the claimed product', async () => {
    const { fakeApi } = await renderAccount('/me', {
      'POST /live/codes': () => {
        fakeApi.handlers['GET /basket'] = buildBasket({ lines: LIVE_BASKETS.items[0].lines });
        return LIVE_BASKETS;
      },
    });

    await submitCode('FERN2345');

    expect(await screen.findByText('Fluorite cubes')).toBeOnTheScreen();
  });

  it('stays on Me if the user went back before the server answered', async () => {
    const redeemCode = createDeferredHandler();
    const { fakeApi } = await renderAccount('/me', { 'POST /live/codes': redeemCode });
    await submitCode('FERN2345');
    await redeemCode.waitForRequest();
    await pressButton('Back');

    fakeApi.handlers['GET /live/baskets'] = LIVE_BASKETS;
    redeemCode.sendResponse(LIVE_BASKETS);

    expect(await screen.findByText('Your live-sale basket')).toBeOnTheScreen();
  });

  it('keeps a refused code beside the reason', async () => {
    await renderAccount('/me', {
      'POST /live/codes': new FakeResponse(409, { code: 'CODE_USED', message: 'Already used' }),
    });

    await submitCode('FERN2345');

    await screen.findByText('Already used');
    expect(screen.getByLabelText('Claim code')).toHaveDisplayValue('FERN2345');
  });
});
